import { SYNCED_LFO_RATE } from '../../../constants/controls.js';
import { octavesToRatios } from '../../dsp/octavesToRatios.js';
import { copyValues } from '../../dsp/copyValues.js';
import { Signal } from '../patching/Signal.js';
import { Splice } from '../patching/Splice.js';
import { HIGH_VOLTS } from '../volts.js';

const SWING_VOLTS = HIGH_VOLTS;
// At either end of the shape knob, one slope takes 90 times as long as the other.
const SHORTEST_SLOPE = 1 / 91;
const MAX_CYCLES_PER_FRAME = 0.25;
// The transport and the LFO round differently. Stepping back over a cycle's start would fire twice.
const SYNC_SLACK_FRAMES = 2;

/**
 * The modulation generator. Each cycle falls with the pulse low, and then rises with it high, so
 * a trigger fires and a held voltage begins on the beat. A cycle's first frame still belongs to
 * the last one (phase 1), which gives a restart its clock edge too.
 */
export class Lfo {
  outputs = { wave: new Signal(), pulse: new Signal() };
  rateRatio = new Signal();
  phase = 1;
  cyclesPerFrame = 0;
  freeHertz = 0;
  cycleBeats = 1;
  tempo = 120;
  isSynced = false;
  followsKey = false;
  hasRateVolts = false;
  isOffBeat = false;

  constructor(panel, { rate }) {
    const riseShare = panel.smoothed('lfoShape', (shape) =>
      Math.min(Math.max(shape, SHORTEST_SLOPE), 1 - SHORTEST_SLOPE)
    );
    this.inputs = { rate, riseShare };
    this.sampleRate = panel.sampleRate;
    this.splice = new Splice(panel.sampleRate);
    const toBeats = (_, position) => SYNCED_LFO_RATE.range.toValue(position).beats;
    panel.watch('lfoRate', (hertz) => (this.freeHertz = hertz));
    panel.watch('lfoRate', (beats) => (this.cycleBeats = beats), toBeats);
  }

  startPhrase() {
    if (this.followsKey) this.phase = 1;
  }

  /** A voltage at the rate jack takes the LFO off the beat, until a step starts without one. */
  fallInWith(clock) {
    if (clock.isOnStep && !this.hasRateVolts) this.isOffBeat = false;
    if (!this.isSynced || this.followsKey || this.isOffBeat) return;
    const cycles = clock.beats / this.cycleBeats;
    const phase = cycles - Math.ceil(cycles) + 1;
    const distance = Math.abs(phase - this.phase);
    if (Math.min(distance, 1 - distance) <= SYNC_SLACK_FRAMES * this.cyclesPerFrame) return;
    this.phase = phase;
    this.splice.start();
  }

  reset() {
    this.phase = 1;
    this.cyclesPerFrame = 0;
    this.hasRateVolts = this.isOffBeat = false;
    this.splice.reset();
  }

  render(frames) {
    const { riseShare } = this.inputs;
    const { wave, pulse } = this.outputs;
    const hertz = this.isSynced ? this.tempo / 60 / this.cycleBeats : this.freeHertz;
    this.cyclesPerFrame = hertz / this.sampleRate;
    this.readRateJack(frames);
    const controlFrames = this.rateRatio.isSteady && riseShare.isSteady ? 1 : frames;
    this.swing(this.rateRatio.values, riseShare.read(), controlFrames, frames);
    this.splice.process(wave.values, frames);
    wave.finish(false);
    pulse.finish(false);
  }

  swing(ratios, riseShares, controlFrames, frames) {
    const wave = this.outputs.wave.values;
    const pulse = this.outputs.pulse.values;
    const { cyclesPerFrame } = this;
    let { phase } = this;
    let speed = 0;
    let riseShare = 0;
    for (let frame = 0; frame < frames; frame++) {
      if (frame < controlFrames) {
        speed = Math.min(cyclesPerFrame * ratios[frame], MAX_CYCLES_PER_FRAME);
        riseShare = riseShares[frame];
      }
      const isRising = phase > 1 - riseShare;
      const depth = isRising ? (1 - phase) / riseShare : phase / (1 - riseShare);
      wave[frame] = SWING_VOLTS * (0.5 - depth);
      pulse[frame] = isRising ? SWING_VOLTS : 0;
      phase += speed;
      if (phase > 1) phase -= 1;
    }
    this.phase = phase;
  }

  /** The rate jack gives an octave a volt. */
  readRateJack(frames) {
    const { rate } = this.inputs;
    const volts = rate.read();
    const count = rate.isSteady ? 1 : frames;
    copyValues(volts, 0, this.rateRatio.values, 0, count);
    octavesToRatios(this.rateRatio.values, count);
    this.rateRatio.finish(rate.isSteady);
    this.hasRateVolts = this.rateRatio.values[0] !== 1;
    this.isOffBeat ||= this.hasRateVolts;
  }
}
