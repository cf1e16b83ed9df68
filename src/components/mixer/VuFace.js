import { useId } from 'react';
import Svg, { Defs, Path, RadialGradient, Rect, Stop, Text } from 'react-native-svg';
import { PALETTE } from '../../constants/palette.js';
import { MONOSPACE } from '../shared/AppText.js';
import { FACE, pointAtVu, SCALE_RADIUS } from './vuGeometry.js';

const SAFE_MARKS = [-20, -10, -7, -6, -5, -4, -3, -2, -1];
const RED_MARKS = [0, 1, 2, 3];
const LARGE_PRINT = { numbers: [-20, -10, -7, -5, -3, -2, -1, 0, 1, 2, 3], fontSize: 12 };
const SMALL_PRINT = { numbers: [-20, -10, -5, 0, 3], fontSize: 19 };
const TICK_LENGTH = 10;

function point(vu, radius) {
  const { x, y } = pointAtVu(vu, radius);
  return `${x} ${y}`;
}

const tick = (vu) => `M ${point(vu, SCALE_RADIUS)} L ${point(vu, SCALE_RADIUS + TICK_LENGTH)}`;
const arc = (from, to, radius) =>
  `M ${point(from, radius)} A ${radius} ${radius} 0 0 1 ${point(to, radius)}`;

const SAFE_SCALE = [arc(-Infinity, 0, SCALE_RADIUS), ...SAFE_MARKS.map(tick)].join(' ');
const RED_TICKS = RED_MARKS.map(tick).join(' ');
const RED_BAND = arc(0, 3, SCALE_RADIUS + 1.75);

/** The lamp-lit card behind the needles, from −20 to +3 VU. */
export default function VuFace({ isSmall }) {
  const lamp = useId();
  const { numbers, fontSize } = isSmall ? SMALL_PRINT : LARGE_PRINT;
  return (
    <Svg width="100%" height="100%" viewBox={`0 0 ${FACE.width} ${FACE.height}`}>
      <Defs>
        <RadialGradient id={lamp} cx="50%" cy="100%" fx="50%" fy="100%" r="85%">
          <Stop offset="0" stopColor={PALETTE.gold} stopOpacity={0.3} />
          <Stop offset="1" stopColor={PALETTE.gold} stopOpacity={0.02} />
        </RadialGradient>
      </Defs>
      <Rect {...FACE} fill={`url(#${lamp})`} />
      <Path d={SAFE_SCALE} fill="none" stroke={PALETTE.text} strokeWidth={1.5} />
      <Path d={RED_TICKS} stroke={PALETTE.record} strokeWidth={1.5} />
      <Path d={RED_BAND} fill="none" stroke={PALETTE.record} strokeWidth={5} />
      {numbers.map((vu) => (
        <Text
          key={vu}
          {...pointAtVu(vu, SCALE_RADIUS + TICK_LENGTH + 7)}
          textAnchor="middle"
          fontFamily={MONOSPACE}
          fontSize={fontSize}
          fill={vu < 0 ? PALETTE.text : PALETTE.record}
        >
          {vu > 0 ? `+${vu}` : String(Math.abs(vu))}
        </Text>
      ))}
    </Svg>
  );
}
