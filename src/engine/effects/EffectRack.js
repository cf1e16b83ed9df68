import { EFFECT_TYPES, EFFECTS } from '../../constants/effects.js';
import { createBlock } from '../block.js';
import { BlockRamp } from '../dsp/BlockRamp.js';
import { SeededRandom } from '../dsp/SeededRandom.js';
import { EFFECT_BUILDERS } from './registry.js';

// -100 dBFS, which a 16-bit file rounds to zero.
const QUIET_LEVEL = 1e-5;
// Longer than the slowest wave lingers near zero.
const SETTLE_SECONDS = 0.02;
const STARTING_BPM = 120;

// Numbers that decay almost to zero ("denormals") are many times slower to compute with. Noise at
// -240 dBFS on every effect's input keeps all that it stores well above them.
const random = new SeededRandom(1);
const FAINT_NOISE = createBlock().map(() => 1e-12 * random.nextSigned());
const NOTHING_REPLACED = createBlock();

/**
 * Plays the effect that a slot names. At a change the old effect fades out, and then the new one
 * fades in. It sleeps once sound and tail are over.
 */
export class EffectRack {
  constructor(sampleRate) {
    this.sampleRate = sampleRate;
    this.effectsByType = {};
    this.settleFrames = Math.round(SETTLE_SECONDS * sampleRate);
    this.fade = new BlockRamp(sampleRate);
    this.bpm = STARTING_BPM;
    this.params = null;
    // A type of null stands for bypass.
    this.wantedType = null;
    this.playingType = null;
    this.effect = null;
    this.quietFrames = 0;
    this.isSilent = true;

    this.wetLeft = createBlock();
    this.wetRight = createBlock();
    /** For each frame, how much of the dry signal the wet one takes the place of, 0 to 1. */
    this.replacedShares = NOTHING_REPLACED;
  }

  effectOf(type) {
    return (this.effectsByType[type] ??= EFFECT_BUILDERS[type](this.sampleRate));
  }

  /** Otherwise each is built when it is first chosen. */
  buildEveryEffect() {
    for (const type of EFFECT_TYPES) this.effectOf(type);
  }

  setSlot({ type, params, bypass }) {
    this.wantedType = bypass ? null : type;
    this.params = params;
    this.retune();
  }

  setTempo(bpm) {
    this.bpm = bpm;
    this.retune();
  }

  reset() {
    this.startWantedEffect();
    this.fade.jumpToTarget();
    this.quietFrames = 0;
    this.isSilent = true;
  }

  /** Leaves its input alone. Answers whether it has filled the wet blocks and `replacedShares`. */
  process(left, right, frames) {
    let quietFrames = quietFramesAtEnd(left, right, frames);
    if (this.isSilent) {
      if (quietFrames === frames) return false;
      // Nothing was sounding, so whatever changed meanwhile can apply at once.
      this.reset();
      this.isSilent = false;
    }
    if (this.playingType !== this.wantedType && this.fade.ramp.value === 0) {
      this.startWantedEffect();
    }

    const { effect } = this;
    if (effect) {
      this.renderWet(left, right, frames);
      quietFrames = Math.min(quietFrames, quietFramesAtEnd(this.wetLeft, this.wetRight, frames));
    }
    this.quietFrames = quietFrames === frames ? this.quietFrames + frames : quietFrames;
    this.isSilent = this.quietFrames > this.settleFrames + (effect ? effect.memoryFrames : 0);
    return effect !== null;
  }

  retune() {
    const type = this.wantedType;
    if (type) this.effectOf(type).tune(knobValues(type, this.params), this.bpm);
    this.fade.moveTo(type && type === this.playingType ? 1 : 0);
  }

  startWantedEffect() {
    const type = this.wantedType;
    this.playingType = type;
    this.effect = type ? this.effectOf(type) : null;
    if (!type) return;
    this.effect.reset();
    this.fade.moveTo(1);
    this.replacedShares = EFFECTS[type].isWetOnly ? NOTHING_REPLACED : this.fade.values;
  }

  renderWet(left, right, frames) {
    const { wetLeft, wetRight } = this;
    this.fade.render(frames);
    // The input fades as well, or a delay that starts in mid-note would echo a click.
    this.fadeIntoWet(left, right, frames);
    this.effect.process(wetLeft, wetRight, frames);
    if (!this.fade.isSettled) this.fadeIntoWet(wetLeft, wetRight, frames);
  }

  fadeIntoWet(left, right, frames) {
    const { wetLeft, wetRight } = this;
    const fades = this.fade.values;
    for (let frame = 0; frame < frames; frame++) {
      const fade = fades[frame];
      const noise = FAINT_NOISE[frame];
      wetLeft[frame] = left[frame] * fade + noise;
      wetRight[frame] = right[frame] * fade + noise;
    }
  }
}

function knobValues(type, params) {
  const knobs = Object.entries(EFFECTS[type].knobs);
  return Object.fromEntries(knobs.map(([id, { range }]) => [id, range.toValue(params[id])]));
}

function quietFramesAtEnd(left, right, frames) {
  for (let frame = frames - 1; frame >= 0; frame--) {
    const isLoud = Math.abs(left[frame]) > QUIET_LEVEL || Math.abs(right[frame]) > QUIET_LEVEL;
    if (isLoud) return frames - 1 - frame;
  }
  return frames;
}
