import { useEffect, useState } from 'react';
import AppText from '../../components/shared/AppText.js';
import PillButton from '../../components/shared/PillButton.js';
import RuledHeading from '../../components/shared/RuledHeading.js';
import Sheet from '../../components/shared/Sheet.js';
import { useServices } from '../../contexts/ServicesContext.js';
import AccountSheet from '../publish/AccountSheet.js';
import PublishSheet from '../publish/PublishSheet.js';
import ExportList from './ExportList.js';
import ExportSources from './ExportSources.js';

export default function ExportSheet({ onClose }) {
  const { player } = useServices().mixdowns;
  const [includeTail, setIncludeTail] = useState(false);
  const [publishingId, setPublishingId] = useState(null);
  const [isAccountOpen, setIsAccountOpen] = useState(false);

  useEffect(() => player.stop, [player]);

  function handlePublish(id) {
    player.stop();
    setPublishingId(id);
  }

  const actions = (
    <>
      <PillButton
        role="switch"
        label="Include tail"
        icon={includeTail ? 'toggle-switch' : 'toggle-switch-off-outline'}
        isOn={includeTail}
        onPress={() => setIncludeTail(!includeTail)}
      />
      <PillButton
        label="Account"
        icon="account-circle-outline"
        onPress={() => setIsAccountOpen(true)}
      />
    </>
  );
  return (
    <Sheet title="Export" width={760} action={actions} onClose={onClose}>
      <ExportSources includeTail={includeTail} onRecordingStarted={onClose} />
      <RuledHeading title="Exports">
        <AppText kind="muted">16-bit 44.1 kHz stereo WAV</AppText>
      </RuledHeading>
      <ExportList onPublish={handlePublish} />
      {publishingId && (
        <PublishSheet exportId={publishingId} onClose={() => setPublishingId(null)} />
      )}
      {isAccountOpen && <AccountSheet onClose={() => setIsAccountOpen(false)} />}
    </Sheet>
  );
}
