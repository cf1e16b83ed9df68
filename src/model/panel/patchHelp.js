// What the patch panel's help line says: { title, summary, detail, isWarning }.
// `wiring` is what wiringOf gives.
import { JACKS } from '../../constants/jacks.js';
import { CONTROL_PLATES } from '../../constants/panels.js';
import { endsOf, isInput, isSequencerCable } from '../cables.js';
import { parseDestination } from '../destinations.js';
import { cableInto, idleInputs, shutInputs } from './wiring.js';

export const GENERAL_HELP = {
  title: 'Patch panel',
  summary: 'Drag between a square output and a round input.',
  detail: 'Touch a jack to see what it does. Hold a cable to remove it.',
};

export const jackName = (jackId) => `${JACKS[jackId].name} ${JACKS[jackId].direction}`;

export const cableName = ({ fromJack, toJack }) =>
  `${JACKS[fromJack].name} → ${JACKS[toJack].name}`;

function listOf(names, conjunction) {
  if (names.length === 1) return names[0];
  return `${names.slice(0, -1).join(', ')} ${conjunction} ${names.at(-1)}`;
}

const plateTitleOf = (controlId) =>
  Object.values(CONTROL_PLATES).find(({ controlIds }) => controlIds.includes(controlId)).title;

function howToOpen(jackId) {
  if (jackId === 'pulseWidthIn') return 'turn the wave of Oscillator 1 to Pulse';
  return `turn up its depth knob in ${listOf(JACKS[jackId].depthControls.map(plateTitleOf), 'or')}`;
}

const shutWarning = (jackId) => ({
  detail: `No effect yet: ${howToOpen(jackId)}.`,
  isWarning: true,
});

function describeInputWiring(cables, jackId) {
  const { normal } = JACKS[jackId];
  const cable = cableInto(cables, jackId);
  if (!cable) return `Without a cable it gets ${normal}.`;
  const source = JACKS[cable.fromJack].name;
  if (isSequencerCable(cable))
    return `Fed by ${source} while this pattern plays, as set on the Sequencer tab.`;
  return `Fed by ${source}. Without a cable it gets ${normal}.`;
}

function describeOutputWiring(cables, jackId) {
  const fed = cables.filter(({ fromJack }) => fromJack === jackId);
  if (fed.length === 0) return `Without a cable it feeds ${JACKS[jackId].normal}.`;
  const names = fed.map(({ toJack }) => JACKS[toJack].name);
  return `Patched to ${listOf(names, 'and')}.`;
}

/** What a jack does or carries, and what it is wired to. */
export function explainJack(wiring, jackId) {
  const describeWiring = isInput(jackId) ? describeInputWiring : describeOutputWiring;
  return {
    title: jackName(jackId),
    summary: JACKS[jackId].help,
    detail: describeWiring(wiring.cables, jackId),
    ...(idleInputs(wiring).includes(jackId) && shutWarning(jackId)),
  };
}

/** What can be done with a cable that a finger rests on. */
function explainCable(cable) {
  return {
    title: cableName(cable),
    summary: JACKS[cable.toJack].help,
    detail: isSequencerCable(cable)
      ? 'This is a channel’s destination. Change it on the Sequencer tab.'
      : 'Keep holding to remove it, or drag to move its nearer plug.',
  };
}

function explainLooseLead({ id, fixedJack }) {
  const wanted = isInput(fixedJack) ? 'output' : 'input';
  return {
    title: jackName(fixedJack),
    summary: JACKS[fixedJack].help,
    detail: `Drop the plug on a lit ${wanted}${id ? ', or anywhere else to remove the cable' : ''}.`,
  };
}

function describeDrop(wiring, lead, toJack) {
  const rival = cableInto(wiring.cables, toJack);
  if (rival && isSequencerCable(rival)) {
    return { detail: 'The sequencer takes this input while this pattern plays.', isWarning: true };
  }
  if (wiring.shutInputs.includes(toJack)) return shutWarning(toJack);
  if (!rival || rival.id === lead.id) return { detail: 'Let go to plug it in.' };
  return { detail: `Let go to replace the cable from ${JACKS[rival.fromJack].name}.` };
}

/** What letting go of a dragged lead would do. */
function explainLead(wiring, lead, targetJack) {
  if (!targetJack) return explainLooseLead(lead);
  const ends = endsOf(lead.fixedJack, targetJack);
  return {
    title: cableName(ends),
    summary: JACKS[targetJack].help,
    ...describeDrop(wiring, lead, ends.toJack),
  };
}

/** Calls out the first cable that can do nothing, or gives null if they all work. */
function explainIdleCable(wiring) {
  const [jackId] = idleInputs(wiring);
  if (!jackId) return null;
  const cable = cableInto(wiring.cables, jackId);
  return { ...explainJack(wiring, jackId), title: cableName(cable) };
}

/** Explains what a finger is doing, or else an idle cable, or else the last jack touched. */
export function explainTouch(wiring, { held, lead, targetJack, probedJack, isBeingRead }) {
  if (lead) return explainLead(wiring, lead, targetJack);
  if (held) return held.cable ? explainCable(held.cable) : explainJack(wiring, held.jackId);
  const lastJack = probedJack ? explainJack(wiring, probedJack) : null;
  return isBeingRead || lastJack?.isWarning ? lastJack : (explainIdleCable(wiring) ?? lastJack);
}

/** Why a channel's voltage to `destination` cannot be heard, or undefined if nothing stops it. */
export function explainIdleDestination(program, pattern, destination) {
  const { kind, target } = parseDestination(destination);
  const isShut = kind === 'cv' && shutInputs(program, pattern).includes(target);
  return isShut ? shutWarning(target).detail : undefined;
}
