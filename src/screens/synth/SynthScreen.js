import EffectControls from '../../components/shared/EffectControls.js';
import { useProjectEdit, useProjectValue } from '../../contexts/OpenProjectContext.js';

export default function SynthScreen() {
  const slot = useProjectValue((project) => project.program.insertEffect);
  const edit = useProjectEdit();
  const handleEdit = (change, drag) => edit(({ program }) => change(program.insertEffect), drag);
  return <EffectControls name="Insert effect" slot={slot} onEdit={handleEdit} />;
}
