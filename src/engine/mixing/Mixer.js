import { audibleStrips, isReturnSoloedAlone, RETURN_STRIP } from '../../model/audibleStrips.js';
import { createBlock } from '../block.js';
import { BlockRamp } from '../dsp/BlockRamp.js';
import { copyFrames } from '../dsp/copyValues.js';
import { EffectRack } from '../effects/EffectRack.js';
import { Limiter } from './Limiter.js';
import { Strip } from './Strip.js';
import { VuNeedle } from './VuNeedle.js';

/**
 * Six strips → master effect, returned on the seventh → master level → limiter → meter.
 * For each block, `add` the strips that sound and then `render`.
 */
export class Mixer {
  constructor(sampleRate) {
    this.bus = { left: createBlock(), right: createBlock() };
    this.strips = Array.from({ length: RETURN_STRIP + 1 }, () => new Strip(sampleRate, this.bus));
    this.rack = new EffectRack(sampleRate);
    this.dryGain = new BlockRamp(sampleRate);
    // How far the return is open, up to unity. A processed mix displaces that much of the dry one.
    this.returnShare = new BlockRamp(sampleRate);
    this.masterLevel = new BlockRamp(sampleRate);
    this.limiter = new Limiter(sampleRate);
    this.leftNeedle = new VuNeedle(sampleRate);
    this.rightNeedle = new VuNeedle(sampleRate);
    // Whether any strip had a signal in the last block, even a muted one.
    this.hasInput = false;
    this.meter = { left: 0, right: 0, isOverloaded: false };
  }

  /** The master effect is ringing, or holds an echo that is still to come. */
  get hasTail() {
    return !this.rack.isSilent;
  }

  /** No tail is left and the meter has fallen, so `render` may be skipped until a strip sounds. */
  get isSilent() {
    const { limiter, leftNeedle, rightNeedle } = this;
    const isMeterAtRest = limiter.isAtRest && leftNeedle.isAtRest && rightNeedle.isAtRest;
    return !this.hasInput && !this.hasTail && isMeterAtRest;
  }

  setMix(mixer, master) {
    const isAudible = audibleStrips(mixer, master);
    const isReturnOnly = isReturnSoloedAlone(mixer);
    const levels = mixer.map(({ level, mute }, strip) => {
      const isOpen = isReturnOnly ? !mute : isAudible[strip];
      return isOpen ? level : 0;
    });
    mixer.forEach(({ pan }, strip) => this.strips[strip].set(levels[strip], pan));
    this.dryGain.moveTo(isReturnOnly ? 0 : 1);
    this.returnShare.moveTo(Math.min(1, levels[RETURN_STRIP]));
    this.masterLevel.moveTo(master.level);
    this.rack.setSlot(master.effect);
    if (this.isSilent) this.finishRamps();
  }

  setTempo(bpm) {
    this.rack.setTempo(bpm);
  }

  /** Cuts the effect's tail. The needles are left to fall by themselves. */
  reset() {
    this.finishRamps();
    this.rack.reset();
    this.limiter.reset();
  }

  add(stripIndex, left, right, frames) {
    this.strips[stripIndex].add(left, right, frames);
  }

  render(left, right, frames) {
    const { bus, rack } = this;
    const hasReturn = rack.process(bus.left, bus.right, frames);
    const returnShares = this.returnShare.render(frames);
    scale(bus, this.dryGain, frames);
    if (hasReturn) {
      displace(bus, rack.replacedShares, returnShares, frames);
      this.add(RETURN_STRIP, rack.wetLeft, rack.wetRight, frames);
    }
    scale(bus, this.masterLevel, frames);
    copyFrames(bus.left, 0, left, 0, frames);
    copyFrames(bus.right, 0, right, 0, frames);
    this.limiter.process(left, right, frames);
    this.leftNeedle.follow(left, frames);
    this.rightNeedle.follow(right, frames);
    this.meter.left = this.leftNeedle.position;
    this.meter.right = this.rightNeedle.position;
    this.endBlock();
  }

  /** The needles as gains, where 1 is 0 VU, and the overload light. */
  readMeter() {
    this.meter.isOverloaded = this.limiter.isOverloaded;
    return this.meter;
  }

  endBlock() {
    const { bus, strips } = this;
    bus.left.fill(0);
    bus.right.fill(0);
    this.hasInput = false;
    for (let strip = 0; strip < strips.length; strip++) {
      if (strips[strip].hasSounded) this.hasInput = true;
      strips[strip].endBlock();
    }
  }

  finishRamps() {
    for (let strip = 0; strip < this.strips.length; strip++) this.strips[strip].jumpToTarget();
    this.dryGain.jumpToTarget();
    this.returnShare.jumpToTarget();
    this.masterLevel.jumpToTarget();
  }
}

function scale({ left, right }, gain, frames) {
  const gains = gain.render(frames);
  if (gain.isSettled && gains[0] === 1) return;
  for (let frame = 0; frame < frames; frame++) {
    left[frame] *= gains[frame];
    right[frame] *= gains[frame];
  }
}

/** Takes out as much of the dry mix as the return is about to put back, processed. */
function displace({ left, right }, replacedShares, returnShares, frames) {
  for (let frame = 0; frame < frames; frame++) {
    const gain = 1 - replacedShares[frame] * returnShares[frame];
    left[frame] *= gain;
    right[frame] *= gain;
  }
}
