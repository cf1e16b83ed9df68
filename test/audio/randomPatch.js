import mapValues from 'lodash/mapValues.js';
import { CONTROLS } from '../../src/constants/controls.js';
import { INPUT_JACK_IDS, OUTPUT_JACK_IDS } from '../../src/constants/jacks.js';
import { LFO_NOTE_VALUES } from '../../src/constants/noteValues.js';
import { SeededRandom } from '../../src/engine/dsp/SeededRandom.js';

/** A template with any settings and cables. About a third of its knobs are at one end or the other. */
export function randomPatch(seed) {
  const random = new SeededRandom(seed);
  const share = () => (random.nextSigned() + 1) / 2;
  const pick = (choices) => choices[Math.floor(share() * choices.length)];
  const position = () => (share() < 1 / 3 ? pick([0, 1]) : share());
  const cabledShare = share();
  return {
    set: mapValues(CONTROLS, ({ range }) => range.toValue(position())),
    cables: INPUT_JACK_IDS.filter(() => share() < cabledShare).map((toJack) => [
      pick(OUTPUT_JACK_IDS),
      toJack,
    ]),
    modKey: pick([true, false]),
    lfoSync: pick([undefined, pick(LFO_NOTE_VALUES).label]),
  };
}
