import { INIT_PROGRAM } from '../../src/model/program.js';
import { decodeWav } from '../../src/utils/wav.js';
import { BUSY_SONG } from '../audio/busySong.js';
import { SAMPLES } from '../audio/compose.js';
import { centsBetween } from '../audio/measure.js';
import { toPcm } from '../audio/rig.js';
import { fundamental } from '../audio/spectrum.js';
import { blankProject } from '../blankProject.js';
import { expect, test } from './app.js';
import { bytesOf, openBarePage } from './barePage.js';
import { listen, startListening } from './listen.js';

const NOTE_A4 = 69;
const BUSY_SONG_SECONDS = (2 * 4 * 60) / BUSY_SONG.tempo;
// Well above the one step by which 32-bit and 64-bit samples may round differently.
const AUDIBLE_STEPS = 500;

const centsFromA4 = (samples, rate) =>
  Math.abs(centsBetween(fundamental(samples, rate, 440).hz, 440));

const fromFirstSound = (pcm) => pcm.subarray(pcm.findIndex((x) => Math.abs(x) > AUDIBLE_STEPS));

/** In steps of a 16-bit sample, over the length of `pcm`. */
function largestDifference(pcm, heard) {
  const heardPcm = fromFirstSound(toPcm(heard));
  return fromFirstSound(pcm).reduce((most, x, at) => Math.max(most, Math.abs(x - heardPcm[at])), 0);
}

test.describe('the audio page', { tag: '@tablet' }, () => {
  for (const [platform, target] of Object.entries({ iOS: 'window', Android: 'document' })) {
    test(`plays a key in tune when spoken to as on ${platform}`, async ({ page }) => {
      const { send } = await openBarePage(page, { project: blankProject(), target });

      await send({ type: 'noteOn', player: 'keyboard', note: NOTE_A4, velocity: 1 });
      const { left, rate } = await listen(page, 1);

      expect(centsFromA4(left, rate)).toBeLessThan(1);
    });
  }

  test('captures a note as a WAV file with no project open', async ({ page }) => {
    const { ask } = await openBarePage(page, { project: null });
    const recipe = { program: INIT_PROGRAM, note: NOTE_A4, gateSeconds: 1 };

    const { value } = await ask({ type: 'capture', id: 1, recipe, tempo: 120 }, 'answer');

    const left = decodeWav(bytesOf(value)).filter((_, at) => at % 2 === 0);
    expect(centsFromA4(left, 44100)).toBeLessThan(1);
  });

  test('bounces the samples that it plays', async ({ page }) => {
    const bare = await openBarePage(page, { project: BUSY_SONG, samples: SAMPLES });
    const chunks = [];
    bare.messages.on('chunk', ({ pcmBase64 }) => chunks.push(pcmBase64));
    const ear = await startListening(page);
    await bare.send({ type: 'play' });
    const heard = await ear.stop(BUSY_SONG_SECONDS + 0.5);

    await bare.send({ type: 'bounce', id: 1, project: BUSY_SONG, kind: 'songBounce' });
    await bare.send({ type: 'chunkTaken', id: 1 });
    await bare.ask({ type: 'chunkTaken', id: 1 }, 'answer');

    const bounced = new Int16Array(bytesOf(...chunks));
    expect(bounced.length / 2).toBe(Math.round(BUSY_SONG_SECONDS * 44100));
    expect(largestDifference(bounced, heard)).toBeLessThanOrEqual(1);
  });

  test('records the samples that it plays', async ({ page }) => {
    const bare = await openBarePage(page, { project: BUSY_SONG, samples: SAMPLES });
    const chunks = [];
    bare.messages.on('recorded', (chunk) => chunks.push(chunk));
    const ear = await startListening(page);

    await bare.send({ type: 'startRecording', takeNumber: 1 });
    await bare.send({ type: 'play' });
    await expect.poll(() => chunks.length).toBeGreaterThan(4);
    await bare.send({ type: 'stopRecording' });
    await expect.poll(() => chunks.at(-1).isLast).toBe(true);

    const recorded = new Int16Array(bytesOf(...chunks.map(({ pcmBase64 }) => pcmBase64)));
    expect(largestDifference(recorded, await ear.stop(0.2))).toBe(0);
  });
});
