import { StyleSheet } from 'react-native';
import { useDerivedValue } from 'react-native-reanimated';
import { PALETTE, withOpacity } from '../../constants/palette.js';
import StepMarker from '../shared/StepMarker.js';
import TouchArea from '../shared/TouchArea.js';
import BarCell from './BarCell.js';
import { barStrokeHandlers } from './barStrokes.js';

/** A line of the timeline. `playingCell` is a shared value, and `brush` takes the taps and drags. */
export default function BarRow({ firstBar, patternIndexes, layout, playingCell, brush }) {
  const { columns, cellWidth, rowHeight } = layout;
  const playingColumn = useDerivedValue(() => {
    const column = (playingCell.get() ?? -1) - (firstBar - 1);
    return column >= 0 && column < columns ? column : null;
  });
  return (
    <TouchArea
      isInList
      testID={`Bars from ${firstBar}`}
      {...barStrokeHandlers({ firstBar, layout, ...brush })}
      style={[styles.row, { height: rowHeight }]}
    >
      {patternIndexes.map((patternIndex, column) => (
        <BarCell
          key={column}
          bar={firstBar + column}
          patternIndex={patternIndex}
          width={cellWidth}
          onActivate={brush.onTap}
        />
      ))}
      <StepMarker
        testID={`Playhead from bar ${firstBar}`}
        step={playingColumn}
        columns={columns}
        style={styles.playhead}
      />
    </TouchArea>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  playhead: { borderWidth: 3, backgroundColor: withOpacity(PALETTE.teal, 0.25) },
});
