import { expectCall, LOGIN, platformPerTest } from '../../../test/app/platformPerTest.js';
import { startServices } from '../../../test/app/startServices.js';

const DETAILS = { title: 'Drone', description: 'Two filters', visibility: 'public' };

let platform, app, id;
platformPerTest(async (started, parts) => {
  platform = started;
  app = await startServices(parts);
  ({ id } = await app.bounce());
  await app.publishing.account.signIn(LOGIN);
});

const upload = () => app.publishing.uploader.upload(id, DETAILS);
const record = () => app.mixdowns.records.get(id);

async function startStalledUpload() {
  platform.answer = 'stall';
  const ended = upload();
  await expectCall(platform, 'POST /songs');
  return { ended };
}

test('an upload sends the whole file with its details', async () => {
  await upload();

  expect(platform.songs).toMatchObject([{ ...DETAILS, sizeBytes: record().sizeBytes }]);
});

test('a published export keeps its link across a restart', async () => {
  await upload();

  app = await app.relaunch();

  expect(record()).toMatchObject({ publishState: 'published', remoteUrl: platform.songs[0].url });
});

test('a lost connection fails the upload with the reason', async () => {
  const { ended } = await startStalledUpload();

  await platform.stop();
  await ended;

  expect(record()).toMatchObject({
    publishState: 'failed',
    errorMessage: expect.stringMatching(/Cannot reach/),
  });
});

test('an upload cut off by a kill is failed at the next launch, with what was typed', async () => {
  await startStalledUpload();

  app = await app.relaunch();

  expect(record()).toMatchObject({ publishState: 'failed', songDetails: DETAILS });
});

test('an export whose file is missing fails with that reason', async () => {
  await app.parts.files.remove(record().fileUri);

  await upload();

  expect(record().errorMessage).toBe("This export's file is missing.");
});

test('a cancelled upload is not a failure', async () => {
  const { ended } = await startStalledUpload();

  app.publishing.uploader.cancel(id);
  await ended;

  expect(record()).toMatchObject({ publishState: 'none', errorMessage: null });
});

test('deleting an export ends its upload and does not bring its record back', async () => {
  const { ended } = await startStalledUpload();

  await app.mixdowns.remove(record());
  await ended;

  expect((await app.relaunch()).mixdowns.records.all()).toEqual([]);
});

test('an export whose song is taken down can be published again', async () => {
  await upload();

  await app.publishing.takeDown(platform.songs[0]);

  expect(record()).toMatchObject({ publishState: 'none', remoteUrl: null });
});

test('deleting the account drops the links to its songs', async () => {
  await upload();

  await app.publishing.deleteAccount();

  expect(record()).toMatchObject({ publishState: 'none', remoteUrl: null });
});
