// Walks every tab and sheet, and checks each thing on it that a finger can use.
import { isHiddenFromAccessibility, screen } from '@testing-library/react-native';
import { layOut } from './fingers.js';
import { LOGIN, platformPerTest } from './platformPerTest.js';
import { SIGN_IN } from './publishing.js';
import { PHONE, startApp, TABLET, UPRIGHT_PHONE } from './renderApp.js';
import { activate } from './screenReader.js';
import { storeProjectWithSample } from './storedProjects.js';

const VALUE_PROP_BY_ROLE = {
  adjustable: 'aria-valuetext',
  checkbox: 'aria-checked',
  radio: 'aria-checked',
  switch: 'aria-checked',
  tab: 'aria-selected',
  textbox: 'value',
};

const isTextField = (view) => view.type === 'TextInput';
const isOperable = (view) => isTextField(view) || Boolean(view.props.onAccessibilityAction);
const takesFingers = (view) => Boolean(view.parent?.props.handlerTags) && view.type === 'View';
const roleOf = (view) =>
  isTextField(view) ? 'textbox' : (view.props.role ?? view.props.accessibilityRole);

// VoiceOver reads an accessible view as one thing, and reaches nothing inside it.
const isSwallowed = ({ parent }) =>
  Boolean(parent) && (parent.props.accessible || isSwallowed(parent));

/** A surface such as the keyboard takes the fingers for the controls that are drawn on it. */
const isSurface = (view) => !isOperable(view) && view.queryAll(isOperable).length > 0;

const controlsOnScreen = () =>
  screen.container
    .queryAll((view) => isOperable(view) || (takesFingers(view) && !isSurface(view)))
    .filter((view) => !isHiddenFromAccessibility(view));

function faultsOf(control) {
  const { props } = control;
  const valueProp = VALUE_PROP_BY_ROLE[roleOf(control)];
  const faults = [
    !props['aria-label'] && 'has no name',
    !roleOf(control) && 'has no role',
    valueProp && props[valueProp] === undefined && 'has no value',
    !isOperable(control) && 'cannot be operated',
    (isSwallowed(control) || !(props.accessible || isTextField(control))) && 'cannot be reached',
  ];
  const name = props['aria-label'] ?? props.testID ?? 'A control';
  return faults.filter(Boolean).map((fault) => `${name} ${fault}`);
}

/** The jacks and the bars are drawn only once their room is known. */
async function layOutPanels() {
  for (const view of screen.queryAllByTestId(/^(jack board|Arrangement)$/)) {
    await layOut(view, 750, 220);
  }
}

/** Follows `path` with a screen reader's double taps, to where `landmark` is. */
async function faultsAlong(path, landmark) {
  for (const name of path) {
    await screen.findByLabelText(name);
    await activate(name);
    await layOutPanels();
  }
  await screen.findByLabelText(landmark);
  expect(controlsOnScreen()).toContain(screen.getByLabelText(landmark));
  return controlsOnScreen().flatMap(faultsOf);
}

async function start(size, parts) {
  const stored = await storeProjectWithSample(parts);
  return startApp({ size, parts: stored.parts });
}

describe('a screen reader can use every control', () => {
  test.each([
    ['the project list', [], 'Open Test'],
    ['New project', ['New project'], 'Blank project'],
    ['Rename', ['Rename Test'], 'Name'],
    ['a confirmation', ['Delete Test'], 'Cancel'],
    ['Sound check', ['Sound check'], 'Restart'],
  ])('of %s', async (_, path, landmark) => {
    await start(PHONE);

    expect(await faultsAlong(path, landmark)).toEqual([]);
  });

  describe.each([
    ['a tablet', TABLET],
    ['a phone', PHONE],
    ['an upright phone', UPRIGHT_PHONE],
  ])('on %s', (_, size) => {
    test.each([
      ['Synth', 'Osc 1 level'],
      ['Program: Init', 'Save As'],
      ['Sequencer', 'Channel 1 step 16'],
      ['Drums', 'Part 1 step 16'],
      ['Mixer', 'Return level'],
      ['Song', 'Bar 1: empty'],
      ['Pads', 'Parameter pad'],
    ])('under %s', async (name, landmark) => {
      await start(size);

      expect(await faultsAlong(['Open Test', name], landmark)).toEqual([]);
    });
  });

  test.each([
    ['a phone’s patch panel', ['Patch'], 'LFO pulse output'],
    ['a phone’s folded controls', ['Button and keyboard width'], 'Trigger button'],
    ['a jack’s sheet', ['Patch', 'LFO pulse output'], 'Cable to S&H clock'],
    ['the pattern sheet', ['Current pattern: 1'], 'Song mode'],
    ['a list of choices', ['Pads', 'Key: C'], 'F#'],
    ['Save As', ['Save'], 'Save program'],
    ['Export program', ['Program: Init', 'Export program'], 'Save to Files'],
    ['an empty drum part', ['Drums', 'Part 2: empty'], 'Starter kit'],
    ['the drum editor', ['Drums', 'Sample'], 'Gate length'],
    ['Export', ['Export', 'Bounce pattern'], 'Publish'],
  ])('of %s', async (_, path, landmark) => {
    await start(PHONE);

    expect(await faultsAlong(['Open Test', ...path], landmark)).toEqual([]);
  });

  describe('of publishing', () => {
    const TO_PUBLISH = ['Open Test', 'Export', 'Bounce pattern', 'Publish'];
    const TO_SIGN_IN = [/only my own music/, SIGN_IN];
    let parts;
    platformPerTest((_, partsWithPlatform) => (parts = partsWithPlatform));

    test('when signing up', async () => {
      await start(PHONE, parts);
      const path = [...TO_PUBLISH, ...TO_SIGN_IN, 'Create an account'];

      expect(await faultsAlong(path, 'Artist name')).toEqual([]);
    });

    test.each([
      ['the song’s details', [], 'Title'],
      ['a published song', ['Upload'], 'Open link'],
      ['the account', ['Upload', 'Change details', 'Account'], 'Take down Test'],
    ])('in %s', async (_, path, landmark) => {
      const { services } = await start(PHONE, parts);
      await services.publishing.account.signIn(LOGIN);

      expect(await faultsAlong([...TO_PUBLISH, ...path], landmark)).toEqual([]);
    });
  });
});
