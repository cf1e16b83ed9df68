// Where a sequencer channel goes: 'note', 'volume', 'pan', 'param:<control id>' or
// 'cv:<input jack id>'.
import { CONTROL_IDS } from '../constants/controls.js';
import { INPUT_JACK_IDS } from '../constants/jacks.js';
import { linearRange, wholeNumberRange } from '../utils/ranges.js';

export const DESTINATIONS = [
  'note',
  'volume',
  'pan',
  ...CONTROL_IDS.map((id) => `param:${id}`),
  ...INPUT_JACK_IDS.map((id) => `cv:${id}`),
];

/** What a step's knob means, by kind of destination. A parameter uses its control's range. */
export const STEP_RANGES = {
  note: wholeNumberRange(24, 72),
  volume: linearRange(0, 1),
  pan: linearRange(-1, 1),
  cv: linearRange(0, 5),
};

/** `target` is the control or jack id, for the kinds that have one. */
export function parseDestination(destination) {
  const [kind, target] = destination.split(':');
  return { kind, target };
}

/** The cables that a pattern's control-voltage channels add while it plays. */
export function sequencerCables(pattern) {
  return pattern.channels.flatMap(({ channel, destination }) => {
    const { kind, target } = parseDestination(destination);
    return kind === 'cv' ? [{ fromJack: `seq${channel}Out`, toJack: target }] : [];
  });
}
