import { BLOCK_FRAMES } from '../../block.js';
import { copyValues } from '../../dsp/copyValues.js';
import { Board } from './Board.js';
import { FEWEST_STEPS, STEP_COUNTS } from './stepZones.js';

const FADE_SECONDS = 0.02;

// Two boards of one circuit whistle a few cents apart, so over a long fade they would cancel.
const WHISTLE_FADE_SECONDS = 0.004;

// A change of board is a faint blemish. More steps are kept this long after they were last needed,
// so that an LFO does not make one in each cycle.
const LINGER_SECONDS = 1;

/**
 * The high-pass and then the low-pass. It has a board for each circuit and number of steps, plays
 * one at a time, and fades from one to the next.
 */
export class FilterPair {
  circuit = 'early';
  /** The pitch of what is being filtered, in whole hertz, or 0 if it has none. */
  pitchHz = 0;
  /** More steps come with a little more delay, which would retune a loop of cables. */
  isInLoop = false;
  lastBoardSignal = new Float64Array(2 * BLOCK_FRAMES);

  constructor(sampleRate) {
    const boardsOf = (circuit) => STEP_COUNTS.map((steps) => new Board(circuit, sampleRate, steps));
    this.boardsByCircuit = { early: boardsOf('early'), late: boardsOf('late') };
    this.boards = Object.values(this.boardsByCircuit).flat();
    this.usualFadeFrames = Math.round(FADE_SECONDS * sampleRate);
    this.whistleFadeFrames = Math.round(WHISTLE_FADE_SECONDS * sampleRate);
    this.lingerFrames = Math.round(LINGER_SECONDS * sampleRate);
    this.reset();
  }

  /** Fades over to the `early` or `late` circuit. */
  setCircuit(circuit) {
    this.circuit = circuit;
  }

  /** Turns the PEAK pot of the `highpass` or the `lowpass`, from 0 to 1. */
  setPeak(kind, peak) {
    for (let at = 0; at < this.boards.length; at++) this.boards[at][kind].setPeak(peak);
  }

  reset() {
    this.steps = FEWEST_STEPS;
    this.lingerFramesLeft = 0;
    this.fadeFrames = this.fadeFramesLeft = 0;
    this.board = this.lastBoard = this.wantedBoard;
    this.board.reset();
  }

  get wantedBoard() {
    return this.boardsByCircuit[this.circuit][STEP_COUNTS.indexOf(this.steps)];
  }

  /**
   * Filters `2 * frames` samples of `signal`, in volts, in place. Each of the `…Octaves` has a
   * cutoff for every frame, as `cutoffOctaves` gives it, which may lie beyond the knob's range.
   */
  process(signal, highpassOctaves, lowpassOctaves, frames) {
    if (this.fadeFramesLeft === 0) this.changeBoardIfDue();
    const { board, lastBoard, lastBoardSignal } = this;
    const isFading = this.fadeFramesLeft > 0;
    if (isFading) {
      copyValues(signal, 0, lastBoardSignal, 0, 2 * frames);
      lastBoard.process(lastBoardSignal, highpassOctaves, lowpassOctaves, frames);
    }
    board.process(signal, highpassOctaves, lowpassOctaves, frames);
    if (isFading) this.blendInLastBoard(signal, frames);
    this.chooseSteps(frames);
  }

  changeBoardIfDue() {
    const { board } = this;
    const isSameCircuit = board.circuit === this.circuit;
    if (isSameCircuit && board.stepsPerFrame === this.steps) return;
    this.lastBoard = board;
    this.board = this.wantedBoard;
    if (isSameCircuit) this.board.takeOverFrom(board);
    else this.board.reset();
    this.fadeFrames =
      isSameCircuit && board.mayWhistle ? this.whistleFadeFrames : this.usualFadeFrames;
    this.fadeFramesLeft = this.fadeFrames;
  }

  blendInLastBoard(signal, frames) {
    const { lastBoardSignal, fadeFrames, fadeFramesLeft } = this;
    const fadingFrames = Math.min(frames, fadeFramesLeft);
    for (let at = 0; at < 2 * fadingFrames; at++) {
      const left = (fadeFramesLeft - at / 2) / fadeFrames;
      // An S-curve, because the corners of a straight fade are faint clicks beside a pure tone.
      signal[at] += left * left * (3 - 2 * left) * (lastBoardSignal[at] - signal[at]);
    }
    this.fadeFramesLeft -= fadingFrames;
  }

  chooseSteps(frames) {
    const steps = this.isInLoop ? FEWEST_STEPS : this.board.stepsNeededFor(this.pitchHz);
    this.lingerFramesLeft -= frames;
    if (steps < this.steps && this.lingerFramesLeft > 0 && !this.isInLoop) return;
    this.steps = steps;
    this.lingerFramesLeft = this.lingerFrames;
  }
}
