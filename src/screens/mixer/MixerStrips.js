import { StyleSheet, View } from 'react-native';
import { GAP } from '../../constants/palette.js';
import { MIXER_STRIP_NAMES } from '../../constants/studio.js';
import MixerStrip from './MixerStrip.js';

export default function MixerStrips({ isShort }) {
  return (
    <View style={[styles.strips, isShort && styles.close]}>
      {MIXER_STRIP_NAMES.map((name, strip) => (
        <MixerStrip key={name} strip={strip} isShort={isShort} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  strips: { flex: 1, flexDirection: 'row', gap: GAP.sm },
  close: { gap: 2 },
});
