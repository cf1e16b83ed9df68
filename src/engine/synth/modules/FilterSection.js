import { FLOAT_ZERO } from '../../dsp/floatZero.js';
import { FilterPair } from '../filters/FilterPair.js';
import { Signal } from '../patching/Signal.js';
import { randomTable } from '../randomTable.js';
import { RAIL_VOLTS } from '../volts.js';

// The circuit's own hiss, which a filter at full peak needs to start singing. A random nudge every
// few samples is as white as one on each, and cheaper.
const HISS_VOLTS = 3e-5;
const SAMPLES_PER_NUDGE = 16;
const NUDGE_COUNT = 8192;

/** Mixes the oscillators and the audio jack, and runs them through both filters. */
export class FilterSection {
  outputs = { filtered: new Signal(2) };
  highpassPeak = FLOAT_ZERO;
  lowpassPeak = FLOAT_ZERO;
  nextNudge = 0;
  nextNudgeAt = 0;

  constructor(panel, { osc1, osc2, audio, highpassOctaves, lowpassOctaves }, seed) {
    const osc1Level = panel.smoothed('osc1Level');
    const osc2Level = panel.smoothed('osc2Level');
    this.inputs = { osc1, osc1Level, osc2, osc2Level, audio, highpassOctaves, lowpassOctaves };
    this.nudges = randomTable(seed, NUDGE_COUNT);
    this.filters = new FilterPair(panel.sampleRate);
    panel.watch('filterCircuit', (circuit) => this.filters.setCircuit(circuit));
    panel.watch('highpassPeak', (peak) => this.setPeaks(peak, this.lowpassPeak));
    panel.watch('lowpassPeak', (peak) => this.setPeaks(this.highpassPeak, peak));
  }

  setPeaks(highpassPeak, lowpassPeak) {
    this.highpassPeak = highpassPeak;
    this.lowpassPeak = lowpassPeak;
    this.filters.setPeaks(highpassPeak, lowpassPeak);
  }

  reset() {
    this.nextNudge = 0;
    this.nextNudgeAt = 0;
    this.filters.reset();
  }

  render(frames) {
    const { highpassOctaves, lowpassOctaves } = this.inputs;
    const { filtered } = this.outputs;
    this.mix(frames);
    this.filters.process(filtered.values, highpassOctaves.read(), lowpassOctaves.read(), frames);
    filtered.finish(false);
  }

  mix(frames) {
    const { osc1Level, osc2Level, audio } = this.inputs;
    const osc1 = this.inputs.osc1.unlessMutedBy(osc1Level).read();
    const osc2 = this.inputs.osc2.unlessMutedBy(osc2Level).read();
    const knobFrames = osc1Level.isSteady && osc2Level.isSteady ? 1 : frames;
    this.mixOscillators(osc1, osc1Level.read(), osc2, osc2Level.read(), knobFrames, frames);
    const audioVolts = audio.read();
    if (!audio.isZero) this.addAudio(audioVolts, frames);
    this.addHiss(frames);
  }

  mixOscillators(osc1, osc1Levels, osc2, osc2Levels, knobFrames, frames) {
    const volts = this.outputs.filtered.values;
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

  /** Only a cable can drive the mixer to its rails. */
  addAudio(audioVolts, frames) {
    const volts = this.outputs.filtered.values;
    for (let at = 0; at < 2 * frames; at++) {
      volts[at] = Math.min(Math.max(volts[at] + audioVolts[at], -RAIL_VOLTS), RAIL_VOLTS);
    }
  }

  addHiss(frames) {
    const volts = this.outputs.filtered.values;
    let at = this.nextNudgeAt;
    for (; at < 2 * frames; at += SAMPLES_PER_NUDGE) {
      volts[at] += HISS_VOLTS * this.nudges[this.nextNudge];
      this.nextNudge = (this.nextNudge + 1) % NUDGE_COUNT;
    }
    this.nextNudgeAt = at - 2 * frames;
  }
}
