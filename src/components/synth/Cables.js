import { memo, useMemo } from 'react';
import { colorOf, isSequencerCable } from '../../model/cables.js';
import { curveOf } from '../../model/panel/cableCurve.js';
import { isDisplaced } from '../../model/panel/wiring.js';
import Cord from './Cord.js';
import PanelLayer from './PanelLayer.js';
import Plugs from './Plugs.js';

const DIMMED = 0.3;

const keyOf = (cable) => cable.id ?? cable.fromJack;

function isHeld(cable, held) {
  if (held?.cable) return keyOf(held.cable) === keyOf(cable);
  return held?.jackId === cable.fromJack || held?.jackId === cable.toJack;
}

const PluggedCord = memo(function PluggedCord({ layout, cable, opacity }) {
  const curve = useMemo(() => curveOf(layout, cable), [layout, cable]);
  return (
    <Cord
      testID={`cable ${cable.fromJack} ${cable.toJack}`}
      curve={curve}
      socketRadius={layout.socketRadius}
      color={colorOf(cable)}
      isBraided={isSequencerCable(cable)}
      opacity={opacity}
    />
  );
});

/** Cables in their jacks. Those that a finger has `held`, or whose jack it has, stand out. */
export default function Cables({ layout, cables, held, areAllDimmed }) {
  const isAnyHeld = cables.some((cable) => isHeld(cable, held));
  const isDimmed = (cable) =>
    areAllDimmed || isDisplaced(cables, cable) || (isAnyHeld && !isHeld(cable, held));
  const opacityOf = (cable) => (isDimmed(cable) ? DIMMED : 1);

  return (
    <PanelLayer size={layout}>
      {cables.map((cable) => (
        <PluggedCord key={keyOf(cable)} layout={layout} cable={cable} opacity={opacityOf(cable)} />
      ))}
      {cables.map((cable) => (
        <Plugs
          key={keyOf(cable)}
          from={layout.jacks[cable.fromJack]}
          to={layout.jacks[cable.toJack]}
          socketRadius={layout.socketRadius}
          color={colorOf(cable)}
          opacity={opacityOf(cable)}
        />
      ))}
    </PanelLayer>
  );
}
