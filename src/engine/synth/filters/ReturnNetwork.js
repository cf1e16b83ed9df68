import { divider, parallel } from './components.js';
import { RETURN } from './earlyParts.js';

// In half steps. A far shorter time constant rings from step to step, which pulls a high whistle
// sharp. The network has one in the last 2 % of the PEAK pot's travel.
const SHORTEST_LAG = 1 / 16;

/**
 * The early filter's path from its output, through the PEAK pot, to the foot of the mid capacitor.
 * It returns `returnNow * output + leadHeld`, and its lead capacitor then holds
 * `returnNext * output - returnDecay * leadHeld` for the next step.
 */
export class ReturnNetwork {
  constructor(stepRate, pot) {
    this.halfStepsPerOhm = 2 * stepRate * RETURN.leadFarads;
    this.outputOhms = parallel(RETURN.seriesOhms, RETURN.shuntOhms);
    this.pot = pot;
    this.returnNow = this.returnDecay = this.returnNext = this.inputOhms = NaN;
  }

  followPot() {
    const { seriesOhms, shuntOhms } = RETURN;
    const { aboveOhms, belowOhms } = this.pot;
    const otherOhms = parallel(aboveOhms, belowOhms) + shuntOhms;
    const share = (divider(aboveOhms, belowOhms) * shuntOhms) / (seriesOhms + otherOhms);
    const lead = this.halfStepsPerOhm * seriesOhms;
    const lag = Math.max(this.halfStepsPerOhm * parallel(seriesOhms, otherOhms), SHORTEST_LAG);
    this.returnNow = (share * (1 + lead)) / (1 + lag);
    this.returnDecay = (1 - lag) / (1 + lag);
    this.returnNext = (share * (1 - lead)) / (1 + lag) - this.returnDecay * this.returnNow;
    this.inputOhms = aboveOhms + parallel(belowOhms, seriesOhms + shuntOhms);
  }
}
