import { StyleSheet, View } from 'react-native';
import PillButton from '../../components/shared/PillButton.js';
import AlertBadge from '../../components/synth/AlertBadge.js';
import { GAP } from '../../constants/palette.js';
import { CONTROL_PLATES } from '../../constants/panels.js';
import { useProgramValue } from '../../contexts/ProgramContext.js';
import { awaitedKnobs } from '../../model/panel/wiring.js';

const controlsOf = (rows) => rows.flat().flatMap((plateId) => CONTROL_PLATES[plateId].controlIds);

/** `sections` has rows of plates by name. A section with a knob that a cable waits for is marked. */
export default function SectionPills({ sections, current, onChoose }) {
  const awaited = useProgramValue(awaitedKnobs);
  return (
    <View role="radiogroup" aria-label="Synth section" style={styles.pills}>
      {Object.entries(sections).map(([name, rows]) => (
        <View key={name} style={styles.place}>
          <PillButton
            role="radio"
            label={name}
            isOn={name === current}
            onPress={() => onChoose(name)}
            style={styles.pill}
          />
          {controlsOf(rows).some((id) => awaited.includes(id)) && (
            <AlertBadge
              accessible
              role="img"
              aria-label={`A cable waits for a knob in ${name}`}
              style={styles.badge}
            />
          )}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  pills: { flexGrow: 1, flexDirection: 'row', gap: GAP.xs },
  place: { flexGrow: 1 },
  pill: { paddingHorizontal: GAP.sm },
  badge: { top: 0, right: 0 },
});
