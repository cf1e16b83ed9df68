// Chromium cannot be interrupted as iOS is, so these tests put a double in place of Web Audio.
import { createPort } from '../../test/sound/createPort.js';
import { LiveOutput } from './LiveOutput.js';

const lastMade = (Constructor) => Constructor.mock.results.at(-1).value;
const context = () => lastMade(AudioContext);
const node = () => lastMade(AudioWorkletNode);

function changeState(state) {
  context().state = state;
  context().onstatechange();
}

let output;
let tellApp;

beforeEach(() => {
  global.AudioContext = jest.fn(() => ({
    state: 'running',
    audioWorklet: { addModule: async () => {} },
    resume: () => changeState('running'),
    suspend: () => changeState('suspended'),
    close: jest.fn(),
  }));
  global.AudioWorkletNode = jest.fn(() => ({ port: createPort(), connect: jest.fn() }));
  tellApp = jest.fn();
  output = new LiveOutput('blob:worklet', tellApp);
});

test('messages sent while the worklet loads reach it afterwards', async () => {
  const opening = output.open(false);

  output.post({ type: 'play' });
  await opening;

  expect(node().port.posted('play')).toHaveLength(1);
});

test('opening twice in a row leaves one engine', async () => {
  await Promise.all([output.open(false), output.open(true)]);

  expect(AudioWorkletNode).toHaveBeenCalledTimes(1);
});

test('an output that cannot be made is reported with the reason', async () => {
  AudioContext.mockImplementation(() => {
    throw new Error('No audio device');
  });

  await output.open(false);

  expect(tellApp).toHaveBeenCalledWith({ type: 'outputFailed', reason: 'No audio device' });
});

test('an engine that throws is closed and reported', async () => {
  await output.open(false);

  node().onprocessorerror();

  expect(context().close).toHaveBeenCalled();
  expect(tellApp.mock.lastCall).toMatchObject([{ type: 'outputFailed' }]);
});

test('a call is reported', async () => {
  await output.open(false);

  changeState('interrupted');

  expect(tellApp).toHaveBeenCalledWith({ type: 'outputState', isInterrupted: true });
});

test.each([
  ['resumes an output that waits for a touch', 'suspended', 'running'],
  ['does not take the output back from a call', 'interrupted', 'interrupted'],
])('an ordinary message %s', async (_, before, after) => {
  await output.open(false);
  changeState(before);

  output.post({ type: 'silence' });

  expect(context().state).toBe(after);
});

test('nothing resumes an output that is asleep', async () => {
  await output.open(false);
  output.setAsleep(true);

  output.reclaim();

  expect(context().state).toBe('suspended');
});
