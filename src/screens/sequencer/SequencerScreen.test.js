import { screen } from '@testing-library/react-native';
import { markedCell, reportPosition } from '../../../test/app/feeds.js';
import { touch, turn } from '../../../test/app/fingers.js';
import { redrawnBy } from '../../../test/app/redraws.js';
import { openProject, PHONE, press, TABLET } from '../../../test/app/renderApp.js';
import { increment } from '../../../test/app/screenReader.js';

const POINTS_PER_SEMITONE = 5;

const openSequencer = (size = PHONE) => openProject({ tab: 'Sequencer', size });
const firstKnob = () => screen.getByLabelText('Channel 1 step 1');
const firstChannel = (fake) => fake.project.patterns[0].channels[0];

test('a tablet shows three channels of 16 knobs', async () => {
  await openSequencer(TABLET);

  expect(screen.getAllByLabelText(/^Channel \d step \d+$/)).toHaveLength(48);
});

test('a phone shows the channel that is chosen', async () => {
  await openSequencer(PHONE);

  await press('Ch 3');

  expect(screen.getByLabelText('Channel 3 destination: Pan')).toBeOnTheScreen();
});

test('a note knob snaps to a semitone and shows its name', async () => {
  await openSequencer();

  await turn(firstKnob(), 3.2 * POINTS_PER_SEMITONE);

  expect(firstKnob()).toHaveTextContent('D#3');
});

test('a note knob sounds its note while it is turned', async () => {
  const { fake } = await openSequencer();

  const finger = await touch(firstKnob());
  await finger.moveTo(0, -2 * POINTS_PER_SEMITONE);

  expect(fake.notes.keyboard).toEqual([50]);
});

test.each(['lift', 'cancel'])('a note knob’s note ends on %s', async (ending) => {
  const { fake } = await openSequencer();
  const finger = await touch(firstKnob());

  await finger[ending]();

  expect(fake.notes.keyboard).toEqual([]);
});

test('a note knob is silent while the transport plays', async () => {
  const { fake } = await openSequencer();
  await press('Play');

  await turn(firstKnob(), 20);

  expect(fake.playedNotes).toEqual([]);
});

test('a screen reader raises a note a semitone, and leaves none sounding', async () => {
  const { fake } = await openSequencer();

  await increment('Channel 1 step 1');

  expect(firstKnob()).toHaveAccessibilityValue({ text: 'C#3' });
  expect(fake.notes.keyboard).toEqual([]);
});

test('a tap switches a step on', async () => {
  const { fake } = await openSequencer();

  await press('Channel 1 step 3 switch: off');

  expect(firstChannel(fake).switches[2]).toBe('on');
});

test.each([
  ['destination: Note', 'CV to Lo-pass', { destination: 'cv:lowpassCutoffIn' }],
  ['step count: 16 steps', '5 steps', { stepCount: 5 }],
  ['mode: Forward', 'Ping-pong', { mode: 'pingPong' }],
  ['trigger source: Step trigger', 'Channel trigger', { triggerSource: 'channel' }],
])('a channel’s %s can become %s', async (chooser, choice, stored) => {
  const { fake } = await openSequencer();

  await press(`Channel 1 ${chooser}`);
  await press(choice);

  expect(firstChannel(fake)).toMatchObject(stored);
});

test('another channel’s destination cannot be chosen', async () => {
  await openSequencer();

  await press('Channel 1 destination: Note');

  expect(screen.getByRole('radio', { name: 'Pan' })).toBeDisabled();
});

test('each channel has its own playhead', async () => {
  const { fake } = await openSequencer(TABLET);

  await reportPosition(fake, { channelSteps: [4, 11, null] });

  const cells = [1, 2, 3].map((channel) => markedCell(`Channel ${channel} playhead`));
  expect(cells).toEqual([{ column: 4, row: 0 }, { column: 11, row: 0 }, null]);
});

test('the playhead is hidden while another pattern plays', async () => {
  const { fake } = await openSequencer();

  await reportPosition(fake, { patternIndex: 2 });

  expect(markedCell('Channel 1 playhead')).toBeNull();
});

test('the playhead moves without a render', async () => {
  const { fake } = await openSequencer();
  await reportPosition(fake, { channelSteps: [0, 0, 0] });

  expect(await redrawnBy(() => reportPosition(fake, { channelSteps: [1, 1, 1] }))).toEqual([]);
});

test('turning a knob draws only that knob again', async () => {
  await openSequencer(TABLET);
  const finger = await touch(firstKnob());
  await finger.moveTo(0, -20);

  expect(await redrawnBy(() => finger.moveTo(0, -40))).toEqual(['Channel 1 step 1']);
});

test('the hidden tab watches nothing', async () => {
  const { fake } = await openSequencer();

  await press('Pads');

  expect(fake.watched).toEqual([]);
});

test('a voltage sent to an input whose depth knob is at zero says which knob to turn', async () => {
  await openSequencer();

  await press('Channel 1 destination: Note');
  await press('CV to Hi-pass');

  expect(await screen.findByText(/turn up its depth knob in High-pass/)).toBeOnTheScreen();
});
