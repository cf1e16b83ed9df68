import { StyleSheet, View } from 'react-native';
import { GAP, PALETTE } from '../../constants/palette.js';
import AppText from './AppText.js';
import Icon from './Icon.js';

/** Says why there is nothing to show. `children` are the buttons for what to do next. */
export default function EmptyState({ icon, title, message, children }) {
  return (
    <View style={styles.centred}>
      <Icon name={icon} size={48} color={PALETTE.purpleText} />
      <AppText kind="title" color={PALETTE.text} style={styles.text}>
        {title}
      </AppText>
      <AppText color={PALETTE.textMuted} style={styles.text}>
        {message}
      </AppText>
      <View style={styles.actions}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  centred: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: GAP.sm },
  text: { maxWidth: 440, textAlign: 'center' },
  actions: { flexDirection: 'row', gap: GAP.sm, marginTop: GAP.sm },
});
