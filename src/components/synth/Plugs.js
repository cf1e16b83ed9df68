import { Circle, G } from 'react-native-svg';
import { PALETTE } from '../../constants/palette.js';

/** A plug seen from behind, sized for a socket of that radius. */
export default function Plug({ at, socketRadius, color, opacity }) {
  const radius = 0.7 * socketRadius;
  return (
    <G transform={`translate(${at.x} ${at.y})`}>
      <Circle cy={2} r={radius + 1.5} fill={PALETTE.shadow} fillOpacity={0.6} opacity={opacity} />
      <Circle
        r={radius}
        fill={color}
        stroke={PALETTE.text}
        strokeOpacity={0.35}
        opacity={opacity}
      />
      <Circle r={0.55 * radius} fill={PALETTE.shadow} fillOpacity={0.4} opacity={opacity} />
    </G>
  );
}
