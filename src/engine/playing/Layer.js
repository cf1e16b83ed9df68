import { BLOCK_FRAMES, createBlock } from '../block.js';
import { beatsToSeconds } from '../dsp/conversions.js';
import { InsertEffect } from '../effects/InsertEffect.js';
import { Voice } from '../synth/Voice.js';
import { VoiceGate } from './VoiceGate.js';
import { StereoGain } from './StereoGain.js';
import { VoiceSettings } from './VoiceSettings.js';

/** Time for a voice to settle after a change. A filter takes up to 0.3 s to start singing. */
const SETTLE_SECONDS = 0.5;

// A new note's attack hides a step in the waveform of up to this, -50 dBFS.
const INAUDIBLE_LEVEL = 0.003;

export const NO_DRUMS = createBlock();

/**
 * One mixer strip's synth: voice → gate → volume and pan → insert effect. A voice that nobody can
 * hear sleeps: it is not run, and so it keeps its state.
 */
export class Layer {
  constructor(sampleRate, stripIndex) {
    this.stripIndex = stripIndex;
    this.voice = new Voice(sampleRate, stripIndex + 1);
    this.settings = new VoiceSettings(this.voice);
    this.gate = new VoiceGate(sampleRate, this.voice.envelopeFrames);
    this.placement = new StereoGain(sampleRate);
    this.insert = new InsertEffect(sampleRate);
    this.left = createBlock();
    this.right = createBlock();
    this.settleBlocks = Math.ceil((SETTLE_SECONDS * sampleRate) / BLOCK_FRAMES);
    this.settleFrames = this.settleBlocks * BLOCK_FRAMES;
    this.settleSeconds = this.settleFrames / sampleRate;
    this.awakeFramesLeft = 0;
    this.litFramesLeft = 0;
    this.isQuiet = true;
  }

  get isHeard() {
    return !this.gate.isShut && !this.voice.isSilent;
  }

  get isAwake() {
    return this.awakeFramesLeft > 0 || this.gate.hasNote || this.isHeard;
  }

  /** Keeps the voice running for `frames`, and then until it has settled. */
  wake(frames = 0) {
    this.awakeFramesLeft = Math.max(this.awakeFramesLeft, frames + this.settleFrames);
  }

  /** Keeps as much of the voice running as the scope and lights need. */
  watch() {
    if (this.voice.showsOnlyLights) this.litFramesLeft = this.settleFrames;
    else this.wake();
  }

  sleep() {
    this.awakeFramesLeft = 0;
  }

  setProgram(program) {
    const before = this.settings.program;
    if (program.insertEffect !== before?.insertEffect) this.insert.setSlot(program.insertEffect);
    this.settings.setProgram(program);
    this.wake();
  }

  follow(routing, steps) {
    this.settings.follow(routing, steps);
  }

  noteOn(note, velocity) {
    this.gate.hold();
    this.skipFadesIfQuiet();
    this.voice.noteOn(note, velocity);
  }

  noteOff() {
    if (!this.gate.isHeld) return;
    const { env1Release, env2Hold, env2Release } = this.voice.envelopeFrames;
    this.voice.noteOff();
    this.gate.release();
    this.wake(Math.max(env1Release, env2Hold + env2Release));
  }

  /** Silence needs no fade, and one would blunt the attack that follows it. */
  skipFades() {
    this.gate.gain.jumpToTarget();
    this.placement.jumpToTarget();
  }

  skipFadesIfQuiet() {
    if (this.isQuiet) this.skipFades();
  }

  /** Leaves the voice as new, and asleep. The insert effect rings on. */
  resetVoice() {
    this.voice.reset();
    this.gate.reset();
    this.placement.jumpToTarget();
    this.isQuiet = true;
    this.sleep();
  }

  /** Sets a synced LFO back, so that it reaches the first beat just as the voice has settled. */
  countIn(tempo) {
    this.voice.fallInWith({ beats: -this.settleSeconds / beatsToSeconds(1, tempo) });
  }

  runUnheard(blocks) {
    for (let block = 0; block < blocks; block++) this.runVoice(NO_DRUMS, BLOCK_FRAMES);
  }

  runVoice(drumBus, frames) {
    this.voice.render(this.left, drumBus, frames);
    this.isQuiet = Math.abs(this.left[frames - 1]) < INAUDIBLE_LEVEL;
  }

  /** Returns whether `left` and `right` hold any sound. */
  render(drumBus, frames) {
    const { left, right, isHeard } = this;
    if (!isHeard) this.skipFades();
    if (this.isAwake) {
      this.runVoice(drumBus, frames);
      this.gate.process(left, frames);
      this.awakeFramesLeft = Math.max(0, this.awakeFramesLeft - frames);
    } else if (this.litFramesLeft > 0) {
      this.voice.keepTime(drumBus, frames);
    }
    this.litFramesLeft = Math.max(0, this.litFramesLeft - frames);
    if (!isHeard && this.insert.isSilent) return false;
    if (!isHeard) left.fill(0);
    right.set(left);
    this.placement.process(left, right, frames);
    this.insert.process(left, right, frames);
    return true;
  }
}
