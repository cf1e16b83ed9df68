import { memo } from 'react';
import { Path } from 'react-native-svg';
import { PALETTE } from '../../constants/palette.js';
import { disc } from './outlines.js';

const RIM = { stroke: PALETTE.text, strokeOpacity: 0.35 };

/** A cable's two plugs seen from behind, sized for sockets of that radius. */
export default memo(function Plugs({ from, to, socketRadius, color, opacity }) {
  const radius = 0.7 * socketRadius;
  const discs = (discRadius, drop = 0) => ({
    d: [from, to].map(({ x, y }) => disc({ x, y: y + drop }, discRadius)).join(''),
    opacity,
  });
  return (
    <>
      <Path {...discs(radius + 1.5, 2)} fill={PALETTE.shadow} fillOpacity={0.6} />
      <Path {...discs(radius)} {...RIM} fill={color} />
      <Path {...discs(0.55 * radius)} fill={PALETTE.shadow} fillOpacity={0.4} />
    </>
  );
});
