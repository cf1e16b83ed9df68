import { screen } from '@testing-library/react-native';
import { markedCell, reportPosition } from '../../../test/app/feeds.js';
import { layOut, touch, turn } from '../../../test/app/fingers.js';
import { redrawnBy } from '../../../test/app/redraws.js';
import { openProject, PHONE, press, startApp, TABLET } from '../../../test/app/renderApp.js';
import { activate } from '../../../test/app/screenReader.js';
import { storeProjectWithSample } from '../../../test/app/storedProjects.js';

const STEP_WIDTH = 40;

const middleOf = (step) => (step - 0.5) * STEP_WIDTH;
const lane = () => screen.getByTestId('Part 1 steps');
const firstPart = (fake) => fake.project.patterns[0].parts[0];
const stepsOn = (fake) => firstPart(fake).steps.flatMap((isOn, at) => (isOn ? [at + 1] : []));

async function openDrums(parts, size = PHONE) {
  const app = await startApp({ parts, size });
  await press('Open Test');
  await press('Drums');
  return app;
}

async function openWithSample(size) {
  const app = await openDrums((await storeProjectWithSample()).parts, size);
  await layOut(lane(), 16 * STEP_WIDTH, 40);
  return app;
}

async function openWithLostSample() {
  const { parts, sampleUri } = await storeProjectWithSample();
  await parts.files.remove(sampleUri);
  await openDrums(parts);
}

async function tapStep(step) {
  const finger = await touch(lane(), middleOf(step));
  await finger.lift();
}

async function slide(fromX, toX) {
  const finger = await touch(lane(), fromX);
  await finger.moveTo(toX, 0);
  await finger.lift();
}

describe('a step', () => {
  test('is switched on by a tap', async () => {
    const { fake } = await openWithSample();
    await tapStep(5);
    expect(stepsOn(fake)).toEqual([5]);
  });

  test('is switched off by a second tap', async () => {
    const { fake } = await openWithSample();
    await tapStep(5);
    await tapStep(5);
    expect(stepsOn(fake)).toEqual([]);
  });

  test('is felt', async () => {
    const { services } = await openWithSample();
    const tap = jest.spyOn(services.haptics, 'tap');
    await tapStep(1);
    expect(tap).toHaveBeenCalledTimes(1);
  });

  test('sounds as it is switched on, but not over a playing beat', async () => {
    const { fake } = await openWithSample();
    await tapStep(1);
    await press('Play');
    await tapStep(2);
    expect(fake.drumHits).toEqual([0]);
  });

  test('is all that its tap draws again', async () => {
    await openWithSample(TABLET);
    await tapStep(1);
    expect(await redrawnBy(() => tapStep(5))).toEqual(['Part 1 step 5']);
  });

  test('can be switched by a screen reader', async () => {
    await openWithSample();
    await activate('Part 1 step 3');
    expect(screen.getByRole('switch', { name: 'Part 1 step 3' })).toBeChecked();
  });
});

test('a slide switches every step that it passes', async () => {
  const { fake } = await openWithSample();
  await slide(middleOf(2), middleOf(5));
  expect(stepsOn(fake)).toEqual([2, 3, 4, 5]);
});

test('a slide is one undo step', async () => {
  const { fake } = await openWithSample();
  await slide(middleOf(2), middleOf(5));
  await press('Undo');
  expect(stepsOn(fake)).toEqual([]);
});

test('a tap that rolls over the edge of its step switches only that one', async () => {
  const { fake } = await openWithSample();
  await slide(STEP_WIDTH - 3, STEP_WIDTH + 5);
  expect(stepsOn(fake)).toEqual([1]);
});

test('a part’s playhead follows that part’s own step', async () => {
  const { fake } = await openWithSample();
  await reportPosition(fake, { step: 9, partSteps: [4, 9, 9, 9, 9, 9] });
  expect(markedCell('Part 1 playhead')).toEqual({ column: 4, row: 0 });
});

test('a part’s pad plays it', async () => {
  const { fake } = await openWithSample();
  await touch(screen.getByLabelText('Part 1: Init'));
  expect(fake.drumHits).toEqual([0]);
});

test.each([
  ['tablet', TABLET],
  ['phone', PHONE],
])('on a %s each of a part’s settings reaches the sound', async (_, size) => {
  const { fake } = await openWithSample(size);

  await turn(screen.getByLabelText('Part 1 note'), 60);
  await turn(screen.getByLabelText('Part 1 volume'), 200);
  await turn(screen.getByLabelText('Part 1 pan'), -200);
  await press('Part 1 step count: 16 steps');
  await press('5 steps');
  await press('Part 1 mode: Forward');
  await press('Ping-pong');
  await press('Mute Part 1');
  await press('Solo Part 1');

  expect(firstPart(fake)).toMatchObject({
    note: 72,
    volume: 1,
    pan: -1,
    stepCount: 5,
    mode: 'pingPong',
    mute: true,
    solo: true,
  });
});

test('each empty part says "Capture a sound"', async () => {
  await openWithSample();
  expect(screen.getAllByText('Capture a sound')).toHaveLength(5);
});

test('a part whose file is gone says "Sample missing"', async () => {
  await openWithLostSample();
  expect(await screen.findByText('Sample missing')).toBeOnTheScreen();
});

test('a missing sample can be captured again from its recipe', async () => {
  await openWithLostSample();
  await press('Part 1: Sample missing');
  await press('Capture');
  expect(await screen.findByLabelText('Part 1 step 1')).toBeOnTheScreen();
});

describe('the starter kit', () => {
  test('fills the empty parts and replaces no sound', async () => {
    await openWithSample();
    await touch(screen.getByLabelText('Part 2: empty'));

    await press('Starter kit');

    expect(await screen.findByLabelText('Part 6: Low tom')).toBeOnTheScreen();
    expect(screen.getByLabelText('Part 1: Init')).toBeOnTheScreen();
  });

  test('is one undo step', async () => {
    await openProject({ tab: 'Drums', size: PHONE });
    await press('Starter kit');
    await screen.findByLabelText('Part 6: Low tom');

    await press('Undo');

    expect(screen.getAllByText('Capture a sound')).toHaveLength(6);
  });
});
