import { INIT_PROGRAM } from '../../model/program.js';
import { createBlock } from '../block.js';
import { KEEPS_BOX } from '../dsp/boxed.js';
import { decibelsToGain } from '../dsp/conversions.js';
import { Lights } from './Lights.js';
import { copyValues } from '../dsp/copyValues.js';
import { LOOP_FRAMES } from './patching/Rack.js';
import { HIGH_VOLTS } from './volts.js';
import { buildInstrument } from './wiring/buildInstrument.js';

// Puts the peaks of the Init sound near -9 dBFS.
const FULL_SCALE_PER_VOLT = 1.6;
const VELOCITY_RANGE_DB = 24;

// These keep time, so they run even while nothing listens: a depth knob may be turned up mid-note.
const TIMEKEEPING_JACK_IDS = ['lfoWaveOut', 'env1Out', 'keyPitchOut'];

/** The whole synthesizer, without its insert effect. docs/instrument.md describes its circuits. */
export class Voice {
  constructor(sampleRate, seed) {
    this.instrument = buildInstrument(sampleRate, seed);
    const { signals, inputJacksById } = this.instrument.bay;
    this.signalOut = signals.signalOut;
    this.probed = signals.signalOut;
    this.probedSlices = createBlock();
    this.timekeepers = TIMEKEEPING_JACK_IDS.map((id) => signals[id]);
    this.processorTrigger = signals.processorTriggerOut;
    this.processorJack = inputJacksById.processorIn;
    this.triggerJack = inputJacksById.triggerIn;
    this.envelope1Jack = inputJacksById.env1TriggerIn;
    this.gainJack = inputJacksById.gainIn;
    this.lights = new Lights(signals);
    this.envelopeFrames = this.instrument.envelopeFrames;
    this.velocity = KEEPS_BOX;
    for (const [id, position] of Object.entries(INIT_PROGRAM.params)) {
      this.applySetting(this.prepareSetting(id, position));
    }
    this.reset();
  }

  /** Nothing sounds, and nothing will until a setter is called, so rendering may be skipped. */
  get isSilent() {
    const { envelope1, envelope2, amplifier, outputStage } = this.instrument;
    // Envelope 1 must finish too, or the next note would start from where it was left.
    const isEnvelope1Done = envelope1.isIdle || this.envelope1Jack.hasCable;
    const isShut = envelope2.isIdle && amplifier.isShut && outputStage.isDrained;
    return isShut && isEnvelope1Done && this.triggerJack.isResting && this.gainJack.isResting;
  }

  /** The probe is on a silent output, and no loop of cables needs the audio path to run. */
  get showsOnlyLights() {
    return this.probed === this.signalOut && !this.instrument.bay.hasLoop && this.isSilent;
  }

  /** The volts at the probed jack during the last render. */
  get probeSignal() {
    return this.instrument.bay.hasLoop ? this.probedSlices : this.probed.values;
  }

  /**
   * Works out all that a control does at a `position` from 0 to 1, so that `applySetting` allocates
   * nothing. The setting suits any voice of the same sample rate.
   */
  prepareSetting(controlId, position) {
    return this.instrument.panel.prepareSetting(controlId, position);
  }

  applySetting(setting) {
    this.instrument.panel.applySetting(setting);
  }

  /** Each of `sequencerCables` takes its input from any of `cables` that is there. */
  setCables(cables, sequencerCables = []) {
    this.instrument.bay.setCables(cables, sequencerCables);
  }

  setModKey(isOn) {
    this.instrument.lfo.followsKey = isOn;
  }

  setTempoSync(isOn) {
    this.instrument.lfo.isSynced = isOn;
  }

  setTempo(bpm) {
    this.instrument.lfo.tempo = bpm;
  }

  /** Puts a synced LFO where it belongs after `clock.beats`. */
  fallInWith(clock) {
    this.instrument.lfo.fallInWith(clock);
  }

  /** Legato while a note is on. `velocity` is 0 to 1. */
  noteOn(note, velocity) {
    const { panel, keyboard, lfo, amplifier } = this.instrument;
    if (!keyboard.key.isClosed) lfo.startPhrase();
    keyboard.key.set(true);
    keyboard.glide.setNote(note);
    if (velocity !== this.velocity) this.setVelocity(velocity);
    // Silence hides a jump, so the note can start on its own velocity and sequenced settings.
    if (amplifier.isShut) panel.skipFades();
  }

  noteOff() {
    this.instrument.keyboard.key.set(false);
  }

  setVelocity(velocity) {
    const { velocityVolts, velocityGain } = this.instrument.keyboard;
    this.velocity = velocity;
    velocityVolts.set(velocity * HIGH_VOLTS);
    velocityGain.set(decibelsToGain((velocity - 1) * VELOCITY_RANGE_DB));
  }

  setButton(isDown) {
    this.instrument.keyboard.button.set(isDown);
  }

  setSequencerVolts(channelIndex, volts) {
    this.instrument.channels[channelIndex].volts.set(volts);
  }

  setSequencerTrigger(channelIndex, isFiring) {
    this.instrument.channels[channelIndex].trigger.set(isFiring);
  }

  setProbe(jackId) {
    this.probed = this.instrument.bay.signals[jackId];
  }

  /** The brightest that each light has been since the last call, from 0 to 1, by jack id. */
  takeLights() {
    return this.lights.take();
  }

  /** As new, but with the same controls, cables, button, tempo and sequencer voltages. */
  reset() {
    const { rack, panel, keyboard, channels } = this.instrument;
    this.setVelocity(1);
    keyboard.key.set(false);
    for (let at = 0; at < channels.length; at++) channels[at].trigger.set(false);
    panel.reset();
    rack.reset();
    this.lights.reset();
  }

  /** `output` and `drums` are in full-scale units. */
  render(output, drums, frames) {
    const { rack, bay } = this.instrument;
    const sliceFrames = bay.hasLoop ? LOOP_FRAMES : frames;
    rack.countBlock();
    this.startBlock(drums, frames);
    for (let start = 0; start < frames; start += sliceFrames) {
      const count = Math.min(sliceFrames, frames - start);
      rack.slice.moveTo(start, count);
      this.writeOutput(output, start, count);
      this.runUnheardModules();
      bay.feedDelays(count);
      const probedVolts = rack.probe(this.probed);
      if (bay.hasLoop) copyValues(probedVolts, 0, this.probedSlices, start, count);
    }
    this.lights.watch();
  }

  /** Stands in for `render` while `showsOnlyLights`. The audio path keeps its state. */
  keepTime(drums, frames) {
    this.startBlock(drums, frames);
    this.runUnheardModules();
    this.lights.watch();
  }

  startBlock(drums, frames) {
    const { rack, panel, drumBus } = this.instrument;
    drumBus.samples = drums;
    rack.block.moveTo(0, frames);
    panel.update();
  }

  writeOutput(output, start, count) {
    const velocityGain = this.instrument.keyboard.velocityGain.outputs.signal;
    const gainFrames = velocityGain.isSteady ? 1 : count;
    scaleVolts(this.signalOut.read(), velocityGain.read(), gainFrames, output, start, count);
  }

  runUnheardModules() {
    for (let at = 0; at < this.timekeepers.length; at++) this.timekeepers[at].update();
    // The processor's light helps to set its threshold before its trigger is cabled to anything.
    if (this.processorJack.hasCable) this.processorTrigger.update();
  }
}

function scaleVolts(volts, gains, gainFrames, output, start, count) {
  let gain = 0;
  for (let frame = 0; frame < count; frame++) {
    if (frame < gainFrames) gain = FULL_SCALE_PER_VOLT * gains[frame];
    output[start + frame] = gain * volts[frame];
  }
}
