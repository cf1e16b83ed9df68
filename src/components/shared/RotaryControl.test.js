import { render, screen } from '@testing-library/react-native';
import { useState } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { stopClock, waitMs } from '../../../test/app/clock.js';
import { touch, turn } from '../../../test/app/fingers.js';
import { increment } from '../../../test/app/screenReader.js';
import { CONTROLS } from '../../constants/controls.js';
import ValueRotary from './ValueRotary.js';

function KnobWithState({ control, initialValue }) {
  const [value, setValue] = useState(initialValue);
  return <ValueRotary control={control} value={value} onChange={(turned) => setValue(turned)} />;
}

async function renderKnob(control, value) {
  await render(<KnobWithState control={control} initialValue={value} />, {
    wrapper: GestureHandlerRootView,
  });
  return screen.getByRole('adjustable', { name: control.name });
}

const tap = async (knob) => (await touch(knob)).lift();

beforeEach(stopClock);

test('it shows its value in real units', async () => {
  const knob = await renderKnob(CONTROLS.lowpassCutoff, 1200);

  expect(knob).toHaveAccessibilityValue({ text: '1.2 kHz' });
});

test('dragging up turns it up', async () => {
  const knob = await renderKnob(CONTROLS.volume, 0.2);

  await turn(knob, 80);

  expect(knob).toHaveAccessibilityValue({ text: '60%' });
});

test('a finger moved aside turns it in fine steps', async () => {
  const knob = await renderKnob(CONTROLS.volume, 0.2);
  const finger = await touch(knob);

  await finger.moveTo(100, 0);
  await finger.moveTo(100, -80);

  expect(knob).toHaveAccessibilityValue({ text: '25%' });
});

test('a selector clicks from one choice to the next', async () => {
  const knob = await renderKnob(CONTROLS.osc1Wave, 'saw');

  await turn(knob, 30);

  expect(knob).toHaveAccessibilityValue({ text: 'Pulse' });
});

test('one tap changes nothing', async () => {
  const knob = await renderKnob(CONTROLS.volume, 0.2);

  await tap(knob);

  expect(knob).toHaveAccessibilityValue({ text: '20%' });
});

test('a double tap resets it', async () => {
  const knob = await renderKnob(CONTROLS.volume, 0.2);

  await tap(knob);
  await tap(knob);

  expect(knob).toHaveAccessibilityValue({ text: '80%' });
});

test('two taps a second apart change nothing', async () => {
  const knob = await renderKnob(CONTROLS.volume, 0.2);

  await tap(knob);
  await waitMs(1000);
  await tap(knob);

  expect(knob).toHaveAccessibilityValue({ text: '20%' });
});

test('a second finger does not take it from the first', async () => {
  const knob = await renderKnob(CONTROLS.volume, 0.2);
  await touch(knob);

  await turn(knob, 80);

  expect(knob).toHaveAccessibilityValue({ text: '20%' });
});

test('a screen reader can turn it', async () => {
  const knob = await renderKnob(CONTROLS.volume, 0.2);

  await increment(CONTROLS.volume.name);

  expect(knob).toHaveAccessibilityValue({ text: '22%' });
});
