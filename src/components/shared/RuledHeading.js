import { StyleSheet, View } from 'react-native';
import { GAP, PALETTE } from '../../constants/palette.js';
import AppText from './AppText.js';

/** A gold heading over its rule. `children` stand at the right, such as a light. */
export default function RuledHeading({ title, style, children }) {
  return (
    <View style={[styles.row, style]}>
      <AppText kind="heading" role="heading" numberOfLines={1} style={styles.title}>
        {title}
      </AppText>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    height: 20,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: GAP.xs,
    borderBottomWidth: 1,
    borderBottomColor: PALETTE.goldRule,
  },
  title: { flexShrink: 1 },
});
