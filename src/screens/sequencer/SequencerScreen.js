import range from 'lodash/range.js';
import { useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Faceplate from '../../components/shared/Faceplate.js';
import PillGroup from '../../components/shared/PillGroup.js';
import { useIsCompact, useIsNarrow } from '../../components/shared/windowShape.js';
import { GAP } from '../../constants/palette.js';
import { SEQUENCER_CHANNEL_COUNT } from '../../constants/studio.js';
import ChannelPlate from './ChannelPlate.js';
import ChannelSettings from './ChannelSettings.js';
import ChannelSteps from './ChannelSteps.js';

const ROWS = range(SEQUENCER_CHANNEL_COUNT);
const ROW_OPTIONS = ROWS.map((row) => ({ value: row, label: `Ch ${row + 1}` }));
const UPRIGHT_TABLET_HEIGHT = 1000;

export default function SequencerScreen() {
  const isCompact = useIsCompact();
  const isNarrow = useIsNarrow();
  const { height } = useWindowDimensions();
  const [shownRow, setShownRow] = useState(0);

  if (!isCompact || height >= UPRIGHT_TABLET_HEIGHT) {
    return (
      <View style={styles.allChannels}>
        {ROWS.map((row) => (
          <ChannelPlate key={row} row={row} />
        ))}
      </View>
    );
  }

  return (
    <View style={styles.oneChannel}>
      <View style={[styles.toolbar, isNarrow && styles.wrapping]}>
        <PillGroup
          name="Channel"
          options={ROW_OPTIONS}
          value={shownRow}
          onChange={setShownRow}
          pillStyle={styles.channelPill}
        />
        <ChannelSettings
          row={shownRow}
          pillStyle={styles.pill}
          destinationStyle={styles.destination}
        />
      </View>
      <Faceplate style={styles.steps}>
        <ChannelSteps key={shownRow} row={shownRow} />
      </Faceplate>
    </View>
  );
}

const styles = StyleSheet.create({
  allChannels: { flex: 1, gap: GAP.sm },
  oneChannel: { flex: 1, gap: GAP.xs },
  toolbar: { flexDirection: 'row', gap: GAP.xs },
  wrapping: { flexWrap: 'wrap' },
  channelPill: { paddingHorizontal: 0 },
  destination: { flexGrow: 2, flexShrink: 1, flexBasis: 200, marginLeft: GAP.xs },
  pill: { flexGrow: 1 },
  steps: { flex: 1 },
});
