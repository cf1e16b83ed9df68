import { Image, StyleSheet, View } from 'react-native';
import mark from '../../../assets/mark.png';
import { GAP, PALETTE } from '../../constants/palette.js';
import AppText from '../shared/AppText.js';

/** The launch screen's title. `children` are its buttons. */
export default function ProjectsHeader({ children }) {
  return (
    <View style={styles.header}>
      <Image source={mark} aria-hidden style={styles.mark} />
      <View style={styles.words}>
        <AppText kind="title" role="heading" numberOfLines={1} style={styles.title}>
          Jackfield
        </AppText>
        <AppText kind="muted">Your projects</AppText>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: GAP.sm,
    paddingBottom: 12,
    borderBottomWidth: 1,
    borderBottomColor: PALETTE.goldRule,
  },
  mark: { width: 52, height: 52 },
  words: { flex: 1, marginLeft: GAP.xs },
  title: { fontSize: 28 },
});
