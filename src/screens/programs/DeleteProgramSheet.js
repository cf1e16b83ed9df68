import ConfirmSheet from '../../components/shared/ConfirmSheet.js';
import { useServices } from '../../contexts/ServicesContext.js';
import { useTask } from '../useTask.js';

export default function DeleteProgramSheet({ entry, onClose }) {
  const { programs } = useServices();
  const { run } = useTask();
  return (
    <ConfirmSheet
      title="Delete program?"
      message={`“${entry.name}” will be removed from My programs. Projects and drums made with it keep their sound.`}
      confirmLabel="Delete"
      onConfirm={() => run('Could not delete the program', () => programs.remove(entry.id))}
      onClose={onClose}
    />
  );
}
