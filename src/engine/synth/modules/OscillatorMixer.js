import { randomTable } from '../../dsp/randomTable.js';
import { Signal } from '../patching/Signal.js';

// The circuit's own hiss, which a filter at full peak needs to start singing. A random nudge every
// few samples is as white as one on each, and cheaper.
const HISS_VOLTS = 3e-5;
const SAMPLES_PER_NUDGE = 16;
const NUDGE_COUNT = 8192;

// An oscillator starts the filter well enough, and resonance would lift the full hiss above the
// aliases.
const HISS_VOLTS_UNDER_A_TONE = 3e-6;

/** Both oscillators through their level knobs. */
export class OscillatorMixer {
  outputs = { mixed: new Signal(2) };
  nextNudge = 0;
  nextNudgeAt = 0;

  constructor(panel, { osc1, osc2 }, seed) {
    const osc1Level = panel.smoothed('osc1Level');
    const osc2Level = panel.smoothed('osc2Level');
    this.inputs = { osc1, osc1Level, osc2, osc2Level };
    this.nudges = randomTable(seed, NUDGE_COUNT);
  }

  reset() {
    this.nextNudge = 0;
    this.nextNudgeAt = 0;
  }

  render(frames) {
    const { osc1Level, osc2Level } = this.inputs;
    const osc1 = this.inputs.osc1.unlessMutedBy(osc1Level).read();
    const osc2 = this.inputs.osc2.unlessMutedBy(osc2Level).read();
    const knobFrames = osc1Level.isSteady && osc2Level.isSteady ? 1 : frames;
    this.mix(osc1, osc1Level.read(), osc2, osc2Level.read(), knobFrames, frames);
    this.addHiss(frames);
    this.outputs.mixed.finish(false);
  }

  mix(osc1, osc1Levels, osc2, osc2Levels, knobFrames, frames) {
    const volts = this.outputs.mixed.values;
    let level1 = 0;
    let level2 = 0;
    for (let frame = 0, at = 0; frame < frames; frame++, at += 2) {
      if (frame < knobFrames) {
        level1 = osc1Levels[frame];
        level2 = osc2Levels[frame];
      }
      volts[at] = level1 * osc1[at] + level2 * osc2[at];
      volts[at + 1] = level1 * osc1[at + 1] + level2 * osc2[at + 1];
    }
  }

  addHiss(frames) {
    const volts = this.outputs.mixed.values;
    const { osc1Level, osc2Level } = this.inputs;
    const hissVolts = osc1Level.isZero && osc2Level.isZero ? HISS_VOLTS : HISS_VOLTS_UNDER_A_TONE;
    let at = this.nextNudgeAt;
    for (; at < 2 * frames; at += SAMPLES_PER_NUDGE) {
      volts[at] += hissVolts * this.nudges[this.nextNudge];
      this.nextNudge = (this.nextNudge + 1) % NUDGE_COUNT;
    }
    this.nextNudgeAt = at - 2 * frames;
  }
}
