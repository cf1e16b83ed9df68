import { StyleSheet, View } from 'react-native';
import { GAP, PALETTE } from '../../constants/palette.js';
import AppText from '../shared/AppText.js';
import AppMark from './AppMark.js';

/** The launch screen's title. `children` are its buttons. */
export default function ProjectsHeader({ subtitle, children }) {
  return (
    <View style={styles.header}>
      <AppMark size={52} />
      <View style={styles.words}>
        <AppText kind="title" role="heading" numberOfLines={1} style={styles.title}>
          Jackfield
        </AppText>
        <AppText kind="muted">{subtitle}</AppText>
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
  words: { flex: 1, marginLeft: GAP.xs },
  title: { fontSize: 28 },
});
