import { memo, useState } from 'react';
import { StyleSheet } from 'react-native';
import { FlatList } from 'react-native-gesture-handler';
import ProjectCard from '../../components/projects/ProjectCard.js';
import ConfirmSheet from '../../components/shared/ConfirmSheet.js';
import Deferred from '../../components/shared/Deferred.js';
import NameSheet from '../../components/shared/NameSheet.js';
import { useSafePadding } from '../../components/shared/useSafePadding.js';
import { GAP } from '../../constants/palette.js';
import { useServices } from '../../contexts/ServicesContext.js';
import { useTask } from '../useTask.js';

// A card runs its own tasks, so that a tap on it draws no other card again.
const ListedProject = memo(function ListedProject({ summary, onOpen, onRename, onDelete }) {
  const { projects } = useServices();
  const { run } = useTask();
  const { id, name } = summary;
  const handleOpen = () =>
    run(`“${name}” could not be opened`, async () => onOpen(await projects.open(id)));
  const handleDuplicate = () =>
    run(`“${name}” could not be duplicated`, () => projects.duplicate(id));
  return (
    <ProjectCard
      summary={summary}
      onOpen={handleOpen}
      onRename={() => onRename(summary)}
      onDuplicate={handleDuplicate}
      onDelete={() => onDelete(summary)}
    />
  );
});

export default function ProjectList({ summaries, onOpen }) {
  const { projects } = useServices();
  const { run } = useTask();
  const { paddingBottom } = useSafePadding(GAP.md);
  const [toRename, setToRename] = useState(null);
  const [toDelete, setToDelete] = useState(null);

  const handleRename = (newName) =>
    run(`“${toRename.name}” could not be renamed`, () => projects.rename(toRename.id, newName));
  const handleDelete = () =>
    run(`“${toDelete.name}” could not be deleted`, () => projects.remove(toDelete.id));

  const renderCard = ({ item }) => (
    <ListedProject summary={item} onOpen={onOpen} onRename={setToRename} onDelete={setToDelete} />
  );

  return (
    <>
      <Deferred>
        <FlatList
          data={summaries}
          renderItem={renderCard}
          windowSize={3}
          maxToRenderPerBatch={4}
          contentContainerStyle={[styles.list, { paddingBottom }]}
        />
      </Deferred>
      {toRename && (
        <NameSheet
          title="Rename project"
          initialName={toRename.name}
          submitLabel="Rename"
          onSubmit={handleRename}
          onClose={() => setToRename(null)}
        />
      )}
      {toDelete && (
        <ConfirmSheet
          title="Delete project?"
          message={`“${toDelete.name}” will be deleted with its patterns, samples and exports. This cannot be undone.`}
          confirmLabel="Delete"
          onConfirm={handleDelete}
          onClose={() => setToDelete(null)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  list: { paddingTop: 12, gap: GAP.sm },
});
