const REPORTS_PER_SECOND = 30;

/** Posts the engine's watched readings. Sifting them is left to the page, off the audio thread. */
export class FeedReporter {
  #engine;
  #port;
  #framesPerReport;
  #framesSinceReport = 0;
  #watched = [];
  #report = {
    type: 'readings',
    hasNewWatchers: false,
    readings: { position: null, meter: null, lights: null, scope: null },
  };

  constructor(engine, sampleRate, port) {
    this.#engine = engine;
    this.#port = port;
    this.#framesPerReport = Math.ceil(sampleRate / REPORTS_PER_SECOND);
  }

  setWatched(feeds) {
    this.#watched = feeds;
    this.#report.hasNewWatchers = true;
  }

  advance(frames) {
    if (this.#watched.length === 0) return;
    this.#framesSinceReport += frames;
    if (this.#framesSinceReport < this.#framesPerReport) return;
    this.#framesSinceReport = 0;
    this.#post();
  }

  #post() {
    const { readings } = this.#report;
    readings.position = this.#watched.includes('position') ? this.#engine.readPosition() : null;
    readings.meter = this.#watched.includes('meter') ? this.#engine.readMeter() : null;
    readings.lights = this.#watched.includes('lights') ? this.#engine.readLights() : null;
    readings.scope = this.#watched.includes('scope') ? this.#engine.readScope() : null;
    this.#port.postMessage(this.#report);
    this.#report.hasNewWatchers = false;
  }
}
