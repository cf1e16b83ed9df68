import { StyleSheet, View } from 'react-native';
import { GAP } from '../../constants/palette.js';
import Faceplate from '../shared/Faceplate.js';
import { useIsCompact } from '../shared/windowShape.js';

/** Holds a pad under its settings. A phone gives the plate's own room to the pad. */
export default function PadPlate({ title, children }) {
  if (useIsCompact()) return <View style={styles.bare}>{children}</View>;
  return (
    <Faceplate title={title} style={styles.plate}>
      <View style={styles.content}>{children}</View>
    </Faceplate>
  );
}

const styles = StyleSheet.create({
  bare: { flex: 1, gap: GAP.xs },
  plate: { flex: 1 },
  content: { flex: 1, gap: GAP.sm, padding: 6, paddingTop: GAP.sm },
});
