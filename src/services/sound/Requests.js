/** Work that the page answers later: a capture or a bounce. */
export class Requests {
  #link;
  #open = new Map();
  #lastId = 0;

  constructor(link) {
    this.#link = link;
    link.on('chunk', (chunk) => this.#inTurn(chunk.id, () => this.#handOver(chunk)));
    link.on('answer', ({ id, value }) => this.#inTurn(id, ({ resolve }) => resolve(value)));
    link.on('refusal', ({ id, reason }) => this.#open.get(id)?.reject(new Error(reason)));
    link.on('gone', () => this.rejectAll('The sound engine stopped before it had finished'));
  }

  /** Settles only once the last call of `onChunk` has, so that the caller may close its file. */
  async ask(message, { signal, onChunk } = {}) {
    if (signal?.aborted) throw cancellation();
    const id = ++this.#lastId;
    const request = { onChunk, turn: Promise.resolve() };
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

  // Chunks are handed over one at a time, because Android may reorder parallel writes to a file.
  #inTurn(id, step) {
    const request = this.#open.get(id);
    if (!request) return;
    request.turn = request.turn
      .then(() => this.#open.has(id) && step(request))
      .catch(request.reject);
  }

  async #handOver({ id, pcmBase64, progress }) {
    await this.#open.get(id).onChunk(pcmBase64, progress);
    this.#link.send({ type: 'chunkTaken', id });
  }
}

export const cancellation = () => Object.assign(new Error('Cancelled'), { name: 'AbortError' });
