import { StyleSheet, View } from 'react-native';
import AppText from '../../components/shared/AppText.js';
import RoundButton from '../../components/shared/RoundButton.js';
import { MAX_OCTAVE_SHIFT } from '../../constants/studio.js';
import { useProjectEdit, useProjectValue } from '../../contexts/OpenProjectContext.js';

/** `isStacked` leaves only the two buttons: the names on the keys then show the shift. */
export default function OctaveShift({ isStacked }) {
  const octave = useProjectValue((project) => project.keyboardOctave);
  const edit = useProjectEdit();

  const shiftButton = (name, icon, shifted) => (
    <RoundButton
      name={name}
      icon={icon}
      disabled={Math.abs(shifted) > MAX_OCTAVE_SHIFT}
      onPress={() => edit((project) => (project.keyboardOctave = shifted))}
    />
  );

  return (
    <View style={isStacked ? styles.stack : styles.row}>
      {shiftButton('Octave down', 'minus', octave - 1)}
      {!isStacked && (
        <View accessible style={styles.readout}>
          <AppText kind="label">Octave</AppText>
          <AppText kind="value">{octave > 0 ? `+${octave}` : octave}</AppText>
        </View>
      )}
      {shiftButton('Octave up', 'plus', octave + 1)}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  stack: { flexDirection: 'column-reverse', justifyContent: 'space-evenly' },
  readout: { alignItems: 'center', gap: 2 },
});
