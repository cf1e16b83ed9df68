import { useState } from 'react';
import AudioRow from '../../components/export/AudioRow.js';
import { VISIBILITIES } from '../../components/publish/SongDetailsForm.js';
import ConfirmSheet from '../../components/shared/ConfirmSheet.js';
import PillButton from '../../components/shared/PillButton.js';
import RoundButton from '../../components/shared/RoundButton.js';
import { useServices } from '../../contexts/ServicesContext.js';
import { useTask } from '../useTask.js';
import { useOpenLink } from './useOpenLink.js';

export default function OwnSong({ song, onTakenDown }) {
  const { publishing } = useServices();
  const [isConfirming, setIsConfirming] = useState(false);
  const { isBusy, run } = useTask();
  const openLink = useOpenLink();

  const handleTakeDown = () =>
    run('Could not take the song down', async () => {
      await publishing.takeDown(song);
      onTakenDown(song.id);
    });

  const linkButton = (
    <RoundButton
      name={`Open ${song.title}`}
      icon="open-in-new"
      onPress={() => openLink(song.url)}
    />
  );
  return (
    <AudioRow
      name={song.title}
      file={song}
      note={VISIBILITIES[song.visibility].label}
      leading={linkButton}
    >
      <PillButton
        label="Take down"
        name={`Take down ${song.title}`}
        isBusy={isBusy}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmSheet
          title="Take this song down?"
          message={`The link to “${song.title}” will stop working.`}
          confirmLabel="Take down"
          onConfirm={handleTakeDown}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </AudioRow>
  );
}
