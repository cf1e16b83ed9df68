import { useState } from 'react';
import { toast } from 'sonner-native';
import { useProgramEdit, useProgramReader } from '../../contexts/ProgramContext.js';
import { useServices } from '../../contexts/ServicesContext.js';
import { adoptEntry } from '../../model/userPrograms.js';
import { useTask } from '../useTask.js';
import SaveAsSheet from './SaveAsSheet.js';
import { useLoadedEntry } from './useLibrary.js';

/** Save and Save As for the loaded program. Render `sheet`, which asks for a name when needed. */
export function useSaving() {
  const { programs } = useServices();
  const read = useProgramReader();
  const edit = useProgramEdit();
  const loadedEntry = useLoadedEntry();
  const [isNaming, setIsNaming] = useState(false);
  const { run } = useTask();

  const store = (write) =>
    run('Could not save the program', async () => {
      const entry = await write(read((program) => program));
      edit((program) => adoptEntry(program, entry));
      toast.success(`Saved “${entry.name}” to My programs`);
    });

  const saveAs = () => setIsNaming(true);
  const sheet = isNaming && (
    <SaveAsSheet
      onSubmit={(naming) => store((program) => programs.saveAs(program, naming))}
      onClose={() => setIsNaming(false)}
    />
  );
  return { save: loadedEntry ? () => store(programs.save) : saveAs, saveAs, sheet };
}
