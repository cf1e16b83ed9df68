import { JACKS } from '../../constants/jacks.js';
import { BLOCK_FRAMES } from '../block.js';
import { FLOAT_ZERO } from '../dsp/floatZero.js';
import { SCOPE_POINTS, Trace } from './Trace.js';

// Just above the LFO's fastest rate.
const LOWEST_AUDIO_HERTZ = 25;

// Anything faster would scroll past too quickly to read.
const FASTEST_SCROLLING_HERTZ = 3;

/** Shows one jack's voltage: a few cycles of audio, or the last seconds of a slow voltage. */
export class Scope {
  constructor(sampleRate) {
    this.fast = new Trace(sampleRate, LOWEST_AUDIO_HERTZ);
    this.slow = new Trace(sampleRate / BLOCK_FRAMES, FASTEST_SCROLLING_HERTZ);
    this.framesToSlowValue = 0;
    this.jackId = null;
    this.isEmpty = true;
    this.picture = { jackId: null, points: new Float64Array(SCOPE_POINTS), seconds: FLOAT_ZERO };
  }

  setJack(jackId) {
    if (jackId !== this.jackId) this.isEmpty = true;
    this.jackId = jackId;
  }

  record(volts, frames) {
    if (this.isEmpty) {
      this.fast.clear(volts[0]);
      this.slow.clear(volts[0]);
      this.isEmpty = false;
    }
    this.fast.record(volts, frames);
    if (this.framesToSlowValue <= 0) {
      this.slow.record(volts, 1);
      this.framesToSlowValue += BLOCK_FRAMES;
    }
    this.framesToSlowValue -= frames;
  }

  /** Null until a jack has been recorded. */
  read() {
    if (this.isEmpty) return null;
    this.picture.jackId = this.jackId;
    this.draw();
    return this.picture;
  }

  draw() {
    const { fast, slow, picture } = this;
    const fastCycles = fast.findCycles();
    if (JACKS[this.jackId].signal === 'audio' || fastCycles?.areFast) {
      fast.draw(fastCycles, fastCycles !== null, picture);
      return;
    }
    const slowCycles = slow.findCycles();
    slow.draw(slowCycles, slowCycles !== null && slowCycles.areFast, picture);
  }
}
