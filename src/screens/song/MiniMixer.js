import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import Faceplate from '../../components/shared/Faceplate.js';
import { useIsCompact } from '../../components/shared/windowShape.js';
import MasterLevel from '../mixer/MasterLevel.js';
import MixerStrips from '../mixer/MixerStrips.js';
import OutputMeter from '../mixer/OutputMeter.js';

/** The Mixer tab's own strips, with its meter and master level where there is room. */
export default memo(function MiniMixer({ style }) {
  const isCompact = useIsCompact();
  return (
    <View style={[styles.mixer, style]}>
      <MixerStrips isShort />
      {!isCompact && (
        <Faceplate title="Master">
          <View style={styles.master}>
            <OutputMeter height={88} />
            <MasterLevel size={48} isTextBeside style={styles.level} />
          </View>
        </Faceplate>
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  mixer: { flexDirection: 'row', gap: 2 },
  master: { flex: 1, alignItems: 'center', padding: 6, paddingBottom: 0 },
  level: { flex: 1, width: 112 },
});
