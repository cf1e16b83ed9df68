/** Work that the page answers later: a capture or a bounce. */
export class Requests {
  #link;
  #open = new Map();
  #lastId = 0;

  constructor(link) {
    this.#link = link;
    link.on('chunk', (chunk) => this.#takeChunk(chunk));
    link.on('answer', ({ id, value }) => this.#inTurn(id, ({ resolve }) => resolve(value)));
    link.on('refusal', ({ id, reason }) => this.#open.get(id)?.reject(new Error(reason)));
    link.on('gone', () => this.rejectAll('The sound engine stopped before it had finished'));
  }

  /** Settles only once the last call of `onChunk` has, so that the caller may close its file. */
  async ask(message, { signal, onChunk } = {}) {
    if (signal?.aborted) throw cancellation();
    const id = ++this.#lastId;
    const request = { onChunk, waitingChunks: [], turn: Promise.resolve() };
    const answer = new Promise((resolve, reject) => Object.assign(request, { resolve, reject }));
    const cancel = () => request.reject(cancellation());
    signal?.addEventListener('abort', cancel);
    this.#open.set(id, request);
    this.#link.sendWhenReady({ ...message, id });
    try {
      return await answer;
    } catch (error) {
      this.#link.withdraw((waiting) => waiting.id === id);
      this.#link.send({ type: 'cancel', id });
      throw error;
    } finally {
      signal?.removeEventListener('abort', cancel);
      this.#open.delete(id);
      await request.turn;
    }
  }

  rejectAll(reason) {
    this.#open.forEach(({ reject }) => reject(new Error(reason)));
  }

  // One hand-over waits for the last, because Android may reorder parallel writes to a file.
  #inTurn(id, step) {
    const request = this.#open.get(id);
    if (!request) return;
    request.turn = request.turn
      .then(() => this.#open.has(id) && step(request))
      .catch(request.reject);
  }

  #takeChunk(chunk) {
    this.#open.get(chunk.id)?.waitingChunks.push(chunk);
    this.#inTurn(chunk.id, (request) => this.#handOver(request));
  }

  // All that arrived during one write goes into the next, so that a busy app can catch up.
  async #handOver({ waitingChunks, onChunk }) {
    const chunks = waitingChunks.splice(0);
    if (chunks.length === 0) return;
    await onChunk(chunks.map(({ pcmBase64 }) => pcmBase64).join(''), chunks.at(-1).progress);
    for (const { id } of chunks) this.#link.send({ type: 'chunkTaken', id });
  }
}

export const cancellation = () => Object.assign(new Error('Cancelled'), { name: 'AbortError' });
