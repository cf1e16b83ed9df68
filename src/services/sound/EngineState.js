import { listChanges } from '../../utils/changes.js';

/** All that the live engine must know. The app owns it, so a new engine can be given all of it. */
export class EngineState {
  #link;
  #current = { project: null, audition: null, padControls: null, probe: 'signalOut', feeds: [] };
  #sent = {};
  #samples = new Map();
  #isFlushScheduled = false;

  constructor(link) {
    this.#link = link;
  }

  /** All the updates of one frame leave as one message, which holds only what changed. */
  update(fields) {
    this.#current = { ...this.#current, ...fields };
    if (this.#isFlushScheduled) return;
    this.#isFlushScheduled = true;
    requestAnimationFrame(() => {
      this.#isFlushScheduled = false;
      this.flush();
    });
  }

  flush() {
    const changes = listChanges(this.#sent, this.#current);
    this.#sent = this.#current;
    if (changes.length > 0) this.#link.send({ type: 'change', changes });
  }

  setSample(sampleUri, wavBase64) {
    if (wavBase64 === null) this.#samples.delete(sampleUri);
    else this.#samples.set(sampleUri, wavBase64);
    this.#link.send({ type: 'setSample', sampleUri, wavBase64 });
  }

  resend() {
    this.#samples.forEach((wavBase64, sampleUri) => this.setSample(sampleUri, wavBase64));
    this.#sent = {};
    this.flush();
  }
}
