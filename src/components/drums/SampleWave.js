import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

const THINNEST_LEVEL = 0.02;

const bar = (level, column) => {
  const reach = Math.max(level, THINNEST_LEVEL).toFixed(2);
  return `M${column + 0.5} -${reach}V${reach}`;
};

/** A sample's waveform, from the `levels` of its outline. */
export default function SampleWave({ levels, color }) {
  return (
    <View style={styles.frame}>
      <Svg
        width="100%"
        height="100%"
        viewBox={`0 -1 ${levels.length} 2`}
        preserveAspectRatio="none"
        style={StyleSheet.absoluteFill}
      >
        <Path d={levels.map(bar).join('')} stroke={color} strokeWidth={0.6} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, pointerEvents: 'none' },
});
