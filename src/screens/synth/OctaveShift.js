import { StyleSheet, View } from 'react-native';
import RoundButton from '../../components/shared/RoundButton.js';
import { MAX_OCTAVE_SHIFT } from '../../constants/studio.js';
import { useProjectEdit, useProjectValue } from '../../contexts/OpenProjectContext.js';

/** The octave down and up buttons, in that order, with `children` between them. */
export default function OctaveShift({ style, children }) {
  const octave = useProjectValue((project) => project.keyboardOctave);
  const edit = useProjectEdit();

  const shiftButton = (name, icon, shifted) => (
    <RoundButton
      name={name}
      icon={icon}
      disabled={Math.abs(shifted) > MAX_OCTAVE_SHIFT}
      onPress={() => edit((project) => (project.keyboardOctave = shifted))}
      style={styles.button}
    />
  );

  return (
    <View style={style}>
      {shiftButton('Octave down', 'minus', octave - 1)}
      {children}
      {shiftButton('Octave up', 'plus', octave + 1)}
    </View>
  );
}

const styles = StyleSheet.create({
  button: { flexShrink: 1 },
});
