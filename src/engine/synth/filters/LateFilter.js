import once from 'lodash/once.js';
import {
  COUPLING_FARADS,
  OP_AMP_GAIN,
  THERMAL_VOLTS,
  divider,
  parallel,
  solveLimiter,
} from './components.js';
import { Curve } from './Curve.js';
import { Filter } from './Filter.js';
import { LIMITER, PAD_SHARE, PEAK_SERIES_OHMS, WIRING } from './lateParts.js';
import { BOLD_TRIES, MOST_TRIES, leewayAt, safeInverse } from './newton.js';

const TOLERANCE_SQUARE_VOLTS = 1e-5;
const LIMITER_REACH_VOLTS = 4;
const TANH_REACH = 8;

const sharedLimiter = once(() => solveLimiter(LIMITER, OP_AMP_GAIN, LIMITER_REACH_VOLTS));
const sharedTanh = once(() => new Curve(Math.tanh, TANH_REACH));

/**
 * The late high-pass or low-pass. Two transconductors (OTAs) each charge a capacitor by the tanh of
 * their input, and the PEAK pot returns the second to the foot of the first through a limiter.
 * newton.js has the method.
 */
export class LateFilter extends Filter {
  memory = new Float64Array(7);

  constructor(sampleRate, stepsPerFrame, kind) {
    super(sampleRate, stepsPerFrame, kind);
    this.wiring = WIRING[kind];
    this.firstPerVolt = this.wiring.firstPadShare / (2 * THERMAL_VOLTS);
    this.secondPerVolt = PAD_SHARE / (2 * THERMAL_VOLTS);
    // The cutoff sets the bias current in proportion to the capacitors, so their size drops out.
    this.slewVoltsPerPace = 1 / Math.sqrt(this.firstPerVolt * this.secondPerVolt);
    this.limiter = sharedLimiter();
    this.tanh = sharedTanh();
    this.wiperShare = this.couplingCharging = NaN;
    this.reset();
  }

  /** The low-pass inverts. */
  get passbandGain() {
    return this.wiring.footShare - this.wiring.topShare;
  }

  followPot() {
    const aboveOhms = PEAK_SERIES_OHMS + this.pot.aboveOhms;
    const { belowOhms } = this.pot;
    const loadOhms = parallel(aboveOhms + belowOhms, this.wiring.loadOhms);
    this.wiperShare = divider(aboveOhms, belowOhms);
    this.couplingCharging = 1 / (this.stepRate * loadOhms * COUPLING_FARADS);
  }

  solve(signal, firstStep, stopStep) {
    const { limiter, tanh, firstPerVolt, secondPerVolt, slewVoltsPerPace } = this;
    const { wiperShare, couplingCharging, makeUpGain } = this;
    const { topShare, footShare } = this.wiring;
    const { paces } = this.cutoff;
    const { memory } = this;
    let mid = memory[0];
    let lastMid = memory[1];
    let endRise = memory[2];
    let nextEndRise = memory[3];
    let midHeld = memory[4];
    let endHeld = memory[5];
    let couplingVolts = memory[6];

    for (let step = firstStep; step < stopStep; step++) {
      const slewVolts = slewVoltsPerPace * paces[step];
      const top = topShare * signal[step];
      const foot = footShare * signal[step];
      let output = 0;
      let returned = 0;
      let feedback = 0;
      let midFix = 0;
      let endFix = 0;

      for (let tries = 1; ; tries++) {
        // The limiter and the transconductors, at the guess.
        const end = foot + endRise;
        output = end - couplingVolts;
        const segment = limiter.segmentAt(wiperShare * output);
        feedback = wiperShare * limiter.slopes[segment];
        returned = limiter.intercepts[segment] + feedback * output;
        const firstInput = firstPerVolt * (top + mid);
        const secondInput = secondPerVolt * (mid - end);
        const first = tanh.segmentAt(firstInput);
        const second = tanh.segmentAt(secondInput);
        const firstFlow = tanh.intercepts[first] + tanh.slopes[first] * firstInput;
        const secondFlow = tanh.intercepts[second] + tanh.slopes[second] * secondInput;
        const firstGain = slewVolts * firstPerVolt * tanh.slopes[first];
        const secondGain = slewVolts * secondPerVolt * tanh.slopes[second];

        // Where its capacitor would put each node, less where the guess put it.
        const midError = returned - slewVolts * firstFlow + (midHeld - mid);
        const endError = slewVolts * secondFlow + (endHeld - endRise);

        // The fix that removes both errors at once.
        const scale = safeInverse((1 + firstGain) * (1 + secondGain) - feedback * secondGain);
        midFix = (midError * (1 + secondGain) + endError * feedback) * scale;
        endFix = (endError * (1 + firstGain) + midError * secondGain) * scale;
        const miss = endFix * endFix + slewVolts * midFix * midFix;
        if (miss < TOLERANCE_SQUARE_VOLTS * leewayAt(tries)) break;
        if (tries === MOST_TRIES) return false;

        const trust = Math.min(1, BOLD_TRIES / tries);
        mid += trust * midFix;
        endRise += trust * endFix;
      }

      // Every capacitor takes its charge for the next step.
      const solvedMid = mid + midFix;
      const endTrend = endFix - (endHeld - endRise);
      midHeld = 2 * (solvedMid - returned - feedback * endFix) - midHeld;
      endHeld += 2 * endTrend;
      couplingVolts += couplingCharging * output;
      signal[step] = makeUpGain * (output + endFix);

      mid = 2 * solvedMid - lastMid;
      lastMid = solvedMid;
      endRise = nextEndRise;
      nextEndRise = endHeld + 3 * endTrend;
    }

    memory[0] = mid;
    memory[1] = lastMid;
    memory[2] = endRise;
    memory[3] = nextEndRise;
    memory[4] = midHeld;
    memory[5] = endHeld;
    memory[6] = couplingVolts;
    return true;
  }
}
