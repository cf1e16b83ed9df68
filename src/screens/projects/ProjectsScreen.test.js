import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen } from '@testing-library/react-native';
import { press, startApp, typeInto } from '../../../test/app/renderApp.js';
import { storeProject, storeProjectWithSample } from '../../../test/app/storedProjects.js';
import { formatDateTime } from '../../utils/dates.js';

const listedNames = async () =>
  (await screen.findAllByLabelText(/^Open /)).map(({ props }) => props['aria-label']);

async function typeName(name) {
  await press('Rename Test');
  await typeInto('Name', name);
}

test('a fresh install has no projects yet', async () => {
  await startApp();

  expect(await screen.findByText('No projects yet')).toBeOnTheScreen();
});

test('a project is listed with the date it was modified', async () => {
  const { updatedAt } = await storeProject();

  await startApp();

  expect(await screen.findByText(`Modified ${formatDateTime(updatedAt)}`)).toBeOnTheScreen();
});

test('the latest project is listed first', async () => {
  await storeProject({ id: 'a', name: 'Older', updatedAt: '2027-01-01T10:00:00.000Z' });
  await storeProject({ id: 'b', name: 'Newer', updatedAt: '2027-01-02T10:00:00.000Z' });

  await startApp();

  expect(await listedNames()).toEqual(['Open Newer', 'Open Older']);
});

test('storage that cannot be read offers Retry', async () => {
  await storeProject();
  const refuse = () => Promise.reject(new Error('The database is locked'));
  await AsyncStorage.getAllKeys.withImplementation(refuse, startApp);

  await press('Retry');

  expect(await listedNames()).toEqual(['Open Test']);
});

describe('renaming', () => {
  test('shows the new name, without its stray spaces', async () => {
    await storeProject();
    await startApp();
    await typeName('  Night drive ');

    await press('Rename');

    expect(await screen.findByLabelText('Open Night drive')).toBeOnTheScreen();
  });

  test.each([
    ['', 'Enter a name.'],
    ['a'.repeat(61), 'Use 60 characters at most.'],
  ])('refuses "%s" and says why', async (name, message) => {
    await storeProject();
    await startApp();

    await typeName(name);

    expect(screen.getByText(message)).toBeOnTheScreen();
    expect(screen.getByLabelText('Rename')).toBeDisabled();
  });
});

test('a duplicate keeps its samples when the original is deleted', async () => {
  const { parts } = await storeProjectWithSample();
  const { fake } = await startApp({ parts });
  await press('Duplicate Test');
  await screen.findByLabelText('Open Test copy');
  await press('Delete Test');
  await press('Delete');

  await press('Open Test copy');

  await screen.findByLabelText('Play');
  expect([...fake.samples.keys()]).toEqual([fake.project.patterns[0].parts[0].sampleUri]);
});

describe('deleting', () => {
  test('can be cancelled', async () => {
    await storeProject();
    await startApp();
    await press('Delete Test');

    await press('Cancel');

    expect(await listedNames()).toEqual(['Open Test']);
  });

  test('leaves no row and no file of the project', async () => {
    const { parts, project, sampleUri } = await storeProjectWithSample();
    await startApp({ parts });
    await press('Delete Test');

    await press('Delete');

    await screen.findByText('No projects yet');
    expect((await AsyncStorage.getAllKeys()).join()).not.toContain(project.id);
    expect(await parts.files.exists(sampleUri)).toBe(false);
  });
});

test('opening a project sweeps the sample files that no part plays', async () => {
  const { parts, sampleUri } = await storeProjectWithSample();
  const strayUri = sampleUri.replace('kick', 'stray');
  await parts.files.copy(sampleUri, strayUri);
  await startApp({ parts });

  await press('Open Test');

  await screen.findByLabelText('Play');
  expect(await parts.files.exists(strayUri)).toBe(false);
  expect(await parts.files.exists(sampleUri)).toBe(true);
});
