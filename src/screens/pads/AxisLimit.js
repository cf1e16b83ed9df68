import { StyleSheet } from 'react-native';
import RotaryControl from '../../components/shared/RotaryControl.js';
import { useIsCompact } from '../../components/shared/windowShape.js';
import { useProjectEdit, useProjectValue } from '../../contexts/OpenProjectContext.js';
import { usePadTarget } from './usePadTarget.js';

const REST_POSITIONS = { Min: 0, Max: 1 };

/** The knob for the 'Min' or 'Max' `end` of an axis, in its target's own units. */
export default function AxisLimit({ axis, end }) {
  const isCompact = useIsCompact();
  const edit = useProjectEdit();
  const { range, format } = usePadTarget(axis);
  const field = `${axis}${end}`;
  const position = useProjectValue((project) => project.pads[field]);

  const name = `${axis.toUpperCase()} ${end.toLowerCase()}`;
  return (
    <RotaryControl
      control={{ name, label: name, range, format, init: range.toValue(REST_POSITIONS[end]) }}
      position={position}
      onChange={(turned, drag) => edit((project) => (project.pads[field] = turned), drag)}
      isTextBeside={!isCompact}
      style={styles.knob}
    />
  );
}

const styles = StyleSheet.create({
  knob: { flex: 1 },
});
