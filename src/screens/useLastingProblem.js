import { useStore } from 'zustand';
import { useServices } from '../contexts/ServicesContext.js';

/** The props of a ProblemBanner, or null while all is well. Unsaved work comes before silence. */
export function useLastingProblem() {
  const { projects, sound } = useServices();
  const saveError = useStore(projects.saveStatus, ({ error }) => error);
  const soundFailure = useStore(sound.status, ({ failure }) => failure);

  if (saveError) {
    return { message: `Changes not saved yet: ${saveError.message}`, onRetry: projects.saveNow };
  }
  if (soundFailure === null) return null;
  return { message: `Sound could not start: ${soundFailure}`, onRetry: sound.retry };
}
