import { StyleSheet, View } from 'react-native';
import { GAP } from '../../constants/palette.js';
import AppText from './AppText.js';
import PillButton from './PillButton.js';
import Sheet from './Sheet.js';

/** Asks before something that cannot be undone. It closes itself on either answer. */
export default function ConfirmSheet({ title, message, confirmLabel, onConfirm, onClose }) {
  function handleConfirm() {
    onClose();
    onConfirm();
  }

  return (
    <Sheet title={title} width={440} onClose={onClose}>
      <AppText>{message}</AppText>
      <View style={styles.answers}>
        <PillButton label="Cancel" onPress={onClose} />
        <PillButton label={confirmLabel} tone="danger" onPress={handleConfirm} />
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  answers: { flexDirection: 'row', justifyContent: 'flex-end', gap: GAP.sm },
});
