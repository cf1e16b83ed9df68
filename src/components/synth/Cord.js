import { Path } from 'react-native-svg';
import { PALETTE } from '../../constants/palette.js';

const SHADOW = { stroke: PALETTE.shadow, strokeOpacity: 0.45 };
const SHINE = { stroke: PALETTE.text, strokeOpacity: 0.35 };
const BRAID = { stroke: PALETTE.purple, strokeDasharray: '3 8' };

/** A cable between its plugs, as thick as suits a socket of that radius. */
export default function Cord({ curve, socketRadius, color, isBraided, opacity, testID }) {
  const { from, pull, to } = curve;
  const thickness = 0.28 * socketRadius;
  const line = (drop = 0) => ({
    d: `M${from.x} ${from.y + drop}Q${pull.x} ${pull.y + drop} ${to.x} ${to.y + drop}`,
    fill: 'none',
    strokeLinecap: 'round',
    // Each shape fades itself: for a faded group, Android makes a bitmap as large as the panel.
    opacity,
  });
  return (
    <>
      <Path {...line(3)} {...SHADOW} strokeWidth={thickness + 1.5} />
      <Path {...line()} testID={testID} stroke={color} strokeWidth={thickness} />
      <Path {...line(-1)} {...SHINE} strokeWidth={1} />
      {isBraided && <Path {...line()} {...BRAID} strokeWidth={thickness - 1.5} />}
    </>
  );
}
