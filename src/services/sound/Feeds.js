import EventEmitter from 'eventemitter3';

/** Hands the engine's readings to their watchers, and says which feeds are worth sending. */
export class Feeds {
  #watchers = new EventEmitter();
  #latest = new Map();
  #onWatchedChange;

  constructor(onWatchedChange) {
    this.#onWatchedChange = onWatchedChange;
  }

  watch(feed, listener) {
    this.#watchers.on(feed, listener);
    this.#onWatchedChange(this.#watchers.eventNames());
    if (this.#latest.has(feed)) listener(this.#latest.get(feed));
    return () => {
      this.#watchers.off(feed, listener);
      if (!this.isWatched(feed)) this.#latest.delete(feed);
      this.#onWatchedChange(this.#watchers.eventNames());
    };
  }

  isWatched(feed) {
    return this.#watchers.listenerCount(feed) > 0;
  }

  /** `readings` holds a value for each feed that changed. */
  deliver(readings) {
    for (const [feed, value] of Object.entries(readings)) {
      if (this.isWatched(feed)) this.#latest.set(feed, value);
      this.#watchers.emit(feed, value);
    }
  }
}
