import { waitMs } from '../../../test/app/clock.js';
import { mountSound, page, startSound } from '../../../test/sound/startSound.js';

const RECIPE = { note: 36, gateSeconds: 0.1 };

const takesASecond = () => jest.fn(() => new Promise((resolve) => setTimeout(resolve, 1000)));

/** `outcome` is called with the error when the bounce fails, and with nothing when it ends well. */
async function startBounce(options) {
  const sound = await startSound();
  const outcome = jest.fn();
  sound.bounce({ kind: 'songBounce', ...options }).then(outcome, outcome);
  const [{ id }] = page.received('bounce');
  const sendChunk = (pcmBase64 = 'AAAA', progress = 0.5) =>
    page.say({ type: 'chunk', id, pcmBase64, progress });
  return { id, outcome, sendChunk };
}

describe('a capture', () => {
  test('asked for early waits for the page', async () => {
    const sound = await mountSound();
    const capture = sound.capture(RECIPE, 120);

    await page.say({ type: 'ready' });
    await page.say({ type: 'answer', id: page.received('capture')[0].id, value: 'UklGRg==' });

    expect(await capture).toBe('UklGRg==');
  });

  test("fails with the page's reason", async () => {
    const sound = await startSound();
    const failure = sound.capture(RECIPE, 120).catch(({ message }) => message);

    await page.say({ type: 'refusal', id: page.received('capture')[0].id, reason: 'No memory' });

    expect(await failure).toBe('No memory');
  });

  test('fails when the page dies', async () => {
    const sound = await startSound();
    const failure = sound.capture(RECIPE, 120).catch(({ message }) => message);

    await page.die();

    expect(await failure).toBe('The sound engine stopped before it had finished');
  });

  test('fails when no page ever loads', async () => {
    const sound = await mountSound();
    const failure = sound.capture(RECIPE, 120).catch(({ message }) => message);

    await waitMs(30_000);

    expect(await failure).toBe('The sound engine could not start');
  });
});

describe('a bounce', () => {
  test('acknowledges a chunk only once it is written', async () => {
    const { sendChunk } = await startBounce({ onChunk: takesASecond() });
    await sendChunk();
    expect(page.received('chunkTaken')).toHaveLength(0);

    await waitMs(1000);

    expect(page.received('chunkTaken')).toHaveLength(1);
  });

  test('hands over one chunk at a time', async () => {
    const onChunk = takesASecond();
    const { sendChunk } = await startBounce({ onChunk });

    await sendChunk();
    await sendChunk();

    expect(onChunk.mock.calls).toEqual([['AAAA', 0.5]]);
  });

  test('joins the chunks that arrive during a write into the next', async () => {
    const onChunk = takesASecond();
    const { sendChunk } = await startBounce({ onChunk });
    await sendChunk('AAAA', 0.1);
    await sendChunk('BBBB', 0.2);
    await sendChunk('CCCC', 0.3);

    await waitMs(2000);

    expect(onChunk.mock.calls).toEqual([
      ['AAAA', 0.1],
      ['BBBBCCCC', 0.3],
    ]);
    expect(page.received('chunkTaken')).toHaveLength(3);
  });

  test('ends only once its last chunk is written', async () => {
    const { id, outcome, sendChunk } = await startBounce({ onChunk: takesASecond() });
    await sendChunk();
    await page.say({ type: 'answer', id });
    expect(outcome).not.toHaveBeenCalled();

    await waitMs(1000);

    expect(outcome).toHaveBeenCalledWith(undefined);
  });

  test('fails and stops rendering when a write fails', async () => {
    const error = new Error('Disk full');
    const { id, outcome, sendChunk } = await startBounce({ onChunk: () => Promise.reject(error) });

    await sendChunk();

    expect(outcome).toHaveBeenCalledWith(error);
    expect(page.received('cancel')).toEqual([{ type: 'cancel', id }]);
  });

  test('that is cancelled finishes the write under way and starts no other', async () => {
    const controller = new AbortController();
    const onChunk = takesASecond();
    const { outcome, sendChunk } = await startBounce({ onChunk, signal: controller.signal });
    await sendChunk();
    await sendChunk();

    controller.abort();
    await waitMs(500);
    expect(outcome).not.toHaveBeenCalled();
    await waitMs(500);

    expect(outcome).toHaveBeenCalledWith(expect.objectContaining({ name: 'AbortError' }));
    expect(onChunk).toHaveBeenCalledTimes(1);
  });
});
