import { BLOCK_FRAMES, createBlock } from './block.js';
import { copyFrames } from './dsp/copyValues.js';
import { Mixer } from './mixing/Mixer.js';
import { CENTRE } from './mixing/pan.js';
import { DrumKit } from './playing/DrumKit.js';
import { Ensemble } from './playing/Ensemble.js';
import { Scope } from './playing/Scope.js';
import { StereoGain } from './playing/StereoGain.js';
import { Transport } from './sequencing/Transport.js';

/** The engine's signal path: transport → drums and synth layers → mixer. */
export class Studio {
  constructor(sampleRate) {
    this.ensemble = new Ensemble(sampleRate);
    this.drums = new DrumKit(sampleRate);
    this.transport = new Transport(sampleRate, this.ensemble, this.drums);
    this.mixer = new Mixer(sampleRate);
    this.scope = new Scope(sampleRate);
    this.fade = new StereoGain(sampleRate);
    this.isFadingOut = false;
    this.hasSound = false;
    this.left = createBlock();
    this.right = createBlock();
  }

  /** A note, a drum or an effect's tail can still be heard. */
  get isRinging() {
    return this.hasSound || this.mixer.hasTail;
  }

  /** Fades the output, and then cuts all that was sounding. */
  fadeOut() {
    this.fade.fadeOut();
    this.isFadingOut = true;
  }

  /** Ends every note, drum and tail at once, and puts every ramp at its target. */
  cut() {
    this.ensemble.reset();
    this.drums.reset();
    this.mixer.reset();
    this.fade.moveTo(1, CENTRE);
    this.fade.jumpToTarget();
    this.isFadingOut = false;
  }

  /** The block is split wherever a note or step falls, so each lands on its exact frame. */
  renderBlock(left, right) {
    const { transport } = this;
    const keys = this.ensemble.players.keyboard;
    transport.startBlock();
    for (let done = 0; done < BLOCK_FRAMES;) {
      const framesToTick = transport.playDue(BLOCK_FRAMES - done);
      const frames = keys.countDownHold(framesToTick);
      this.renderPiece(frames);
      transport.advance(frames);
      copyFrames(this.left, 0, left, done, frames);
      copyFrames(this.right, 0, right, done, frames);
      done += frames;
    }
    if (!this.isFadingOut) return;
    this.fade.process(left, right, BLOCK_FRAMES);
    if (this.fade.isOff) this.cut();
  }

  renderPiece(frames) {
    const { drums, ensemble, mixer, scope, left, right } = this;
    const probedVoice = scope.jackId === null ? null : ensemble.watchVoice();
    const hasDrums = drums.render(mixer, frames);
    const hasSynth = ensemble.render(mixer, drums.bus, frames);
    if (probedVoice !== null) scope.record(probedVoice.probeSignal, frames);
    this.hasSound = hasDrums || hasSynth;
    if (this.hasSound || !mixer.isSilent) {
      mixer.render(left, right, frames);
    } else {
      left.fill(0);
      right.fill(0);
    }
  }
}
