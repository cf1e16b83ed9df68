import EffectControls from '../../components/shared/EffectControls.js';
import { useProjectEdit, useProjectValue } from '../../contexts/OpenProjectContext.js';

export default function MasterEffect({ knobSize, style }) {
  const edit = useProjectEdit();
  const slot = useProjectValue((project) => project.master.effect);
  return (
    <EffectControls
      name="Master effect"
      slot={slot}
      onEdit={(change, drag) => edit((project) => change(project.master.effect), drag)}
      isStacked
      knobSize={knobSize}
      style={style}
    />
  );
}
