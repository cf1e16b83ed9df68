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
    const lfoVolts = lfo.read();
    const envelopeVolts = envelope.read();
    const areKnobsSteady = base.isSteady && lfoDepth.isSteady && envelopeDepth.isSteady;
    const isSteady = areKnobsSteady && lfo.isSteady && envelope.isSteady;
    const knobFrames = areKnobsSteady ? 1 : frames;
    const count = isSteady ? 1 : frames;
    this.add(
      base.read(),
      lfoVolts,
      lfoDepth.read(),
      envelopeVolts,
      envelopeDepth.read(),
      knobFrames,
      count
    );
    this.outputs.octaves.finish(isSteady);
  }

  add(bases, lfoVolts, lfoDepths, envelopeVolts, envelopeDepths, knobFrames, frames) {
    const octaves = this.outputs.octaves.values;
    let baseOctaves = 0;
    let perLfoVolt = 0;
    let perEnvelopeVolt = 0;
    for (let frame = 0; frame < frames; frame++) {
      if (frame < knobFrames) {
        baseOctaves = bases[frame];
        perLfoVolt = lfoDepths[frame];
        perEnvelopeVolt = envelopeDepths[frame];
      }
      octaves[frame] =
        baseOctaves + perLfoVolt * lfoVolts[frame] + perEnvelopeVolt * envelopeVolts[frame];
    }
  }
}
