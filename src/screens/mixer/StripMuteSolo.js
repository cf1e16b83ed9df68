import MuteSolo from '../../components/shared/MuteSolo.js';
import { useProjectEdit, useProjectValue } from '../../contexts/OpenProjectContext.js';

export default function StripMuteSolo({ strip, name, style }) {
  const edit = useProjectEdit();
  const mute = useProjectValue((project) => project.mixer[strip].mute);
  const solo = useProjectValue((project) => project.mixer[strip].solo);
  const handleChange = (change) => edit((project) => Object.assign(project.mixer[strip], change));
  return <MuteSolo name={name} mute={mute} solo={solo} onChange={handleChange} style={style} />;
}
