import times from 'lodash/times.js';
import { PROJECT, settle, startServices } from '../../../test/app/startServices.js';
import { wavHeader } from '../../utils/wav.js';

let app;
beforeEach(async () => {
  app = await startServices();
});

/** Half a second into a take. The fake engine adds a last quarter when the take stops. */
async function startTake() {
  const outcome = app.mixdowns.recorder.record(PROJECT);
  await settle();
  times(2, app.fake.recordChunk);
  await settle();
  return { outcome };
}

test('a take holds all the audio up to the last chunk', async () => {
  const { outcome } = await startTake();

  app.mixdowns.recorder.stop();

  expect((await outcome).audioExport).toMatchObject({ kind: 'liveRecording', durationSec: 0.75 });
});

test('an interruption finishes the take and keeps it', async () => {
  const { outcome } = await startTake();

  app.fake.interrupt();

  expect(await outcome).toMatchObject({
    endedBy: 'interruption',
    audioExport: { durationSec: 0.75 },
  });
});

test('a take that reaches the storage floor is finished and kept', async () => {
  const { outcome } = await startTake();

  app.parts.files.freeBytes = async () => 50_100_000;
  app.fake.recordChunk();

  expect(await outcome).toMatchObject({ endedBy: 'storageFloor', audioExport: { durationSec: 1 } });
});

test('a failed write ends the take with what came before it', async () => {
  const { outcome } = await startTake();

  jest.spyOn(app.parts.files, 'appendBase64').mockRejectedValueOnce(new Error('Disk error'));
  app.fake.recordChunk();

  expect(await outcome).toMatchObject({ detail: 'Disk error', audioExport: { durationSec: 0.5 } });
});

test('a chunk waits for the write before it', async () => {
  await startTake();
  const append = jest.spyOn(app.parts.files, 'appendBase64').mockReturnValue(new Promise(() => {}));

  times(3, app.fake.recordChunk);
  await settle();

  expect(append).toHaveBeenCalledTimes(1);
});

test('a take ends by itself at exactly 60 minutes', async () => {
  const { files, sound } = app.parts;
  let sizeBytes = 44;
  files.appendBase64 = async (_path, text) => (sizeBytes += Buffer.byteLength(text, 'base64'));
  files.size = async () => sizeBytes;
  const sevenSeconds = Buffer.alloc(7 * 176_400 + 4).toString('base64');
  sound.startRecording = (onChunk) => times(520, () => onChunk(sevenSeconds));

  const outcome = await app.mixdowns.recorder.record(PROJECT);

  expect(outcome).toMatchObject({ endedBy: 'timeLimit', audioExport: { durationSec: 3600 } });
});

test('a take is refused with under 50 MB free', async () => {
  app.parts.files.freeBytes = async () => 49_000_000;

  await expect(app.mixdowns.recorder.record(PROJECT)).rejects.toThrow('Not enough storage');
});

test('a take that cannot start leaves no file', async () => {
  app.parts.sound.startRecording = () => {
    throw new Error('There is no sound to record');
  };

  await expect(app.mixdowns.recorder.record(PROJECT)).rejects.toThrow('no sound to record');
  expect(await app.exportedFiles()).toEqual([]);
});

test('deleting a project while its take is being finished leaves nothing', async () => {
  const { outcome } = await startTake();
  app.mixdowns.recorder.stop();

  await Promise.all([app.projects.remove(PROJECT.id), outcome]);

  const { mixdowns, exportedFiles } = await app.relaunch();
  expect([mixdowns.records.all(), await exportedFiles()]).toEqual([[], []]);
});

test('a take that cannot be finished says that its audio is kept', async () => {
  const { outcome } = await startTake();
  jest.spyOn(app.parts.files, 'overwriteStart').mockRejectedValueOnce(new Error('Disk error'));

  app.mixdowns.recorder.stop();

  await expect(outcome).rejects.toThrow(/take is kept.*Disk error/);
});

test('a take cut off by a kill is repaired and listed at the next launch', async () => {
  await startTake();

  const [repaired] = (await app.relaunch()).mixdowns.records.all();

  expect(repaired).toMatchObject({ isFinished: true, durationSec: 0.5 });
  expect((await app.parts.files.readBytes(repaired.fileUri)).slice(0, 44)).toEqual(
    wavHeader(88_200)
  );
});

test('a take that cannot be repaired is reported, and holds up nothing else', async () => {
  await startTake();
  jest.spyOn(app.parts.files, 'overwriteStart').mockRejectedValueOnce(new Error('Disk error'));

  const { loading, records } = (await app.relaunch()).mixdowns;

  expect(records.store.getState().problemByProjectId).toEqual({ [PROJECT.id]: 'Disk error' });
  expect(loading.getState().isLoaded).toBe(true);
});

test('a take killed before any audio came is gone at the next launch', async () => {
  app.mixdowns.recorder.record(PROJECT);
  await settle();

  const { mixdowns, exportedFiles } = await app.relaunch();

  expect([mixdowns.records.all(), await exportedFiles()]).toEqual([[], []]);
});
