/** The app's end of a live recording. The worklet marks each chunk with the number of its take. */
export class Recording {
  #link;
  #take = null;
  #lastTakeNumber = 0;

  constructor(link) {
    this.#link = link;
    link.on('recorded', ({ takeNumber, pcmBase64, isLast }) => {
      if (takeNumber !== this.#take?.number) return;
      if (pcmBase64) this.#take.onChunk(pcmBase64);
      if (isLast) this.end();
    });
  }

  start(onChunk) {
    if (this.#take) throw new Error('A recording is already running');
    const take = { number: ++this.#lastTakeNumber, onChunk };
    take.ended = new Promise((resolve) => (take.resolve = resolve));
    this.#take = take;
    this.#link.sendWhenReady({ type: 'startRecording', takeNumber: take.number });
  }

  /** Resolves after the last chunk was handed over. */
  async stop() {
    if (!this.#take) return;
    const { ended } = this.#take;
    if (this.#link.isReady) this.#link.send({ type: 'stopRecording' });
    else this.end();
    await ended;
  }

  /** Ends the take with what has arrived so far. */
  end() {
    this.#link.withdraw(({ type }) => type === 'startRecording');
    this.#take?.resolve();
    this.#take = null;
  }
}
