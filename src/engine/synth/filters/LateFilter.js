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
import { Curve } from './Curve.js';

const PAD = { seriesOhms: 10e3, shuntOhms: 220 };
const PEAK_SERIES_OHMS = 8.2e3;
const LIMITER = { gainOhms: 10e3, legOhms: 3.3e3, diodesEachWay: 3, reachVolts: 4 };
const PAD_SHARE = divider(PAD.seriesOhms, PAD.shuntOhms);
const SUMMING_PAD_SHARE = divider(PAD.seriesOhms, parallel(PAD.seriesOhms, PAD.shuntOhms));
const WIRING = {
  highpass: { topShare: 0, footShare: 1, firstPad: PAD_SHARE, loadOhms: 10220 },
  lowpass: { topShare: 1, footShare: 0, firstPad: SUMMING_PAD_SHARE, loadOhms: 3520 },
};
const limiter = solveLimiter(LIMITER, OP_AMP_GAIN);
const tanh = new Curve(Math.tanh, 8);

export class LateFilter {
  static pairGain = -1;

  constructor(stepRate, kind) {
    const wiring = WIRING[kind];
    this.stepRate = stepRate;
    this.loadOhms = wiring.loadOhms;
    this.topShare = wiring.topShare;
    this.footShare = wiring.footShare;
    this.firstPad = wiring.firstPad / (2 * THERMAL_VOLTS);
    this.secondPad = PAD_SHARE / (2 * THERMAL_VOLTS);
    this.slewVolts = 1 / Math.sqrt(this.firstPad * this.secondPad);
    this.setPeak({ value: 0 });
    this.reset();
  }

  reset() {
    this.mid = 0;
    this.midTrend = 0;
    this.endDrop = 0;
    this.midHeld = 0;
    this.endHeld = 0;
    this.couplingVolts = 0;
  }

  setPeak({ value: peak }) {
    const above = PEAK_SERIES_OHMS + ohmsAboveWiper(peak);
    const below = ohmsBelowWiper(peak);
    this.wiperShare = divider(above, below);
    this.couplingCharging =
      1 / (this.stepRate * parallel(above + below, this.loadOhms) * COUPLING_FARADS);
  }

  step(signal, paces, at) {
    const { firstPad, secondPad, wiperShare } = this;
    const slew = this.slewVolts * paces[at];
    const top = this.topShare * signal[at];
    const endBase = this.endHeld + this.footShare * signal[at];
    let mid = this.mid + this.midTrend;
    let end = endBase + this.endDrop;
    let returned = 0;
    for (let tries = 0; tries < 30; tries++) {
      const wiper = wiperShare * (end - this.couplingVolts);
      const first = firstPad * (top + mid);
      const second = secondPad * (mid - end);
      const segment = limiter.segmentAt(wiper);
      const firstSegment = tanh.segmentAt(first);
      const secondSegment = tanh.segmentAt(second);
      returned = limiter.intercepts[segment] + limiter.slopes[segment] * wiper;
      const firstFlow = tanh.intercepts[firstSegment] + tanh.slopes[firstSegment] * first;
      const secondFlow = tanh.intercepts[secondSegment] + tanh.slopes[secondSegment] * second;
      const a = slew * firstPad * tanh.slopes[firstSegment];
      const c = slew * secondPad * tanh.slopes[secondSegment];
      const feedback = wiperShare * limiter.slopes[segment];
      const midError = this.midHeld - mid + returned - slew * firstFlow;
      const endError = endBase - end + slew * secondFlow;
      const open = (1 + a) * (1 + c);
      const scale = 1 / Math.max(open - feedback * c, 0.1 * open);
      const midStep = (midError * (1 + c) + feedback * endError) * scale;
      const endStep = (endError * (1 + a) + c * midError) * scale;
      const size = Math.abs(endStep) + 0.25 * Math.abs(midStep);
      if (size > 1) {
        mid += midStep / size;
        end += endStep / size;
        continue;
      }
      mid += midStep;
      end += endStep;
      returned += feedback * endStep;
      if (size < 0.01) break;
    }
    this.midTrend = mid - this.mid;
    this.mid = mid;
    this.endDrop = end - endBase;
    this.endHeld += 2 * this.endDrop;
    this.midHeld = 2 * (mid - returned) - this.midHeld;
    signal[at] = end - this.couplingVolts;
    this.couplingVolts += this.couplingCharging * signal[at];
  }
}
