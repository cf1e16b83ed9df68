import AsyncStorage from '@react-native-async-storage/async-storage';
import { startServices } from '../../../test/app/startServices.js';
import { storeProjectWithSample } from '../../../test/app/storedProjects.js';
import { blankProject } from '../../../test/blankProject.js';
import FORMAT_1_ROW from '../../../test/fixtures/project-format-1.json';
import { newSampleUri } from '../../model/samples.js';
import { readProject, readSummaries } from './projectRows.js';

let files, projects, project, sampleUri;
beforeEach(async () => {
  jest.useFakeTimers();
  const stored = await storeProjectWithSample();
  ({ project, sampleUri } = stored);
  ({ files } = stored.parts);
  ({ projects } = await startServices(stored.parts));
});
afterEach(() => jest.useRealTimers());

test('a project stored in format 1 opens whole', async () => {
  const { formatVersion, ...storedProject } = FORMAT_1_ROW;
  await AsyncStorage.setItem(`project:${storedProject.id}`, JSON.stringify(FORMAT_1_ROW));

  expect(await projects.open(storedProject.id)).toEqual(storedProject);
});

test('a sample stays on disk until the edit that dropped it has been saved', async () => {
  const withoutSample = blankProject();
  AsyncStorage.multiSet.mockRejectedValueOnce(new Error('Disk is full'));
  projects.saveSoon(withoutSample);
  await projects.close(project.id);

  await projects.open(project.id);

  expect(await files.exists(sampleUri)).toBe(true);
});

test('a project opens even if its unused samples cannot be deleted', async () => {
  jest.spyOn(console, 'warn').mockImplementationOnce(() => {});
  jest.spyOn(files, 'list').mockRejectedValue(new Error('Disk error'));

  expect(await projects.open(project.id)).toEqual(project);
});

test('samples that belong to no project are deleted when the list loads', async () => {
  const ownerlessUri = newSampleUri('half-made', 'kick');
  await files.copy(sampleUri, ownerlessUri);

  await projects.loadList();

  expect([await files.exists(ownerlessUri), await files.exists(sampleUri)]).toEqual([false, true]);
});

test('a value that could not be opened again does not replace the last good copy', async () => {
  projects.saveSoon({ ...project, swing: NaN });

  await projects.saveNow();

  expect(await readProject(project.id)).toEqual(project);
});

test('a project whose files could not be deleted stays listed, to be deleted again', async () => {
  jest.spyOn(files, 'removeFolder').mockRejectedValue(new Error('Disk error'));

  await expect(projects.remove(project.id)).rejects.toThrow('Disk error');

  expect(await readSummaries()).toMatchObject([{ id: project.id }]);
});
