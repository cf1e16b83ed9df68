import { InputJack } from './InputJack.js';

/** The jacks of the patch panel, and the cables between them. */
export class PatchBay {
  /** What every jack carries, by its id. */
  signals = {};
  inputJacks = new Map();
  delayedJacks = [];

  constructor(rack, sampleRate) {
    this.rack = rack;
    this.sampleRate = sampleRate;
  }

  get hasLoop() {
    return this.delayedJacks.length > 0;
  }

  /** Returns the signal that a module behind the jack reads. */
  addInput(jackId, normal, options) {
    const jack = new InputJack(this.sampleRate, normal, options);
    this.inputJacks.set(jackId, jack);
    this.signals[jackId] = this.rack.add(jack).signal;
    return this.signals[jackId];
  }

  addOutputs(signalsByJackId) {
    Object.assign(this.signals, signalsByJackId);
  }

  setCables(cables) {
    const sources = new Map(
      cables.map(({ fromJack, toJack }) => [this.inputJacks.get(toJack), this.signals[fromJack]])
    );
    for (const jack of this.inputJacks.values()) jack.connect(sources.get(jack) ?? jack.normal);
    const delayed = findLoopClosers([...sources.keys()]);
    for (const jack of this.inputJacks.values()) jack.setDelayed(delayed.has(jack));
    this.delayedJacks = [...delayed];
    this.rack.sliceFrom(delayed);
  }

  feedDelays(frames) {
    for (let at = 0; at < this.delayedJacks.length; at++) this.delayedJacks[at].feedDelay(frames);
  }
}

/** Tries the cables in the order they were plugged in, and returns the jacks that close a loop. */
function findLoopClosers(cabledJacks) {
  const unplugged = new Set(cabledJacks);
  for (const jack of cabledJacks) {
    if (!modulesFeeding(jack, unplugged).has(jack)) unplugged.delete(jack);
  }
  return unplugged;
}

/** Every module whose output can reach `module`. The search goes no further than `deadEnds`. */
function modulesFeeding(module, deadEnds, found = new Set()) {
  for (const { slot } of Object.values(module.inputs)) {
    if (slot === null || found.has(slot.module)) continue;
    found.add(slot.module);
    if (!deadEnds.has(slot.module)) modulesFeeding(slot.module, deadEnds, found);
  }
  return found;
}
