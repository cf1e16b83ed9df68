// From the oscillators to the output: mixer, filters, amplifier and volume.
import { cutoffOctaves } from '../filters/Cutoff.js';
import { Amplifier } from '../modules/Amplifier.js';
import { FilterSection } from '../modules/FilterSection.js';
import { OpAmp } from '../modules/OpAmp.js';
import { OscillatorMixer } from '../modules/OscillatorMixer.js';
import { OutputStage } from '../modules/OutputStage.js';
import { Downsampler, Upsampler } from '../modules/resamplers.js';
import { NO_VOLTS, Signal } from '../patching/Signal.js';
import { wireDepthKnobs } from './modulators.js';

// The headphone amplifier turns the wave upside down, so a cable back from it is negative feedback.
const PHONES_GAIN = Signal.constant(-5.74);

export function wireFilters(parts, { osc1, osc2, speeds }, envelope2) {
  const { rack, panel, bay, nextSeed } = parts;
  const cutoffOf = (filter) =>
    wireDepthKnobs(parts, filter, {
      base: panel.smoothed(`${filter}Cutoff`, cutoffOctaves),
      envelope: bay.addInput(`${filter}CutoffIn`, envelope2.outputs.overSustain),
    });
  const inputs = {
    oscillators: rack.add(new OscillatorMixer(panel, { osc1, osc2 }, nextSeed())).mixed,
    audio: rack.add(new Upsampler({ signal: bay.addInput('audioIn', NO_VOLTS) })).doubled,
    highpassOctaves: cutoffOf('highpass'),
    lowpassOctaves: cutoffOf('lowpass'),
  };
  return rack.add(new FilterSection(panel, inputs, speeds)).filtered;
}

export function wireAmplifier({ rack, panel, bay }, filtered, envelope2) {
  const amplifier = new Amplifier({
    audio: filtered,
    envelope: envelope2.outputs.level,
    extraGain: bay.addInput('gainIn', NO_VOLTS),
  });
  const audio = rack.add(new Downsampler({ doubled: rack.add(amplifier).amplified })).signal;
  const outputStage = new OutputStage(panel, { audio });
  const { signal } = rack.add(outputStage);
  bay.addOutputs({
    signalOut: signal,
    phonesOut: rack.add(new OpAmp({ signal, gain: PHONES_GAIN })).signal,
  });
  return { amplifier, outputStage };
}
