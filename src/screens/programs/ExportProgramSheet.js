import { useEffect, useState } from 'react';
import { toast } from 'sonner-native';
import AppText from '../../components/shared/AppText.js';
import Notice from '../../components/shared/Notice.js';
import PillButton from '../../components/shared/PillButton.js';
import Sheet from '../../components/shared/Sheet.js';
import { PALETTE } from '../../constants/palette.js';
import { useProjectValue } from '../../contexts/OpenProjectContext.js';
import { useProgramValue } from '../../contexts/ProgramContext.js';
import { useServices } from '../../contexts/ServicesContext.js';
import { formatSize } from '../../utils/fileFacts.js';
import { useRecording } from '../export/useRecording.js';
import { useTask } from '../useTask.js';

function usePackedFile() {
  const { programs } = useServices();
  const program = useProgramValue((loaded) => loaded);
  const tempo = useProjectValue((project) => project.tempo);
  const [outcome, setOutcome] = useState(null);

  useEffect(() => {
    if (outcome) return;
    programs.pack(program, tempo).then(
      (file) => setOutcome({ file }),
      (error) => setOutcome({ error })
    );
  }, [programs, program, tempo, outcome]);

  return { ...outcome, retry: () => setOutcome(null) };
}

function describeFile({ sizeBytes, hasPreview }) {
  const preview = hasPreview ? 'a short audio preview' : 'no preview, as one note of it is silent';
  return `${formatSize(sizeBytes)} · Every knob and cable, with ${preview}.`;
}

/** Packs the loaded program, as it sounds now, and offers the file. */
export default function ExportProgramSheet({ onClose }) {
  const { programs } = useServices();
  const { isRecording } = useRecording();
  const { file, error, retry } = usePackedFile();
  const saving = useTask();

  const handleSave = () =>
    saving.run('Could not save the file', async () => {
      if ((await programs.saveToFiles(file)) !== 'saved') return;
      onClose();
      toast.success(`Saved “${file.name}” to Files`);
    });

  return (
    <Sheet title="Export program" onClose={onClose}>
      {error ? (
        <Notice title="Could not export the program" message={error.message} onRetry={retry} />
      ) : (
        <Notice
          icon="folder-zip-outline"
          color={PALETTE.purpleText}
          title={file?.name}
          message={file ? describeFile(file) : 'Rendering a preview…'}
        >
          <PillButton
            label="Save to Files"
            icon="folder-download-outline"
            tone="main"
            isBusy={!file || saving.isBusy}
            disabled={isRecording}
            onPress={handleSave}
          />
        </Notice>
      )}
      <AppText kind="muted">
        {isRecording
          ? 'Stop recording first: the file manager would interrupt the take.'
          : 'Open the file in a companion app, or import it into Jackfield on another device.'}
      </AppText>
    </Sheet>
  );
}
