import { StyleSheet, View } from 'react-native';
import { PALETTE } from '../../constants/palette.js';
import DashGrid from './DashGrid.js';
import { patternColor } from './patternColor.js';

/** The whole timeline in miniature, in the same rows and columns. */
export default function SongMap({ arrangement, columns, rows, children }) {
  const cells = arrangement.map(({ patternIndex }, at) => ({
    column: at % columns,
    row: Math.floor(at / columns),
    color: patternIndex === null ? PALETTE.bar : patternColor(patternIndex),
  }));
  return (
    <View style={styles.map}>
      <DashGrid columns={columns} rows={rows} cells={cells} length={1} thickness={0.6} />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  map: { flex: 1, marginHorizontal: 6, pointerEvents: 'none' },
});
