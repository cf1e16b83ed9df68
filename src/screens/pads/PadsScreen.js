import { useReducer } from 'react';
import { StyleSheet, View } from 'react-native';
import PadPlate from '../../components/pads/PadPlate.js';
import { useIsUpright } from '../../components/shared/useIsUpright.js';
import { GAP } from '../../constants/palette.js';
import { useLetGo } from '../../contexts/useLetGo.js';
import ParameterPad from './ParameterPad.js';
import PerformancePad from './PerformancePad.js';
import ScaleSettings from './ScaleSettings.js';
import TargetSettings from './TargetSettings.js';

export default function PadsScreen() {
  const isUpright = useIsUpright();
  // A pad that may have missed a finger's lifting is replaced by a new one, which holds none.
  const [generation, replacePads] = useReducer((count) => count + 1, 0);
  useLetGo(replacePads);

  return (
    <View style={[styles.pads, !isUpright && styles.sideBySide]}>
      <PadPlate title="Performance pad">
        <ScaleSettings />
        <PerformancePad key={generation} />
      </PadPlate>
      <PadPlate title="Parameter pad">
        <TargetSettings />
        <ParameterPad key={generation} />
      </PadPlate>
    </View>
  );
}

const styles = StyleSheet.create({
  pads: { flex: 1, gap: GAP.sm },
  sideBySide: { flexDirection: 'row' },
});
