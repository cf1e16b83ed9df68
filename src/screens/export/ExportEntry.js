import { useState } from 'react';
import { toast } from 'sonner-native';
import { useStore } from 'zustand';
import AudioRow from '../../components/export/AudioRow.js';
import ConfirmSheet from '../../components/shared/ConfirmSheet.js';
import PillButton from '../../components/shared/PillButton.js';
import RoundButton from '../../components/shared/RoundButton.js';
import { useServices } from '../../contexts/ServicesContext.js';
import { formatDateTime } from '../../utils/dates.js';
import { useTask } from '../useTask.js';
import { useRecording } from './useRecording.js';

const PUBLISH_BUTTONS = {
  none: { label: 'Publish', icon: 'cloud-upload-outline' },
  uploading: { label: 'Uploading', icon: 'progress-upload' },
  published: { label: 'Published', icon: 'cloud-check-outline', tone: 'selected' },
  failed: { label: 'Upload failed', icon: 'cloud-alert-outline', tone: 'danger' },
};

export default function ExportEntry({ audioExport, onPublish }) {
  const { id, name, createdAt, publishState, remoteUrl } = audioExport;
  const { mixdowns } = useServices();
  const { player } = mixdowns;
  const isPlaying = useStore(player.status, ({ playingId }) => playingId === id);
  const { isRecording } = useRecording();
  const [isConfirming, setIsConfirming] = useState(false);
  const playing = useTask();
  const saving = useTask();
  const deleting = useTask();

  function handlePlayOrStop() {
    if (isPlaying) player.stop();
    else playing.run('Could not play', () => player.play(audioExport));
  }

  const handleSave = () =>
    saving.run('Could not save', async () => {
      if ((await mixdowns.saveToFiles(audioExport)) === 'saved') toast.success('Saved to Files');
    });

  function handleDelete() {
    if (isPlaying) player.stop();
    deleting.run('Could not delete', () => mixdowns.remove(audioExport));
  }

  // Playing stops the transport, and a file picker sends the app to the background. Either would
  // spoil a take, so both wait until it is finished.
  const playButton = (
    <RoundButton
      name={`${isPlaying ? 'Stop' : 'Play'} ${name}`}
      icon={isPlaying ? 'stop' : 'play'}
      isOn={isPlaying}
      disabled={isRecording}
      onPress={handlePlayOrStop}
    />
  );
  return (
    <AudioRow name={name} file={audioExport} note={formatDateTime(createdAt)} leading={playButton}>
      <PillButton
        label="Save to Files"
        icon="folder-download-outline"
        isBusy={saving.isBusy}
        disabled={isRecording}
        onPress={handleSave}
      />
      <PillButton {...PUBLISH_BUTTONS[publishState]} onPress={() => onPublish(id)} />
      <RoundButton
        name={`Delete ${name}`}
        icon="trash-can-outline"
        tone="quiet"
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmSheet
          title="Delete export?"
          message={`“${name}” will be removed from this app.${remoteUrl ? ' The published song stays online.' : ''}`}
          confirmLabel="Delete"
          onConfirm={handleDelete}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </AudioRow>
  );
}
