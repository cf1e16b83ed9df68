// What a program's cables do together with the sequencer of `pattern`, which may be null.
import memoize from 'lodash/memoize.js';
import { CONTROLS } from '../../constants/controls.js';
import { INPUT_JACK_IDS, JACKS } from '../../constants/jacks.js';
import { sequencerCables } from '../destinations.js';

const SCALED_INPUTS = INPUT_JACK_IDS.filter((id) => JACKS[id].depthControls.length > 0);

// One object for each cable that the sequencer can make, so that a screen can tell it is unchanged.
const keptCable = memoize(
  (cable) => cable,
  ({ fromJack, toJack }) => `${fromJack} ${toJack}`
);

/** The program's cables, then the sequencer's. */
export const allCables = (program, pattern) =>
  pattern ? [...program.cables, ...sequencerCables(pattern).map(keptCable)] : program.cables;

/** The one of `allCables` that an input hears: the sequencer's displaces the program's. */
export const cableInto = (cables, jackId) => cables.findLast(({ toJack }) => toJack === jackId);

export const isDisplaced = (cables, cable) => cableInto(cables, cable.toJack) !== cable;

/** The input that a depth knob scales, or undefined for any other control. */
export const inputScaledBy = (controlId) =>
  SCALED_INPUTS.find((id) => JACKS[id].depthControls.includes(controlId));

/**
 * The inputs whose depth knobs are all at zero, and pulse width while no wave is made from the
 * pulse. A knob that a sequencer channel turns may stand anywhere.
 */
export function shutInputs(program, pattern) {
  const isSequenced = (id) =>
    pattern?.channels.some(({ destination }) => destination === `param:${id}`);
  const isAtZero = (id) => program.params[id] === 0 && !isSequenced(id);
  const mayBe = (id, wave) =>
    isSequenced(id) || CONTROLS[id].range.toValue(program.params[id]) === wave;
  const turnedDown = SCALED_INPUTS.filter((jackId) => JACKS[jackId].depthControls.every(isAtZero));
  const usesPulse = mayBe('osc1Wave', 'pulse') || mayBe('osc2Wave', 'ring');
  return usesPulse ? turnedDown : [...turnedDown, 'pulseWidthIn'];
}

export const wiringOf = (program, pattern) => ({
  cables: allCables(program, pattern),
  shutInputs: shutInputs(program, pattern),
});

/** The inputs whose cable can do nothing until a knob is turned. */
export const idleInputs = (wiring) =>
  wiring.shutInputs.filter((id) => cableInto(wiring.cables, id));

/** The depth knobs that those cables wait for. */
export const awaitedKnobs = (program, pattern) =>
  idleInputs(wiringOf(program, pattern)).flatMap((id) => JACKS[id].depthControls);

/** Each depth knob asks at every turn of any knob, so one that is off zero is answered quickly. */
export const isKnobAwaited = (controlId, program, pattern) =>
  program.params[controlId] === 0 && awaitedKnobs(program, pattern).includes(controlId);
