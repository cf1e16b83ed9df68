import MuteSolo from '../../components/shared/MuteSolo.js';
import { partName } from '../../model/drumParts.js';
import { usePartChange, usePartValue } from './usePart.js';

export default function PartMuteSolo({ row, style }) {
  const keys = usePartValue(row, ({ mute, solo }) => ({ mute, solo }));
  return <MuteSolo name={partName(row)} {...keys} onChange={usePartChange(row)} style={style} />;
}
