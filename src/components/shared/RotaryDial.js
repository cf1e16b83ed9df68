import { memo, useId } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Circle, Defs, LinearGradient, Path, Stop } from 'react-native-svg';
import { FADES, PALETTE } from '../../constants/palette.js';

const SWEEP_RADIANS = 1.5 * Math.PI;
const ARC_RADIUS = 46;
const CAP_RADIUS = 35;
const MOST_CHOICES_OF_A_SWITCH = 6;

function pointAt(position, radius) {
  const angle = (position - 0.5) * SWEEP_RADIANS;
  return `${(radius * Math.sin(angle)).toFixed(1)} ${(-radius * Math.cos(angle)).toFixed(1)}`;
}

function arcBetween(one, other) {
  const [from, to] = [Math.min(one, other), Math.max(one, other)];
  const isLong = (to - from) * SWEEP_RADIANS > Math.PI;
  const shape = `${ARC_RADIUS} ${ARC_RADIUS} 0 ${Number(isLong)} 1`;
  return `M ${pointAt(from, ARC_RADIUS)} A ${shape} ${pointAt(to, ARC_RADIUS)}`;
}

const TRACK = arcBetween(0, 1);
const STROKE = { fill: 'none', strokeWidth: 6, strokeLinecap: 'round' };

const dotAt = (position) => `M ${pointAt(position, ARC_RADIUS - 1)} h 0.1`;

const isSwitch = ({ choices }) => choices?.length <= MOST_CHOICES_OF_A_SWITCH;

/** The arc that a knob fills as it turns or, for a rotary switch, a dot at each of its stops. */
const Track = memo(function Track({ range }) {
  if (!isSwitch(range)) return <Path {...STROKE} d={TRACK} stroke={PALETTE.border} />;
  const stops = range.choices.map((choice) => dotAt(range.toPosition(choice)));
  return <Path {...STROKE} d={stops.join(' ')} stroke={PALETTE.borderStrong} />;
});

function litPartOf(range, position) {
  if (!isSwitch(range)) return { d: arcBetween(range.isCentred ? 0.5 : 0, position) };
  return { d: dotAt(range.toPosition(range.toValue(position))), strokeWidth: 9 };
}

const Cap = memo(function Cap() {
  const fade = useId();
  return (
    <>
      <Defs>
        <LinearGradient id={fade} x1="0" y1="0" x2="0" y2="1">
          <Stop offset="0" stopColor={FADES.knob[0]} />
          <Stop offset="1" stopColor={FADES.knob[1]} />
        </LinearGradient>
      </Defs>
      <Circle r={CAP_RADIUS} fill={`url(#${fade})`} stroke={PALETTE.borderStrong} strokeWidth={3} />
    </>
  );
});

/** The picture of a knob. `children` are SVG, drawn on its cap within 18 units of the origin. */
export default function RotaryDial({ position, range, size, color, children }) {
  const pointer = `M ${pointAt(position, children ? 27 : 14)} L ${pointAt(position, 30)}`;
  return (
    <Svg width={size} height={size} viewBox="-50 -50 100 100" style={styles.dial}>
      <Track range={range} />
      <Path {...STROKE} {...litPartOf(range, position)} stroke={color} />
      <Cap />
      <Path d={pointer} stroke={PALETTE.text} {...STROKE} />
      {children}
    </Svg>
  );
}

const styles = StyleSheet.create({
  dial: { pointerEvents: 'none' },
});
