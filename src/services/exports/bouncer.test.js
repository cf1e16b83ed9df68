import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { settle, startServices } from '../../../test/app/startServices.js';
import { storeProjectWithSample } from '../../../test/app/storedProjects.js';
import { blankProject } from '../../../test/blankProject.js';
import { wavHeader } from '../../utils/wav.js';

jest.mock('expo-keep-awake', () => ({
  activateKeepAwakeAsync: jest.fn(async () => {}),
  deactivateKeepAwake: jest.fn(async () => {}),
}));

let app;
beforeEach(async () => {
  app = await startServices();
});

async function expectNothingLeft() {
  expect([await app.exportedFiles(), app.mixdowns.records.all()]).toEqual([[], []]);
}

test("a bounce's record gives the duration and size of its file", async () => {
  expect(await app.bounce()).toMatchObject({
    durationSec: 1,
    sizeBytes: 176_444,
    publishState: 'none',
  });
});

test("a bounce's header states the length of its audio", async () => {
  const bytes = await app.parts.files.readBytes((await app.bounce()).fileUri);

  expect(bytes.slice(0, 44)).toEqual(wavHeader(176_400));
});

test('progress moves as soon as the first chunk is written', async () => {
  const percents = [];
  app.mixdowns.bouncer.status.subscribe(({ percent }) => percents.push(percent));

  await app.bounce();

  expect(percents.slice(0, 2)).toEqual([0, 25]);
});

test('bounces of one pattern get names of their own', async () => {
  const names = [(await app.bounce()).name, (await app.bounce()).name];

  expect(names).toEqual(['Test - pattern 1 loop', 'Test - pattern 1 loop 2']);
});

test('a bounce keeps its drums when the project is closed before the engine starts on it', async () => {
  const { parts, project, sampleUri } = await storeProjectWithSample();
  app = await startServices(parts);
  app.kit.setSamples([sampleUri]);
  parts.sound.bounce = () => new Promise(() => {});
  app.bounce({ project });

  app.kit.setSamples([]);
  await settle();

  expect([...app.fake.samples.keys()]).toEqual([sampleUri]);
});

test("a closed project's drums leave the engine when its bounce ends", async () => {
  const { parts, project } = await storeProjectWithSample();
  app = await startServices(parts);

  await app.bounce({ project }).then(settle);

  expect(app.fake.samples.size).toBe(0);
});

test('a cancelled bounce leaves nothing', async () => {
  const { status, cancel } = app.mixdowns.bouncer;
  status.subscribe(({ percent }) => percent > 0 && cancel());

  expect(await app.bounce()).toBeNull();
  await expectNothingLeft();
});

test('a bounce that cannot be written fails and leaves nothing', async () => {
  jest.spyOn(app.parts.files, 'appendBase64').mockRejectedValue(new Error('Disk error'));

  await expect(app.bounce()).rejects.toThrow('Disk error');
  await expectNothingLeft();
});

test('a bounce is refused with under 50 MB free', async () => {
  app.parts.files.freeBytes = async () => 49_000_000;

  await expect(app.bounce()).rejects.toThrow('Not enough storage');
});

test('a bounce is refused if its file would leave under 50 MB', async () => {
  app.parts.files.freeBytes = async () => 140_000_000;
  const project = blankProject((draft) => (draft.arrangement[255].patternIndex = 1));

  await expect(app.bounce({ project, kind: 'songBounce' })).rejects.toThrow('Not enough storage');
});

test('the screen is held awake until the bounce ends', async () => {
  const bouncing = app.bounce();
  const [tag] = activateKeepAwakeAsync.mock.lastCall;
  expect(deactivateKeepAwake).not.toHaveBeenCalledWith(tag);

  await bouncing.then(settle);

  expect(deactivateKeepAwake).toHaveBeenCalledWith(tag);
});

test('a bounce cut off by a kill is gone at the next launch', async () => {
  app.parts.sound.bounce = ({ onChunk }) =>
    onChunk('AAAAAAAA', 0.5).then(() => new Promise(() => {}));
  app.bounce();
  await settle();

  app = await app.relaunch();

  await expectNothingLeft();
});
