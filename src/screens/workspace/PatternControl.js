import range from 'lodash/range.js';
import { useState } from 'react';
import ChoiceSheet from '../../components/shared/ChoiceSheet.js';
import PatternButton from '../../components/workspace/PatternButton.js';
import { PATTERN_COUNT } from '../../constants/studio.js';
import { useProjectEdit, useProjectValue } from '../../contexts/OpenProjectContext.js';
import { useServices } from '../../contexts/ServicesContext.js';
import { selectPattern } from '../../model/pattern.js';

const OPTIONS = range(1, PATTERN_COUNT + 1).map((value) => ({ value, label: String(value) }));

export default function PatternControl() {
  const { createId } = useServices();
  const currentPattern = useProjectValue((project) => project.currentPattern);
  const edit = useProjectEdit();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <PatternButton index={currentPattern} onPress={() => setIsOpen(true)} />
      {isOpen && (
        <ChoiceSheet
          title="Switch pattern"
          options={OPTIONS}
          value={currentPattern}
          onChange={(index) => edit((project) => selectPattern(project, index, createId()))}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
