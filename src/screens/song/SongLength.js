import AppText from '../../components/shared/AppText.js';
import { useIsShort } from '../../components/shared/useIsShort.js';
import { useProjectValue } from '../../contexts/OpenProjectContext.js';
import { songLength } from '../../model/songLength.js';

function describeSong({ arrangement, mode }, isShort) {
  const bars = songLength(arrangement);
  if (bars === 0 && mode === 'song') return 'Arrange at least one bar';
  if (bars === 0) return isShort ? 'Tap or drag to place a pattern' : 'No bars yet';
  const length = bars === 1 ? '1 bar' : `${bars} bars`;
  return mode === 'song' ? length : `${length} · plays in Song mode`;
}

export default function SongLength() {
  const isShort = useIsShort();
  const description = useProjectValue((project) => describeSong(project, isShort));
  return <AppText kind="value">{description}</AppText>;
}
