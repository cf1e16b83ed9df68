import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, screen, waitFor } from '@testing-library/react-native';
import { openProject, PHONE, press, pressEach } from '../../../test/app/renderApp.js';

const LOOP = 'Test - pattern 1 loop';

async function openExport() {
  const app = await openProject({ size: PHONE });
  await press('Export');
  return app;
}

async function startRecording(app) {
  await press('Record');
  await waitFor(() => expect(app.fake.isRecording).toBe(true));
}

test('an empty song cannot be bounced, and the sheet says what to do', async () => {
  await openExport();

  expect(screen.getByLabelText('Bounce song')).toBeDisabled();
  expect(screen.getByText('Arrange at least one bar')).toBeOnTheScreen();
});

test('a bounce is listed with its name, duration and size', async () => {
  await openExport();

  await press('Bounce pattern');

  expect(await screen.findByText(LOOP)).toBeOnTheScreen();
  expect(screen.getByText('1.0 s · 177 kB')).toBeOnTheScreen();
});

test('a tail is included only once it is switched on', async () => {
  const { fake } = await openExport();

  await pressEach('Bounce pattern', 'Include tail', 'Bounce pattern');

  await waitFor(() => expect(fake.bounces.map((job) => job.includeTail)).toEqual([false, true]));
});

test('Cancel beside the progress bar ends a bounce', async () => {
  const { parts } = await openExport();
  parts.sound.bounce = ({ signal }) =>
    new Promise((_, reject) => signal.addEventListener('abort', reject));
  await press('Bounce pattern');
  await screen.findByRole('progressbar');

  await press('Cancel');

  expect(await screen.findByLabelText('Bounce pattern')).toBeEnabled();
  expect(screen.getByText('No exports yet')).toBeOnTheScreen();
});

test('a bounce that ends after the sheet was closed says where it is', async () => {
  const { parts } = await openExport();
  const { bounce } = parts.sound;
  let finish;
  const mayFinish = new Promise((resolve) => (finish = resolve));
  parts.sound.bounce = (job) => mayFinish.then(() => bounce(job));
  await press('Bounce pattern');
  await press('Close');

  await act(finish);

  expect(await screen.findByText(`Find “${LOOP}” under Export.`)).toBeOnTheScreen();
});

test('a full device says "Not enough storage"', async () => {
  const { parts } = await openExport();
  parts.files.freeBytes = async () => 49_000_000;

  await press('Bounce pattern');

  expect(await screen.findByText('Not enough storage')).toBeOnTheScreen();
});

test('closing the sheet stops the export that is playing', async () => {
  const { services } = await openExport();
  await press('Bounce pattern');
  await press(`Play ${LOOP}`);
  await screen.findByLabelText(`Stop ${LOOP}`);

  await press('Close');

  expect(services.mixdowns.player.status.getState().playingId).toBeNull();
});

test('an export is deleted only after a confirmation', async () => {
  await openExport();
  await press('Bounce pattern');

  await press(`Delete ${LOOP}`);
  expect(screen.getByText(LOOP)).toBeOnTheScreen();
  await press('Delete');

  expect(await screen.findByText('No exports yet')).toBeOnTheScreen();
});

test('a list that could not be read offers Retry', async () => {
  const { services } = await openExport();
  AsyncStorage.getAllKeys.mockRejectedValueOnce(new Error('Storage is busy'));
  await act(services.mixdowns.retryLoad);

  await press('Retry');

  expect(await screen.findByText('No exports yet')).toBeOnTheScreen();
});

test('Record live closes the sheet, so that the instrument can be played', async () => {
  await openExport();

  await press('Record live');

  expect(await screen.findByLabelText('Stop recording')).toBeOnTheScreen();
  expect(screen.queryByLabelText('Bounce song')).toBeNull();
});

test('the record button shows how long the take is', async () => {
  const app = await openProject({ size: PHONE });
  await startRecording(app);

  for (let quarter = 0; quarter < 8; quarter++) await act(app.fake.recordChunk);

  expect(await screen.findByText('0:02')).toBeOnTheScreen();
});

test('an interrupted take says where it was kept', async () => {
  const app = await openProject({ size: PHONE });
  await startRecording(app);

  await act(app.fake.interrupt);

  expect(await screen.findByText('Find “Test - live take” under Export.')).toBeOnTheScreen();
});

test('leaving the project finishes its take', async () => {
  await startRecording(await openProject({ size: PHONE }));

  await press('Go back to projects');

  expect(await screen.findByText('Recording saved')).toBeOnTheScreen();
});

test('Save to Files waits until a take is finished', async () => {
  const app = await openExport();
  await press('Bounce pattern');

  await startRecording(app);

  expect(await screen.findByLabelText('Save to Files')).toBeDisabled();
});
