import { SeededRandom } from '../../dsp/SeededRandom.js';
import { FilterPair } from '../filters/FilterPair.js';
import { Signal } from '../patching/Signal.js';

// The circuit's own hiss. A filter at full peak needs it to start singing.
const NOISE_FLOOR_VOLTS = 2e-4;

/** Mixes the oscillators and the audio jack, and runs them through both filters. */
export class FilterSection {
  outputs = { filtered: Signal.doubled() };
  highpassPeak = 0;
  lowpassPeak = 0;

  constructor(panel, { osc1, osc2, audio, highpassOctaves, lowpassOctaves }, seed) {
    const osc1Level = panel.smoothed('osc1Level');
    const osc2Level = panel.smoothed('osc2Level');
    this.inputs = { osc1, osc1Level, osc2, osc2Level, audio, highpassOctaves, lowpassOctaves };
    this.random = new SeededRandom(seed);
    this.filters = new FilterPair(panel.sampleRate);
    panel.watch('filterCircuit', (circuit) => this.filters.setCircuit(circuit));
    for (const peakId of ['highpassPeak', 'lowpassPeak']) {
      panel.watch(peakId, (peak) => {
        this[peakId] = peak;
        this.filters.setPeaks(this.highpassPeak, this.lowpassPeak);
      });
    }
  }

  reset() {
    this.random.reset();
    this.filters.reset();
  }

  render(frames) {
    const { highpassOctaves, lowpassOctaves } = this.inputs;
    const { filtered } = this.outputs;
    this.mix(filtered.values, frames);
    this.filters.process(filtered.values, highpassOctaves.read(), lowpassOctaves.read(), frames);
    filtered.finish(false);
  }

  mix(volts, frames) {
    const { inputs, random } = this;
    const osc1 = inputs.osc1.unlessMutedBy(inputs.osc1Level).read();
    const osc2 = inputs.osc2.unlessMutedBy(inputs.osc2Level).read();
    const osc1Levels = inputs.osc1Level.read();
    const osc2Levels = inputs.osc2Level.read();
    const audio = inputs.audio.read();
    for (let frame = 0, at = 0; frame < frames; frame++, at += 2) {
      const level1 = osc1Levels[frame];
      const level2 = osc2Levels[frame];
      const hiss = NOISE_FLOOR_VOLTS * random.nextSigned();
      volts[at] = level1 * osc1[at] + level2 * osc2[at] + audio[at] + hiss;
      volts[at + 1] = level1 * osc1[at + 1] + level2 * osc2[at + 1] + audio[at + 1] + hiss;
    }
  }
}
