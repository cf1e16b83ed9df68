import groupBy from 'lodash/groupBy.js';
import partition from 'lodash/partition.js';
import { memo, useId } from 'react';
import { Defs, LinearGradient, Path, Stop } from 'react-native-svg';
import { FADES, PALETTE } from '../../constants/palette.js';
import { isInput } from '../../model/cables.js';
import { disc, roundedSquare } from './outlines.js';
import PanelLayer from './PanelLayer.js';

const OUTPUT_RIM = { stroke: PALETTE.teal, strokeOpacity: 0.75 };
const HOLE = { fill: PALETTE.shadow, stroke: PALETTE.textMuted, strokeWidth: 1.5 };

const fade = (id, [top, bottom]) => (
  <LinearGradient id={id} x1="0" y1="0" x2="0" y2="1">
    <Stop offset="0" stopColor={top} />
    <Stop offset="1" stopColor={bottom} />
  </LinearGradient>
);

/** Every socket of a layout: round steel inputs and square teal outputs. */
export default memo(function Sockets({ layout }) {
  const prefix = useId();
  const radius = layout.socketRadius;
  const shapes = (ids, outline) => ids.map((id) => outline(layout.jacks[id])).join('');
  const discs = (ids, share) => shapes(ids, (centre) => disc(centre, share * radius));
  const squares = (ids) =>
    shapes(ids, (centre) => roundedSquare(centre, 1.84 * radius, 0.4 * radius));
  // A fade spans its whole path, so only sockets at the same height can share one.
  const inRows = (ids) => Object.values(groupBy(ids, (id) => layout.jacks[id].y));

  const jackIds = Object.keys(layout.jacks);
  const [inputs, outputs] = partition(jackIds, isInput);

  return (
    <PanelLayer size={layout}>
      <Defs>
        {fade(`${prefix}steel`, FADES.inputNut)}
        {fade(`${prefix}teal`, FADES.outputNut)}
      </Defs>
      {inRows(inputs).map((row) => (
        <Path key={row[0]} d={discs(row, 1)} fill={`url(#${prefix}steel)`} />
      ))}
      {inRows(outputs).map((row) => (
        <Path key={row[0]} d={squares(row)} fill={`url(#${prefix}teal)`} {...OUTPUT_RIM} />
      ))}
      <Path d={discs(inputs, 0.82)} fill={PALETTE.card} />
      <Path d={discs(jackIds, 0.42)} {...HOLE} />
    </PanelLayer>
  );
});
