import { Circle } from 'react-native-svg';
import { PALETTE, PART_COLORS } from '../../constants/palette.js';
import { hangCable } from '../../model/panel/cableCurve.js';
import Cord from './Cord.js';
import PanelLayer from './PanelLayer.js';
import Plug from './Plug.js';

// Wide enough to be seen around a fingertip.
const HALO_RADIUS = 30;

/** The cable that a finger drags. Its loose plug is at `point`, or snapped into `targetJack`. */
export default function LooseLead({ layout, lead, point, targetJack }) {
  const color = PART_COLORS[lead.color];
  const from = layout.jacks[lead.fixedJack];
  const to = targetJack ? layout.jacks[targetJack] : point;
  return (
    <PanelLayer size={layout}>
      {targetJack && (
        <Circle
          cx={to.x}
          cy={to.y}
          r={HALO_RADIUS}
          fill={PALETTE.purpleText}
          fillOpacity={0.2}
          stroke={PALETTE.text}
          strokeWidth={2}
        />
      )}
      <Plug at={from} socketRadius={layout.socketRadius} color={color} />
      <Plug at={to} socketRadius={layout.socketRadius} color={color} />
      <Cord curve={hangCable(layout, from, to, lead.color)} color={color} />
    </PanelLayer>
  );
}
