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
 * One of each effect in constants/effects.js, by its id. Every effect has:
 *
 *   tune(values, bpm)             sets its knobs, by id and in real units, without a click
 *   process(left, right, frames)  replaces a block with the effect's output
 *   reset()                       forgets all sound and finishes every knob movement, cheaply
 *   memoryFrames                  how long it can stay quiet and still hold something of the past
 */
export function createEffects(sampleRate) {
  return {
    shortDelay: new Delay(sampleRate, FREE_TIMING),
    syncDelay: new Delay(sampleRate, SYNCED_TIMING),
    reverb1: new Reverb(sampleRate, HALL),
    reverb2: new Reverb(sampleRate, PLATE),
    chorusFlanger: new ChorusFlanger(sampleRate),
    equalizer: new Equalizer(sampleRate),
    compressor: new Compressor(sampleRate),
    tube: new Tube(sampleRate),
    lowpass: new ResonantFilter(sampleRate, LOW_PASS),
    highpass: new ResonantFilter(sampleRate, HIGH_PASS),
    bandpass: new ResonantFilter(sampleRate, BAND_PASS),
    talkingModulator: new TalkingModulator(sampleRate),
    decimator: new Decimator(sampleRate),
    grainShifter: new GrainShifter(sampleRate),
  };
}
