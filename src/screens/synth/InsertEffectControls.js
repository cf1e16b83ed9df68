import { useCallback } from 'react';
import EffectControls from '../../components/shared/EffectControls.js';
import { useProgramEdit, useProgramValue } from '../../contexts/ProgramContext.js';

export default function InsertEffectControls(look) {
  const slot = useProgramValue((program) => program.insertEffect);
  const edit = useProgramEdit();
  const handleEdit = useCallback(
    (change, drag) => edit((program) => change(program.insertEffect), drag),
    [edit]
  );
  return <EffectControls name="Insert effect" slot={slot} onEdit={handleEdit} {...look} />;
}
