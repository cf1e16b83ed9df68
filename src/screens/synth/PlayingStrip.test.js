import { act, screen } from '@testing-library/react-native';
import { waitMs } from '../../../test/app/clock.js';
import { touch, turn } from '../../../test/app/fingers.js';
import { PHONE, press, pressEach } from '../../../test/app/renderApp.js';
import { activate, increment } from '../../../test/app/screenReader.js';
import { openSynth, placeOfKey, touchKey } from '../../../test/app/synth.js';

const [C3, D3, E3] = [48, 50, 52];

const playedNotes = (fake) => fake.playedNotes.map(({ note }) => note);

describe('the keys', () => {
  test('sound for as long as each finger is down', async () => {
    const { fake } = await openSynth();
    const first = await touchKey(C3);
    await touchKey(E3);

    await first.lift();

    expect(fake.notes.keyboard).toEqual([E3]);
  });

  test('play each key that a finger slides onto', async () => {
    const { fake } = await openSynth();
    const finger = await touchKey(C3);

    await finger.moveTo(...placeOfKey(D3));
    await finger.moveTo(...placeOfKey(E3));

    expect(playedNotes(fake)).toEqual([C3, D3, E3]);
    expect(fake.notes.keyboard).toEqual([E3]);
  });

  test('start a slide’s next note before they end its last', async () => {
    const { services } = await openSynth();
    const finger = await touchKey(C3);
    const [on, off] = ['noteOn', 'noteOff'].map((name) => jest.spyOn(services.sound, name).mock);

    await finger.moveTo(...placeOfKey(D3));

    expect(on.invocationCallOrder[0]).toBeLessThan(off.invocationCallOrder[0]);
  });

  test('hold a key until the last of two fingers leaves it', async () => {
    const { fake } = await openSynth();
    const first = await touchKey(C3);
    await touchKey(C3);

    await first.lift();

    expect(fake.notes.keyboard).toEqual([C3]);
  });

  test('answer a press with a haptic tap', async () => {
    const { services } = await openSynth();
    jest.spyOn(services.haptics, 'tap');

    await touchKey(C3);

    expect(services.haptics.tap).toHaveBeenCalledTimes(1);
  });

  test('shift by three octaves at most', async () => {
    const { fake } = await openSynth();

    for (let presses = 0; presses < 3; presses++) await press('Octave down');
    await touchKey(C3);

    expect(fake.notes.keyboard).toEqual([C3 - 36]);
    expect(screen.getByLabelText('Octave down')).toBeDisabled();
  });

  test('play a short note for a screen reader', async () => {
    const { fake } = await openSynth();

    await activate('Key C sharp 3');
    await waitMs(1000);

    expect(playedNotes(fake)).toEqual([C3 + 1]);
    expect(fake.notes.keyboard).toEqual([]);
  });
});

describe('a held note ends', () => {
  test('when its touch is cancelled', async () => {
    const { fake } = await openSynth();
    const finger = await touchKey(C3);

    await finger.cancel();

    expect(fake.notes.keyboard).toEqual([]);
  });

  test.each(['Mixer', 'Patch'])('when %s hides the keys', async (name) => {
    const { fake } = await openSynth({ size: PHONE });
    await touchKey(C3);

    await press(name);

    expect(fake.notes.keyboard).toEqual([]);
  });

  test.each([
    ['octave', ['Octave up']],
    ['keyboard width', ['Keyboard width: 22 keys', '26 keys']],
  ])('when the finger lifts after a change of %s', async (_, names) => {
    const { fake } = await openSynth();
    const finger = await touchKey(E3);

    await pressEach(...names);
    await finger.lift();

    expect(fake.notes.keyboard).toEqual([]);
  });

  test('on a key whose earlier finger was lost to the background', async () => {
    const { fake } = await openSynth();
    await touchKey(C3);
    await act(fake.interrupt);

    const finger = await touchKey(C3);
    await finger.lift();

    expect(fake.notes.keyboard).toEqual([]);
  });
});

describe('the wheel', () => {
  const wheel = () => screen.getByLabelText('Wheel');

  test('stays where it is left', async () => {
    await openSynth();

    await turn(wheel(), 30);

    expect(wheel()).toHaveAccessibilityValue({ text: '2.5 V' });
  });

  test('falls into its detent near the centre', async () => {
    await openSynth({ set: { wheel: 2.5 } });

    await turn(wheel(), -27);

    expect(wheel()).toHaveAccessibilityValue({ text: '0 V' });
  });

  test('leaves its detent in one step of a screen reader', async () => {
    await openSynth();

    await increment('Wheel');

    expect(wheel()).toHaveAccessibilityValue({ text: '0.2 V' });
  });

  test('says that it needs a cable when it has none', async () => {
    await openSynth();

    await turn(wheel(), 30);

    expect(await screen.findByText(/Patch the Wheel jack/)).toBeOnTheScreen();
  });
});

describe('the button', () => {
  test('is down while it is touched', async () => {
    const { fake } = await openSynth();

    const finger = await touch(screen.getByLabelText('Trigger button'));
    expect(fake.isButtonDown).toBe(true);

    await finger.lift();
    expect(fake.isButtonDown).toBe(false);
  });

  test('comes up when the tab is left', async () => {
    const { fake } = await openSynth();
    await touch(screen.getByLabelText('Trigger button'));

    await press('Mixer');

    expect(fake.isButtonDown).toBe(false);
  });
});
