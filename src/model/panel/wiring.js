// What a program's cables do together with the sequencer of `pattern`, which may be null.
import { INPUT_JACK_IDS, JACKS } from '../../constants/jacks.js';
import { sequencerCables } from '../destinations.js';

const SCALED_INPUTS = INPUT_JACK_IDS.filter((id) => JACKS[id].depthControls.length > 0);

/** The program's cables, then the sequencer's. */
export const allCables = (program, pattern) =>
  pattern ? [...program.cables, ...sequencerCables(pattern)] : program.cables;

/** The one of `allCables` that an input hears: the sequencer's displaces the program's. */
export const cableInto = (cables, jackId) => cables.findLast(({ toJack }) => toJack === jackId);

export const isDisplaced = (cables, cable) => cableInto(cables, cable.toJack) !== cable;

/** The input that a depth knob scales, or undefined for any other control. */
export const inputScaledBy = (controlId) =>
  SCALED_INPUTS.find((id) => JACKS[id].depthControls.includes(controlId));

/** Whether all the depth knobs of an input are at zero, with no sequencer channel to turn one. */
export function isShut(program, pattern, jackId) {
  const isSequenced = (id) =>
    pattern?.channels.some(({ destination }) => destination === `param:${id}`);
  const isAtZero = (id) => program.params[id] === 0 && !isSequenced(id);
  return SCALED_INPUTS.includes(jackId) && JACKS[jackId].depthControls.every(isAtZero);
}

/** The inputs whose cable can do nothing until a depth knob is turned up. */
export function idleInputs(program, pattern) {
  const cables = allCables(program, pattern);
  return SCALED_INPUTS.filter((id) => cableInto(cables, id) && isShut(program, pattern, id));
}

/** The depth knobs that those cables wait for. */
export const awaitedKnobs = (program, pattern) =>
  idleInputs(program, pattern).flatMap((id) => JACKS[id].depthControls);
