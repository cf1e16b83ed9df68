import range from 'lodash/range.js';
import { memo } from 'react';
import { useShallow } from 'zustand/react/shallow';
import BarRow from '../../components/song/BarRow.js';
import { SONG_BARS } from '../../constants/studio.js';
import { useProjectValue } from '../../contexts/OpenProjectContext.js';

/** The row after the last bar holds one spot, which answers with the song limit. */
export default memo(function ArrangementRow(rowProps) {
  const { firstBar, layout } = rowProps;
  const bars = firstBar > SONG_BARS ? [firstBar] : range(firstBar, firstBar + layout.columns);
  const patternIndexes = useProjectValue(
    useShallow(({ arrangement }) => bars.map((bar) => arrangement[bar - 1]?.patternIndex ?? null))
  );
  return <BarRow {...rowProps} patternIndexes={patternIndexes} />;
});
