import { lowpassShare } from '../../dsp/conversions.js';
import { FLOAT_ZERO } from '../../dsp/floatZero.js';
import { Signal } from '../patching/Signal.js';

const COUPLING_CUTOFF_HZ = 5;
const SILENT_VOLTS = 5e-6;

/** The capacitor that keeps steady voltage out of the output, and the volume knob. */
export class OutputStage {
  outputs = { signal: new Signal() };
  capacitorVolts = FLOAT_ZERO;
  isDrained = true;

  constructor(panel, { audio }) {
    this.inputs = { audio, volume: panel.smoothed('volume') };
    this.share = lowpassShare(COUPLING_CUTOFF_HZ, panel.sampleRate);
  }

  reset() {
    this.capacitorVolts = 0;
    this.isDrained = true;
  }

  render(frames) {
    const { audio, volume } = this.inputs;
    this.couple(audio.read(), volume.read(), volume.isSteady ? 1 : frames, frames);
    this.outputs.signal.finish(false);
  }

  couple(audio, volumes, knobFrames, frames) {
    const output = this.outputs.signal.values;
    const { share } = this;
    let volume = 0;
    let { capacitorVolts } = this;
    for (let frame = 0; frame < frames; frame++) {
      if (frame < knobFrames) volume = volumes[frame];
      output[frame] = volume * (audio[frame] - capacitorVolts);
      capacitorVolts = (1 - share) * capacitorVolts + share * audio[frame];
    }
    this.capacitorVolts = capacitorVolts;
    this.isDrained = Math.abs(capacitorVolts) + Math.abs(audio[frames - 1]) < SILENT_VOLTS;
  }
}
