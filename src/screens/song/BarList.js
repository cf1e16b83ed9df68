import range from 'lodash/range.js';
import { useMemo, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { FlatList } from 'react-native-gesture-handler';
import { useSharedValue } from 'react-native-reanimated';
import StepMarker from '../../components/shared/StepMarker.js';
import { useIsCompact } from '../../components/shared/windowShape.js';
import Scrubber from '../../components/song/Scrubber.js';
import SongMap from '../../components/song/SongMap.js';
import { GAP, TOUCH_SIZE } from '../../constants/palette.js';
import { SONG_BARS } from '../../constants/studio.js';
import { useProjectValue } from '../../contexts/OpenProjectContext.js';
import { usePlayingBar } from '../usePlaying.js';
import ArrangementRow from './ArrangementRow.js';
import { useBarBrush } from './useBarBrush.js';

function layOutBars(width, isCompact) {
  const columns = isCompact ? 8 : 16;
  const cellWidth = (width - TOUCH_SIZE - GAP.xs) / columns;
  return { columns, cellWidth, rowHeight: isCompact ? 46 : 58 };
}

function ArrangementMap(mapProps) {
  const arrangement = useProjectValue((project) => project.arrangement);
  return <SongMap arrangement={arrangement} {...mapProps} />;
}

/**
 * The timeline, wrapped into rows like a score. So a drag along a row can place bars while a drag
 * up or down scrolls, and only the rows in view are built.
 */
export default function BarList({ width, height, isErasing }) {
  const isCompact = useIsCompact();
  const brush = useBarBrush(isErasing);
  const playingCell = usePlayingBar();
  const scrollOffset = useSharedValue(0);
  const listRef = useRef(null);

  const layout = useMemo(() => layOutBars(width, isCompact), [width, isCompact]);
  const { columns, rowHeight } = layout;
  const firstBars = range(1, SONG_BARS + 2, columns);
  const rows = firstBars.length;

  return (
    <View style={[StyleSheet.absoluteFill, styles.row]}>
      <FlatList
        ref={listRef}
        data={firstBars}
        keyExtractor={String}
        renderItem={({ item }) => (
          <ArrangementRow firstBar={item} layout={layout} playingCell={playingCell} brush={brush} />
        )}
        getItemLayout={(_, index) => ({ index, length: rowHeight, offset: index * rowHeight })}
        initialNumToRender={Math.ceil(height / rowHeight)}
        windowSize={3}
        maxToRenderPerBatch={2}
        showsVerticalScrollIndicator={false}
        scrollEventThrottle={16}
        onScroll={({ nativeEvent }) => scrollOffset.set(nativeEvent.contentOffset.y)}
      />
      <Scrubber
        height={height}
        contentHeight={rows * rowHeight}
        offset={scrollOffset}
        onScrollTo={(offset) => listRef.current.scrollToOffset({ offset, animated: false })}
      >
        <ArrangementMap columns={columns} rows={rows}>
          <StepMarker step={playingCell} columns={columns} rows={rows} />
        </ArrangementMap>
      </Scrubber>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: GAP.xs },
});
