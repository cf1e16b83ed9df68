import AppText from '../../components/shared/AppText.js';
import { useProjectValue } from '../../contexts/OpenProjectContext.js';
import { editedPattern } from '../../model/pattern.js';

export default function EditedPatternName() {
  const name = useProjectValue((project) => editedPattern(project).name);
  return <AppText kind="value">{name}</AppText>;
}
