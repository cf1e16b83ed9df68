import { StyleSheet, View } from 'react-native';
import { CORNER, GAP, PALETTE } from '../../constants/palette.js';
import { formatFileFacts } from '../../utils/fileFacts.js';
import AppText from '../shared/AppText.js';

/** An export or a published song in a list. `leading` stands before its words, `children` after. */
export default function AudioRow({ name, file, note, leading, children }) {
  return (
    <View style={styles.row}>
      {leading}
      <View style={styles.words}>
        <AppText kind="strong" numberOfLines={2}>
          {name}
        </AppText>
        <View style={styles.facts}>
          <AppText kind="value">{formatFileFacts(file)}</AppText>
          <AppText kind="muted">{note}</AppText>
        </View>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    backgroundColor: PALETTE.page,
    borderRadius: CORNER.card,
    padding: GAP.sm,
    flexDirection: 'row',
    alignItems: 'center',
    gap: GAP.sm,
  },
  words: { flex: 1, gap: 2 },
  facts: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: GAP.sm },
});
