import { MIXER_STRIP_NAMES, SEQUENCER_CHANNEL_COUNT } from '../../constants/studio.js';
import { INIT_PROGRAM } from '../../model/program.js';
import { NO_ROUTING } from '../sequencing/routing.js';
import { HeldNotes } from './HeldNotes.js';
import { Layer, NO_DRUMS } from './Layer.js';
import { SequencedLayer } from './SequencedLayer.js';

const FIRST_STEPS = Array(SEQUENCER_CHANNEL_COUNT).fill(0);

/**
 * The three layers that play the project's sound, and which of them runs free. Methods that the
 * sequencer calls use counted loops, because an iterator or a closure is an allocation.
 */
export class Ensemble {
  constructor(sampleRate) {
    this.keyboard = new Layer(sampleRate, MIXER_STRIP_NAMES.indexOf('Synth'));
    this.sequenced = new SequencedLayer(sampleRate, MIXER_STRIP_NAMES.indexOf('Sequencer'));
    this.pad = new Layer(sampleRate, MIXER_STRIP_NAMES.indexOf('Pad'));
    this.layers = [this.keyboard, this.sequenced, this.pad];
    // The layers that play the project's sound and hear its sequencer and drums.
    this.projectLayers = this.layers;
    this.players = { keyboard: new HeldNotes(this.keyboard), pad: new HeldNotes(this.pad) };
    this.program = null;
    this.audition = null;
    this.routing = NO_ROUTING;
    this.isTransportRunning = false;
    this.wasKeyboardSequenced = false;
    this.isButtonDown = false;
    this.isHushed = false;
    this.setProgram(INIT_PROGRAM);
  }

  /**
   * The voice for the scope and lights to show: the one being played, by hand if any is. Only the
   * keyboard's is ever woken for them, so watching cannot make playback differ from a bounce.
   */
  watchVoice() {
    const { keyboard, sequenced, pad } = this;
    if (this.audition === null && !keyboard.gate.hasNote) {
      if (pad.gate.hasNote) return pad.voice;
      if (sequenced.gate.isFree && sequenced.isAwake) return sequenced.voice;
    }
    keyboard.watch();
    return keyboard.voice;
  }

  setProgram(program) {
    if (program === this.program) return;
    this.program = program;
    for (const layer of this.projectLayers) layer.setProgram(program);
  }

  /** After an audition, the keyboard rejoins the sequencer at its next step. */
  setAudition(program) {
    const { keyboard } = this;
    this.audition = program;
    this.projectLayers = program === null ? this.layers : [this.sequenced, this.pad];
    keyboard.setProgram(program ?? this.program);
    keyboard.follow(NO_ROUTING, FIRST_STEPS);
    FIRST_STEPS.forEach((_, channel) => keyboard.voice.setSequencerTrigger(channel, false));
    this.chooseFreeLayer();
  }

  setTempo(tempo) {
    for (const { voice, insert } of this.layers) {
      voice.setTempo(tempo);
      insert.setTempo(tempo);
    }
  }

  setButton(isDown) {
    this.isButtonDown = isDown;
    for (const { voice } of this.layers) voice.setButton(isDown);
  }

  setPadPositions(positions) {
    for (const { settings } of this.layers) settings.setPadPositions(positions);
  }

  setProbe(jackId) {
    for (const { voice } of this.layers) voice.setProbe(jackId);
  }

  /** While hushed, the keyboard layer does not run free, so a drone is not heard. */
  setHushed(isHushed) {
    this.isHushed = isHushed;
    this.chooseFreeLayer();
  }

  liftAll() {
    this.players.keyboard.liftAll();
    this.players.pad.liftAll();
  }

  /** Cuts every note and tail, with no fade. */
  reset() {
    this.liftAll();
    for (const layer of this.layers) {
      layer.gate.reset();
      layer.insert.reset();
    }
    // The transport's cue resets the sequencer voice.
    for (const layer of [this.keyboard, this.pad]) {
      layer.resetVoice();
      layer.wake();
    }
  }

  sleep() {
    for (const layer of this.layers) layer.sleep();
  }

  /** Takes the step that each of a routing's channels is on: `NO_ROUTING` when no pattern plays. */
  follow(routing, steps) {
    const wasResting = this.routing === NO_ROUTING;
    this.routing = routing;
    for (let index = 0; index < this.projectLayers.length; index++) {
      const layer = this.projectLayers[index];
      // The last sequenced note dies away as it sounded, not as the panel is set.
      if (routing !== NO_ROUTING || layer !== this.sequenced) layer.follow(routing, steps);
    }
    this.wasKeyboardSequenced ||= this.keyboard.settings.hasSequencerCable;
    this.chooseFreeLayer();
    if (wasResting) this.sequenced.skipFadesIfQuiet();
  }

  setTransportRunning(isRunning) {
    const { keyboard } = this;
    // Cables let the sequencer play this voice behind its gate, which must not open on the remains.
    if (this.wasKeyboardSequenced && keyboard.gate.isShut && !keyboard.voice.isSilent) {
      keyboard.resetVoice();
      keyboard.wake();
    }
    this.wasKeyboardSequenced = false;
    this.isTransportRunning = isRunning;
    this.chooseFreeLayer();
    // Through a closing gate, cables would play the first step on this voice as well.
    if (isRunning) keyboard.skipFadesIfQuiet();
  }

  setTrigger(channel, isFiring) {
    for (let index = 0; index < this.projectLayers.length; index++) {
      this.projectLayers[index].voice.setSequencerTrigger(channel, isFiring);
    }
  }

  /** Sleeping voices too, so that one which wakes finds its synced LFO on the beat. */
  fallInWith(clock) {
    for (let index = 0; index < this.layers.length; index++) {
      this.layers[index].voice.fallInWith(clock);
    }
  }

  chooseFreeLayer() {
    this.keyboard.gate.setFree(!this.isTransportRunning && !this.isHushed);
    this.sequenced.gate.setFree(this.routing !== NO_ROUTING);
  }

  /** Adds each layer that sounds to its strip. Returns whether any did. */
  render(mixer, drumBus, frames) {
    let hasSound = false;
    for (let index = 0; index < this.layers.length; index++) {
      const layer = this.layers[index];
      const isAudition = layer === this.keyboard && this.audition !== null;
      if (!layer.render(isAudition ? NO_DRUMS : drumBus, frames)) continue;
      mixer.add(layer.stripIndex, layer.left, layer.right, frames);
      hasSound = true;
    }
    return hasSound;
  }
}
