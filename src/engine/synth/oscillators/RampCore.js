import { KEEPS_BOX } from '../../dsp/boxed.js';
import { octavesToRatios } from '../../dsp/octavesToRatios.js';
import { Signal } from '../patching/Signal.js';
import { HERTZ_PER_VOLT } from '../volts.js';

// Octaves are named by the length of an organ pipe: half as long is an octave higher.
const WRITTEN_PITCH_FEET = 8;
const MIN_KEY_VOLTS = 0.03;
const MAX_KEY_VOLTS = 64;
// The wave shapers count on a cycle lasting over two frames.
const MAX_CYCLES_PER_FRAME = 0.49;

/**
 * The heart of an oscillator: a current ramps a capacitor, and a latch empties it at the end of
 * each cycle. The current is in proportion to the key voltage, and doubles with each octave of
 * modulation. `phase` is the ramp, from 0 to 1, at the start of each frame, and `speed` is in
 * cycles a frame.
 */
export class RampCore {
  outputs = { phase: new Signal(), speed: new Signal() };
  speedPerVolt = 0;
  startPhase = KEEPS_BOX;

  constructor(panel, { key, modulation, detune, drift }, { octaveId, startPhase }) {
    this.inputs = { key, modulation, detune, drift };
    this.startPhase = startPhase;
    const toSpeed = (feet) => (HERTZ_PER_VOLT * (WRITTEN_PITCH_FEET / feet)) / panel.sampleRate;
    panel.watch(octaveId, (speed) => (this.speedPerVolt = speed), toSpeed);
    this.reset();
  }

  reset() {
    this.phase = this.startPhase;
  }

  render(frames) {
    const { phase, speed } = this.outputs;
    this.writeSpeeds(frames);
    this.ramp(speed.values, phase.values, speed.isSteady ? 1 : frames, frames);
    phase.finish(false);
  }

  writeSpeeds(frames) {
    const { key, modulation, detune, drift } = this.inputs;
    const keyVolts = key.read();
    const modulationOctaves = modulation.read();
    const driftOctaves = drift.read();
    const speeds = this.outputs.speed.values;
    const isSteady = key.isSteady && modulation.isSteady && detune.isSteady && drift.isSteady;
    const count = isSteady ? 1 : frames;
    addOctaves(modulationOctaves, detune.read(), driftOctaves, speeds, count);
    octavesToRatios(speeds, count);
    this.scaleByKey(keyVolts, speeds, count);
    this.outputs.speed.finish(isSteady);
  }

  scaleByKey(keyVolts, speeds, frames) {
    const { speedPerVolt } = this;
    for (let frame = 0; frame < frames; frame++) {
      const volts = Math.min(Math.max(keyVolts[frame], MIN_KEY_VOLTS), MAX_KEY_VOLTS);
      speeds[frame] = Math.min(speeds[frame] * volts * speedPerVolt, MAX_CYCLES_PER_FRAME);
    }
  }

  ramp(speeds, phases, speedFrames, frames) {
    let speed = 0;
    let { phase } = this;
    for (let frame = 0; frame < frames; frame++) {
      if (frame < speedFrames) speed = speeds[frame];
      phases[frame] = phase;
      phase += speed;
      if (phase >= 1) phase -= 1;
    }
    this.phase = phase;
  }
}

function addOctaves(modulation, detune, drift, sum, frames) {
  for (let frame = 0; frame < frames; frame++) {
    sum[frame] = modulation[frame] + detune[frame] + drift[frame];
  }
}
