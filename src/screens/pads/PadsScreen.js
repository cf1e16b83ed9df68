import { StyleSheet, View } from 'react-native';
import PadPlate from '../../components/pads/PadPlate.js';
import { useIsUpright } from '../../components/shared/windowShape.js';
import { GAP } from '../../constants/palette.js';
import ParameterPad from './ParameterPad.js';
import PerformancePad from './PerformancePad.js';
import ScaleSettings from './ScaleSettings.js';
import TargetSettings from './TargetSettings.js';

export default function PadsScreen() {
  const isUpright = useIsUpright();

  return (
    <View style={[styles.pads, !isUpright && styles.sideBySide]}>
      <PadPlate title="Performance pad">
        <ScaleSettings />
        <PerformancePad />
      </PadPlate>
      <PadPlate title="Parameter pad">
        <TargetSettings />
        <ParameterPad />
      </PadPlate>
    </View>
  );
}

const styles = StyleSheet.create({
  pads: { flex: 1, gap: GAP.sm },
  sideBySide: { flexDirection: 'row' },
});
