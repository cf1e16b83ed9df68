import { useIsFocused } from '@react-navigation/native';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import PadPlate from '../../components/pads/PadPlate.js';
import { GAP } from '../../constants/palette.js';
import ParameterPad from './ParameterPad.js';
import PerformancePad from './PerformancePad.js';
import ScaleSettings from './ScaleSettings.js';
import TargetSettings from './TargetSettings.js';

export default function PadsScreen() {
  const { width, height } = useWindowDimensions();
  // A hidden pad may never hear that its finger lifted, so it is taken away and forgets it.
  const isShown = useIsFocused();
  return (
    <View style={[styles.pads, width > height && styles.sideBySide]}>
      <PadPlate title="Performance pad">
        <ScaleSettings />
        {isShown && <PerformancePad />}
      </PadPlate>
      <PadPlate title="Parameter pad">
        <TargetSettings />
        {isShown && <ParameterPad />}
      </PadPlate>
    </View>
  );
}

const styles = StyleSheet.create({
  pads: { flex: 1, gap: GAP.sm },
  sideBySide: { flexDirection: 'row' },
});
