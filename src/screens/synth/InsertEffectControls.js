import EffectControls from '../../components/shared/EffectControls.js';
import { useProgramEdit, useProgramValue } from '../../contexts/ProgramContext.js';

export default function InsertEffectControls({ style }) {
  const slot = useProgramValue((program) => program.insertEffect);
  const edit = useProgramEdit();
  const handleEdit = (change, drag) => edit((program) => change(program.insertEffect), drag);
  return <EffectControls name="Insert effect" slot={slot} onEdit={handleEdit} style={style} />;
}
