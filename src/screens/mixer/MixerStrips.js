import chunk from 'lodash/chunk.js';
import range from 'lodash/range.js';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Deferred from '../../components/shared/Deferred.js';
import { useIsNarrow } from '../../components/shared/windowShape.js';
import { GAP } from '../../constants/palette.js';
import { MIXER_STRIP_NAMES } from '../../constants/studio.js';
import MixerStrip from './MixerStrip.js';

const STRIPS = range(MIXER_STRIP_NAMES.length);
const LONG_STRIPS_FROM_WIDTH = 760;

/** The seven strips side by side or, in a narrow window, in two rows of short ones. */
export default function MixerStrips({ isShort }) {
  const isNarrow = useIsNarrow();
  const { width } = useWindowDimensions();
  const rows = isNarrow ? chunk(STRIPS, 4) : [STRIPS];
  const areShort = isShort || width < LONG_STRIPS_FROM_WIDTH;
  const gap = areShort ? 2 : GAP.sm;
  return (
    <View style={[styles.rows, { gap }]}>
      {rows.map((strips) => (
        <View key={strips[0]} style={[styles.row, { gap }]}>
          <Deferred>
            {strips.map((strip) => (
              <MixerStrip key={strip} strip={strip} isShort={areShort} />
            ))}
          </Deferred>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  rows: { flex: 1 },
  row: { flex: 1, flexDirection: 'row' },
});
