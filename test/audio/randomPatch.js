import mapValues from 'lodash/mapValues.js';
import { CONTROLS } from '../../src/constants/controls.js';
import { INPUT_JACK_IDS, OUTPUT_JACK_IDS } from '../../src/constants/jacks.js';
import { LFO_NOTE_VALUES } from '../../src/constants/noteValues.js';
import { createChance } from '../seededChance.js';

/** A template with any settings and cables. */
export function randomPatch(seed) {
  const { share, pick, position } = createChance(seed);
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
