import { useCallback } from 'react';
import EffectControls from '../../components/shared/EffectControls.js';
import { useProjectEdit, useProjectValue } from '../../contexts/OpenProjectContext.js';

export default function MasterEffect({ knobSize, style }) {
  const edit = useProjectEdit();
  const slot = useProjectValue((project) => project.master.effect);
  const handleEdit = useCallback(
    (change, drag) => edit((project) => change(project.master.effect), drag),
    [edit]
  );
  return (
    <EffectControls
      name="Master effect"
      slot={slot}
      onEdit={handleEdit}
      isStacked
      knobSize={knobSize}
      style={style}
    />
  );
}
