import { StyleSheet } from 'react-native';
import PillButton from '../../components/shared/PillButton.js';
import { useIsCompact } from '../../components/shared/windowShape.js';
import { GAP } from '../../constants/palette.js';
import { useProgramValue } from '../../contexts/ProgramContext.js';

/** Names the loaded program, and opens and closes the browser. */
export default function ProgramPill({ isBrowsing, onChange }) {
  const [name, category] = useProgramValue((program) => [program.name, program.category]);
  const isCompact = useIsCompact();
  return (
    <PillButton
      name={`Program: ${name}`}
      label={isCompact ? name : `${category} · ${name}`}
      endIcon={isBrowsing ? 'menu-up' : 'menu-down'}
      isOn={isBrowsing}
      onPress={() => onChange(!isBrowsing)}
      style={styles.pill}
    />
  );
}

const styles = StyleSheet.create({
  pill: { flex: 1, maxWidth: 320, paddingLeft: 12, paddingRight: GAP.xs, gap: 0 },
});
