import { StyleSheet, View } from 'react-native';
import { PALETTE, PART_COLORS, withOpacity } from '../../constants/palette.js';
import { curveOf, hangCable } from '../../model/panel/cableCurve.js';
import Cord from './Cord.js';
import PanelLayer from './PanelLayer.js';
import Plugs from './Plugs.js';

// Wide enough to be seen around a fingertip.
const HALO_RADIUS = 34;

/** The cable that a finger drags. Its loose plug is at `point`, or snapped into `targetJack`. */
export default function LooseLead({ layout, lead, point, targetJack }) {
  const look = { color: PART_COLORS[lead.color], socketRadius: layout.socketRadius };
  const from = layout.jacks[lead.fixedJack];
  const to = targetJack ? layout.jacks[targetJack] : point;
  const plugged = { fromJack: lead.fixedJack, toJack: targetJack, color: lead.color };
  const curve = targetJack ? curveOf(layout, plugged) : hangCable(layout, from, to);
  return (
    <>
      {targetJack && <View style={[styles.halo, { left: to.x, top: to.y }]} />}
      <PanelLayer size={layout}>
        <Cord curve={curve} {...look} />
        <Plugs from={from} to={to} {...look} />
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
