import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { ScrollView } from 'react-native-gesture-handler';
import { CORNER, GAP, PALETTE } from '../../constants/palette.js';
import AppText from './AppText.js';
import Overlay from './Overlay.js';
import RoundButton from './RoundButton.js';
import TouchArea from './TouchArea.js';
import { useSafePadding } from './useSafePadding.js';

/**
 * A titled card over the screen, whose content scrolls and keeps clear of the on-screen keyboard.
 * `action` stands in its header. While it `holdsTyping`, a stray tap outside does not close it.
 */
export default function Sheet({ title, action, width = 560, holdsTyping, onClose, children }) {
  const safePadding = useSafePadding(GAP.sm);

  function handleTapOutside({ wasCancelled }) {
    if (!wasCancelled && !holdsTyping) onClose();
  }

  return (
    <Overlay onClose={onClose}>
      <TouchArea
        aria-hidden
        onFingerUp={handleTapOutside}
        style={[StyleSheet.absoluteFill, styles.scrim]}
      />
      <KeyboardAvoidingView behavior="padding" style={styles.aboveKeyboard}>
        <View style={[styles.centred, safePadding]}>
          <View style={[styles.card, { maxWidth: width }]}>
            <View style={styles.header}>
              <AppText kind="title" role="heading" numberOfLines={1} style={styles.title}>
                {title}
              </AppText>
              {action}
              <RoundButton name="Close" icon="close" tone="quiet" onPress={onClose} />
            </View>
            <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
              {children}
            </ScrollView>
          </View>
        </View>
      </KeyboardAvoidingView>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  scrim: { backgroundColor: PALETTE.scrim },
  aboveKeyboard: { flex: 1, pointerEvents: 'box-none' },
  centred: { flex: 1, alignItems: 'center', justifyContent: 'center', pointerEvents: 'box-none' },
  card: {
    width: '100%',
    flexShrink: 1,
    backgroundColor: PALETTE.bar,
    borderRadius: CORNER.card,
    borderWidth: 1,
    borderColor: PALETTE.borderStrong,
  },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: GAP.xs,
    padding: GAP.xs,
    paddingLeft: GAP.md,
    borderBottomWidth: 1,
    borderBottomColor: PALETTE.goldRule,
  },
  title: { flex: 1 },
  content: { padding: GAP.md, gap: GAP.md },
});
