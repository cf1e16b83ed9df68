import AsyncStorage from '@react-native-async-storage/async-storage';
import { PROJECT, startServices } from '../../../test/app/startServices.js';
import { keysStartingWith } from '../rowKeys.js';

let app;
beforeEach(async () => {
  app = await startServices();
});

const exportKeys = () => keysStartingWith('export:');

test('an export is still there after a restart', async () => {
  const audioExport = await app.bounce();

  expect((await app.relaunch()).mixdowns.records.all()).toEqual([audioExport]);
});

test('deleting an export removes its file and its record', async () => {
  await app.mixdowns.remove(await app.bounce());

  expect([await app.exportedFiles(), await exportKeys()]).toEqual([[], []]);
});

test("deleting a project removes its exports and leaves another project's", async () => {
  await app.bounce();
  const other = await app.bounce({ project: { ...PROJECT, id: 'other' } });

  await app.projects.remove(PROJECT.id);

  expect(await app.exportedFiles()).toEqual([]);
  expect((await app.relaunch()).mixdowns.records.all()).toEqual([other]);
});

test('deleting a project cancels its bounce', async () => {
  const bouncing = app.bounce();

  await app.projects.remove(PROJECT.id);

  expect([await bouncing, await exportKeys()]).toEqual([null, []]);
});

test('a record from a newer version is reported and left as it is', async () => {
  const key = `export:${PROJECT.id}:later`;
  await AsyncStorage.setItem(key, '{"formatVersion":2}');

  const { problemByProjectId } = (await app.relaunch()).mixdowns.records.store.getState();

  expect(problemByProjectId[PROJECT.id]).toMatch(/newer Jackfield/);
  expect(await AsyncStorage.getItem(key)).toBe('{"formatVersion":2}');
});

test('any project name is handed to the file manager as a valid file name', async () => {
  const audioExport = await app.bounce({ project: { ...PROJECT, name: '../AC/DC?' } });

  await app.mixdowns.saveToFiles(audioExport);

  expect(app.parts.handover.saveToFiles).toHaveBeenCalledWith({
    path: audioExport.fileUri,
    name: 'AC DC - pattern 1 loop.wav',
    mimeType: 'audio/wav',
  });
});
