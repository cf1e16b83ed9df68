import { StyleSheet, View } from 'react-native';
import PillButton from '../../components/shared/PillButton.js';
import { PALETTE } from '../../constants/palette.js';
import { useProgramValue } from '../../contexts/ProgramContext.js';
import { hasUnsavedChanges } from '../../model/userPrograms.js';
import { useLibrary } from './useLibrary.js';
import { useSaving } from './useSaving.js';

/** Saves the loaded program. It carries a dot while the sound differs from the saved one. */
export default function SaveButton() {
  const { programs } = useLibrary();
  const isChanged = useProgramValue((program) => hasUnsavedChanges(program, programs));
  const { save, sheet } = useSaving();
  return (
    <View>
      <PillButton
        label="Save"
        accessibilityHint={isChanged ? 'The sound has changed' : undefined}
        onPress={save}
      />
      {isChanged && <View style={styles.dot} />}
      {sheet}
    </View>
  );
}

const styles = StyleSheet.create({
  dot: {
    position: 'absolute',
    top: 1,
    right: 1,
    width: 10,
    height: 10,
    borderRadius: 5,
    backgroundColor: PALETTE.gold,
    pointerEvents: 'none',
  },
});
