import { lagShare, settlingShare } from '../../dsp/conversions.js';
import { FLOAT_ZERO } from '../../dsp/floatZero.js';
import { Signal } from '../patching/Signal.js';

// A curve that comes this close has arrived, so that a finished envelope costs nothing.
const SETTLED_VOLTS = 1e-4;

/**
 * A capacitor switched between three pots. While the gate is open it charges toward `aimVolts`
 * until it reaches `peakVolts`, and then settles on the sustain level. Otherwise it drains.
 * Every stage starts from the charge that the last one left.
 */
export class Envelope {
  outputs = { level: new Signal(), overSustain: new Signal(), inverted: new Signal() };
  attackShare = 1;
  decayShare = 1;
  releaseShare = 1;

  /** `attackId`, `decayId` and `releaseId` name the controls of the three pots. */
  constructor(panel, { gate, sustain }, { aimVolts, peakVolts, attackId, decayId, releaseId }) {
    this.inputs = { gate, sustain };
    this.aimVolts = aimVolts;
    this.peakVolts = peakVolts;
    const timeConstants = -Math.log(1 - peakVolts / aimVolts);
    const toPeak = (seconds) => lagShare(seconds / timeConstants, panel.sampleRate);
    const toSettle = (seconds) => settlingShare(seconds, panel.sampleRate);
    panel.watch(attackId, (share) => (this.attackShare = share), toPeak);
    panel.watch(decayId, (share) => (this.decayShare = share), toSettle);
    panel.watch(releaseId, (share) => (this.releaseShare = share), toSettle);
    this.reset();
  }

  reset() {
    this.volts = FLOAT_ZERO;
    this.hasPeaked = false;
  }

  get isIdle() {
    return this.volts === 0 && !this.hasPeaked;
  }

  isSettled() {
    const { gate, sustain } = this.inputs;
    if (!gate.isSteady || !sustain.isSteady) return false;
    if (gate.values[0] === 0) return this.volts === 0;
    return this.hasPeaked && this.volts === sustain.values[0];
  }

  render(frames) {
    const gate = this.inputs.gate.read();
    const sustain = this.inputs.sustain.read();
    const { level, overSustain, inverted } = this.outputs;
    const isSteady = this.isSettled();
    this.charge(gate, sustain, isSteady ? 1 : frames);
    level.finish(isSteady);
    overSustain.finish(isSteady);
    inverted.finish(isSteady);
  }

  charge(gate, sustain, frames) {
    const level = this.outputs.level.values;
    const overSustain = this.outputs.overSustain.values;
    const inverted = this.outputs.inverted.values;
    let { volts } = this;
    for (let frame = 0; frame < frames; frame++) {
      if (gate[frame] === 0) {
        volts -= this.releaseShare * volts;
        if (volts < SETTLED_VOLTS) volts = 0;
        this.hasPeaked = false;
      } else if (this.hasPeaked) {
        volts += this.decayShare * (sustain[frame] - volts);
        if (Math.abs(sustain[frame] - volts) < SETTLED_VOLTS) volts = sustain[frame];
      } else {
        volts = Math.min(volts + this.attackShare * (this.aimVolts - volts), this.peakVolts);
        this.hasPeaked = volts === this.peakVolts;
      }
      level[frame] = volts;
      overSustain[frame] = volts - sustain[frame];
      inverted[frame] = sustain[frame] - volts;
    }
    this.volts = volts;
  }
}
