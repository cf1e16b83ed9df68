import EventEmitter from 'eventemitter3';
import { createStore } from 'zustand/vanilla';

/**
 * The line to the audio page. Each message from the page is emitted under its type, and 'gone' is
 * emitted when a page that was ready is given up.
 */
export class PageLink extends EventEmitter {
  /** Each page number gets a view of its own, because a dead web view cannot be used again. */
  mounted = createStore(() => ({ pageNumber: 1 }));
  isReady = false;
  #view = null;
  #waiting = [];

  attach = (view) => {
    this.#view = view;
  };

  /** Pages that were replaced are not heard. iOS reports a view that it unmounts as a dead one. */
  receive(pageNumber, message) {
    if (pageNumber !== this.mounted.getState().pageNumber) return;
    if (message.type !== 'ready') this.emit(message.type, message);
    // A page that says so twice was reloaded, and has lost all that it held.
    else if (this.isReady) this.emit('died');
    else this.#handleReady();
  }

  /** Sends now or never: for what would be stale, or is sent again anyway, once a page is ready. */
  send(message) {
    if (this.isReady) this.#view?.postMessage(JSON.stringify(message));
  }

  sendWhenReady(message) {
    if (this.isReady) this.send(message);
    else this.#waiting.push(message);
  }

  /** Takes back the waiting messages that `isUnwanted` picks. */
  withdraw(isUnwanted) {
    this.#waiting = this.#waiting.filter((message) => !isUnwanted(message));
  }

  disconnect() {
    if (!this.isReady) return;
    this.isReady = false;
    this.emit('gone');
  }

  replacePage() {
    this.disconnect();
    this.mounted.setState(({ pageNumber }) => ({ pageNumber: pageNumber + 1 }));
  }

  #handleReady() {
    this.isReady = true;
    this.emit('ready');
    for (const message of this.#waiting.splice(0)) this.send(message);
  }
}
