// How many steps a frame the filters are solved in. Resonance drives the diodes, whose harmonics
// fold back as false tones if the steps are too few. More steps cost in proportion, so they are
// taken only in the zones where a saw or a whistle was measured to need them.
import { noteToHertz } from '../../../utils/notes.js';
import { cutoffOctaves } from './Cutoff.js';

export const STEP_COUNTS = [2, 4, 8];
export const [FEWEST_STEPS] = STEP_COUNTS;

const [C3, C4, C5, D6] = [48, 60, 72, 86].map(noteToHertz);

/** A zone starts where all of its limits are reached. */
function zone(steps, { peak = 0, cutoffHz = 0, pitchHz = 0 }) {
  return { steps, peak, octaves: cutoffOctaves(cutoffHz), pitchHz };
}

// A high whistle, and a very high note.
const SHARED_ZONES = [
  zone(8, { peak: 0.75, cutoffHz: 8500 }),
  zone(4, { peak: 0.75, cutoffHz: 3500 }),
  zone(4, { pitchHz: D6 }),
];

const ZONES = {
  early: {
    highpass: [...SHARED_ZONES, zone(4, { peak: 0.25, cutoffHz: 4500 })],
    lowpass: [
      ...SHARED_ZONES,
      zone(4, { peak: 0.52, cutoffHz: 7000, pitchHz: C5 }),
      zone(4, { peak: 0.25, cutoffHz: 9000, pitchHz: C3 }),
      zone(4, { peak: 0.1, cutoffHz: 12000, pitchHz: C5 }),
    ],
  },
  late: {
    highpass: [...SHARED_ZONES, zone(4, { peak: 0.35, cutoffHz: 500 })],
    lowpass: [
      ...SHARED_ZONES,
      zone(8, { peak: 0.58, cutoffHz: 8500, pitchHz: C5 }),
      zone(4, { peak: 0.52, cutoffHz: 4500, pitchHz: C4 }),
      zone(4, { peak: 0.33, cutoffHz: 6200 }),
    ],
  },
};

/** The steps that one of a circuit's filters needs, as its controls stood in its last frame. */
export function stepsNeeded(circuit, filter, pitchHz) {
  const zones = filter.isLowpass ? ZONES[circuit].lowpass : ZONES[circuit].highpass;
  const peak = filter.peak.value;
  const octaves = filter.cutoff.lastOctaves;
  let steps = FEWEST_STEPS;
  for (let at = 0; at < zones.length; at++) {
    const limits = zones[at];
    const isInside = peak >= limits.peak && octaves >= limits.octaves && pitchHz >= limits.pitchHz;
    if (isInside) steps = Math.max(steps, limits.steps);
  }
  return steps;
}
