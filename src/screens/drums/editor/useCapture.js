import { toast } from 'sonner-native';
import { useProjectStore } from '../../../contexts/OpenProjectContext.js';
import { useServices } from '../../../contexts/ServicesContext.js';
import { placeSample } from '../../../model/drumParts.js';
import { useTask } from '../../useTask.js';
import { useHitWhileStopped } from '../usePart.js';

function refuseSilence() {
  toast.error('Nothing to capture', {
    description: 'This note is silent. Check the levels and filters, or lengthen the gate.',
  });
}

/** `capture(recipe, { forAllPatterns })` gives the part a new sample, as one undo step. */
export function useCapture(row, onCaptured) {
  const { samples, kit } = useServices();
  const projectStore = useProjectStore();
  const hitWhileStopped = useHitWhileStopped(row);
  const { isBusy, run } = useTask();

  async function renderAndPlace(recipe, forAllPatterns) {
    const { present, edit } = projectStore.getState();
    const sampleUri = await samples.capture(present, recipe);
    if (sampleUri === null) {
      refuseSilence();
      return;
    }
    const { missingUris } = kit.status.getState();
    edit((project) =>
      placeSample(project, { row, sampleUri, recipe, forAllPatterns, missingUris })
    );
    await kit.whenLoaded();
    onCaptured();
    hitWhileStopped();
  }

  function capture(recipe, { forAllPatterns }) {
    run('Could not capture', () => renderAndPlace(recipe, forAllPatterns));
  }

  return { isCapturing: isBusy, capture };
}
