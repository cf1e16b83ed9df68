import { screen } from '@testing-library/react-native';
import { animatedStyleOf, report } from '../../../test/app/feeds.js';
import { touch, turn } from '../../../test/app/fingers.js';
import { redrawnBy } from '../../../test/app/redraws.js';
import { openProject, PHONE, press, TABLET } from '../../../test/app/renderApp.js';
import { needleDegrees } from '../../components/mixer/vuGeometry.js';

const DIMMED = { opacity: 0.5 };

const openMixer = (options) => openProject({ tab: 'Mixer', size: PHONE, ...options });
const named = (name) => screen.getByLabelText(name);
const degreesOf = (needle) => parseFloat(animatedStyleOf(needle).transform[0].rotate);
const reportMeter = (fake, reading) =>
  report(fake, 'meter', { left: 0, right: 0, isOverloaded: false, ...reading });

test.each([TABLET, PHONE])('seven strips are shown at $width points', async (size) => {
  await openMixer({ size });

  expect(screen.getAllByLabelText(/^Solo /)).toHaveLength(7);
});

test.each([
  ['level', 300, 1.25],
  ['level', -300, 0],
  ['pan', -50, -0.5],
])('a strip’s %s dragged by %d points becomes %d', async (setting, points, stored) => {
  const { fake } = await openMixer();

  await turn(named(`Sequencer ${setting}`), points);

  expect(fake.project.mixer[4][setting]).toBe(stored);
});

test.each([
  ['Mute Pad', { mute: true, solo: false }],
  ['Solo Pad', { mute: false, solo: true }],
])('%s reaches strip 6', async (key, stored) => {
  const { fake } = await openMixer();

  await press(key);

  expect(fake.project.mixer[5]).toMatchObject(stored);
});

test('a solo dims the other strips', async () => {
  await openMixer();

  await press('Solo Pad');

  expect(named('Synth level')).toHaveStyle(DIMMED);
  expect(named('Pad level')).not.toHaveStyle(DIMMED);
});

test('the return is dimmed while the master effect is bypassed', async () => {
  await openMixer();

  expect(named('Return level')).toHaveStyle(DIMMED);
});

test('choosing a master effect turns it on', async () => {
  const { fake } = await openMixer();

  await press('Master effect: Reverb 1');
  await press('Compressor');

  expect(fake.project.master.effect).toMatchObject({ type: 'compressor', bypass: false });
});

test('the master knob sets the master level', async () => {
  const { fake } = await openMixer();

  await turn(named('Master level'), -300);

  expect(fake.project.master.level).toBe(0);
});

test('each needle shows its own side', async () => {
  const { fake } = await openMixer();

  await reportMeter(fake, { left: 1, right: 0.1 });

  expect(degreesOf('Left needle')).toBeCloseTo(needleDegrees(1), 1);
  expect(degreesOf('Right needle')).toBeCloseTo(needleDegrees(0.1), 1);
});

test('an overload lights the lamp', async () => {
  const { fake } = await openMixer();

  await reportMeter(fake, { isOverloaded: true });

  expect(animatedStyleOf('Overload light').opacity).toBe(1);
});

test('the meter moves without a render', async () => {
  const { fake } = await openMixer();
  await reportMeter(fake, { left: 0.5 });

  expect(await redrawnBy(() => reportMeter(fake, { left: 2, isOverloaded: true }))).toEqual([]);
});

test.each(['Pad level', 'Pad pan', 'Master level'])(
  'dragging %s draws nothing else again',
  async (name) => {
    await openMixer();
    const finger = await touch(named(name));
    await finger.moveTo(0, 20);

    expect(await redrawnBy(() => finger.moveTo(0, 40))).toEqual([name]);
  }
);

test('an effect knob leaves the other knob and the buttons alone', async () => {
  await openMixer();
  const finger = await touch(named('Master effect time'));
  await finger.moveTo(0, 20);

  const redrawn = await redrawnBy(() => finger.moveTo(0, 40));

  expect(redrawn.sort()).toEqual(['Master effect', 'Master effect time']);
});

test('the hidden tab watches nothing', async () => {
  const { fake } = await openMixer();

  await press('Pads');

  expect(fake.watched).toEqual([]);
});
