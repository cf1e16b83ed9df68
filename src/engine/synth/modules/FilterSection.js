import { FLOAT_ZERO } from '../../dsp/floatZero.js';
import { FilterPair } from '../filters/FilterPair.js';
import { Signal } from '../patching/Signal.js';
import { RAIL_VOLTS } from '../volts.js';

const withinRails = (volts) => Math.min(Math.max(volts, -RAIL_VOLTS), RAIL_VOLTS);

/** Adds the audio jack to the oscillators, and runs them through both filters. */
export class FilterSection {
  outputs = { filtered: new Signal(2) };
  highpassPeak = FLOAT_ZERO;
  lowpassPeak = FLOAT_ZERO;

  constructor(panel, { oscillators, audio, highpassOctaves, lowpassOctaves }) {
    this.inputs = { oscillators, audio, highpassOctaves, lowpassOctaves };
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
