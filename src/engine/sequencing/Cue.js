import { PlayPosition } from './PlayPosition.js';

/**
 * Gets the sequencer voice ready for Play: reset, set to the first step's knobs, and run unheard
 * until its filters have settled. Playback and a bounce both start from that state, which is why
 * they give the same samples. The work is done a few blocks at a time while the transport is
 * stopped, so Play usually finds it finished.
 */
export class Cue {
  constructor(layer, sequencer) {
    this.layer = layer;
    this.sequencer = sequencer;
    this.firstStep = new PlayPosition();
    this.blocksDone = 0;
  }

  get isReady() {
    return this.blocksDone === this.layer.settleBlocks;
  }

  /** Call when the voice has played, or anything that reaches it has changed. */
  startOver() {
    this.blocksDone = 0;
  }

  /** Saves the work, in an engine where Play will never come. */
  skip() {
    this.blocksDone = this.layer.settleBlocks;
  }

  /** Does nothing while the voice can still be heard. */
  prepare(project, maxBlocks) {
    if (this.isReady || this.layer.isHeard) return;
    if (this.blocksDone === 0) {
      this.firstStep.rewind();
      this.firstStep.moveAfter(this.firstStep, project);
      this.sequencer.preset(this.firstStep);
      this.layer.resetVoice();
    }
    const blocks = Math.min(maxBlocks, this.layer.settleBlocks - this.blocksDone);
    this.layer.runUnheard(blocks);
    this.blocksDone += blocks;
  }
}
