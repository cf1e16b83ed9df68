import { BlockQueue } from './BlockQueue.js';
import { Studio } from './Studio.js';

/**
 * Plays a project. Playback, bounces, drum captures and tests all use this one class.
 * Whatever it is told takes effect at its next block of 128 frames. The `read…` methods run on the
 * audio thread, so each refills the object that it gave last time: copy a reading to keep it.
 */
export class Engine {
  constructor(sampleRate) {
    const studio = new Studio(sampleRate);
    this.sampleRate = sampleRate;
    this.studio = studio;
    this.ensemble = studio.ensemble;
    this.transport = studio.transport;
    this.output = new BlockQueue((left, right) => studio.renderBlock(left, right));
    this.project = null;
  }

  /** Goes false by itself at the end of a song. */
  get isPlaying() {
    return this.transport.isPlaying;
  }

  get isRinging() {
    return this.studio.isRinging;
  }

  /**
   * For the audio thread, where choosing an effect must allocate nothing. A capture would take nearly
   * twice as long for the 35 MB.
   */
  buildEveryEffect() {
    this.studio.mixer.rack.buildEveryEffect();
    for (const { insert } of this.ensemble.layers) insert.rack.buildEveryEffect();
  }

  /** Takes the whole project after each edit, and compares its parts by identity. Null closes it. */
  setProject(project) {
    const isAnother = project?.id !== this.project?.id;
    const before = isAnother ? {} : this.project;
    if (isAnother) this.silence();
    this.project = project;
    if (project === null) return;

    const { drums, mixer } = this.studio;
    if (project.tempo !== before.tempo) {
      this.ensemble.setTempo(project.tempo);
      mixer.setTempo(project.tempo);
    }
    if (project.mixer !== before.mixer || project.master !== before.master) {
      mixer.setMix(project.mixer, project.master);
    }
    this.ensemble.setProgram(project.program);
    drums.setPatterns(project.patterns);
    this.transport.setProject(project);
    this.endSilence();
  }

  /** Puts the drum editor's program on the keyboard voice. Null brings the project's back. */
  setAudition(program) {
    this.endSilence();
    this.ensemble.setAudition(program);
  }

  /** `pcm` is interleaved stereo at 44.1 kHz. Null forgets the sample. */
  setSample(sampleUri, pcm) {
    this.studio.drums.setSample(sampleUri, pcm);
  }

  /** `player` is 'keyboard' or 'pad', and `velocity` runs from 0 to 1. */
  noteOn(player, note, velocity = 1) {
    if (this.project === null) return;
    this.endSilence();
    this.ensemble.players[player].press(note, velocity);
  }

  noteOff(player, note) {
    this.ensemble.players[player].lift(note);
  }

  releaseAll() {
    this.ensemble.liftAll();
    this.setButton(false);
  }

  /** Plays a part of the pattern being edited. */
  hitDrum(partIndex) {
    if (this.project === null) return;
    this.endSilence();
    this.studio.drums.hit(this.project.currentPattern, partIndex);
  }

  setButton(isDown) {
    if (isDown === this.ensemble.isButtonDown) return;
    if (isDown) this.endSilence();
    this.ensemble.setButton(isDown);
    this.transport.cue.startOver();
  }

  /** Positions by control id while the parameter pad is touched, and null when it is let go. */
  setPadControls(positions) {
    this.ensemble.setPadPositions(positions ?? {});
    this.transport.cue.startOver();
  }

  play() {
    if (this.project === null) return;
    this.endSilence();
    this.transport.play(Infinity);
  }

  /** Notes and tails ring on, unless the transport was stopped already. */
  stop() {
    if (this.isPlaying) this.transport.stop();
    else this.silence();
  }

  /**
   * For a file: plays `bars` from the first frame of a new engine, with no drone from the keyboard
   * voice around them. It settles the voice in one go, which is too slow for the audio thread.
   */
  playBarsOffline(bars) {
    this.ensemble.setHushed(true);
    this.ensemble.sleep();
    this.transport.cue.prepare(this.project, Infinity);
    this.transport.play(bars);
  }

  /** Likewise, holds one key for exactly `holdSeconds`. */
  playNoteOffline(note, holdSeconds) {
    const { keyboard, players } = this.ensemble;
    this.ensemble.sleep();
    this.transport.cue.skip();
    keyboard.countIn(this.project.tempo);
    keyboard.runUnheard(keyboard.settleBlocks);
    players.keyboard.pressFor(note, Math.round(holdSeconds * this.sampleRate));
  }

  /** Fills any number of frames of two Float32Arrays or Float64Arrays. */
  render(left, right, frames) {
    this.output.read(left, right, frames);
  }

  /** Steps count from 0 and bars from 1. Each is null where nothing is playing. */
  readPosition() {
    return this.transport.readPosition();
  }

  readMeter() {
    return this.studio.mixer.readMeter();
  }

  /** While they are read, the keyboard voice stays awake so that its LFO blinks. */
  readLights() {
    return this.ensemble.watchVoice().takeLights();
  }

  /** The jack that the scope shows. With null the scope does no work. */
  setProbe(jackId) {
    this.studio.scope.setJack(jackId);
    this.ensemble.setProbe(jackId ?? 'signalOut');
  }

  /** `{ jackId, points, seconds }` with the points in volts, or null without a probe. */
  readScope() {
    return this.studio.scope.read();
  }

  /** Ends all sound, drones and tails included, until the next note, edit or Play. */
  silence() {
    this.transport.stop();
    this.ensemble.setHushed(true);
    this.studio.fadeOut();
  }

  endSilence() {
    if (this.project === null) return;
    if (this.studio.isFadingOut) this.studio.cut();
    this.ensemble.setHushed(false);
  }
}
