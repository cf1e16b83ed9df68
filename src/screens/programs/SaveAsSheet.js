import { useState } from 'react';
import { StyleSheet } from 'react-native';
import AppText from '../../components/shared/AppText.js';
import NameSheet from '../../components/shared/NameSheet.js';
import PillGroup from '../../components/shared/PillGroup.js';
import { useProgramValue } from '../../contexts/ProgramContext.js';
import { copyName } from '../../model/names.js';
import { PROGRAM_CATEGORIES } from '../../model/templates/sounds.js';
import { useLibrary } from './useLibrary.js';

const CATEGORY_OPTIONS = PROGRAM_CATEGORIES.map((value) => ({ value, label: value }));

/** Asks what to call a copy of the loaded program. `onSubmit` gets `{ name, category }`. */
export default function SaveAsSheet({ onSubmit, onClose }) {
  const loaded = useProgramValue((program) => program);
  const takenNames = useLibrary().programs.map(({ name }) => name);
  const [category, setCategory] = useState(loaded.category);
  return (
    <NameSheet
      title="Save As"
      initialName={copyName(loaded.name, takenNames)}
      submitLabel="Save program"
      onSubmit={(name) => onSubmit({ name, category })}
      onClose={onClose}
    >
      <PillGroup
        name="Category"
        options={CATEGORY_OPTIONS}
        value={category}
        onChange={setCategory}
        style={styles.categories}
        pillStyle={styles.category}
      />
      {loaded.isTemplate && (
        <AppText kind="muted">Templates are read-only, so this saves a copy of your own.</AppText>
      )}
    </NameSheet>
  );
}

const styles = StyleSheet.create({
  categories: { flexWrap: 'wrap' },
  category: { flexGrow: 1, paddingHorizontal: 10 },
});
