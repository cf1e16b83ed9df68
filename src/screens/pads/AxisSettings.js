import { StyleSheet, View } from 'react-native';
import ChoicePill from '../../components/shared/ChoicePill.js';
import { useIsCompact } from '../../components/shared/windowShape.js';
import { CONTROLS } from '../../constants/controls.js';
import { GAP } from '../../constants/palette.js';
import { useProjectEdit, useProjectValue } from '../../contexts/OpenProjectContext.js';
import { setPadTarget } from '../../model/pads.js';
import AxisLimit from './AxisLimit.js';

const OTHER_AXIS = { x: 'y', y: 'x' };

/** The target of the parameter pad's 'x' or 'y' axis, over its minimum and maximum. */
export default function AxisSettings({ axis, showsLimits }) {
  const isCompact = useIsCompact();
  const edit = useProjectEdit();
  const target = useProjectValue(({ pads }) => pads[`${axis}Target`]);
  const otherTarget = useProjectValue(({ pads }) => pads[`${OTHER_AXIS[axis]}Target`]);

  const letter = axis.toUpperCase();
  const options = Object.entries(CONTROLS).map(([value, { name }]) => ({
    value,
    label: name,
    disabled: value === otherTarget,
  }));
  return (
    <View style={styles.axis}>
      <ChoicePill
        name={`${letter} target`}
        label={isCompact ? `${letter} target` : `${letter}: ${CONTROLS[target].name}`}
        options={options}
        value={target}
        onChange={(chosen) => edit((project) => setPadTarget(project.pads, axis, chosen))}
      />
      {showsLimits && (
        <View style={styles.limits}>
          <AxisLimit axis={axis} end="Min" />
          <AxisLimit axis={axis} end="Max" />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  axis: { flex: 1, gap: GAP.sm },
  limits: { flexDirection: 'row' },
});
