import { useState } from 'react';
import { toast } from 'sonner-native';
import PillButton from '../../../components/shared/PillButton.js';
import { useProjectStore } from '../../../contexts/OpenProjectContext.js';
import { useServices } from '../../../contexts/ServicesContext.js';
import { placeSample } from '../../../model/drumParts.js';
import { useHitWhileStopped } from '../usePart.js';

function refuseSilence() {
  toast.error('Nothing to capture', {
    description: 'This note is silent. Check the levels and filters, or lengthen the gate.',
  });
}

/** The "All patterns" switch, and Capture, which runs as `task`. */
export default function CaptureControls({ row, recipeStore, task, onCaptured }) {
  const { samples, kit } = useServices();
  const projectStore = useProjectStore();
  const hitWhileStopped = useHitWhileStopped(row);
  const [forAllPatterns, setForAllPatterns] = useState(false);

  async function capture() {
    const recipe = recipeStore.getState().present;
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

  function handleCapture() {
    task.run('Could not capture', capture);
  }

  return (
    <>
      <PillButton
        role="switch"
        label="All patterns"
        icon={forAllPatterns ? 'checkbox-marked' : 'checkbox-blank-outline'}
        accessibilityHint="Replaces this part’s sound in every pattern"
        isOn={forAllPatterns}
        onPress={() => setForAllPatterns(!forAllPatterns)}
      />
      <PillButton
        label="Capture"
        icon="record-circle-outline"
        tone="main"
        isBusy={task.isBusy}
        onPress={handleCapture}
      />
    </>
  );
}
