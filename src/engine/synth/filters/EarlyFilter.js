import memoize from 'lodash/memoize.js';
import {
  COUPLING_FARADS,
  OP_AMP_GAIN,
  THERMAL_VOLTS,
  parallel,
  solveLimiter,
} from './components.js';
import { cutoffOctaves } from './Cutoff.js';
import { END_FARADS, LIMITER, MID_FARADS, WIRING } from './earlyParts.js';
import { Filter } from './Filter.js';
import { BOLD_TRIES, MOST_TRIES, leewayAt, safeInverse } from './newton.js';
import { ReturnNetwork } from './ReturnNetwork.js';
import { END_WEIGHT, MID_WEIGHT, TOP_WEIGHT, junction } from './transistors.js';

const TOLERANCE_SQUARE_VOLTS = 1e-10;

// A junction's current is exponential, so its straight line is trusted only this far.
const LONGEST_FIX_VOLTS = 0.05;

const LIMITER_REACH_VOLTS = 0.1;

// The place in `memory` after the solver's own. It is kept for a filter that takes over.
const LAST_OUTPUT = 12;

// With the cutoff near the top, the real filter sings above hearing, and the harmonics of that
// whistle would fold down here as a loud false tone. So the pot eases back to where it only rings.
const EASING = { fromOctaves: cutoffOctaves(11000), toOctaves: cutoffOctaves(16000), toPeak: 0.6 };

// Within one step, the op-amp's bandwidth holds its gain down to `stepGain`.
const limiterFor = memoize((stepGain) =>
  solveLimiter(LIMITER, 1 / (1 / OP_AMP_GAIN + 1 / stepGain), LIMITER_REACH_VOLTS)
);

/**
 * The early high-pass or low-pass. Two transistors charge two capacitors, a limiter amplifies the
 * second, and the PEAK pot returns that output to the foot of the first. newton.js has the method.
 */
export class EarlyFilter extends Filter {
  memory = new Float64Array(13);
  /** The filter whose memory it has just taken over. */
  predecessor = null;

  constructor(sampleRate, stepsPerFrame, kind) {
    super(sampleRate, stepsPerFrame, kind);
    const { stepRate } = this;
    this.wiring = WIRING[kind];
    this.returnNetwork = new ReturnNetwork(stepRate, this.pot);

    // Within one step, a capacitor acts as a resistor, in series with whatever is at its foot.
    const midCapacitorOhms = 1 / (2 * stepRate * MID_FARADS);
    const endCapacitorOhms = 1 / (2 * stepRate * END_FARADS);
    const midOhms = midCapacitorOhms + this.returnNetwork.outputOhms;
    const endOhms = endCapacitorOhms + this.wiring.footOhms;
    const stepGain = (Math.PI * LIMITER.bandwidthHz) / stepRate;
    const coreOhms = Math.sqrt(midCapacitorOhms * endCapacitorOhms * TOP_WEIGHT);
    this.drivePerPace = endOhms / coreOhms / junction(0);
    this.topWeight = (TOP_WEIGHT * midOhms) / endOhms;
    this.midWeight = (MID_WEIGHT * midOhms) / endOhms;
    this.endWeight = (END_WEIGHT * midOhms) / endOhms;
    this.midCharging = (2 * midCapacitorOhms) / midOhms;
    this.endCharging = (2 * endCapacitorOhms) / endOhms;
    this.legCharging = 1 / (stepRate * LIMITER.legOhms * LIMITER.legFarads);
    this.opAmpLag = 2 / (stepGain * LIMITER.bufferGain);
    this.limiter = limiterFor(stepGain);
    this.couplingCharging = NaN;
    this.reset();
  }

  get passbandGain() {
    const { limiter, wiring, opAmpLag } = this;
    const firstStepGain = limiter.slopes[limiter.segmentAt(0)];
    const settledGain = firstStepGain / (1 - (firstStepGain * opAmpLag) / 2);
    return (wiring.topShare + wiring.footShare) * settledGain;
  }

  takeOverFrom(other) {
    super.takeOverFrom(other);
    this.predecessor = other;
  }

  process(signal, octaves, frames) {
    const { fromOctaves, toOctaves, toPeak } = EASING;
    // The block's lowest cutoff decides, so that audio-rate modulation does not shake the pot.
    let lowest = octaves[0];
    if (this.peakKnob > toPeak && lowest > fromOctaves) {
      for (let frame = 1; frame < frames; frame++) lowest = Math.min(lowest, octaves[frame]);
    }
    const shareLeft = Math.max(0, (toOctaves - lowest) / (toOctaves - fromOctaves));
    this.highestPeak = toPeak + shareLeft * (1 - toPeak);
    super.process(signal, octaves, frames);
    this.memory[LAST_OUTPUT] = signal[this.stepsPerFrame * frames - 1] / this.makeUpGain;
  }

  followPot() {
    this.returnNetwork.followPot();
    const loadOhms = parallel(this.returnNetwork.inputOhms, this.wiring.loadOhms);
    this.couplingCharging = 1 / (this.stepRate * loadOhms * COUPLING_FARADS);
  }

  solve(signal, firstStep, stopStep) {
    const { limiter, drivePerPace, topWeight, midWeight, endWeight, opAmpLag } = this;
    const { midCharging, endCharging, legCharging, couplingCharging, makeUpGain } = this;
    const { returnNow, returnNext, returnDecay } = this.returnNetwork;
    const { topShare, footShare } = this.wiring;
    const { paces } = this.cutoff;
    const { memory, predecessor } = this;
    // Guesses for the coming steps.
    let mid = memory[0];
    let lastMid = memory[1];
    let endRise = memory[2];
    let nextEndRise = memory[3];
    let opAmpGuess = memory[4];
    // The capacitors that shape the tone, the one inside the op-amp included.
    let midHeld = memory[5];
    let endHeld = memory[6];
    let leadHeld = memory[7];
    let opAmpHeld = memory[8];
    // The two that block DC: in the limiter's leg, and after it. The leg's charges a step late.
    let lastSwing = memory[9];
    let legVolts = memory[10];
    let couplingVolts = memory[11];

    if (predecessor) {
      // The op-amp and the lead capacitor are quicker than a step, so what they hold depends on it.
      opAmpGuess *= opAmpLag / predecessor.opAmpLag;
      opAmpHeld *= opAmpLag / predecessor.opAmpLag;
      leadHeld += (predecessor.returnNetwork.returnNow - returnNow) * memory[LAST_OUTPUT];
      this.predecessor = null;
    }

    for (let step = firstStep; step < stopStep; step++) {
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

        // Where its capacitor would put each node, less where the guess put it.
        const midError =
          THERMAL_VOLTS * (midPush - endPull - topPull) + (midBase - mid) + returnNow * output;
        const endError = THERMAL_VOLTS * (endFlow - midFlow) + (endHeld - endRise);

        // The fix that removes both errors at once.
        const feedback = endPull + returnNow * gain;
        const scale = safeInverse((1 + midPush) * (1 + endFlow) - feedback * midFlow);
        midFix = (midError * (1 + endFlow) + endError * feedback) * scale;
        endFix = (endError * (1 + midPush) + midError * midFlow) * scale;
        const miss = endFix * endFix + midPush * midFix * midFix;
        if (miss < TOLERANCE_SQUARE_VOLTS * leewayAt(tries)) break;
        if (tries === MOST_TRIES) return false;

        const fixVolts = Math.max(Math.abs(midFix) + Math.abs(endFix), LONGEST_FIX_VOLTS);
        const trust = (Math.min(1, BOLD_TRIES / tries) * LONGEST_FIX_VOLTS) / fixVolts;
        mid += trust * midFix;
        endRise += trust * endFix;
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
      legVolts += legCharging * lastSwing;
      lastSwing = swing + endFix;
      couplingVolts += couplingCharging * output;
      signal[step] = makeUpGain * output;

      mid = 2 * solvedMid - lastMid;
      lastMid = solvedMid;
      endRise = nextEndRise;
      nextEndRise = endHeld + 3 * endTrend;
    }

    memory[0] = mid;
    memory[1] = lastMid;
    memory[2] = endRise;
    memory[3] = nextEndRise;
    memory[4] = opAmpGuess;
    memory[5] = midHeld;
    memory[6] = endHeld;
    memory[7] = leadHeld;
    memory[8] = opAmpHeld;
    memory[9] = lastSwing;
    memory[10] = legVolts;
    memory[11] = couplingVolts;
    return true;
  }
}
