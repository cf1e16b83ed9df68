import EventEmitter from 'eventemitter3';
import { AppState } from 'react-native';

const START_LIMIT_SECONDS = 8;
const FROZEN_CLOCK_SECONDS = 3;
// The worklet beats twice a second. Sound that fails again within this many beats has not recovered.
const BEATS_TO_RECOVER = 10;
const REPAIRS_BEFORE_FAILING = 2;

/**
 * Keeps the sound running, and says in `status` whether it is. Emits 'opened' when a new engine
 * needs the app's state, 'interrupted' when the system takes the sound away, 'lost' when the engine
 * is given up, and 'failed' when no repair has helped.
 */
export class Supervisor extends EventEmitter {
  #link;
  #status;
  #hasLargeBuffer = false;
  #isSoundExpected = false;
  #isHeldBySystem = false;
  #isInBackground = false;
  #quietSeconds = 0;
  #beats = 0;
  #repairs = 0;

  constructor(link, status) {
    super();
    this.#link = link;
    this.#status = status;
    link.on('ready', () => this.#openOutput());
    link.on('heartbeat', () => this.#handleHeartbeat());
    link.on('outputState', (outputState) => this.#handleOutputState(outputState));
    link.on('outputFailed', ({ reason }) => this.#repair(reason));
    link.on('died', () => {
      link.disconnect();
      this.#repair('The system closed the sound engine');
    });
  }

  /** Starts watching, and returns the function that stops it. */
  start() {
    const timer = setInterval(() => this.#countQuietSecond(), 1000);
    const appState = AppState.addEventListener('change', (state) => {
      if (state === 'background') this.#handleBackground();
      if (state === 'active') this.#handleForeground();
    });
    return () => {
      clearInterval(timer);
      appState.remove();
    };
  }

  /** A clock that stands is no fault until the engine is first needed: it may wait for a touch. */
  expectSound() {
    this.#isSoundExpected = true;
  }

  /** Someone is playing, so an interruption is no excuse any more. iOS may never report its end. */
  insistOnSound() {
    this.expectSound();
    this.#isHeldBySystem = false;
  }

  retry() {
    this.#repairs = 0;
    this.#giveUpEngine('starting');
    this.#link.replacePage();
  }

  retryIfFailed() {
    if (this.#status.getState().state === 'failed') this.retry();
  }

  setLargeBuffer(isOn) {
    if (isOn === this.#hasLargeBuffer) return;
    this.#hasLargeBuffer = isOn;
    if (!this.#link.isReady) return;
    this.#giveUpEngine('starting');
    this.#openOutput();
  }

  #openOutput() {
    this.#quietSeconds = 0;
    this.#link.send({ type: 'openOutput', hasLargeBuffer: this.#hasLargeBuffer });
    if (this.#isInBackground) this.#link.send({ type: 'setAsleep', isAsleep: true });
    this.emit('opened');
  }

  #giveUpEngine(state, failure = null) {
    this.#quietSeconds = 0;
    this.#beats = 0;
    this.#status.setState({ state, failure });
    this.emit('lost');
  }

  #handleHeartbeat() {
    this.#quietSeconds = 0;
    if (++this.#beats === BEATS_TO_RECOVER) this.#repairs = 0;
    if (this.#status.getState().state === 'running') return;
    this.#status.setState({ state: 'running', failure: null });
  }

  #handleOutputState({ isInterrupted }) {
    this.#isHeldBySystem = isInterrupted;
    if (isInterrupted) this.emit('interrupted');
  }

  #handleBackground() {
    this.#isInBackground = true;
    this.emit('interrupted');
    this.#link.send({ type: 'setAsleep', isAsleep: true });
  }

  #handleForeground() {
    this.#isInBackground = false;
    this.#isHeldBySystem = false;
    this.#quietSeconds = 0;
    this.#link.send({ type: 'setAsleep', isAsleep: false });
    this.retryIfFailed();
  }

  // Ticks are counted, not the wall clock, so that a stall of the app is not blamed on the page.
  #countQuietSecond() {
    const { state } = this.#status.getState();
    const isExcused = !this.#isSoundExpected || this.#isHeldBySystem || this.#isInBackground;
    if (isExcused || state === 'failed') return;
    const limit = state === 'running' ? FROZEN_CLOCK_SECONDS : START_LIMIT_SECONDS;
    if (++this.#quietSeconds >= limit) this.#repair('The audio output is not responding');
  }

  // A new output is tried before a new page, because it spares a bounce that is under way.
  #repair(reason) {
    if (++this.#repairs > REPAIRS_BEFORE_FAILING) {
      this.#giveUpEngine('failed', reason);
      this.emit('failed');
      return;
    }
    this.#giveUpEngine('starting');
    if (this.#repairs === 1 && this.#link.isReady) this.#openOutput();
    else this.#link.replacePage();
  }
}
