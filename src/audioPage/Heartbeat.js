const BEATS_PER_SECOND = 2;

/**
 * Tells the app that the audio clock is moving and, when asked, what share of the time goes into
 * rendering. A worklet's only clock counts whole milliseconds, whose errors average out over a beat.
 */
export class Heartbeat {
  isMeasuringLoad = false;
  #port;
  #framesPerBeat;
  #framesToBeat = 0;
  #isBeatMeasured = false;
  #blockStartMs = 0;
  #busyMs = 0;
  #beat = { type: 'heartbeat', load: null };

  constructor(sampleRate, port) {
    this.#port = port;
    this.#framesPerBeat = Math.round(sampleRate / BEATS_PER_SECOND);
  }

  startBlock() {
    if (this.#isBeatMeasured) this.#blockStartMs = Date.now();
  }

  endBlock(frames) {
    if (this.#isBeatMeasured) this.#busyMs += Date.now() - this.#blockStartMs;
    this.#framesToBeat -= frames;
    if (this.#framesToBeat > 0) return;

    this.#beat.load = this.#isBeatMeasured ? (this.#busyMs * BEATS_PER_SECOND) / 1000 : null;
    this.#port.postMessage(this.#beat);
    this.#framesToBeat += this.#framesPerBeat;
    this.#isBeatMeasured = this.isMeasuringLoad;
    this.#busyMs = 0;
  }
}
