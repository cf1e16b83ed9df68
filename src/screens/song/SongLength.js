import AppText from '../../components/shared/AppText.js';
import { useProjectValue } from '../../contexts/OpenProjectContext.js';
import { songLength } from '../../model/songLength.js';

function describeSong({ arrangement, mode }) {
  const bars = songLength(arrangement);
  if (bars === 0)
    return mode === 'song' ? 'Arrange at least one bar' : 'Tap or drag to place a pattern';
  const length = bars === 1 ? '1 bar' : `${bars} bars`;
  return mode === 'song' ? length : `${length} · plays in Song mode`;
}

export default function SongLength() {
  return <AppText kind="value">{useProjectValue(describeSong)}</AppText>;
}
