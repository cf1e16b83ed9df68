import { useStore } from 'zustand';
import RoundButton from '../../components/shared/RoundButton.js';

/** Undo and Redo for an edit store. */
export default function UndoButtons({ store }) {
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
