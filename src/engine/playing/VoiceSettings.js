import mapValues from 'lodash/mapValues.js';
import { CONTROL_IDS } from '../../constants/controls.js';
import { SEQUENCER_CHANNEL_COUNT } from '../../constants/studio.js';
import { KNOB_AT_REST, NO_CHANNEL, NO_ROUTING } from '../sequencing/routing.js';

const isFromSequencer = ({ fromJack }) => fromJack.startsWith('seq');

/**
 * Decides what one voice's controls and cables are: the parameter pad overrides the sequencer,
 * which overrides the program.
 */
export class VoiceSettings {
  constructor(voice) {
    this.voice = voice;
    this.program = null;
    this.programSettings = {};
    this.padSettings = {};
    this.routing = NO_ROUTING;
    this.hasSequencerCable = false;
    this.knobs = Array(SEQUENCER_CHANNEL_COUNT).fill(KNOB_AT_REST);
  }

  setProgram(program) {
    const before = this.program;
    this.program = program;
    for (const id of CONTROL_IDS) {
      if (program.params[id] === before?.params[id]) continue;
      this.programSettings[id] = this.voice.prepareSetting(id, program.params[id]);
      this.applyControl(id);
    }
    if (program.cables !== before?.cables) this.applyCables();
    this.voice.setModKey(program.modKey);
    this.voice.setTempoSync(program.tempoSync);
  }

  setPadPositions(positions) {
    const { voice } = this;
    const touchedIds = Object.keys({ ...this.padSettings, ...positions });
    this.padSettings = mapValues(positions, (position, id) => voice.prepareSetting(id, position));
    for (const id of touchedIds) this.applyControl(id);
  }

  /** Takes the step that each of a routing's channels is on. */
  follow(routing, steps) {
    const before = this.routing;
    this.routing = routing;
    for (let index = 0; index < SEQUENCER_CHANNEL_COUNT; index++) {
      this.knobs[index] = routing.knobs[index][steps[index]];
    }
    for (let index = 0; index < SEQUENCER_CHANNEL_COUNT; index++) {
      this.voice.setSequencerVolts(index, this.knobs[index].volts);
      const id = routing.controlIds[index];
      const idBefore = before.controlIds[index];
      if (id !== null) this.applyControl(id);
      if (idBefore !== null && idBefore !== id) this.applyControl(idBefore);
    }
    if (routing.cableKey !== before.cableKey) this.applyCables();
  }

  applyControl(id) {
    const channel = this.routing.controlIds.indexOf(id);
    const unlessTouched =
      channel === NO_CHANNEL ? this.programSettings[id] : this.knobs[channel].value;
    this.voice.applySetting(this.padSettings[id] ?? unlessTouched);
  }

  applyCables() {
    const { program, routing } = this;
    this.voice.setCables(program.cables, routing.cables);
    this.hasSequencerCable = routing.cables.length > 0 || program.cables.some(isFromSequencer);
  }
}
