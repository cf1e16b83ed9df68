import { fireEvent, screen } from '@testing-library/react-native';
import { markedCell, reportPosition } from '../../../test/app/feeds.js';
import { layOut, touch } from '../../../test/app/fingers.js';
import { redrawnBy } from '../../../test/app/redraws.js';
import { openProject, PHONE, press, typeInto } from '../../../test/app/renderApp.js';
import { activate } from '../../../test/app/screenReader.js';
import { arrange, patternOf, writeNotes } from '../../../test/audio/compose.js';

const BAR_WIDTH = 50;
const BESIDE_THE_BARS = 48;
const NEXT_ROW_Y = 70;

const withNotes = (project) => writeNotes(patternOf(project), 'x.x');

async function openSong(edit) {
  const app = await openProject({ tab: 'Song', size: PHONE, edit });
  await layOut(screen.getByTestId('Arrangement'), 8 * BAR_WIDTH + BESIDE_THE_BARS, 180);
  return app;
}

const xOf = (bar) => (bar - 0.5) * BAR_WIDTH;
const touchBar = (bar) => touch(screen.getByTestId('Bars from 1'), xOf(bar), 0);
const tapBar = async (bar) => (await touchBar(bar)).lift();

/** The first ten bars, with a dot for an empty one. */
const songOf = ({ project }) =>
  project.arrangement
    .slice(0, 10)
    .map(({ patternIndex }) => patternIndex ?? '.')
    .join('');

test('a tap places the chosen pattern', async () => {
  const { fake } = await openSong();

  await press('Pattern 3, empty');
  await tapBar(2);

  expect(songOf(fake)).toBe('.3........');
});

test('a tap on a bar that has the chosen pattern erases it', async () => {
  const { fake } = await openSong((project) => arrange(project, [1, 1]));

  await tapBar(1);

  expect(songOf(fake)).toBe('.1........');
});

test('a drag places bars along its row and on into the next', async () => {
  const { fake } = await openSong();

  const finger = await touchBar(6);
  await finger.moveTo(xOf(8), 0);
  await finger.moveTo(xOf(1), NEXT_ROW_Y);

  expect(songOf(fake)).toBe('.....1111.');
});

test('drawing a drag back gives the bars back', async () => {
  const { fake } = await openSong((project) => arrange(project, [2, 2, 2, 2]));

  const finger = await touchBar(1);
  await finger.moveTo(xOf(6), 0);
  await finger.moveTo(xOf(2), 0);

  expect(songOf(fake)).toBe('1122......');
});

test('a drag past bar 256 stops there, and names the limit', async () => {
  const { fake } = await openSong();

  const finger = await touchBar(1);
  await finger.moveTo(xOf(2), 0);
  await finger.moveTo(xOf(2), 100 * NEXT_ROW_Y);

  expect(fake.project.arrangement.at(-1)).toEqual({ bar: 256, patternIndex: 1 });
  expect(await screen.findByText('Song limit: 256 bars')).toBeOnTheScreen();
});

test('one undo takes back a whole drag', async () => {
  const { fake } = await openSong();
  const finger = await touchBar(1);
  await finger.moveTo(xOf(2), 0);
  await finger.moveTo(xOf(4), 0);
  await finger.lift();

  await press('Undo');

  expect(songOf(fake)).toBe('..........');
});

test('the eraser takes away any pattern', async () => {
  const { fake } = await openSong((project) => arrange(project, [1, 2, 3, 4]));
  await press('Erase bars');

  const finger = await touchBar(2);
  await finger.moveTo(xOf(3), 0);

  expect(songOf(fake)).toBe('1..4......');
});

test.each(['lift', 'cancel'])('a scroll that ends in a %s edits nothing', async (ending) => {
  await openSong();

  const finger = await touchBar(1);
  await finger.moveTo(xOf(1) + 20, NEXT_ROW_Y);
  await finger[ending]();

  expect(screen.getByLabelText('Undo')).toBeDisabled();
});

test('a drag that the list takes over leaves the song as it was', async () => {
  const { fake } = await openSong();

  const finger = await touchBar(1);
  await finger.moveTo(xOf(2), 10);
  await finger.cancel();

  expect(songOf(fake)).toBe('..........');
});

test('a screen reader places a pattern', async () => {
  await openSong();

  await activate('Bar 2: empty');

  expect(screen.getByLabelText('Bar 2: pattern 1')).toBeOnTheScreen();
});

test('the tab opens with only the bars in view', async () => {
  await openSong();

  expect(screen.getAllByLabelText(/^Bar \d+/)).toHaveLength(32);
});

test('a copied pattern is pasted into another slot', async () => {
  const { fake } = await openSong(withNotes);

  await press('Copy pattern');
  await press('Pattern 9, empty');
  await press('Paste pattern');

  expect(fake.project.patterns[8].channels).toEqual(fake.project.patterns[0].channels);
});

test('Paste is disabled until something is copied', async () => {
  await openSong();

  expect(screen.getByLabelText('Paste pattern')).toBeDisabled();
});

test('a cleared slot shows as empty', async () => {
  await openSong(withNotes);

  await press('Clear pattern');

  expect(screen.getByLabelText('Pattern 1, empty')).toBeOnTheScreen();
});

test('song mode with no bars asks for one', async () => {
  await openSong();

  await press('Song mode');

  expect(screen.getByText('Arrange at least one bar')).toBeOnTheScreen();
});

test('the playing bar and pattern are marked', async () => {
  const { fake } = await openSong();

  await reportPosition(fake, { bar: 11, patternIndex: 6 });

  expect(markedCell('Playhead from bar 9')).toEqual({ column: 2, row: 0 });
  expect(markedCell('Playing pattern')).toEqual({ column: 1, row: 1 });
});

test('the edited pattern stays put while the song plays another', async () => {
  const { fake } = await openSong();

  await reportPosition(fake, { bar: 11, patternIndex: 6 });

  expect(screen.getByLabelText('Pattern 1, empty')).toBeChecked();
});

test('the song plays on without a render', async () => {
  const { fake } = await openSong();
  await reportPosition(fake, { bar: 8 });

  expect(await redrawnBy(() => reportPosition(fake, { bar: 9, patternIndex: 2 }))).toEqual([]);
});

test('the tab’s tempo field changes the tempo in the top bar', async () => {
  await openSong();

  await typeInto('Song tempo', '96');
  await fireEvent(screen.getByLabelText('Song tempo'), 'blur');

  expect(screen.getByLabelText('Tempo')).toHaveDisplayValue('96');
});

test('the mini mixer mirrors the Mixer tab', async () => {
  await openSong();
  await press('Mini mixer');

  await press('Mute Synth');
  await press('Mixer');

  expect(screen.getByLabelText('Mute Synth')).toBeChecked();
});

test('the hidden tab watches nothing', async () => {
  const { fake } = await openProject({ tab: 'Song' });

  await press('Pads');

  expect(fake.watched).toEqual([]);
});
