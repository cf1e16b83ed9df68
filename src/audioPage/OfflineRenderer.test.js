import { decode } from 'base64-arraybuffer';
import sumBy from 'lodash/sumBy.js';
import { blankProject } from '../../test/blankProject.js';
import { createPort } from '../../test/sound/createPort.js';
import { captureDrum } from '../engine/capture.js';
import { INIT_PROGRAM, programFromTemplate } from '../model/program.js';
import { BYTES_PER_FRAME, decodeWav } from '../utils/wav.js';
import { CHUNKS_IN_FLIGHT, OfflineRenderer } from './OfflineRenderer.js';

const TWELVE_SECOND_BOUNCE = {
  type: 'bounce',
  kind: 'patternBounce',
  project: blankProject((draft) => (draft.tempo = 20)),
};

function startJob(message) {
  const port = createPort();
  const renderer = new OfflineRenderer(port);
  const send = (next) => renderer.receive({ ...next, id: 7 });
  send(message);
  return { send, posted: port.posted };
}

test("a capture answers with the engine's samples as a WAV file", () => {
  const recipe = { program: INIT_PROGRAM, note: 60, gateSeconds: 0.1 };

  const { posted } = startJob({ type: 'capture', recipe, tempo: 120 });

  expect([...decodeWav(decode(posted('answer')[0].value))]).toEqual([...captureDrum(recipe, 120)]);
});

test('a silent capture answers with null', () => {
  const program = programFromTemplate({ name: 'Mute', set: { osc1Level: 0, osc2Level: 0 } });
  const recipe = { program, note: 60, gateSeconds: 0.1 };

  const { posted } = startJob({ type: 'capture', recipe, tempo: 120 });

  expect(posted('answer')).toEqual([{ type: 'answer', id: 7, value: null }]);
});

test('a job that throws is refused with the reason', () => {
  const { posted } = startJob({ type: 'capture', recipe: null });

  expect(posted('refusal')).toEqual([{ type: 'refusal', id: 7, reason: expect.any(String) }]);
});

test('a bounce runs only a few chunks ahead of the app', () => {
  const { send, posted } = startJob(TWELVE_SECOND_BOUNCE);

  send({ type: 'chunkTaken' });

  expect(posted('chunk')).toHaveLength(CHUNKS_IN_FLIGHT + 1);
});

test('a bounce answers once, after exactly its length in chunks', () => {
  const { send, posted } = startJob(TWELVE_SECOND_BOUNCE);

  for (let taken = 0; taken < posted('chunk').length; taken++) send({ type: 'chunkTaken' });

  const bytes = sumBy(posted('chunk'), ({ pcmBase64 }) => decode(pcmBase64).byteLength);
  expect(bytes).toBe(12 * 44100 * BYTES_PER_FRAME);
  expect(posted('answer')).toHaveLength(1);
});

test("a bounce's chunks can be joined as base64", () => {
  const texts = startJob(TWELVE_SECOND_BOUNCE)
    .posted('chunk')
    .map(({ pcmBase64 }) => pcmBase64);

  const bytes = Buffer.concat(texts.map((text) => Buffer.from(text, 'base64')));

  expect(texts.join('')).toBe(bytes.toString('base64'));
});

test('a cancelled bounce renders no more', () => {
  const { send, posted } = startJob(TWELVE_SECOND_BOUNCE);

  send({ type: 'cancel' });
  send({ type: 'chunkTaken' });

  expect(posted('chunk')).toHaveLength(CHUNKS_IN_FLIGHT);
});
