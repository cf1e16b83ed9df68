import { StyleSheet, View } from 'react-native';
import { CORNER, GAP } from '../../constants/palette.js';
import PillButton from './PillButton.js';

/** The mute and solo keys of what is called `name`. `onChange` gets `{ mute }` or `{ solo }`. */
export default function MuteSolo({ name, mute, solo, onChange, style }) {
  return (
    <View style={[styles.pair, style]}>
      <PillButton
        role="switch"
        name={`Mute ${name}`}
        label="M"
        isOn={mute}
        tone={mute ? 'danger' : 'plain'}
        onPress={() => onChange({ mute: !mute })}
        style={styles.key}
      />
      <PillButton
        role="switch"
        name={`Solo ${name}`}
        label="S"
        isOn={solo}
        tone={solo ? 'main' : 'plain'}
        onPress={() => onChange({ solo: !solo })}
        style={styles.key}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  pair: { flexDirection: 'row', gap: GAP.xs },
  key: { flexShrink: 1, paddingHorizontal: 0, borderRadius: CORNER.card },
});
