import { StyleSheet, View } from 'react-native';
import { PALETTE, PART_COLORS, withOpacity } from '../../constants/palette.js';
import { hangCable } from '../../model/panel/cableCurve.js';
import Cord from './Cord.js';
import PanelLayer from './PanelLayer.js';
import Plug from './Plug.js';

// Wide enough to be seen around a fingertip.
const HALO_RADIUS = 34;

/** The cable that a finger drags. Its loose plug is at `point`, or snapped into `targetJack`. */
export default function LooseLead({ layout, lead, point, targetJack }) {
  const color = PART_COLORS[lead.color];
  const from = layout.jacks[lead.fixedJack];
  const to = targetJack ? layout.jacks[targetJack] : point;
  return (
    <>
      {targetJack && <View style={[styles.halo, { left: to.x, top: to.y }]} />}
      <PanelLayer size={layout}>
        <Plug at={from} socketRadius={layout.socketRadius} color={color} />
        <Plug at={to} socketRadius={layout.socketRadius} color={color} />
        <Cord curve={hangCable(layout, from, to, lead.color)} color={color} />
      </PanelLayer>
    </>
  );
}

const styles = StyleSheet.create({
  halo: {
    position: 'absolute',
    width: 2 * HALO_RADIUS,
    height: 2 * HALO_RADIUS,
    margin: -HALO_RADIUS,
    backgroundColor: withOpacity(PALETTE.purpleText, 0.2),
    borderRadius: HALO_RADIUS,
    borderWidth: 2,
    borderColor: PALETTE.purpleText,
    pointerEvents: 'none',
  },
});
