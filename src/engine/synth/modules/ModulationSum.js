import { Signal } from '../patching/Signal.js';

/**
 * The summing amplifier before an oscillator's or a filter's control input, in octaves: a knob,
 * plus two voltages through their depth knobs.
 */
export class ModulationSum {
  outputs = { octaves: new Signal() };

  constructor({ base, lfo, lfoDepth, envelope, envelopeDepth }) {
    this.inputs = { base, lfo, lfoDepth, envelope, envelopeDepth };
  }

  render(frames) {
    const { base, lfoDepth, envelopeDepth } = this.inputs;
    const lfo = this.inputs.lfo.unlessMutedBy(lfoDepth);
    const envelope = this.inputs.envelope.unlessMutedBy(envelopeDepth);
    const baseOctaves = base.read();
    const lfoVolts = lfo.read();
    const lfoOctavesPerVolt = lfoDepth.read();
    const envelopeVolts = envelope.read();
    const envelopeOctavesPerVolt = envelopeDepth.read();
    const octaves = this.outputs.octaves.values;

    const areKnobsSteady = base.isSteady && lfoDepth.isSteady && envelopeDepth.isSteady;
    const isSteady = areKnobsSteady && lfo.isSteady && envelope.isSteady;
    const count = isSteady ? 1 : frames;
    for (let frame = 0; frame < count; frame++) {
      octaves[frame] =
        baseOctaves[frame] +
        lfoVolts[frame] * lfoOctavesPerVolt[frame] +
        envelopeVolts[frame] * envelopeOctavesPerVolt[frame];
    }
    this.outputs.octaves.finish(isSteady);
  }
}
