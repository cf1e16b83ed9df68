import { DRUM_PART_COUNT, SEQUENCER_CHANNEL_COUNT, STEPS_PER_BAR } from '../../constants/studio.js';
import { songLength } from '../../model/songLength.js';
import { KEEPS_BOX } from '../dsp/boxed.js';
import { Cue } from './Cue.js';
import { PlayPosition } from './PlayPosition.js';
import { Sequencer } from './Sequencer.js';
import { StepClock, TICKS } from './StepClock.js';

const CUE_DEPENDS_ON = ['program', 'tempo', 'patterns', 'mode', 'currentPattern', 'arrangement'];

/** Play and stop, and the steps that they send to the sequencer and the drums. */
export class Transport {
  constructor(sampleRate, ensemble, drums) {
    this.ensemble = ensemble;
    this.drums = drums;
    this.clock = new StepClock(sampleRate);
    this.sequencer = new Sequencer(ensemble);
    this.cue = new Cue(ensemble.sequenced, this.sequencer);
    this.position = new PlayPosition();
    this.nextStep = new PlayPosition();
    this.project = null;
    this.songBars = 0;
    this.stepLimit = KEEPS_BOX;
    // 'stopped', 'starting' (Play waits for the cue) or 'running'.
    this.state = 'stopped';
    this.reading = {
      isPlaying: false,
      bar: null,
      patternIndex: null,
      step: null,
      channelSteps: Array(SEQUENCER_CHANNEL_COUNT).fill(null),
      partSteps: Array(DRUM_PART_COUNT).fill(null),
    };
  }

  get isPlaying() {
    return this.state !== 'stopped';
  }

  setProject(project) {
    const before = this.project;
    const hasChanged = (key) => project[key] !== before?.[key];
    this.project = project;
    this.clock.setTiming(project.tempo, project.swing);
    this.sequencer.setPatterns(project.patterns);
    if (hasChanged('arrangement')) this.songBars = songLength(project.arrangement);
    if (CUE_DEPENDS_ON.some(hasChanged)) this.cue.startOver();
  }

  play(bars) {
    if (this.isPlaying) return;
    this.state = 'starting';
    this.stepLimit = bars * STEPS_PER_BAR;
    this.ensemble.sequenced.gate.endRelease();
  }

  /** Playback begins only at the start of a block, so its blocks are cut as a bounce's are. */
  startBlock() {
    if (this.state === 'running' || this.project === null) return;
    if (this.state === 'starting') this.cue.hurry(this.project);
    else this.cue.workInBackground(this.project);
    if (this.state === 'starting' && this.cue.isReady) this.run();
  }

  run() {
    this.state = 'running';
    this.cue.startOver();
    this.clock.restart();
    this.ensemble.setTransportRunning(true);
  }

  stop() {
    if (this.state === 'running') this.sequencer.rest();
    this.state = 'stopped';
    this.position.rewind();
    this.ensemble.setTransportRunning(false);
  }

  /** Plays what is due now. Returns how many frames, `maxFrames` at most, pass before more is. */
  playDue(maxFrames) {
    const { clock } = this;
    while (this.state === 'running' && clock.framesToTick === 0) {
      this.playTick(clock.tick);
      clock.passTick();
    }
    if (this.state !== 'running') return maxFrames;
    this.ensemble.fallInWith(clock);
    return Math.min(maxFrames, clock.framesToTick);
  }

  advance(frames) {
    if (this.state === 'running') this.clock.advance(frames);
  }

  playTick(tick) {
    if (tick === TICKS.start) {
      this.startStep();
      return;
    }
    this.nextStep.moveAfter(this.position, this.project);
    if (tick === TICKS.middle) this.sequencer.passMiddle(this.nextStep);
    else this.sequencer.endStep(this.nextStep);
  }

  startStep() {
    const { position } = this;
    position.moveAfter(position, this.project);
    const isPastSong = position.bar !== null && position.bar > this.songBars;
    if (isPastSong || position.clockStep >= this.stepLimit) {
      this.stop();
      return;
    }
    this.sequencer.startStep(position);
    for (let partIndex = 0; partIndex < DRUM_PART_COUNT; partIndex++) {
      const step = position.partStep(partIndex);
      if (step !== null && position.pattern.parts[partIndex].steps[step]) {
        this.drums.hit(position.patternIndex, partIndex);
      }
    }
  }

  readPosition() {
    const { position, reading } = this;
    reading.isPlaying = this.isPlaying;
    reading.bar = position.bar;
    reading.patternIndex = position.patternIndex;
    reading.step = this.state === 'running' ? position.clockStep % STEPS_PER_BAR : null;
    for (let index = 0; index < SEQUENCER_CHANNEL_COUNT; index++) {
      reading.channelSteps[index] = position.channelStep(index);
    }
    for (let index = 0; index < DRUM_PART_COUNT; index++) {
      reading.partSteps[index] = position.partStep(index);
    }
    return reading;
  }
}
