import { FLOAT_ZERO } from '../../dsp/floatZero.js';
import { Ramp } from '../../dsp/Ramp.js';
import { parallel } from './components.js';
import { Cutoff } from './Cutoff.js';
import { WHISTLE_PEAK } from './stepZones.js';

const PEAK_POT = { trackOhms: 10e3, taperOhms: 2.2e3 };

// A turning pot moves on this often, which is fine enough not to be heard as steps.
const POT_FRAMES = 4;

// Solved in two steps a frame, a low-pass falls away faster than its circuit: by up to 0.76 dB at
// 10 kHz when closed, and hardly at all when open. Adding this share of each change in its input
// splits that. With more steps, the error and the lift shrink alike.
const TREBLE_LIFT = 1 / 8;

/**
 * One `highpass` or `lowpass` and its controls. It takes an even number of steps for each frame.
 * A circuit extends it with:
 * - `memory`, the volts that it carries from one step to the next;
 * - `followPot()`, to work out its PEAK network from the ohms above and below the wiper;
 * - `solve(signal, firstStep, stopStep)`, to replace input volts by output volts times
 *   `makeUpGain`. It returns false if a step would not settle.
 */
export class Filter {
  constructor(sampleRate, stepsPerFrame, kind) {
    this.isLowpass = kind === 'lowpass';
    this.stepsPerFrame = stepsPerFrame;
    this.stepRate = stepsPerFrame * sampleRate;
    this.cutoff = new Cutoff(sampleRate, stepsPerFrame);
    // In whole ohms from the foot of the track, since a Ramp would box each new fraction.
    this.wiper = new Ramp(sampleRate, NaN);
    // Whatever follows the pot is NaN until it plays. V8 takes a field that has only had one value
    // for a constant, and would throw the compiled solver away at the knob's first turn.
    this.pot = { turn: NaN, aboveOhms: NaN, belowOhms: NaN };
    this.mayWhistle = false;
    this.peakKnob = FLOAT_ZERO;
    this.highestPeak = Infinity;
    this.makeUpGain = 1;
    this.lastInput = new Float64Array(1);
  }

  setPeak(peak) {
    this.peakKnob = peak;
  }

  reset() {
    this.hasStarted = false;
    this.cutoff.reset();
    this.lastInput.fill(0);
    this.memory.fill(0);
  }

  takeOverFrom(other) {
    this.reset();
    this.lastInput.set(other.lastInput);
    this.memory.set(other.memory);
  }

  /** Filters a sample for each step, in place. `octaves` is each frame's `cutoffOctaves`. */
  process(signal, octaves, frames) {
    const { stepsPerFrame, wiper } = this;
    if (this.isLowpass) this.liftTreble(signal, stepsPerFrame * frames);
    this.cutoff.follow(octaves, frames);
    wiper.moveTo(Math.round(PEAK_POT.trackOhms * Math.min(this.peakKnob, this.highestPeak)));
    let start = 0;
    while (start < frames && wiper.isMoving) {
      const stop = Math.min(start + POT_FRAMES, frames);
      if (this.hasStarted) wiper.advance(stop - start);
      else wiper.jumpToTarget();
      this.turnPot();
      this.solveOrRestart(signal, stepsPerFrame * start, stepsPerFrame * stop);
      start = stop;
    }
    this.solveOrRestart(signal, stepsPerFrame * start, stepsPerFrame * frames);
    this.hasStarted = true;
  }

  liftTreble(signal, steps) {
    let lastInput = this.lastInput[0];
    for (let step = 0; step < steps; step += 2) {
      const first = signal[step];
      const second = signal[step + 1];
      signal[step] = first + TREBLE_LIFT * (first - lastInput);
      signal[step + 1] = second + TREBLE_LIFT * (second - first);
      lastInput = second;
    }
    this.lastInput[0] = lastInput;
  }

  turnPot() {
    const { trackOhms, taperOhms } = PEAK_POT;
    const { pot, wiper } = this;
    pot.turn = wiper.value / trackOhms;
    pot.aboveOhms = parallel(trackOhms - wiper.value, taperOhms);
    pot.belowOhms = wiper.value;
    this.mayWhistle = pot.turn >= WHISTLE_PEAK;
    this.followPot();
  }

  solveOrRestart(signal, firstStep, stopStep) {
    if (this.solve(signal, firstStep, stopStep)) return;
    // A moment's silence and a fresh start, where carrying on could kill the filter for good.
    signal.fill(0, firstStep, stopStep);
    this.memory.fill(0);
  }
}
