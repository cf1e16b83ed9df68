import groupBy from 'lodash/groupBy.js';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { PALETTE } from '../../constants/palette.js';
import { patternColor } from './patternColor.js';

const colorOf = ({ patternIndex }) =>
  patternIndex === null ? PALETTE.bar : patternColor(patternIndex);

/** The whole timeline in miniature, in the same rows and columns. */
export default function SongMap({ arrangement, columns, rows, children }) {
  const dashOf = ({ bar }) => `M ${(bar - 1) % columns} ${Math.floor((bar - 1) / columns)} h 1`;
  return (
    <View style={styles.map}>
      <Svg
        width="100%"
        height="100%"
        viewBox={`0 -0.5 ${columns} ${rows}`}
        preserveAspectRatio="none"
      >
        {Object.entries(groupBy(arrangement, colorOf)).map(([color, bars]) => (
          <Path key={color} d={bars.map(dashOf).join(' ')} stroke={color} strokeWidth={0.6} />
        ))}
      </Svg>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  map: { flex: 1, marginHorizontal: 6, pointerEvents: 'none' },
});
