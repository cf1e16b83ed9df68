/** The notes held on one layer. The last wins, and letting it go returns to the one before. */
export class HeldNotes {
  constructor(layer) {
    this.layer = layer;
    this.held = [];
    this.holdFramesLeft = null;
  }

  press(note, velocity) {
    this.held = [...this.without(note), { note, velocity }];
    this.layer.noteOn(note, velocity);
  }

  /** Presses a key that `countDownHold` lifts after `frames`. */
  pressFor(note, frames) {
    this.press(note, 1);
    this.holdFramesLeft = frames;
  }

  /** Returns how many of `maxFrames` to render next, so that a timed key ends on its frame. */
  countDownHold(maxFrames) {
    if (this.holdFramesLeft === 0) this.liftAll();
    if (this.holdFramesLeft === null) return maxFrames;
    const frames = Math.min(maxFrames, this.holdFramesLeft);
    this.holdFramesLeft -= frames;
    return frames;
  }

  lift(note) {
    const sounding = this.held.at(-1);
    this.held = this.without(note);
    const latest = this.held.at(-1);
    if (latest === undefined) this.layer.noteOff();
    else if (latest !== sounding) this.layer.noteOn(latest.note, latest.velocity);
  }

  liftAll() {
    this.held = [];
    this.holdFramesLeft = null;
    this.layer.noteOff();
  }

  without(note) {
    return this.held.filter((key) => key.note !== note);
  }
}
