import PillGroup from '../../components/shared/PillGroup.js';
import { useProjectEdit, useProjectValue } from '../../contexts/OpenProjectContext.js';

const MODES = [
  { value: 'pattern', label: 'Pattern mode' },
  { value: 'song', label: 'Song mode' },
];

export default function PlayModeSwitch({ pillStyle }) {
  const edit = useProjectEdit();
  const mode = useProjectValue((project) => project.mode);
  return (
    <PillGroup
      name="Play mode"
      options={MODES}
      value={mode}
      onChange={(chosen) => edit((project) => (project.mode = chosen))}
      pillStyle={pillStyle}
    />
  );
}
