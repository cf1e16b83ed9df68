import { CONTROL_IDS, CONTROLS } from '../../constants/controls.js';
import { SEQUENCER_CHANNEL_COUNT } from '../../constants/studio.js';
import { STEP_RANGES } from '../../model/destinations.js';
import { NO_CHANNEL, NO_ROUTING } from '../sequencing/routing.js';

const isFromSequencer = ({ fromJack }) => fromJack.startsWith('seq');

/**
 * Decides what one voice's controls and cables are: the parameter pad overrides the sequencer,
 * which overrides the program.
 */
export class VoiceSettings {
  constructor(sampleRate, voice) {
    this.sampleRate = sampleRate;
    this.voice = voice;
    this.program = null;
    this.padPositions = {};
    this.routing = NO_ROUTING;
    this.hasSequencerCable = false;
    this.channelKnobs = new Float64Array(SEQUENCER_CHANNEL_COUNT);
    // The times that tell how long the voice goes on after a note.
    this.envelopeFrames = { env1Release: 0, env2Hold: 0, env2Release: 0 };
  }

  setProgram(program) {
    const before = this.program;
    this.program = program;
    for (const id of CONTROL_IDS) {
      if (program.params[id] !== before?.params[id]) this.applyControl(id);
    }
    if (program.cables !== before?.cables) this.applyCables();
    this.voice.setModKey(program.modKey);
    this.voice.setTempoSync(program.tempoSync);
  }

  setPadPositions(positions) {
    const touchedIds = Object.keys({ ...this.padPositions, ...positions });
    this.padPositions = positions;
    for (const id of touchedIds) this.applyControl(id);
  }

  /** Takes the sequencer's three knobs, and where they go. */
  follow(routing, knobs) {
    const before = this.routing;
    this.routing = routing;
    this.channelKnobs.set(knobs);
    for (let index = 0; index < SEQUENCER_CHANNEL_COUNT; index++) {
      this.voice.setSequencerVolts(index, STEP_RANGES.cv.toValue(knobs[index]));
      const id = routing.controlIds[index];
      const idBefore = before.controlIds[index];
      if (id !== null) this.applyControl(id);
      if (idBefore !== null && idBefore !== id) this.applyControl(idBefore);
    }
    if (routing.cableKey !== before.cableKey) this.applyCables();
  }

  positionOf(id) {
    if (id in this.padPositions) return this.padPositions[id];
    const channel = this.routing.controlIds.indexOf(id);
    return channel === NO_CHANNEL ? this.program.params[id] : this.channelKnobs[channel];
  }

  applyControl(id) {
    const position = this.positionOf(id);
    this.voice.setControl(id, position);
    if (id in this.envelopeFrames) {
      this.envelopeFrames[id] = Math.ceil(CONTROLS[id].range.toValue(position) * this.sampleRate);
    }
  }

  applyCables() {
    const { program, routing } = this;
    this.voice.setCables(program.cables, routing.cables);
    this.hasSequencerCable = routing.cables.length > 0 || program.cables.some(isFromSequencer);
  }
}
