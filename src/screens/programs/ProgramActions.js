import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { toast } from 'sonner-native';
import AppText from '../../components/shared/AppText.js';
import Notice from '../../components/shared/Notice.js';
import PillButton from '../../components/shared/PillButton.js';
import Sheet from '../../components/shared/Sheet.js';
import ToolKey from '../../components/shared/ToolKey.js';
import { GAP } from '../../constants/palette.js';
import { useServices } from '../../contexts/ServicesContext.js';
import { useRecording } from '../export/useRecording.js';
import DeleteProgramSheet from './DeleteProgramSheet.js';
import ExportProgramSheet from './ExportProgramSheet.js';
import { useLoadedEntry } from './useLibrary.js';
import { useSaving } from './useSaving.js';

// A refusal can name a line or a field to go and mend, so it stays until it is closed.
function ImportRefusal({ error, onClose }) {
  return (
    <Sheet title="Could not import the file" onClose={onClose}>
      <Notice message={error.message} />
      <AppText kind="muted">Nothing has been changed.</AppText>
    </Sheet>
  );
}

/** Save As, Export and Delete for the loaded program, and Import, which loads what it adds. */
export default function ProgramActions({ isTight, onLoad }) {
  const { programs } = useServices();
  const { isRecording } = useRecording();
  const loadedEntry = useLoadedEntry();
  const saving = useSaving();
  const [isImporting, setIsImporting] = useState(false);
  const [sheet, setSheet] = useState(null);
  const closeSheet = () => setSheet(null);

  async function handleImport() {
    setIsImporting(true);
    try {
      const entry = await programs.importFile();
      if (entry) {
        onLoad(entry);
        toast.success(`Imported “${entry.name}” to My programs`);
      }
    } catch (error) {
      setSheet(<ImportRefusal error={error} onClose={closeSheet} />);
    }
    setIsImporting(false);
  }

  const Button = isTight ? ToolKey : PillButton;
  return (
    <View style={[styles.actions, { gap: isTight ? 2 : GAP.sm }]}>
      <Button
        name="Save As"
        label="Save As"
        icon="content-save-plus-outline"
        onPress={saving.saveAs}
      />
      <Button
        name="Export program"
        label="Export"
        icon="tray-arrow-up"
        onPress={() => setSheet(<ExportProgramSheet onClose={closeSheet} />)}
      />
      <Button
        name="Import program"
        label="Import"
        icon="tray-arrow-down"
        disabled={isRecording || isImporting}
        onPress={handleImport}
      />
      <Button
        name="Delete program"
        label="Delete"
        icon="trash-can-outline"
        disabled={!loadedEntry}
        onPress={() => setSheet(<DeleteProgramSheet entry={loadedEntry} onClose={closeSheet} />)}
      />
      {saving.sheet}
      {sheet}
    </View>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row' },
});
