import { toast } from 'sonner-native';
import { useStore } from 'zustand';
import { MAX_RECORDING_MINUTES } from '../../constants/mixdownLimits.js';
import { useProjectStore } from '../../contexts/OpenProjectContext.js';
import { useServices } from '../../contexts/ServicesContext.js';
import { whereToFind } from '../../model/audioExport.js';

const ENDINGS = {
  user: 'Recording saved',
  interruption: 'Recording interrupted',
  timeLimit: `Recording limit: ${MAX_RECORDING_MINUTES} minutes`,
  storageFloor: 'Not enough storage',
  writeFailure: 'Could not go on recording',
};

function announce({ audioExport, endedBy, detail }) {
  const title = audioExport ? ENDINGS[endedBy] : 'Nothing was recorded';
  const whereabouts = audioExport && whereToFind(audioExport);
  toast(title, { description: [whereabouts, detail].filter(Boolean).join(' ') });
}

function announceFailure(error) {
  toast.error('Could not record', { description: error.message });
}

export function useRecording() {
  const { recorder } = useServices().mixdowns;
  const projectStore = useProjectStore();
  const isRecording = useStore(recorder.status, (status) => status.isRecording);

  function toggleRecording() {
    if (isRecording) recorder.stop();
    else recorder.record(projectStore.getState().present).then(announce, announceFailure);
  }

  return { isRecording, toggleRecording };
}
