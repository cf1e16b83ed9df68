import { colorOf, isSequencerCable } from '../../model/cables.js';
import { curveOf } from '../../model/panel/cableCurve.js';
import { isDisplaced } from '../../model/panel/wiring.js';
import Cord from './Cord.js';
import PanelLayer from './PanelLayer.js';
import Plug from './Plug.js';

const DIMMED = 0.3;

const keyOf = (cable) => cable.id ?? cable.fromJack;

function isHeld(cable, held) {
  if (held?.cable) return keyOf(held.cable) === keyOf(cable);
  return held?.jackId === cable.fromJack || held?.jackId === cable.toJack;
}

/** Cables in their jacks. Those that a finger has `held`, or whose jack it has, stand out. */
export default function Cables({ layout, cables, held, areAllDimmed }) {
  const isAnyHeld = cables.some((cable) => isHeld(cable, held));
  const isDimmed = (cable) =>
    areAllDimmed || isDisplaced(cables, cable) || (isAnyHeld && !isHeld(cable, held));
  const lookOf = (cable) => ({
    color: colorOf(cable),
    opacity: isDimmed(cable) ? DIMMED : 1,
  });

  return (
    <PanelLayer size={layout}>
      {cables.map((cable) => (
        <Cord
          key={keyOf(cable)}
          testID={`cable ${cable.fromJack} ${cable.toJack}`}
          curve={curveOf(layout, cable)}
          socketRadius={layout.socketRadius}
          isBraided={isSequencerCable(cable)}
          {...lookOf(cable)}
        />
      ))}
      {cables.flatMap((cable) =>
        [cable.fromJack, cable.toJack].map((jackId) => (
          <Plug
            key={`${keyOf(cable)} ${jackId}`}
            at={layout.jacks[jackId]}
            socketRadius={layout.socketRadius}
            {...lookOf(cable)}
          />
        ))
      )}
    </PanelLayer>
  );
}
