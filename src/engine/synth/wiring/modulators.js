// The circuits that make and shape control voltages, with their jacks and internal wiring.
import { Envelope } from '../modules/Envelope.js';
import { TriggerDetector } from '../modules/TriggerDetector.js';
import { Lfo } from '../modules/Lfo.js';
import { LightCellAmplifier } from '../modules/LightCellAmplifier.js';
import { ModulationSum } from '../modules/ModulationSum.js';
import { Noise } from '../modules/Noise.js';
import { TrackAndHold } from '../modules/TrackAndHold.js';
import { NO_VOLTS, Signal } from '../patching/Signal.js';
import { HIGH_VOLTS } from '../volts.js';

const HIGH = Signal.constant(HIGH_VOLTS);
const LOGIC = { isLogic: true };

// The hardware's voltages. An attack that aims far above its peak is nearly a straight line.
const ENVELOPE_1 = {
  aimVolts: HIGH_VOLTS,
  peakVolts: 0.99 * HIGH_VOLTS,
  attackId: 'env1Attack',
  decayId: 'env1Attack',
  releaseId: 'env1Release',
};
const ENVELOPE_2 = {
  aimVolts: 8.87,
  peakVolts: 5.2,
  attackId: 'env2Attack',
  decayId: 'env2Decay',
  releaseId: 'env2Release',
};
const FULL_SUSTAIN_VOLTS = 4.9;

const toFrames = (sampleRate) => (seconds) => Math.round(seconds * sampleRate);

/** Attack, decay, sustain and release, with a hold that lengthens the gate. */
export function wireEnvelope2({ rack, panel, bay, sampleRate }) {
  const trigger = bay.addInput('triggerIn', bay.signals.keyTriggerOut, LOGIC);
  const detector = new TriggerDetector({ trigger });
  const sustain = panel.smoothed('env2Sustain', (share) => share * FULL_SUSTAIN_VOLTS);
  const envelope = new Envelope(panel, { ...rack.add(detector), sustain }, ENVELOPE_2);
  panel.watch('env2Hold', (frames) => (detector.holdFrames = frames), toFrames(sampleRate));
  bay.addOutputs({ env2InvertedOut: rack.add(envelope).inverted });
  return envelope;
}

/** Delay, attack and release. It has no decay: past 99 % the attack's curve goes on to the top. */
export function wireEnvelope1({ rack, panel, bay, sampleRate }) {
  const trigger = bay.addInput('env1TriggerIn', bay.signals.triggerIn, LOGIC);
  const detector = new TriggerDetector({ trigger });
  const envelope = new Envelope(panel, { ...rack.add(detector), sustain: HIGH }, ENVELOPE_1);
  panel.watch('env1Delay', (frames) => (detector.delayFrames = frames), toFrames(sampleRate));
  const { level, inverted } = rack.add(envelope);
  bay.addOutputs({ env1Out: level, env1InvertedOut: inverted });
  return envelope;
}

/** The times that tell how long the voice goes on after a note, kept up to date. */
export function watchEnvelopeFrames({ panel, sampleRate }) {
  const envelopeFrames = { env1Release: 0, env2Hold: 0, env2Release: 0 };
  for (const id of Object.keys(envelopeFrames)) {
    panel.watch(id, (frames) => (envelopeFrames[id] = frames), toFrames(sampleRate));
  }
  return envelopeFrames;
}

export function wireLfo({ rack, panel, bay }) {
  const lfo = new Lfo(panel, { rate: bay.addInput('lfoRateIn', NO_VOLTS) });
  const { wave, pulse } = rack.add(lfo);
  bay.addOutputs({ lfoWaveOut: wave, lfoPulseOut: pulse });
  bay.addInput('modulationIn', wave);
  return lfo;
}

export function wireNoise({ rack, bay, sampleRate, nextSeed }) {
  const { white, pink } = rack.add(new Noise(sampleRate, nextSeed()));
  bay.addOutputs({ whiteOut: white, pinkOut: pink });
}

export function wireTrackAndHold({ rack, bay, sampleRate }) {
  const signal = bay.addInput('holdSignalIn', NO_VOLTS);
  const trigger = bay.addInput('holdClockIn', HIGH, LOGIC);
  const hold = rack.add(new TriggerDetector({ trigger })).gate;
  bay.addOutputs({ holdOut: rack.add(new TrackAndHold({ signal, hold })).held });
}

export function wireModulationAmplifier({ rack, bay, sampleRate }) {
  const amplifier = new LightCellAmplifier(sampleRate, {
    signal: bay.addInput('modAmpIn', NO_VOLTS),
    control: bay.addInput('modAmpControlIn', bay.signals.env1Out),
  });
  bay.addOutputs({ modAmpOut: rack.add(amplifier).signal });
}

/** `base` in octaves, plus what the two depth knobs of 'pitch', 'highpass' or 'lowpass' let in. */
export function wireDepthKnobs({ rack, panel, bay }, target, { base, envelope }) {
  const perVolt = (octaves) => octaves / HIGH_VOLTS;
  const sum = new ModulationSum({
    base,
    lfo: bay.signals.modulationIn,
    lfoDepth: panel.smoothed(`${target}LfoDepth`, perVolt),
    envelope,
    envelopeDepth: panel.smoothed(`${target}EnvDepth`, perVolt),
  });
  return rack.add(sum).octaves;
}
