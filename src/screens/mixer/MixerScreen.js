import { StyleSheet, View } from 'react-native';
import Faceplate from '../../components/shared/Faceplate.js';
import { useIsCompact, useIsNarrow, useIsShort } from '../../components/shared/windowShape.js';
import { GAP } from '../../constants/palette.js';
import MasterEffect from './MasterEffect.js';
import MasterLevel from './MasterLevel.js';
import MixerStrips from './MixerStrips.js';
import OutputMeter from './OutputMeter.js';

const TABLET = { gap: GAP.sm, inset: GAP.md, meterHeight: 184, effectKnob: 72, masterKnob: 104 };
const PHONE = { gap: 2, inset: GAP.xs, meterHeight: 98, effectKnob: 48, masterKnob: 56 };

export default function MixerScreen() {
  const isCompact = useIsCompact();
  const isNarrow = useIsNarrow();
  const isShort = useIsShort();
  const { gap, inset, meterHeight, effectKnob, masterKnob } = isCompact ? PHONE : TABLET;
  return (
    <View style={[styles.fill, { gap }]}>
      <View style={[styles.bridge, { gap }]}>
        <Faceplate
          title={!isCompact && 'Master effect'}
          style={isNarrow ? styles.ownRow : styles.effect}
        >
          <MasterEffect knobSize={effectKnob} style={[styles.fill, { paddingHorizontal: inset }]} />
        </Faceplate>
        <OutputMeter height={meterHeight} />
        <Faceplate title={!isCompact && 'Master'} style={styles.fill}>
          <MasterLevel
            label={isCompact ? 'Master' : 'Level'}
            size={masterKnob}
            style={styles.fill}
          />
        </Faceplate>
      </View>
      <MixerStrips isShort={isShort} />
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  bridge: { flexDirection: 'row', flexWrap: 'wrap' },
  ownRow: { width: '100%' },
  effect: { flexGrow: 1, flexBasis: 260 },
});
