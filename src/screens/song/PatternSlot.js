import PatternSlotKey from '../../components/song/PatternSlotKey.js';
import { useProjectEdit, useProjectValue } from '../../contexts/OpenProjectContext.js';
import { useServices } from '../../contexts/ServicesContext.js';
import { selectPattern } from '../../model/pattern.js';

export default function PatternSlot({ index }) {
  const { createId } = useServices();
  const edit = useProjectEdit();
  const pattern = useProjectValue((project) => project.patterns[index - 1]);
  const isEdited = useProjectValue((project) => project.currentPattern === index);
  return (
    <PatternSlotKey
      index={index}
      pattern={pattern}
      isEdited={isEdited}
      onPress={() => edit((project) => selectPattern(project, index, createId()))}
    />
  );
}
