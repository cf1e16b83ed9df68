import { StyleSheet, View } from 'react-native';
import { PALETTE } from '../../constants/palette.js';
import AppText from '../shared/AppText.js';

/** The ruled heading of a plate at `frame`, printed apart from it so as to lie over the cables. */
export default function PlateTitle({ title, frame: { left, top, width } }) {
  return (
    <View style={[styles.heading, { left, top, width }]}>
      <View style={styles.ground}>
        <AppText kind="heading" role="heading" numberOfLines={1} style={styles.title}>
          {title}
        </AppText>
      </View>
      <View style={styles.rule} />
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { position: 'absolute', paddingTop: 4, paddingHorizontal: 5, gap: 2 },
  ground: {
    alignSelf: 'flex-start',
    paddingHorizontal: 2,
    borderRadius: 4,
    backgroundColor: PALETTE.printGround,
  },
  title: { fontSize: 10, lineHeight: 13 },
  rule: { height: 1, marginHorizontal: 2, backgroundColor: PALETTE.goldRule },
});
