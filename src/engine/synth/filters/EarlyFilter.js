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
import { cutoffOctaves, paceOf } from './Cutoff.js';
import { END_FARADS, LIMITER, MID_FARADS, RETURN, WIRING } from './earlyParts.js';
import { Filter } from './Filter.js';
import { MOST_TRIES, safeInverse } from './newton.js';
import { END_WEIGHT, MID_WEIGHT, TOP_WEIGHT, junction } from './transistors.js';

const SETTLED_SQUARE_VOLTS = 1e-9;
const LONGEST_FIX_VOLTS = 0.01;
const LIMITER_REACH_VOLTS = 0.1;

// The lead capacitor matters only at high cutoffs, so that is where it is kept in tune.
const LEAD_TUNED_HZ = 6000;

// With the cutoff near the top, the real filter sings above hearing, and the harmonics of that
// whistle would fold down here as a loud false tone. So the pot eases back to where it only rings.
const EASING = { fromOctaves: cutoffOctaves(11000), toOctaves: cutoffOctaves(15000), toPeak: 0.7 };

// Within one step, the op-amp's bandwidth holds its gain down to `stepGain`.
const limiterFor = memoize((stepGain) =>
  solveLimiter(LIMITER, 1 / (1 / OP_AMP_GAIN + 1 / stepGain), LIMITER_REACH_VOLTS)
);

/**
 * The early high-pass or low-pass. Two transistors charge two capacitors, a limiter amplifies the
 * second, and the PEAK pot returns that output to the foot of the first. newton.js has the method.
 */
export class EarlyFilter extends Filter {
  constructor(sampleRate, kind) {
    super(sampleRate);
    const { stepRate } = this;
    this.wiring = WIRING[kind];

    // Within one step, a capacitor acts as a resistor, in series with whatever is at its foot.
    const midCapacitorOhms = 1 / (2 * stepRate * MID_FARADS);
    const endCapacitorOhms = 1 / (2 * stepRate * END_FARADS);
    const midOhms = midCapacitorOhms + parallel(RETURN.seriesOhms, RETURN.shuntOhms);
    const endOhms = endCapacitorOhms + this.wiring.footOhms;
    const stepGain = (Math.PI * LIMITER.bandwidthHz) / stepRate;
    this.drivePerPace = endOhms / Math.sqrt(midCapacitorOhms * endCapacitorOhms * TOP_WEIGHT);
    this.topWeight = (TOP_WEIGHT * midOhms) / endOhms;
    this.midWeight = (MID_WEIGHT * midOhms) / endOhms;
    this.endWeight = (END_WEIGHT * midOhms) / endOhms;
    this.midCharging = (2 * midCapacitorOhms) / midOhms;
    this.endCharging = (2 * endCapacitorOhms) / endOhms;
    this.legCharging = 1 / (stepRate * LIMITER.legOhms * LIMITER.legFarads);
    this.opAmpLag = 2 / (stepGain * LIMITER.bufferGain);
    this.limiter = limiterFor(stepGain);
    this.reset();
  }

  get passbandGain() {
    const { limiter, wiring } = this;
    return (wiring.topShare + wiring.footShare) * limiter.slopes[limiter.segmentAt(0)];
  }

  discharge() {
    this.mid = this.lastMid = this.endRise = this.nextEndRise = this.opAmpGuess = 0;
    this.midHeld = this.endHeld = this.leadHeld = this.opAmpHeld = 0;
    this.legVolts = this.couplingVolts = 0;
  }

  aimPeak(octaves, frames) {
    const { fromOctaves, toOctaves, toPeak } = EASING;
    let eased = this.peakKnob > toPeak ? 1 : 0;
    for (let frame = 0; frame < frames && eased > 0; frame++) {
      eased = Math.min(eased, (octaves[frame] - fromOctaves) / (toOctaves - fromOctaves));
    }
    this.peak.moveTo(Math.min(this.peakKnob, 1 - eased * (1 - toPeak)));
  }

  turnPot() {
    const aboveOhms = ohmsAboveWiper(this.peak.value);
    const belowOhms = ohmsBelowWiper(this.peak.value);
    const { seriesOhms, leadFarads, shuntOhms } = RETURN;
    const lead =
      (2 * Math.PI * LEAD_TUNED_HZ * seriesOhms * leadFarads) /
      paceOf(LEAD_TUNED_HZ, this.stepRate);
    const restOhms = parallel(aboveOhms, belowOhms) + shuntOhms;
    const pathOhms = seriesOhms + restOhms * (1 + lead);
    const share = (divider(aboveOhms, belowOhms) * shuntOhms) / pathOhms;
    this.returnNow = share * (1 + lead);
    this.returnDecay = (seriesOhms + restOhms * (1 - lead)) / pathOhms;
    this.returnNext = share * (1 - lead) - this.returnDecay * this.returnNow;

    const potOhms = aboveOhms + parallel(belowOhms, seriesOhms + shuntOhms);
    const loadOhms = parallel(potOhms, this.wiring.loadOhms);
    this.couplingCharging = 1 / (this.stepRate * loadOhms * COUPLING_FARADS);
  }

  solve(signal, firstStep, endStep) {
    const { limiter, drivePerPace, topWeight, midWeight, endWeight, opAmpLag } = this;
    const { midCharging, endCharging, legCharging, couplingCharging } = this;
    const { returnNow, returnNext, returnDecay } = this;
    const { topShare, footShare } = this.wiring;
    const { paces } = this.cutoff;
    let { mid, lastMid, endRise, nextEndRise, opAmpGuess } = this;
    let { midHeld, endHeld, leadHeld, opAmpHeld, legVolts, couplingVolts } = this;

    for (let step = firstStep; step < endStep; step++) {
      const drive = drivePerPace * paces[step];
      const topPull = topWeight * drive * junction(topShare * signal[step]);
      const foot = footShare * signal[step];
      const midBase = midHeld + leadHeld;
      let swing = 0;
      let gain = 0;
      let amplified = 0;
      let output = 0;
      let midFix = 0;
      let endFix = 0;

      for (let tries = 1; ; tries++) {
        // The limiter and the transistors, at the guess.
        const end = foot + endRise;
        swing = end - legVolts;
        const segment = limiter.segmentAt(swing + opAmpGuess);
        gain = limiter.slopes[segment];
        amplified = limiter.intercepts[segment] + gain * (swing + opAmpHeld);
        output = amplified + (legVolts - couplingVolts);
        const midFlow = drive * junction(mid);
        const endFlow = drive * junction(end);
        const midPush = midWeight * midFlow;
        const endPull = endWeight * endFlow;

        const midError =
          THERMAL_VOLTS * (midPush - endPull - topPull) + (midBase - mid) + returnNow * output;
        const endError = THERMAL_VOLTS * (endFlow - midFlow) + (endHeld - endRise);
        const feedback = endPull + returnNow * gain;
        const scale = safeInverse((1 + midPush) * (1 + endFlow) - feedback * midFlow);
        midFix = (midError * (1 + endFlow) + endError * feedback) * scale;
        endFix = (endError * (1 + midPush) + midError * midFlow) * scale;
        const miss = endFix * endFix + midPush * midFix * midFix;
        if (miss < SETTLED_SQUARE_VOLTS) break;

        const trust = Math.min(1, LONGEST_FIX_VOLTS / Math.sqrt(miss));
        midFix *= trust;
        endFix *= trust;
        if (tries === MOST_TRIES) break;
        mid += midFix;
        endRise += endFix;
        opAmpGuess = opAmpHeld;
      }

      // Every capacitor takes its charge for the next step.
      const solvedMid = mid + midFix;
      const endTrend = endFix - (endHeld - endRise);
      output += gain * endFix;
      midHeld += midCharging * (solvedMid - midBase - returnNow * output);
      endHeld += endCharging * endTrend;
      leadHeld = returnNext * output - returnDecay * leadHeld;
      opAmpGuess = opAmpLag * amplified - opAmpHeld;
      opAmpHeld = opAmpGuess + opAmpLag * (gain * endFix);
      legVolts += legCharging * swing;
      couplingVolts += couplingCharging * output;
      signal[step] = output;

      mid = 2 * solvedMid - lastMid;
      lastMid = solvedMid;
      endRise = nextEndRise;
      nextEndRise = endHeld + 3 * endTrend;
    }

    this.mid = mid;
    this.lastMid = lastMid;
    this.endRise = endRise;
    this.nextEndRise = nextEndRise;
    this.opAmpGuess = opAmpGuess;
    this.midHeld = midHeld;
    this.endHeld = endHeld;
    this.leadHeld = leadHeld;
    this.opAmpHeld = opAmpHeld;
    this.legVolts = legVolts;
    this.couplingVolts = couplingVolts;
  }
}
