import { WHITE_NOISE_VOLTS } from '../modules/Noise.js';
import { OpAmp } from '../modules/OpAmp.js';
import { Downsampler, Upsampler } from '../modules/resamplers.js';
import { Drift } from '../oscillators/Drift.js';
import { Pulse } from '../oscillators/Pulse.js';
import { PulseWidth } from '../oscillators/PulseWidth.js';
import { RampCore } from '../oscillators/RampCore.js';
import { Saw } from '../oscillators/Saw.js';
import { Triangle } from '../oscillators/Triangle.js';
import { WaveSelector } from '../oscillators/WaveSelector.js';
import { NO_VOLTS, Signal } from '../patching/Signal.js';
import { OSCILLATOR_VOLTS } from '../volts.js';
import { wireDepthKnobs } from './modulators.js';

const PULSE_VOLTS = 0.8;
const RING_VOLTS = 0.6;
const SQUARE_WIDTH = Signal.constant(0.5);
const NARROW_WIDTH = Signal.constant(0.0625);
const NOISE_GAIN = Signal.constant(OSCILLATOR_VOLTS / WHITE_NOISE_VOLTS);

// Real oscillators never run exactly in step. If these did, their ring would be silent in unison.
// A fifth of a cycle apart, they cancel none of each other's harmonics.
const CORE_1 = { octaveId: 'osc1Octave', startPhase: 0 };
const CORE_2 = { octaveId: 'osc2Octave', startPhase: 4 / 5 };

/** Returns each oscillator's chosen wave, at the audio path's rate, and the speeds of both. */
export function wireOscillators(parts, envelope1) {
  const { rack, panel, bay } = parts;
  const [core1, core2] = wireCores(parts, envelope1);
  const narrowing = bay.addInput('pulseWidthIn', NO_VOLTS);
  const pulse1 = { ...core1, width: rack.add(new PulseWidth(panel, { narrowing })).width };
  const square2 = { ...core2, width: SQUARE_WIDTH };
  const noise = rack.add(new OpAmp({ signal: bay.signals.whiteOut, gain: NOISE_GAIN }));
  const waveOf = (module) => rack.add(module).wave;

  const waves1 = {
    triangle: waveOf(new Triangle(core1)),
    saw: waveOf(new Saw(core1)),
    pulse: waveOf(new Pulse(PULSE_VOLTS, pulse1)),
    noise: rack.add(new Upsampler(noise)).doubled,
  };
  const waves2 = {
    saw: waveOf(new Saw(core2)),
    square: waveOf(new Pulse(PULSE_VOLTS, square2)),
    pulse: waveOf(new Pulse(PULSE_VOLTS, { ...core2, width: NARROW_WIDTH })),
    ring: waveOf(new Pulse(RING_VOLTS, pulse1, square2)),
  };
  const osc1 = waveOf(new WaveSelector(panel, waves1, 'osc1Wave'));
  const osc2 = waveOf(new WaveSelector(panel, waves2, 'osc2Wave'));
  bay.addOutputs({
    osc1Out: rack.add(new Downsampler({ doubled: osc1 })).signal,
    osc2Out: rack.add(new Downsampler({ doubled: osc2 })).signal,
  });
  return { osc1, osc2, speeds: [core1.speed, core2.speed] };
}

function wireCores(parts, envelope1) {
  const { rack, panel, bay, nextSeed } = parts;
  const modulation = wireDepthKnobs(parts, 'pitch', {
    base: panel.smoothed('masterTune', (cents) => cents / 1200),
    envelope: bay.addInput('pitchModIn', envelope1.outputs.overSustain),
  });
  const addCore = (key, detune, core) => {
    const drift = rack.add(new Drift(panel, nextSeed())).octaves;
    return rack.add(new RampCore(panel, { key, modulation, detune, drift }, core));
  };
  const key1 = bay.addInput('bothPitchIn', bay.signals.keyPitchOut);
  const key2 = bay.addInput('osc2PitchIn', key1);
  const detune2 = panel.smoothed('osc2Pitch', (semitones) => semitones / 12);
  return [addCore(key1, NO_VOLTS, CORE_1), addCore(key2, detune2, CORE_2)];
}
