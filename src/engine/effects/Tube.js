import { BlockRamp } from '../dsp/BlockRamp.js';
import { decibelsToGain } from '../dsp/conversions.js';
import { LowCut } from './parts/LowCut.js';
import { swingFor, TubeStage } from './parts/TubeStage.js';

const MOST_DRIVE_DB = 32;
// A wave of this size, a typical note, comes out as tall at any drive.
const TYPICAL_PEAK = decibelsToGain(-9);
// A lopsided wave carries a constant offset, which this takes out.
const OFFSET_CUT_HZ = 10;

/** An overdriven valve: warm at low drive, and a fuzz at full. */
export class Tube {
  constructor(sampleRate) {
    this.memoryFrames = 0;
    this.drive = new BlockRamp(sampleRate, { isLogarithmic: true });
    this.level = new BlockRamp(sampleRate);
    this.leftStage = new TubeStage();
    this.rightStage = new TubeStage();
    this.offsetCut = new LowCut(sampleRate, OFFSET_CUT_HZ);
  }

  tune({ drive, level }) {
    const gain = decibelsToGain(drive * MOST_DRIVE_DB);
    this.drive.moveTo(gain);
    this.level.moveTo((level * TYPICAL_PEAK) / swingFor(gain * TYPICAL_PEAK));
  }

  reset() {
    this.drive.jumpToTarget();
    this.level.jumpToTarget();
    this.leftStage.reset();
    this.rightStage.reset();
    this.offsetCut.reset();
  }

  process(left, right, frames) {
    const drives = this.drive.render(frames);
    const levels = this.level.render(frames);
    this.leftStage.process(left, drives, levels, frames);
    this.rightStage.process(right, drives, levels, frames);
    this.offsetCut.process(left, right, frames);
  }
}
