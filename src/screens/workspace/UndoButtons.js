import { useStore } from 'zustand';
import RoundButton from '../../components/shared/RoundButton.js';
import { useProjectStore } from '../../contexts/OpenProjectContext.js';

export default function UndoButtons() {
  const store = useProjectStore();
  const canUndo = useStore(store, ({ past }) => past.length > 0);
  const canRedo = useStore(store, ({ future }) => future.length > 0);
  const { undo, redo } = store.getState();
  return (
    <>
      <RoundButton name="Undo" icon="undo" disabled={!canUndo} onPress={undo} />
      <RoundButton name="Redo" icon="redo" disabled={!canRedo} onPress={redo} />
    </>
  );
}
