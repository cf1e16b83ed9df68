import { memo, useId } from 'react';
import { Circle, Defs, G, LinearGradient, Rect, Stop, Use } from 'react-native-svg';
import { JACKS } from '../../constants/jacks.js';
import { FADES, PALETTE } from '../../constants/palette.js';
import PanelLayer from './PanelLayer.js';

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
  const hole = (
    <Circle r={0.42 * radius} fill={PALETTE.shadow} stroke={PALETTE.textMuted} strokeWidth={1.5} />
  );

  return (
    <PanelLayer size={layout}>
      <Defs>
        {fade(`${prefix}steel`, FADES.inputNut)}
        {fade(`${prefix}teal`, FADES.outputNut)}
        <G id={`${prefix}input`}>
          <Circle r={radius} fill={`url(#${prefix}steel)`} />
          <Circle r={0.82 * radius} fill={PALETTE.card} />
          {hole}
        </G>
        <G id={`${prefix}output`}>
          <Rect
            x={-0.92 * radius}
            y={-0.92 * radius}
            width={1.84 * radius}
            height={1.84 * radius}
            rx={0.4 * radius}
            fill={`url(#${prefix}teal)`}
            stroke={PALETTE.teal}
            strokeOpacity={0.75}
          />
          {hole}
        </G>
      </Defs>
      {Object.entries(layout.jacks).map(([id, { x, y }]) => (
        <Use key={id} href={`#${prefix}${JACKS[id].direction}`} x={x} y={y} />
      ))}
    </PanelLayer>
  );
});
