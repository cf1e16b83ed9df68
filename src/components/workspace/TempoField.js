import { useEffect, useEffectEvent, useLayoutEffect, useState } from 'react';
import { Keyboard, StyleSheet, TextInput, View } from 'react-native';
import { toast } from 'sonner-native';
import { CORNER, PALETTE, TOUCH_SIZE } from '../../constants/palette.js';
import { parseTempo } from '../../model/tempo.js';
import AppText, { MONOSPACE } from '../shared/AppText.js';

export default function TempoField({ name, tempo, onChange }) {
  const [typed, setTyped] = useState(null);

  function commit() {
    if (typed === null) return;
    const parsed = parseTempo(typed);
    if (parsed.problem) toast(parsed.problem);
    else onChange(parsed.tempo);
    setTyped(null);
  }

  // No blur comes when Android's Back button hides the keyboard, or when the project is closed.
  const commitWithoutBlur = useEffectEvent(commit);
  useEffect(() => {
    const subscription = Keyboard.addListener('keyboardDidHide', () => commitWithoutBlur());
    return () => subscription.remove();
  }, []);
  useLayoutEffect(() => () => commitWithoutBlur(), []);

  return (
    <View>
      <TextInput
        aria-label={name}
        value={typed ?? String(tempo)}
        inputMode="decimal"
        returnKeyType="done"
        keyboardAppearance="dark"
        disableFullscreenUI
        selectTextOnFocus
        maxFontSizeMultiplier={1}
        onChangeText={setTyped}
        onBlur={commit}
        style={styles.input}
      />
      <View style={styles.unit}>
        <AppText kind="label" aria-hidden>
          BPM
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  input: {
    width: 72,
    height: TOUCH_SIZE,
    paddingTop: 14,
    paddingBottom: 0,
    paddingHorizontal: 0,
    textAlign: 'center',
    color: PALETTE.teal,
    fontFamily: MONOSPACE,
    fontSize: 17,
    backgroundColor: PALETTE.well,
    borderRadius: CORNER.card,
    borderWidth: 1,
    borderColor: PALETTE.border,
  },
  unit: { position: 'absolute', top: 5, alignSelf: 'center', pointerEvents: 'none' },
});
