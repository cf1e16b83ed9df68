import { StyleSheet } from 'react-native';
import ValueRotary from '../../components/shared/ValueRotary.js';
import { useProjectEdit, useProjectValue } from '../../contexts/OpenProjectContext.js';
import { linearRange } from '../../utils/ranges.js';
import { formatPercent } from '../../utils/units.js';

const SWING = { label: 'Swing', range: linearRange(0, 100), format: formatPercent, init: 0 };

export default function SwingControl({ name = 'Swing' }) {
  const swing = useProjectValue((project) => project.swing);
  const edit = useProjectEdit();
  return (
    <ValueRotary
      control={{ ...SWING, name }}
      value={swing}
      onChange={(value, drag) => edit((project) => (project.swing = Math.round(value)), drag)}
      size={40}
      isTextBeside
      style={styles.knob}
    />
  );
}

const styles = StyleSheet.create({
  knob: { width: 84 },
});
