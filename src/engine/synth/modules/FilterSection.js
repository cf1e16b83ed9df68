import { FilterPair } from '../filters/FilterPair.js';
import { Signal } from '../patching/Signal.js';
import { RAIL_VOLTS } from '../volts.js';

const withinRails = (volts) => Math.min(Math.max(volts, -RAIL_VOLTS), RAIL_VOLTS);

/** Adds the audio jack to the oscillators, and runs them through both filters. */
export class FilterSection {
  outputs = { filtered: new Signal(2) };

  /** `speeds` are those of the oscillators' cores. */
  constructor(panel, { oscillators, audio, highpassOctaves, lowpassOctaves }, speeds) {
    this.inputs = { oscillators, audio, highpassOctaves, lowpassOctaves };
    this.speeds = speeds;
    this.sampleRate = panel.sampleRate;
    this.filters = new FilterPair(panel.sampleRate);
    panel.watch('filterCircuit', (circuit) => this.filters.setCircuit(circuit));
    panel.watch('highpassPeak', (peak) => this.filters.setPeak('highpass', peak));
    panel.watch('lowpassPeak', (peak) => this.filters.setPeak('lowpass', peak));
  }

  reset() {
    this.filters.reset();
  }

  render(frames) {
    const { highpassOctaves, lowpassOctaves } = this.inputs;
    const { filtered } = this.outputs;
    this.mix(frames);
    this.filters.isInLoop = filtered.slot.isSliced;
    if (!this.filters.isInLoop) this.filters.pitchHz = this.highestPitchHz();
    this.filters.process(filtered.values, highpassOctaves.read(), lowpassOctaves.read(), frames);
    filtered.finish(false);
  }

  /** Of the oscillators that have just run. Asking the others would make them run. */
  highestPitchHz() {
    const { speeds } = this;
    let speed = 0;
    for (let at = 0; at < speeds.length; at++) {
      if (speeds[at].slot.hasRendered) speed = Math.max(speed, speeds[at].values[0]);
    }
    return Math.ceil(speed * this.sampleRate);
  }

  mix(frames) {
    const { oscillators, audio } = this.inputs;
    const audioVolts = audio.read();
    if (audio.isZero) this.outputs.filtered.values.set(oscillators.read());
    else this.addAudio(oscillators.read(), audioVolts, frames);
  }

  /** Only a cable can drive the mixer to its rails. */
  addAudio(oscillatorVolts, audioVolts, frames) {
    const volts = this.outputs.filtered.values;
    for (let at = 0; at < 2 * frames; at += 2) {
      volts[at] = withinRails(oscillatorVolts[at] + audioVolts[at]);
      volts[at + 1] = withinRails(oscillatorVolts[at + 1] + audioVolts[at + 1]);
    }
  }
}
