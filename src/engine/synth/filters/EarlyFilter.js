import memoize from 'lodash/memoize.js';
import {
  COUPLING_FARADS,
  OP_AMP_GAIN,
  THERMAL_VOLTS,
  divider,
  ohmsAboveWiper,
  ohmsBelowWiper,
  parallel,
  solveLimiter,
} from './components.js';

const TRANSISTOR = { forwardBeta: 206.7, reverseBeta: 4.21 };
const MID_FARADS = 3.3e-9;
const END_FARADS = 1e-9;
const BUFFER_GAIN = 1.082;
const OP_AMP_BANDWIDTH_HZ = 3e6;
const LIMITER = {
  gainOhms: 270e3,
  legOhms: 4.7e3,
  legFarads: 10e-6,
  diodesEachWay: 1,
  reachVolts: 0.1,
};
const RETURN = { seriesOhms: 5.6e3, leadFarads: 1e-9, shuntOhms: 220 };
const PAD_OHMS = 47;
const WIRING = {
  highpass: { topShare: 0, footShare: divider(20e3, PAD_OHMS), footOhms: PAD_OHMS, loadOhms: 2247 },
  lowpass: { topShare: divider(2.2e3, PAD_OHMS), footShare: 0, footOhms: 0, loadOhms: 6420 },
};
const ALPHA = TRANSISTOR.forwardBeta / (TRANSISTOR.forwardBeta + 1);
const MID_WEIGHT = 2 + 1 / TRANSISTOR.forwardBeta + 1 / TRANSISTOR.reverseBeta;
const RATIO = MID_WEIGHT - ALPHA;
const BUFFERED_VOLTS = BUFFER_GAIN * THERMAL_VOLTS;

const limiterFor = memoize((stepGain) => solveLimiter(LIMITER, parallel(OP_AMP_GAIN, stepGain)));

function junction(x) {
  let y = (x - 16) * (x - 16) * (1 / 512) + 0.5;
  y *= y;
  y *= y;
  y *= y;
  return y * y;
}

export class EarlyFilter {
  static pairGain =
    WIRING.highpass.footShare *
    WIRING.lowpass.topShare *
    (BUFFER_GAIN / divider(LIMITER.gainOhms, LIMITER.legOhms)) ** 2;

  constructor(stepRate, kind) {
    const wiring = WIRING[kind];
    const halfStep = 0.5 / stepRate;
    const siemens = Math.sqrt((MID_FARADS * END_FARADS) / RATIO) / halfStep;
    const midOhms = halfStep / MID_FARADS + parallel(RETURN.seriesOhms, RETURN.shuntOhms);
    const endOhms = halfStep / END_FARADS + wiring.footOhms;
    const stepGain = 2 * Math.PI * OP_AMP_BANDWIDTH_HZ * halfStep;
    this.halfStep = halfStep;
    this.loadOhms = wiring.loadOhms;
    this.topShare = wiring.topShare / THERMAL_VOLTS;
    this.footShare = wiring.footShare / THERMAL_VOLTS;
    this.midDrive = siemens * midOhms;
    this.endDrive = siemens * endOhms;
    this.midCharging = (2 * halfStep) / MID_FARADS / midOhms;
    this.endCharging = (2 * halfStep) / END_FARADS / endOhms;
    this.legCharging = (2 * halfStep) / (LIMITER.legOhms * LIMITER.legFarads);
    this.opAmpLag = 2 / stepGain;
    this.limiter = limiterFor(stepGain);
    this.setPeak({ value: 0 });
    this.reset();
  }

  reset() {
    this.mid = 0;
    this.midTrend = 0;
    this.endDrop = 0;
    this.midHeld = 0;
    this.endHeld = 0;
    this.leadHeld = 0;
    this.opAmpHeld = 0;
    this.legVolts = 0;
    this.couplingVolts = 0;
  }

  setPeak({ value: peak }) {
    const above = ohmsAboveWiper(peak);
    const below = ohmsBelowWiper(peak);
    const restOhms = parallel(above, below) + RETURN.shuntOhms;
    const lead = (RETURN.seriesOhms * RETURN.leadFarads) / this.halfStep;
    const total = restOhms * (1 + lead) + RETURN.seriesOhms;
    const share = (divider(above, below) * RETURN.shuntOhms) / total / THERMAL_VOLTS;
    this.returnNow = share * (1 + lead);
    this.returnNext = share * (1 - lead);
    this.returnDecay = (restOhms * (1 - lead) + RETURN.seriesOhms) / total;
    const potOhms = above + parallel(below, RETURN.seriesOhms + RETURN.shuntOhms);
    this.couplingCharging =
      (2 * this.halfStep) / (parallel(potOhms, this.loadOhms) * COUPLING_FARADS);
  }

  step(signal, paces, at) {
    const { limiter, returnNow } = this;
    const input = signal[at];
    const midDrive = this.midDrive * paces[at];
    const endDrive = this.endDrive * paces[at];
    const limiterBias = this.opAmpHeld - this.legVolts;
    const outputBias = this.legVolts - this.couplingVolts;
    const midBase =
      this.midHeld +
      this.leadHeld +
      returnNow * outputBias -
      midDrive * RATIO * junction(this.topShare * input);
    const endBase = this.endHeld + this.footShare * input;
    let mid = this.mid + this.midTrend;
    let end = endBase + this.endDrop;
    let driven = 0;
    for (let tries = 0; tries < 30; tries++) {
      const limiterVolts = BUFFERED_VOLTS * end + limiterBias;
      const segment = limiter.segmentAt(limiterVolts);
      const gain = limiter.slopes[segment];
      driven = limiter.intercepts[segment] + gain * limiterVolts;
      const midFlow = junction(mid);
      const endFlow = junction(end);
      const a = midDrive * MID_WEIGHT * midFlow;
      const b = midDrive * ALPHA * endFlow;
      const c = endDrive * midFlow;
      const d = endDrive * endFlow;
      const midError = midBase - mid + (a - b) + returnNow * driven;
      const endError = endBase - end + (d - c);
      const feedback = b + returnNow * BUFFERED_VOLTS * gain;
      const open = (1 + a) * (1 + d);
      const scale = 1 / Math.max(open - feedback * c, 0.1 * open);
      const midStep = (midError * (1 + d) + feedback * endError) * scale;
      const endStep = (endError * (1 + a) + c * midError) * scale;
      const size = Math.abs(endStep) + 0.25 * Math.abs(midStep);
      if (size > 0.5) {
        mid += (midStep * 0.5) / size;
        end += (endStep * 0.5) / size;
        continue;
      }
      mid += midStep;
      end += endStep;
      driven += gain * BUFFERED_VOLTS * endStep;
      if (size < 0.002) break;
    }
    const output = driven + outputBias;
    const returned = returnNow * output + this.leadHeld;
    this.midTrend = mid - this.mid;
    this.mid = mid;
    this.endDrop = end - endBase;
    this.endHeld += this.endCharging * this.endDrop;
    this.midHeld += this.midCharging * (mid - returned - this.midHeld);
    this.leadHeld = this.returnNext * output - this.returnDecay * returned;
    this.opAmpHeld = this.opAmpLag * driven - this.opAmpHeld;
    this.legVolts += this.legCharging * (BUFFERED_VOLTS * end - this.legVolts);
    this.couplingVolts += this.couplingCharging * output;
    signal[at] = output;
  }
}
