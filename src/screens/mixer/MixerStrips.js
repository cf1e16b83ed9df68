import chunk from 'lodash/chunk.js';
import range from 'lodash/range.js';
import { StyleSheet, View } from 'react-native';
import { useIsNarrow } from '../../components/shared/useIsNarrow.js';
import { GAP } from '../../constants/palette.js';
import { MIXER_STRIP_NAMES } from '../../constants/studio.js';
import MixerStrip from './MixerStrip.js';

const STRIPS = range(MIXER_STRIP_NAMES.length);

/** The seven strips side by side or, in a narrow window, in two rows of short ones. */
export default function MixerStrips({ isShort }) {
  const isNarrow = useIsNarrow();
  const rows = isNarrow ? chunk(STRIPS, 4) : [STRIPS];
  const areShort = isShort || isNarrow;
  const gap = areShort ? 2 : GAP.sm;
  return (
    <View style={[styles.rows, { gap }]}>
      {rows.map((strips) => (
        <View key={strips[0]} style={[styles.row, { gap }]}>
          {strips.map((strip) => (
            <MixerStrip key={strip} strip={strip} isShort={areShort} />
          ))}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  rows: { flex: 1 },
  row: { flex: 1, flexDirection: 'row' },
});
