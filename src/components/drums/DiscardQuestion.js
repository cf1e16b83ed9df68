import { StyleSheet } from 'react-native';
import AppText from '../shared/AppText.js';
import PillButton from '../shared/PillButton.js';

/**
 * Takes the place of the editor's header, with the safe answer under the finger that tapped Close.
 * It is not a sheet, because iOS may dismiss only the upper of two modals that close at once.
 */
export default function DiscardQuestion({ onKeep, onDiscard }) {
  return (
    <>
      <PillButton label="Keep editing" tone="main" onPress={onKeep} />
      <AppText kind="strong" role="alert" aria-live="assertive" style={styles.question}>
        This sound has not been captured. Discard your changes?
      </AppText>
      <PillButton label="Discard" tone="danger" onPress={onDiscard} />
    </>
  );
}

const styles = StyleSheet.create({
  question: { flex: 1, textAlign: 'center' },
});
