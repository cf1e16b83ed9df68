import { BlockRamp } from '../../dsp/BlockRamp.js';
import { filterSpeed } from '../../dsp/conversions.js';

/**
 * A two-pole state-variable filter in Andrew Simper's trapezoidal form, which stays stable however
 * fast it is retuned. It splits the signal into what lies below, around and above its frequency,
 * and mixes the three again: gains of 1, 1 and 1 give the input back.
 */
export class StereoFilter {
  constructor(sampleRate) {
    this.sampleRate = sampleRate;
    this.speed = new BlockRamp(sampleRate, { isLogarithmic: true });
    this.damping = new BlockRamp(sampleRate);
    this.lowGain = new BlockRamp(sampleRate);
    this.bandGain = new BlockRamp(sampleRate);
    this.highGain = new BlockRamp(sampleRate);
    // What the band and low integrators hold: left, then right.
    this.stores = new Float64Array(4);
  }

  /** `q` is the sharpness of the resonance: 0.707 has none. */
  tune({ hz, q, low = 0, band = 0, high = 0 }) {
    this.speed.moveTo(filterSpeed(hz, this.sampleRate));
    this.damping.moveTo(1 / q);
    this.lowGain.moveTo(low);
    this.bandGain.moveTo(band / q);
    this.highGain.moveTo(high);
  }

  reset() {
    this.speed.jumpToTarget();
    this.damping.jumpToTarget();
    this.lowGain.jumpToTarget();
    this.bandGain.jumpToTarget();
    this.highGain.jumpToTarget();
    this.stores.fill(0);
  }

  process(left, right, frames) {
    this.speed.render(frames);
    this.damping.render(frames);
    this.lowGain.render(frames);
    this.bandGain.render(frames);
    this.highGain.render(frames);
    this.filterSide(left, 0, frames);
    this.filterSide(right, 2, frames);
  }

  filterSide(signal, firstStore, frames) {
    const speeds = this.speed.values;
    const dampings = this.damping.values;
    const lowGains = this.lowGain.values;
    const bandGains = this.bandGain.values;
    const highGains = this.highGain.values;
    let bandStore = this.stores[firstStore];
    let lowStore = this.stores[firstStore + 1];
    for (let frame = 0; frame < frames; frame++) {
      const speed = speeds[frame];
      const damping = dampings[frame];
      const input = signal[frame];
      const loopScale = 1 / (1 + speed * (speed + damping));
      const band = loopScale * bandStore + loopScale * speed * (input - lowStore);
      const low = lowStore + speed * band;
      const high = input - damping * band - low;
      bandStore = 2 * band - bandStore;
      lowStore += 2 * speed * band;
      signal[frame] = low * lowGains[frame] + band * bandGains[frame] + high * highGains[frame];
    }
    this.stores[firstStore] = bandStore;
    this.stores[firstStore + 1] = lowStore;
  }
}
