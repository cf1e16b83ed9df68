import range from 'lodash/range.js';
import Animated, { useAnimatedProps } from 'react-native-reanimated';
import { Path } from 'react-native-svg';
import { PALETTE } from '../../constants/palette.js';
import PanelLayer from './PanelLayer.js';

const AnimatedPath = Animated.createAnimatedComponent(Path);

const COLUMNS = 8;
const ROWS = 4;
const LINE = { fill: 'none', stroke: PALETTE.teal, strokeLinejoin: 'round' };

function graticule({ width, height }) {
  const columns = range(1, COLUMNS).map((column) => `M${(column * width) / COLUMNS} 0V${height}`);
  const rows = range(1, ROWS).map((row) => `M0 ${(row * height) / ROWS}H${width}`);
  return [...columns, ...rows].join('');
}

/** An oscilloscope's picture. `trace` is a shared value with its path, so it moves with no render. */
export default function ScopeGlass({ size, trace }) {
  const beam = useAnimatedProps(() => ({ d: trace.get() }));
  return (
    <PanelLayer size={size}>
      <Path d={graticule(size)} {...LINE} strokeOpacity={0.12} />
      <AnimatedPath animatedProps={beam} {...LINE} strokeWidth={5} strokeOpacity={0.18} />
      <AnimatedPath testID="scope trace" animatedProps={beam} {...LINE} strokeWidth={1.5} />
    </PanelLayer>
  );
}
