import ValueRotary from '../../components/shared/ValueRotary.js';
import { LEVEL } from '../../constants/mixControls.js';
import { useProjectEdit, useProjectValue } from '../../contexts/OpenProjectContext.js';

export default function MasterLevel({ label = LEVEL.label, ...knobProps }) {
  const edit = useProjectEdit();
  const level = useProjectValue((project) => project.master.level);
  return (
    <ValueRotary
      control={{ ...LEVEL, name: 'Master level', label }}
      value={level}
      onChange={(newLevel, drag) => edit((project) => (project.master.level = newLevel), drag)}
      {...knobProps}
    />
  );
}
