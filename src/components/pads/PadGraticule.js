import range from 'lodash/range.js';
import { StyleSheet, View } from 'react-native';
import { PALETTE, withOpacity } from '../../constants/palette.js';

const DIVISIONS = 8;
const PLACES = range(1, DIVISIONS).map((line) => `${(100 * line) / DIVISIONS}%`);

/** The parameter pad's grid, with a brighter cross through its middle. */
export default function PadGraticule() {
  return PLACES.flatMap((place) => {
    const line = [styles.line, place === '50%' && styles.middle];
    return [
      <View key={`across ${place}`} style={[line, styles.across, { top: place }]} />,
      <View key={`upright ${place}`} style={[line, styles.upright, { left: place }]} />,
    ];
  });
}

const styles = StyleSheet.create({
  line: { position: 'absolute', backgroundColor: withOpacity(PALETTE.purpleText, 0.12) },
  middle: { backgroundColor: withOpacity(PALETTE.purpleText, 0.3) },
  across: { width: '100%', height: 1 },
  upright: { width: 1, height: '100%' },
});
