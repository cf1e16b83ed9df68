import { ChorusFlanger } from './ChorusFlanger.js';
import { Compressor } from './Compressor.js';
import { Decimator } from './Decimator.js';
import { Delay, FREE_TIMING, SYNCED_TIMING } from './Delay.js';
import { Equalizer } from './Equalizer.js';
import { GrainShifter } from './GrainShifter.js';
import { BAND_PASS, HIGH_PASS, LOW_PASS, ResonantFilter } from './ResonantFilter.js';
import { HALL, PLATE, Reverb } from './Reverb.js';
import { TalkingModulator } from './TalkingModulator.js';
import { Tube } from './Tube.js';

/**
 * Builds each effect of constants/effects.js, by its id. Every effect has:
 *
 *   tune(values, bpm)             sets its knobs, by id and in real units, without a click
 *   process(left, right, frames)  replaces a block with the effect's output
 *   reset()                       forgets all sound and finishes every knob movement, cheaply
 *   memoryFrames                  how long it can stay quiet and still hold something of the past
 */
export const EFFECT_BUILDERS = {
  shortDelay: (sampleRate) => new Delay(sampleRate, FREE_TIMING),
  syncDelay: (sampleRate) => new Delay(sampleRate, SYNCED_TIMING),
  reverb1: (sampleRate) => new Reverb(sampleRate, HALL),
  reverb2: (sampleRate) => new Reverb(sampleRate, PLATE),
  chorusFlanger: (sampleRate) => new ChorusFlanger(sampleRate),
  equalizer: (sampleRate) => new Equalizer(sampleRate),
  compressor: (sampleRate) => new Compressor(sampleRate),
  tube: (sampleRate) => new Tube(sampleRate),
  lowpass: (sampleRate) => new ResonantFilter(sampleRate, LOW_PASS),
  highpass: (sampleRate) => new ResonantFilter(sampleRate, HIGH_PASS),
  bandpass: (sampleRate) => new ResonantFilter(sampleRate, BAND_PASS),
  talkingModulator: (sampleRate) => new TalkingModulator(sampleRate),
  decimator: (sampleRate) => new Decimator(sampleRate),
  grainShifter: (sampleRate) => new GrainShifter(sampleRate),
};
