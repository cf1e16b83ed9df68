import SongMap from '../../components/song/SongMap.js';
import { useProjectValue } from '../../contexts/OpenProjectContext.js';

export default function ArrangementMap(mapProps) {
  const arrangement = useProjectValue((project) => project.arrangement);
  return <SongMap arrangement={arrangement} {...mapProps} />;
}
