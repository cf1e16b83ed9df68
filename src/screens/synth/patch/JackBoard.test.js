import { screen } from '@testing-library/react-native';
import { waitMs } from '../../../../test/app/clock.js';
import { reportPosition } from '../../../../test/app/feeds.js';
import { PHONE, press } from '../../../../test/app/renderApp.js';
import { activate } from '../../../../test/app/screenReader.js';
import {
  dragOnPanel,
  openSynth,
  PHONE_JACKS,
  showPhonePatchPanel,
  TABLET_JACKS,
  touchPanel,
} from '../../../../test/app/synth.js';
import { cablePairs } from '../../../../test/patchedProgram.js';
import { INPUT_JACK_IDS } from '../../../constants/jacks.js';
import { curveOf, pointAlong } from '../../../model/panel/cableCurve.js';

const { jacks } = TABLET_JACKS;
const CLOCK = ['lfoPulseOut', 'holdClockIn'];

const cablesIn = (fake) => cablePairs(fake.project.program);
const middleOf = ([fromJack, toJack]) =>
  pointAlong(curveOf(TABLET_JACKS, { fromJack, toJack }), 0.5);
const drawn = (pair) => screen.getByTestId(`cable ${pair.join(' ')}`, { hidden: true });

describe('a drag', () => {
  test.each([
    ['its output', jacks.lfoPulseOut, jacks.holdClockIn],
    ['its input', jacks.holdClockIn, jacks.lfoPulseOut],
  ])('makes a cable from %s', async (_, from, to) => {
    const { fake } = await openSynth();

    const finger = await dragOnPanel(from, to);
    await finger.lift();

    expect(cablesIn(fake)).toEqual([CLOCK]);
  });

  test('lights just the jacks that can take the cable', async () => {
    await openSynth();

    await dragOnPanel(jacks.pinkOut, jacks.whiteOut);

    const lit = screen.getAllByTestId(/^lit /).map(({ props }) => props.testID);
    expect(lit.sort()).toEqual(INPUT_JACK_IDS.map((id) => `lit ${id}`).sort());
  });

  test('that moved a plug is one undo step', async () => {
    const { fake } = await openSynth({ cables: [CLOCK] });
    const finger = await dragOnPanel(jacks.holdClockIn, jacks.triggerIn);
    await finger.lift();
    expect(cablesIn(fake)).toEqual([['lfoPulseOut', 'triggerIn']]);

    await press('Undo');

    expect(cablesIn(fake)).toEqual([CLOCK]);
  });

  test('that is cancelled puts the plug back', async () => {
    const { fake } = await openSynth({ cables: [CLOCK] });

    const finger = await dragOnPanel(jacks.holdClockIn, jacks.triggerIn);
    await finger.cancel();

    expect(cablesIn(fake)).toEqual([CLOCK]);
  });

  test('keeps its cable when a second finger lands and lifts', async () => {
    const { fake } = await openSynth();
    const finger = await dragOnPanel(jacks.lfoPulseOut, jacks.holdClockIn);

    const second = await touchPanel(jacks.pinkOut);
    await second.lift();
    await finger.lift();

    expect(cablesIn(fake)).toEqual([CLOCK]);
  });
});

describe('a cable', () => {
  test('goes with a long press', async () => {
    const { fake } = await openSynth({ cables: [CLOCK] });

    await touchPanel(middleOf(CLOCK));
    await waitMs(1000);

    expect(cablesIn(fake)).toEqual([]);
  });

  test('stays after a tap', async () => {
    const { fake } = await openSynth({ cables: [CLOCK] });

    const finger = await touchPanel(middleOf(CLOCK));
    await finger.lift();
    await waitMs(1000);

    expect(cablesIn(fake)).toEqual([CLOCK]);
  });

  test('stays while its jack is held to read the help', async () => {
    const { fake } = await openSynth({ cables: [CLOCK] });

    await touchPanel(jacks.holdClockIn);
    await waitMs(1000);

    expect(cablesIn(fake)).toEqual([CLOCK]);
  });
});

describe('a cable of the sequencer', () => {
  const SEQUENCED = ['seq2Out', 'holdClockIn'];
  const setup = { cables: [CLOCK], destination: 'cv:holdClockIn' };

  test('dims the cable that it displaces', async () => {
    await openSynth(setup);

    expect(drawn(CLOCK).props.opacity).toBeLessThan(drawn(SEQUENCED).props.opacity);
  });

  test.each([
    ['another pattern', 2],
    ['an empty bar', null],
  ])('is not drawn while the song plays %s', async (_, patternIndex) => {
    const { fake } = await openSynth(setup);

    await reportPosition(fake, { bar: 3, patternIndex });

    expect(screen.queryByTestId(`cable ${SEQUENCED.join(' ')}`)).toBeNull();
  });

  test('is drawn while its pattern plays, though another is edited', async () => {
    const { fake } = await openSynth(setup);
    await press('Current pattern: 1');
    await press('Pattern 2, empty');

    await reportPosition(fake, { patternIndex: 1 });

    expect(drawn(SEQUENCED)).toBeOnTheScreen();
  });

  test('answers a long press with where to change it', async () => {
    await openSynth(setup);

    await touchPanel(middleOf(SEQUENCED));
    await waitMs(1000);

    expect(screen.getByText(/Change it on the Sequencer tab/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Undo')).toBeDisabled();
  });
});

describe('a jack that is touched', () => {
  test('says what it is wired to without a cable', async () => {
    await openSynth();

    await touchPanel(jacks.lowpassCutoffIn);

    expect(screen.getByText('Without a cable it gets envelope 2.')).toBeOnTheScreen();
  });

  test('stays on the scope until the scope is tapped', async () => {
    const { fake } = await openSynth();
    const finger = await touchPanel(jacks.holdOut);
    await finger.lift();
    expect(fake.probe).toBe('holdOut');

    await press('Show the output on the scope');

    expect(fake.probe).toBe('signalOut');
  });
});

describe('the help for a jack that is tapped on a phone', () => {
  const help = () => screen.queryByText(/a bright hiss/);

  beforeEach(async () => {
    await openSynth({ size: PHONE });
    await showPhonePatchPanel();
    const finger = await touchPanel(PHONE_JACKS.jacks.whiteOut);
    await finger.lift();
  });

  test('stays long enough to be read', async () => {
    await waitMs(2500);

    expect(help()).toBeOnTheScreen();
  });

  test('then gives the toolbar back', async () => {
    await waitMs(3000);

    expect(help()).toBeNull();
  });

  test('goes at once when it is tapped', async () => {
    await press('Hide the jack’s help');

    expect(help()).toBeNull();
  });
});

describe('a screen reader', () => {
  test('finds all 47 jacks', async () => {
    await openSynth();

    expect(screen.getAllByRole('button', { name: / (in|out)put$/ })).toHaveLength(47);
  });

  test('hears where a jack is patched', async () => {
    await openSynth({ cables: [CLOCK] });

    const jack = screen.getByLabelText('LFO pulse output');

    expect(jack).toHaveAccessibilityValue({ text: 'Patched to S&H clock.' });
  });

  test('patches', async () => {
    const { fake } = await openSynth();

    await activate('LFO pulse output');
    await press('Cable to S&H clock');

    expect(cablesIn(fake)).toEqual([CLOCK]);
  });

  test('unpatches', async () => {
    const { fake } = await openSynth({ cables: [CLOCK] });

    await activate('S&H clock input');
    await press('Cable from LFO pulse');

    expect(cablesIn(fake)).toEqual([]);
  });
});
