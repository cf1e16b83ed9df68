import { PATTERN_COUNT, SEQUENCER_CHANNEL_COUNT } from '../../constants/studio.js';
import { NO_ROUTING, routingOf, switchAt } from './routing.js';

/** Plays a pattern's three channels on the voices: their knobs, triggers, notes and ties. */
export class Sequencer {
  constructor(ensemble) {
    this.ensemble = ensemble;
    this.patterns = Array(PATTERN_COUNT).fill(null);
    this.routings = Array(PATTERN_COUNT).fill(NO_ROUTING);
    this.steps = Array(SEQUENCER_CHANNEL_COUNT).fill(0);
    // The switch that holds each channel's trigger down, or 'off'.
    this.heldBy = Array(SEQUENCER_CHANNEL_COUNT).fill('off');
  }

  setPatterns(patterns) {
    const { voice } = this.ensemble.sequenced;
    patterns.forEach((pattern, slot) => {
      const isEdited = pattern?.channels !== this.patterns[slot]?.channels;
      if (isEdited) this.routings[slot] = routingOf(pattern, voice);
    });
    this.patterns = patterns;
  }

  /** Sets the sequencer voice alone to the knobs at `position`, and plays nothing. */
  preset(position) {
    this.steps.fill(0);
    const routing = this.readSteps(position);
    this.ensemble.sequenced.follow(routing, this.steps);
  }

  startStep(position) {
    if (position.pattern === null) {
      this.rest();
      return;
    }
    const routing = this.readSteps(position);
    this.ensemble.follow(routing, this.steps);
    for (let index = 0; index < SEQUENCER_CHANNEL_COUNT; index++) {
      const stepSwitch = switchUnder(position, index);
      if (stepSwitch !== 'tie') this.release(index);
      if (stepSwitch !== 'off') this.fire(index, stepSwitch);
    }
  }

  /** A note lasts half its step, unless the step under `next` ties it on. */
  passMiddle(next) {
    for (let index = 0; index < SEQUENCER_CHANNEL_COUNT; index++) {
      if (this.heldBy[index] === 'on' && switchUnder(next, index) !== 'tie') this.release(index);
    }
  }

  endStep(next) {
    for (let index = 0; index < SEQUENCER_CHANNEL_COUNT; index++) {
      if (switchUnder(next, index) !== 'tie') this.release(index);
    }
  }

  rest() {
    for (let index = 0; index < SEQUENCER_CHANNEL_COUNT; index++) this.release(index);
    this.steps.fill(0);
    this.ensemble.follow(NO_ROUTING, this.steps);
  }

  /** Fills `steps`, and returns their routing. A channel that rests stays on its last step. */
  readSteps(position) {
    if (position.pattern === null) return NO_ROUTING;
    for (let index = 0; index < SEQUENCER_CHANNEL_COUNT; index++) {
      this.steps[index] = position.channelStep(index) ?? this.steps[index];
    }
    return this.routings[position.patternIndex - 1];
  }

  fire(index, stepSwitch) {
    const { ensemble } = this;
    this.heldBy[index] = stepSwitch;
    ensemble.setTrigger(index, true);
    if (index === ensemble.routing.noteChannel) {
      ensemble.sequenced.noteOn(ensemble.routing.knobs[index][this.steps[index]].value, 1);
    }
  }

  release(index) {
    if (this.heldBy[index] === 'off') return;
    const { ensemble } = this;
    this.heldBy[index] = 'off';
    ensemble.setTrigger(index, false);
    if (index === ensemble.routing.noteChannel) ensemble.sequenced.noteOff();
  }
}

function switchUnder(position, channelIndex) {
  if (position.pattern === null) return 'off';
  return switchAt(position.pattern.channels[channelIndex], position.channelStep(channelIndex));
}
