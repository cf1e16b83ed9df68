// How many steps a frame the filters are solved in. Resonance drives the diodes, whose harmonics
// fold back as false tones if the steps are too few. More steps cost in proportion, so they are
// taken only in the zones where a saw or a whistle was measured to need them.
import { noteToHertz } from '../../../utils/notes.js';
import { FLOAT_ZERO } from '../../dsp/floatZero.js';
import { cutoffOctaves } from './Cutoff.js';

export const STEP_COUNTS = [2, 4, 8];
export const [FEWEST_STEPS] = STEP_COUNTS;

/** A filter may sing from here up. */
export const WHISTLE_PEAK = 0.75;

// Each lies half a semitone under its key, where neither drift nor light vibrato reaches.
const [C3, C4, C5, D6] = [48, 60, 72, 86].map((note) => noteToHertz(note - 0.5));

// A zone is left only this far below where it is entered, so that a wavering sound stays in it.
const MARGIN_OCTAVES = 1 / 6;
const MARGIN_RATIO = 2 ** MARGIN_OCTAVES;

/**
 * The settings that need `steps`: those that reach all of its limits. It is a class because newer
 * V8s compile `stepsNeeded` over and over when these are plain objects.
 */
class Zone {
  constructor(steps, { peak = 0, cutoffHz = 0, pitchHz = FLOAT_ZERO }) {
    this.steps = steps;
    this.peak = peak;
    this.octaves = cutoffOctaves(cutoffHz);
    this.pitchHz = pitchHz;
  }
}

// A high whistle, and a very high note.
const SHARED_ZONES = [
  new Zone(8, { peak: WHISTLE_PEAK, cutoffHz: 8500 }),
  new Zone(4, { peak: WHISTLE_PEAK, cutoffHz: 3500 }),
  new Zone(4, { pitchHz: D6 }),
];

export const ZONES = {
  early: {
    highpass: [...SHARED_ZONES, new Zone(4, { peak: 0.25, cutoffHz: 4500 })],
    lowpass: [
      ...SHARED_ZONES,
      new Zone(4, { peak: 0.52, cutoffHz: 7000, pitchHz: C5 }),
      new Zone(4, { peak: 0.25, cutoffHz: 9000, pitchHz: C3 }),
      new Zone(4, { peak: 0.1, cutoffHz: 12000, pitchHz: C5 }),
    ],
  },
  late: {
    highpass: [...SHARED_ZONES, new Zone(4, { peak: 0.35, cutoffHz: 500 })],
    lowpass: [
      ...SHARED_ZONES,
      new Zone(8, { peak: 0.58, cutoffHz: 8500, pitchHz: C5 }),
      new Zone(4, { peak: 0.52, cutoffHz: 4500, pitchHz: C4 }),
      new Zone(4, { peak: 0.33, cutoffHz: 6200 }),
    ],
  },
};

/** The steps that a filter needs, as its controls stood in its last block. */
export function stepsNeeded(filter, zones, pitchHz) {
  let steps = FEWEST_STEPS;
  for (let at = 0; at < zones.length; at++) {
    const zone = zones[at];
    const hasMargin = filter.stepsPerFrame >= zone.steps;
    const isInside =
      filter.pot.turn >= zone.peak &&
      filter.cutoff.highestOctaves + (hasMargin ? MARGIN_OCTAVES : 0) >= zone.octaves &&
      pitchHz * (hasMargin ? MARGIN_RATIO : 1) >= zone.pitchHz;
    if (isInside) steps = Math.max(steps, zone.steps);
  }
  return steps;
}
