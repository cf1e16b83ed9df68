import { G, Path } from 'react-native-svg';
import { PALETTE } from '../../constants/palette.js';

const SHADOW = { transform: 'translate(0 3)', stroke: PALETTE.shadow, strokeOpacity: 0.45 };
const SHINE = { transform: 'translate(0 -1)', stroke: PALETTE.text, strokeOpacity: 0.35 };
const BRAID = { stroke: PALETTE.purple, strokeDasharray: '3 8' };

/** A cable between its plugs, as thick as suits a socket of that radius. */
export default function Cord({ curve, socketRadius, color, isBraided, opacity, testID }) {
  const { from, pull, to } = curve;
  const d = `M${from.x} ${from.y}Q${pull.x} ${pull.y} ${to.x} ${to.y}`;
  const thickness = 0.28 * socketRadius;
  // Each shape fades itself: for a faded group, Android makes a bitmap as large as the whole panel.
  const line = { d, opacity };
  return (
    <G fill="none" strokeLinecap="round">
      <Path {...line} {...SHADOW} strokeWidth={thickness + 1.5} />
      <Path {...line} testID={testID} stroke={color} strokeWidth={thickness} />
      <Path {...line} {...SHINE} strokeWidth={1} />
      {isBraided && <Path {...line} {...BRAID} strokeWidth={thickness - 1.5} />}
    </G>
  );
}
