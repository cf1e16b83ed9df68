import { screen, within } from '@testing-library/react-native';
import { touch, turn } from '../../../test/app/fingers.js';
import {
  PHONE,
  press,
  TABLET,
  UPRIGHT_PHONE,
  UPRIGHT_TABLET,
} from '../../../test/app/renderApp.js';
import { dragOnPanel, openSynth, TABLET_JACKS, touchKey } from '../../../test/app/synth.js';
import { CONTROLS } from '../../constants/controls.js';

const KNOB_NAMES = Object.values(CONTROLS)
  .filter((control) => control !== CONTROLS.filterCircuit)
  .map(({ name }) => name);

const shownKnobNames = () =>
  screen.getAllByRole('adjustable').map(({ props }) => props['aria-label']);

test.each([
  ['a tablet', TABLET, []],
  ['an upright tablet', UPRIGHT_TABLET, ['Patch']],
  ['a phone', PHONE, ['Filters', 'Env', 'Mod', 'Amp', 'Effect']],
  ['an upright phone', UPRIGHT_PHONE, ['Filters', 'Mod', 'Effect']],
])('every knob can be reached on %s', async (_, size, sections) => {
  await openSynth({ size });
  const names = shownKnobNames();

  for (const section of sections) {
    await press(section);
    names.push(...shownKnobNames());
  }

  expect(names).toEqual(expect.arrayContaining([...KNOB_NAMES, 'Insert effect depth']));
});

test.each([
  ['Late filter circuit', { params: { filterCircuit: 1 } }],
  ['Tempo sync', { tempoSync: true }],
  ['Modulation key', { modKey: true }],
])('the %s switch changes the program', async (name, changed) => {
  const { fake } = await openSynth();

  await press(name);

  expect(fake.project.program).toMatchObject(changed);
});

test('the LFO rate shows a note value while it is synced', async () => {
  await openSynth();

  await press('Tempo sync');

  expect(screen.getByLabelText('LFO rate')).toHaveAccessibilityValue({ text: /^1\/\d+/ });
});

test('a key and two knobs each keep their own finger', async () => {
  const { fake } = await openSynth();
  await touchKey(60);
  const first = await touch(screen.getByLabelText('Osc 1 level'));
  const second = await touch(screen.getByLabelText('Osc 2 level'));

  await first.moveTo(0, 50);
  await second.moveTo(0, -100);

  expect(fake.project.program.params).toMatchObject({ osc1Level: 0.75, osc2Level: 0.5 });
  expect(fake.notes.keyboard).toEqual([60]);
});

describe('a depth knob with a cable in its input', () => {
  const cables = [['holdOut', 'lowpassCutoffIn']];
  const knob = () => screen.getByLabelText('Low-pass envelope depth, from S&H');

  test('is labelled with the cable’s source', async () => {
    await openSynth({ cables });

    expect(within(knob()).getByText('S&H')).toBeOnTheScreen();
  });

  test('is marked and called out while it is at zero', async () => {
    await openSynth({ cables });

    expect(within(knob()).getByTestId('awaited knob')).toBeOnTheScreen();
    expect(screen.getByText(/turn up its depth knob in Low-pass/)).toBeOnTheScreen();
  });

  test('loses its mark as it is turned up', async () => {
    await openSynth({ cables });

    await turn(knob(), 40);

    expect(screen.queryByTestId('awaited knob')).toBeNull();
    expect(screen.queryByText(/No effect yet/)).toBeNull();
  });

  test('marks its section on a phone while it is at zero', async () => {
    await openSynth({ cables, size: PHONE });

    expect(screen.getByLabelText(/A cable waits/)).toHaveAccessibleName(/in Filters$/);
  });
});

test('dismissing a hint brings the next, until none is left', async () => {
  await openSynth();

  for (const text of [/Play the keys/, /tap it twice to reset/, /drag from a square jack/]) {
    expect(screen.getByText(text)).toBeOnTheScreen();
    await press('Dismiss hint');
  }

  expect(screen.queryByLabelText('Dismiss hint')).toBeNull();
});

test('playing, turning a knob and patching dismiss the hints that ask for them', async () => {
  const { lfoWaveOut, gainIn } = TABLET_JACKS.jacks;
  await openSynth();

  await (await touchKey(60)).lift();
  await turn(screen.getByLabelText('Glide'), 20);
  await (await dragOnPanel(lfoWaveOut, gainIn)).lift();
  await press('Show the output on the scope');

  expect(screen.queryByLabelText('Dismiss hint')).toBeNull();
});

test('a hint that has not had its turn outlasts what it asks for', async () => {
  await openSynth();
  await turn(screen.getByLabelText('Glide'), 20);

  await press('Dismiss hint');

  expect(screen.getByText(/tap it twice to reset/)).toBeOnTheScreen();
});
