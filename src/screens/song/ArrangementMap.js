import SongMap from '../../components/song/SongMap.js';
import { useProjectValue } from '../../contexts/OpenProjectContext.js';

export default function ArrangementMap({ columns, rows }) {
  const arrangement = useProjectValue((project) => project.arrangement);
  return <SongMap arrangement={arrangement} columns={columns} rows={rows} />;
}
