import { StyleSheet, View } from 'react-native';
import AppText from '../../components/shared/AppText.js';
import Faceplate from '../../components/shared/Faceplate.js';
import { GAP } from '../../constants/palette.js';
import { MIXER_STRIP_NAMES } from '../../constants/studio.js';
import { useProjectValue } from '../../contexts/OpenProjectContext.js';
import { audibleStrips } from '../../model/audibleStrips.js';
import StripLevel from './StripLevel.js';
import StripMuteSolo from './StripMuteSolo.js';
import StripPan from './StripPan.js';

/** One strip, dimmed while it is not heard. A short one has its fader beside the rest. */
export default function MixerStrip({ strip, isShort }) {
  const isHeard = useProjectValue(({ mixer, master }) => audibleStrips(mixer, master)[strip]);
  const name = MIXER_STRIP_NAMES[strip];
  const dimming = !isHeard && styles.unheard;

  if (isShort) {
    return (
      <Faceplate title={name} style={styles.fill}>
        <View style={styles.short}>
          <StripLevel strip={strip} name={name} style={dimming} />
          <View style={styles.beside}>
            <StripPan
              strip={strip}
              name={name}
              label={null}
              size={36}
              style={[styles.shortPan, dimming]}
            />
            <StripMuteSolo strip={strip} name={name} style={styles.stackedKeys} />
          </View>
        </View>
      </Faceplate>
    );
  }

  const number = <AppText kind="label">{strip + 1}</AppText>;
  return (
    <Faceplate title={name} accessory={number} style={styles.fill}>
      <View style={styles.tall}>
        <StripPan strip={strip} name={name} size={52} style={dimming} />
        <StripLevel strip={strip} name={name} isLong style={dimming} />
        <StripMuteSolo strip={strip} name={name} style={styles.keys} />
      </View>
    </Faceplate>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  unheard: { opacity: 0.5 },
  tall: { flex: 1, gap: GAP.sm, paddingVertical: 10 },
  keys: { justifyContent: 'center', gap: GAP.sm },
  short: { flex: 1, flexDirection: 'row', paddingVertical: 2 },
  beside: { flex: 1, alignItems: 'center' },
  shortPan: { flexGrow: 1, alignSelf: 'stretch', justifyContent: 'flex-start' },
  stackedKeys: { flexDirection: 'column', flexShrink: 1, gap: 2 },
});
