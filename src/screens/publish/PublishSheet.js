import isEqual from 'lodash/isEqual.js';
import { useState } from 'react';
import { useStore } from 'zustand';
import SongDetailsForm from '../../components/publish/SongDetailsForm.js';
import Notice from '../../components/shared/Notice.js';
import PillButton from '../../components/shared/PillButton.js';
import Sheet from '../../components/shared/Sheet.js';
import { PALETTE } from '../../constants/palette.js';
import { useServices } from '../../contexts/ServicesContext.js';
import { sizeRefusal, uploadFailure } from '../../model/audioExport.js';
import { useToastOnceClosed } from '../export/useToastOnceClosed.js';
import { useTask } from '../useTask.js';
import PublishedSong from './PublishedSong.js';
import SignInGate from './SignInGate.js';
import UploadProgress from './UploadProgress.js';

export default function PublishSheet({ exportId, onClose }) {
  const { mixdowns, publishing } = useServices();
  const audioExport = useStore(mixdowns.records.store, ({ byId }) => byId[exportId]);
  const { isOffline } = useStore(publishing.connection);
  const { session } = useStore(publishing.account.status);
  const [details, setDetails] = useState(audioExport.songDetails);
  const [isRevising, setIsRevising] = useState(false);
  const { run } = useTask();
  const tell = useToastOnceClosed();

  const { publishState } = audioExport;
  const hasTyped = !isEqual(details, audioExport.songDetails);
  const titleError = details.title.trim() ? null : 'Enter a title';
  const refusal = sizeRefusal(audioExport);
  const sheet = { title: 'Publish', width: 680, holdsTyping: hasTyped, onClose: handleClose };

  function handleClose() {
    const keep = () => mixdowns.records.update(exportId, { songDetails: details });
    if (hasTyped) run('Could not keep what you typed', keep);
    onClose();
  }

  function handleUpload() {
    setIsRevising(false);
    run('Could not publish', async () => {
      await publishing.uploader.upload(exportId, details);
      const outcome = mixdowns.records.get(exportId);
      if (outcome?.publishState === 'failed') tell('Upload failed', uploadFailure(outcome));
    });
  }

  if (refusal) {
    return (
      <Sheet {...sheet}>
        <Notice title="Too large to publish" message={refusal} />
      </Sheet>
    );
  }
  if (publishState === 'uploading') {
    return (
      <Sheet {...sheet}>
        <UploadProgress exportId={exportId} />
      </Sheet>
    );
  }
  if (publishState === 'published' && !isRevising) {
    return (
      <Sheet {...sheet}>
        <PublishedSong audioExport={audioExport} onRevise={() => setIsRevising(true)} />
      </Sheet>
    );
  }

  const uploadButton = (
    <PillButton
      label={publishState === 'failed' ? 'Retry' : 'Upload'}
      icon="cloud-upload-outline"
      tone="main"
      disabled={!session || isOffline || Boolean(titleError)}
      onPress={handleUpload}
    />
  );
  return (
    <Sheet
      {...sheet}
      title={session ? `Publish as ${session.userDisplay}` : 'Publish'}
      action={(session || isOffline) && uploadButton}
    >
      {isOffline && (
        <Notice
          icon="cloud-off-outline"
          color={PALETTE.gold}
          title="Offline"
          message="Connect to a network to upload."
        />
      )}
      {publishState === 'failed' && (
        <Notice title="Upload failed" message={uploadFailure(audioExport)} />
      )}
      <SignInGate>
        <SongDetailsForm details={details} titleError={titleError} onChange={setDetails} />
      </SignInGate>
    </Sheet>
  );
}
