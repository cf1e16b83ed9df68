import capitalize from 'lodash/capitalize.js';
import { centredRange, choiceRange, linearRange, logRange, taperedRange } from '../utils/ranges.js';
import {
  formatCents,
  formatDecibels,
  formatFeet,
  formatHertz,
  formatOctaves,
  formatPercent,
  formatSeconds,
  formatSemitones,
  formatShare,
  formatVolts,
} from '../utils/units.js';
import { LFO_NOTE_VALUES } from './noteValues.js';

const named = (...names) => ({ range: choiceRange(names), format: capitalize });
const feet = (...lengths) => ({ range: choiceRange(lengths), format: formatFeet });
const hertz = (min, max) => ({ range: logRange(min, max), format: formatHertz });
const secondsFrom = (min) => ({ range: logRange(min, 10), format: formatSeconds });
const secondsUpTo = (max) => ({ range: taperedRange(max, 4), format: formatSeconds });
const volts = (min, max) => ({ range: linearRange(min, max), format: formatVolts });
const depth = (octaves, power) => ({ range: taperedRange(octaves, power), format: formatOctaves });

const SHARE = { range: linearRange(0, 1), format: formatShare };
const SEMITONES = { range: centredRange(12, 3), format: formatSemitones };
const CENTS = { range: linearRange(-100, 100), format: formatCents };
const PULSE_WIDTH = { range: linearRange(50, 0), format: formatPercent };
const GAIN = { range: linearRange(-20, 50), format: formatDecibels };
const LFO_SHAPE = { range: linearRange(0, 1), format: formatLfoShape };
const OSC1_WAVES = named('triangle', 'saw', 'pulse', 'noise');
const OSC2_WAVES = named('saw', 'square', 'pulse', 'ring');
const CUTOFF = hertz(12.5, 20000);
const PITCH_DEPTH = depth(5, 3);
const CUTOFF_DEPTH = depth(9.5, 2);

function formatLfoShape(shape) {
  if (Math.abs(shape - 0.5) < 0.005) return 'Triangle';
  return `${shape < 0.5 ? 'Fall' : 'Rise'} ${Math.round(Math.abs(shape - 0.5) * 200)}`;
}

const control = (name, label, scale, init) => ({ name, label, ...scale, init });

/**
 * Every control of the synth, by its stored id. `name` stands alone and `label` stands under a
 * section's heading. `init` is in real units, and a program stores `range.toPosition` of them.
 */
export const CONTROLS = {
  osc1Wave: control('Osc 1 wave', 'Wave', OSC1_WAVES, 'saw'),
  osc1PulseWidth: control('Osc 1 pulse width', 'Width', PULSE_WIDTH, 50),
  osc1Octave: control('Osc 1 octave', 'Octave', feet(32, 16, 8, 4), 8),
  osc1Level: control('Osc 1 level', 'Level', SHARE, 1),
  osc2Wave: control('Osc 2 wave', 'Wave', OSC2_WAVES, 'saw'),
  osc2Pitch: control('Osc 2 pitch', 'Pitch', SEMITONES, 0),
  osc2Octave: control('Osc 2 octave', 'Octave', feet(16, 8, 4, 2), 8),
  osc2Level: control('Osc 2 level', 'Level', SHARE, 0),
  glide: control('Glide', 'Glide', secondsUpTo(10), 0),
  masterTune: control('Master tune', 'Tune', CENTS, 0),
  pitchLfoDepth: control('Pitch LFO depth', 'LFO', PITCH_DEPTH, 0),
  pitchEnvDepth: control('Pitch envelope depth', 'Env 1', PITCH_DEPTH, 0),
  highpassCutoff: control('High-pass cutoff', 'Cutoff', CUTOFF, 12.5),
  highpassPeak: control('High-pass peak', 'Peak', SHARE, 0),
  highpassLfoDepth: control('High-pass LFO depth', 'LFO', CUTOFF_DEPTH, 0),
  highpassEnvDepth: control('High-pass envelope depth', 'Env 2', CUTOFF_DEPTH, 0),
  lowpassCutoff: control('Low-pass cutoff', 'Cutoff', CUTOFF, 20000),
  lowpassPeak: control('Low-pass peak', 'Peak', SHARE, 0),
  lowpassLfoDepth: control('Low-pass LFO depth', 'LFO', CUTOFF_DEPTH, 0),
  lowpassEnvDepth: control('Low-pass envelope depth', 'Env 2', CUTOFF_DEPTH, 0),
  filterCircuit: control('Filter circuit', 'Circuit', named('early', 'late'), 'early'),
  lfoShape: control('LFO shape', 'Shape', LFO_SHAPE, 0.5),
  lfoRate: control('LFO rate', 'Rate', hertz(0.1, 20), 5),
  env1Delay: control('Envelope 1 delay', 'Delay', secondsUpTo(10), 0),
  env1Attack: control('Envelope 1 attack', 'Attack', secondsFrom(0.0005), 0.001),
  env1Release: control('Envelope 1 release', 'Release', secondsFrom(0.0005), 0.1),
  env2Attack: control('Envelope 2 attack', 'Attack', secondsFrom(0.0005), 0.002),
  env2Decay: control('Envelope 2 decay', 'Decay', secondsFrom(0.005), 0.3),
  env2Sustain: control('Envelope 2 sustain', 'Sustain', SHARE, 1),
  env2Release: control('Envelope 2 release', 'Release', secondsFrom(0.005), 0.05),
  env2Hold: control('Envelope 2 hold', 'Hold', secondsUpTo(20), 0),
  volume: control('Volume', 'Volume', SHARE, 0.8),
  wheel: control('Wheel', 'Wheel', volts(-5, 5), 0),
  drift: control('Drift', 'Drift', SHARE, 0),
  processorGain: control('Processor gain', 'Gain', GAIN, 0),
  processorLowCut: control('Processor low cut', 'Low cut', hertz(50, 2500), 50),
  processorHighCut: control('Processor high cut', 'High cut', hertz(100, 5000), 5000),
  processorPitchTrim: control('Processor pitch trim', 'Trim', SEMITONES, 0),
  processorThreshold: control('Processor threshold', 'Thresh', volts(0, 5), 1),
};

export const CONTROL_IDS = Object.keys(CONTROLS);

/** What the LFO rate knob means while tempo sync is on. Its values are `{ label, beats }`. */
export const SYNCED_LFO_RATE = {
  ...CONTROLS.lfoRate,
  range: choiceRange(LFO_NOTE_VALUES),
  format: ({ label }) => label,
  init: LFO_NOTE_VALUES.find(({ label }) => label === '1/8'),
};
