import { PlayPosition } from './PlayPosition.js';

// The pace of the work, in blocks for each block heard. Either costs about as much as a busy song:
// while stopped, the two other voices may be awake as well.
const BACKGROUND_BLOCKS = 3;
const HURRIED_BLOCKS = 6;

// About 45 ms. A dragged knob edits more often than that, and each edit would waste the work.
const PAUSE_BLOCKS = 16;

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
    this.startOver();
  }

  get isReady() {
    return this.blocksDone === this.layer.settleBlocks;
  }

  /** Call when the voice has played, or anything that reaches it has changed. */
  startOver() {
    this.blocksDone = 0;
    this.pauseBlocksLeft = PAUSE_BLOCKS;
  }

  /** Saves the work, in an engine where Play will never come. */
  skip() {
    this.blocksDone = this.layer.settleBlocks;
  }

  /** One block's share of the work while the transport is stopped. */
  workInBackground(project) {
    if (this.pauseBlocksLeft > 0) this.pauseBlocksLeft--;
    else this.prepare(project, BACKGROUND_BLOCKS);
  }

  /** One block's share while Play waits. */
  hurry(project) {
    this.prepare(project, HURRIED_BLOCKS);
  }

  /** Does nothing while the voice can still be heard. */
  prepare(project, maxBlocks) {
    if (this.isReady || this.layer.isHeard) return;
    if (this.blocksDone === 0) {
      this.firstStep.rewind();
      this.firstStep.moveAfter(this.firstStep, project);
      this.sequencer.preset(this.firstStep);
      this.layer.resetVoice();
      this.layer.countIn(project.tempo);
    }
    const blocks = Math.min(maxBlocks, this.layer.settleBlocks - this.blocksDone);
    this.layer.runUnheard(blocks);
    this.blocksDone += blocks;
  }
}
