import { act, screen } from '@testing-library/react-native';
import { waitMs } from '../../../test/app/clock.js';
import { layOut, touch, turn } from '../../../test/app/fingers.js';
import { redrawnBy } from '../../../test/app/redraws.js';
import { openProject, PHONE, press } from '../../../test/app/renderApp.js';
import { increment } from '../../../test/app/screenReader.js';

// A new project's C minor pentatonic has 11 lanes, so each is 10 points wide.
const WIDTH = 110;
const HEIGHT = 100;

const notePad = () => screen.getByLabelText('Performance pad');
const parameterPad = () => screen.getByLabelText('Parameter pad');

async function openPads() {
  const app = await openProject({ tab: 'Pads', size: PHONE });
  await layOut(notePad(), WIDTH, HEIGHT);
  await layOut(parameterPad(), WIDTH, HEIGHT);
  return app;
}

test('a drag plays one new note in each lane that it enters', async () => {
  const { fake } = await openPads();

  const finger = await touch(notePad(), 2, 0);
  for (const x of [8, 12, 18, 22]) await finger.moveTo(x, 0);

  expect(fake.playedNotes.map(({ note }) => note)).toEqual([48, 51, 53]);
});

test('the height of the finger sets the velocity', async () => {
  const { fake } = await openPads();

  await touch(notePad(), 0, 0.75 * HEIGHT);

  expect(fake.playedNotes).toEqual([{ player: 'pad', note: 48, velocity: 0.25 }]);
});

test('a finger that leaves the pad keeps the nearest note', async () => {
  const { fake } = await openPads();

  const finger = await touch(notePad());
  await finger.moveTo(3 * WIDTH, -HEIGHT);

  expect(fake.notes.pad).toEqual([72]);
});

test('lifting a second finger returns to the first', async () => {
  const { fake } = await openPads();
  await touch(notePad(), 0, 0);
  const second = await touch(notePad(), WIDTH, 0);

  await second.lift();

  expect(fake.notes.pad).toEqual([48]);
});

describe.each([
  ['lifting the finger', (finger) => finger.lift()],
  ['a cancelled touch', (finger) => finger.cancel()],
  ['changing tab', () => press('Mixer')],
])('%s', (_, end) => {
  test('ends the note', async () => {
    const { fake } = await openPads();

    await end(await touch(notePad()));

    expect(fake.notes.pad).toEqual([]);
  });

  test('gives the parameters back', async () => {
    const { fake } = await openPads();

    await end(await touch(parameterPad()));

    expect(fake.padControls).toBeNull();
  });
});

test('a finger lost to an interruption does not come back as a stuck note', async () => {
  const { fake } = await openPads();
  await touch(notePad());
  await act(() => fake.interrupt());
  await layOut(notePad(), WIDTH, HEIGHT);

  const finger = await touch(notePad(), WIDTH, 0);
  await finger.lift();

  expect(fake.notes.pad).toEqual([]);
});

test('a note held through a change of key ends when the finger lifts', async () => {
  const { fake } = await openPads();
  const finger = await touch(notePad());

  await press('Key: C');
  await press('F#');
  await finger.lift();

  expect(fake.notes.pad).toEqual([]);
});

test('the lanes are named for the chosen key and scale', async () => {
  await openPads();

  await press('Key: C');
  await press('D');
  await press('Scale: Minor pentatonic');
  await press('Fifths');

  expect(notePad()).toHaveTextContent(/^D3A3D4A4D5/);
});

test('both pads work at once', async () => {
  const { fake } = await openPads();

  await touch(notePad());
  await touch(parameterPad(), WIDTH, HEIGHT / 2);

  expect(fake.notes.pad).toEqual([48]);
  expect(fake.padControls).toEqual({ lowpassCutoff: 1, lowpassPeak: 0.4 });
});

test('the parameter pad leaves the saved sound alone', async () => {
  const { fake } = await openPads();
  const { project } = fake;

  await touch(parameterPad());

  expect(fake.project).toBe(project);
});

test('the parameter pad follows a new target and maximum', async () => {
  const { fake } = await openPads();
  await press('Y target: Low-pass peak');
  await press('Glide');
  await press('Show min and max');
  await turn(screen.getByLabelText('Y max'), -100);

  await touch(parameterPad(), 0, 0);

  expect(fake.padControls.glide).toBe(0.5);
});

test.each([notePad, parameterPad])('a trail on %p is drawn without a render', async (pad) => {
  await openPads();

  const redrawn = await redrawnBy(async () => {
    const finger = await touch(pad());
    await finger.moveTo(WIDTH, HEIGHT);
    await finger.lift();
  });

  expect(redrawn).toEqual([]);
});

test('a screen reader plays the next lane for a moment', async () => {
  const { fake } = await openPads();

  await increment('Performance pad');
  await waitMs(1000);

  expect(fake.playedNotes).toMatchObject([{ note: 51 }]);
  expect(fake.notes.pad).toEqual([]);
});
