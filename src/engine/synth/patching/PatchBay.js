import { InputJack } from './InputJack.js';
import { feedsItself, sliceLoops } from './loops.js';

/** The jacks of the patch panel, and the cables between them. */
export class PatchBay {
  /** What every jack carries, by its id. */
  signals = {};
  inputJacks = [];
  inputJacksById = {};
  /** Only the first `delayedCount` are in use. Shortening and growing the list would allocate. */
  delayedJacks = [];
  delayedCount = 0;

  constructor(rack, sampleRate) {
    this.rack = rack;
    this.sampleRate = sampleRate;
  }

  get hasLoop() {
    return this.delayedCount > 0;
  }

  /** Returns the signal that a module behind the jack reads. */
  addInput(jackId, normal, options) {
    const jack = new InputJack(this.sampleRate, normal, options);
    this.inputJacks.push(jack);
    this.inputJacksById[jackId] = jack;
    this.signals[jackId] = this.rack.add(jack).signal;
    return this.signals[jackId];
  }

  addOutputs(signalsByJackId) {
    Object.assign(this.signals, signalsByJackId);
  }

  setCables(cables, sequencerCables) {
    const { inputJacks } = this;
    for (let at = 0; at < inputJacks.length; at++) inputJacks[at].cable = null;
    this.plugIn(cables);
    this.plugIn(sequencerCables);
    for (let at = 0; at < inputJacks.length; at++) this.connect(inputJacks[at]);
    this.findLoops(cables);
    this.findLoops(sequencerCables);
    this.delayLoops();
    sliceLoops(this.rack);
  }

  plugIn(cables) {
    for (let at = 0; at < cables.length; at++) {
      this.inputJacksById[cables[at].toJack].cable = cables[at];
    }
  }

  /** Every cable counts as delayed until `findLoops` has tried it. */
  connect(jack) {
    jack.connect(jack.cable === null ? jack.normal : this.signals[jack.cable.fromJack]);
    jack.slot.isDelayed = jack.cable !== null;
  }

  /** Tries the cables in the order they were plugged in, so the last of a loop stays delayed. */
  findLoops(cables) {
    for (let at = 0; at < cables.length; at++) {
      const { cable, slot } = this.inputJacksById[cables[at].toJack];
      if (cable === cables[at]) slot.isDelayed = feedsItself(slot);
    }
  }

  delayLoops() {
    this.delayedCount = 0;
    for (let at = 0; at < this.inputJacks.length; at++) {
      const jack = this.inputJacks[at];
      jack.setDelayed(jack.slot.isDelayed);
      if (jack.isDelayed) this.delayedJacks[this.delayedCount++] = jack;
    }
  }

  feedDelays(frames) {
    for (let at = 0; at < this.delayedCount; at++) this.delayedJacks[at].feedDelay(frames);
  }
}
