import { G, Path } from 'react-native-svg';
import { PALETTE } from '../../constants/palette.js';

/** A cable between its plugs, with its shadow and its shine. */
export default function Cord({ curve: { from, pull, to }, color, isBraided, ...groupProps }) {
  const d = `M${from.x} ${from.y}Q${pull.x} ${pull.y} ${to.x} ${to.y}`;
  return (
    <G fill="none" strokeLinecap="round" {...groupProps}>
      <Path
        d={d}
        transform="translate(0 3)"
        stroke={PALETTE.shadow}
        strokeOpacity={0.45}
        strokeWidth={6}
      />
      <Path d={d} stroke={color} strokeWidth={4.5} />
      <Path
        d={d}
        transform="translate(0 -1)"
        stroke={PALETTE.text}
        strokeOpacity={0.35}
        strokeWidth={1}
      />
      {isBraided && <Path d={d} stroke={PALETTE.purple} strokeWidth={3} strokeDasharray="3 8" />}
    </G>
  );
}
