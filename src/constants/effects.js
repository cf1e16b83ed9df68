import { choiceRange, linearRange, logRange, wholeNumberRange } from '../utils/ranges.js';
import {
  formatDecibels,
  formatHertz,
  formatSeconds,
  formatSemitones,
  formatShare,
} from '../utils/units.js';
import { DELAY_NOTE_VALUES } from './noteValues.js';

const VOWELS = ['A', 'E', 'I', 'O', 'U'];

const knob = (label, range, format, init) => ({ label, range, format, init });
const share = (label, init) => knob(label, linearRange(0, 1), formatShare, init);
const seconds = (label, min, max, init) => knob(label, logRange(min, max), formatSeconds, init);
const hertz = (label, min, max, init) => knob(label, logRange(min, max), formatHertz, init);
const shelf = (label, init) => knob(label, linearRange(-15, 15), formatDecibels, init);

const filterKnobs = (cutoffHz) => ({
  cutoff: hertz('Cutoff', 30, 18000, cutoffHz),
  resonance: share('Reso', 0.4),
});

const inline = (name, knobs) => ({ name, knobs, isWetOnly: false });
const wetOnly = (name, knobs) => ({ name, knobs, isWetOnly: true });

/**
 * Every effect and its two knobs, by their stored ids. An effect that `isWetOnly` leaves the dry
 * signal to whatever hosts it.
 */
export const EFFECTS = {
  shortDelay: wetOnly('Short Delay', {
    time: seconds('Time', 0.001, 0.4, 0.11),
    depth: share('Depth', 0.5),
  }),
  syncDelay: wetOnly('BPM Sync Delay', {
    time: knob('Time', choiceRange(DELAY_NOTE_VALUES.map(({ label }) => label)), String, '1/8.'),
    depth: share('Depth', 0.5),
  }),
  reverb1: wetOnly('Reverb 1', { time: seconds('Time', 1, 10, 3), level: share('Level', 0.5) }),
  reverb2: wetOnly('Reverb 2', { time: seconds('Time', 0.2, 3, 1.2), level: share('Level', 0.5) }),
  chorusFlanger: inline('Chorus/Flanger', {
    speed: hertz('Speed', 0.05, 10, 0.6),
    depth: share('Depth', 0.35),
  }),
  equalizer: inline('Equalizer', { low: shelf('Low', 5), high: shelf('High', 5) }),
  compressor: inline('Compressor', {
    sensitivity: share('Sens', 0.6),
    attack: seconds('Attack', 0.0001, 0.1, 0.01),
  }),
  tube: inline('Tube Simulator', { drive: share('Drive', 0.6), level: share('Level', 0.7) }),
  lowpass: inline('Low-Pass Filter', filterKnobs(900)),
  highpass: inline('High-Pass Filter', filterKnobs(700)),
  bandpass: inline('Band-Pass Filter', filterKnobs(1000)),
  talkingModulator: inline('Talking Modulator', {
    vowel: knob('Vowel', linearRange(0, 4), (vowel) => VOWELS[Math.round(vowel)], 0),
    shift: knob('Formant', linearRange(-12, 12), formatSemitones, 0),
  }),
  decimator: inline('Decimator', {
    rate: hertz('Rate', 500, 44100, 5000),
    // With fewer bits, an ordinary quiet sound would round to silence.
    bits: knob('Bits', wholeNumberRange(4, 16), (bits) => `${bits} bit`, 6),
  }),
  grainShifter: inline('Grain Shifter', {
    steps: knob('Steps', choiceRange([0.5, 1, 2, 3, 4, 6, 8, 16]), String, 2),
    mix: share('Mix', 0.7),
  }),
};

export const EFFECT_TYPES = Object.keys(EFFECTS);
