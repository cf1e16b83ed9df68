import TempoField from '../../components/workspace/TempoField.js';
import { useProjectEdit, useProjectValue } from '../../contexts/OpenProjectContext.js';

export default function TempoControl({ name = 'Tempo' }) {
  const tempo = useProjectValue((project) => project.tempo);
  const edit = useProjectEdit();
  const handleChange = (newTempo) => edit((project) => (project.tempo = newTempo));
  return <TempoField name={name} tempo={tempo} onChange={handleChange} />;
}
