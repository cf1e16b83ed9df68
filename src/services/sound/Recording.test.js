import { setAppState } from '../../../test/app/appState.js';
import { mountSound, page, startSound } from '../../../test/sound/startSound.js';

async function startRecording() {
  const sound = await startSound();
  const heard = [];
  sound.startRecording((pcmBase64) => heard.push(pcmBase64));
  const [{ takeNumber }] = page.received('startRecording');
  const record = (pcmBase64, isLast) =>
    page.say({ type: 'recorded', takeNumber, pcmBase64, isLast });
  return { sound, heard, record };
}

test('stopping waits for the chunks still on their way', async () => {
  const { sound, heard, record } = await startRecording();

  sound.stopRecording().then(() => heard.push('stopped'));
  await record('first', false);
  await record('last', true);

  expect(heard).toEqual(['first', 'last', 'stopped']);
});

test('the last chunk is asked for before the page is put to sleep', async () => {
  await startRecording();
  page.forget();

  await setAppState('background');

  expect(page.receivedTypes()).toEqual(['stopRecording', 'silence', 'setAsleep']);
});

test('a take whose page dies ends with what had arrived', async () => {
  const { sound, heard, record } = await startRecording();
  await record('first', false);

  sound.stopRecording().then(() => heard.push('stopped'));
  await page.die();

  expect(heard).toEqual(['first', 'stopped']);
});

test('a take that is stopped before the page is ready never starts', async () => {
  const sound = await mountSound();
  sound.startRecording(jest.fn());

  await sound.stopRecording();
  await page.say({ type: 'ready' });

  expect(page.received('startRecording')).toEqual([]);
});

test('a second take is refused while one runs', async () => {
  const { sound } = await startRecording();

  expect(() => sound.startRecording(jest.fn())).toThrow('A recording is already running');
});
