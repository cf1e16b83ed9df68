// Hermes interprets, so what a touch or a reading makes React draw again is the screen's budget.
import { screen } from '@testing-library/react-native';
import { animatedStyleOf, report } from '../../../test/app/feeds.js';
import { touch } from '../../../test/app/fingers.js';
import { redrawnBy } from '../../../test/app/redraws.js';
import { press } from '../../../test/app/renderApp.js';
import { dragOnPanel, openSynth, TABLET_JACKS, touchKey } from '../../../test/app/synth.js';
import { OUTPUT_JACK_IDS } from '../../constants/jacks.js';

const ALL_LIT = Object.fromEntries(OUTPUT_JACK_IDS.map((id) => [id, 1]));
const PATCH = {
  cables: [['holdOut', 'lowpassCutoffIn']],
  set: { lowpassEnvDepth: 5 },
  destination: 'cv:modulationIn',
};

test.each(['Low-pass cutoff', 'Osc 1 wave', 'Low-pass envelope depth, from S&H'])(
  'turning %s draws that knob alone',
  async (name) => {
    await openSynth(PATCH);
    const finger = await touch(screen.getByLabelText(name));
    await finger.moveTo(0, 40);

    expect(await redrawnBy(() => finger.moveTo(0, 10))).toEqual([name]);
  }
);

test('a light follows its signal and draws nothing again', async () => {
  const { fake } = await openSynth(PATCH);

  const redrawn = await redrawnBy(() => report(fake, 'lights', ALL_LIT));

  expect(animatedStyleOf('keyTriggerOut light').opacity).toBe(1);
  expect(redrawn).toEqual([]);
});

test('a scope reading draws nothing again', async () => {
  const { fake } = await openSynth(PATCH);
  const reading = { jackId: 'signalOut', points: [0, 0.5, -0.5], seconds: 0.01 };

  expect(fake.watched).toContain('scope');
  expect(await redrawnBy(() => report(fake, 'scope', reading))).toEqual([]);
});

test('a dragged cable draws no jack or knob again', async () => {
  await openSynth(PATCH);
  const { pinkOut, whiteOut, gainIn } = TABLET_JACKS.jacks;
  const finger = await dragOnPanel(pinkOut, whiteOut);

  const redrawn = await redrawnBy(() => finger.moveTo(gainIn.x, gainIn.y));

  expect(redrawn).toEqual(['something unnamed']);
});

test('a pressed key draws no other key again', async () => {
  await openSynth();

  const redrawn = await redrawnBy(() => touchKey(60));

  expect(redrawn.filter((name) => name.startsWith('Key '))).toEqual(['Key C4']);
});

test('a key’s note leaves before the key is drawn again', async () => {
  const { services } = await openSynth();
  const drawnKey = () => screen.getByLabelText('Key C4').props;
  const unpressed = drawnKey();
  const noteOn = jest.spyOn(services.sound, 'noteOn').mockImplementation(drawnKey);

  await touchKey(60);

  expect(noteOn.mock.results[0].value).toBe(unpressed);
  expect(drawnKey()).not.toBe(unpressed);
});

test('the scope and the lights are not watched from another tab', async () => {
  const { fake } = await openSynth();

  await press('Mixer');

  expect(fake.watched).toEqual(['meter']);
});
