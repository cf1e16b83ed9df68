import { act, fireEvent, screen } from '@testing-library/react-native';
import { DeviceEventEmitter } from 'react-native';
import { reportPosition } from '../../../test/app/feeds.js';
import { turn } from '../../../test/app/fingers.js';
import { openProject, press } from '../../../test/app/renderApp.js';

async function typeTempo(text) {
  await fireEvent.changeText(screen.getByLabelText('Tempo'), text);
  await fireEvent(screen.getByLabelText('Tempo'), 'blur');
}

test('a tempo past the limit shows and plays the limit', async () => {
  const { fake } = await openProject();

  await typeTempo('350');

  expect(screen.getByLabelText('Tempo')).toHaveDisplayValue('300');
  expect(fake.project.tempo).toBe(300);
});

test('text with no number leaves the tempo as it was, and says why', async () => {
  await openProject();

  await typeTempo('fast');

  expect(screen.getByLabelText('Tempo')).toHaveDisplayValue('120');
  expect(await screen.findByText(/Type the tempo as one number/)).toBeOnTheScreen();
});

test('a typed tempo applies when the keyboard is put away', async () => {
  const { fake } = await openProject();
  await fireEvent.changeText(screen.getByLabelText('Tempo'), '90');

  await act(() => DeviceEventEmitter.emit('keyboardDidHide'));

  expect(fake.project.tempo).toBe(90);
});

test('a typed tempo is kept when the project is closed', async () => {
  await openProject();
  await fireEvent.changeText(screen.getByLabelText('Tempo'), '90');

  await press(/back to projects/);

  expect(await screen.findByText(/^90 BPM/)).toBeOnTheScreen();
});

test('the swing knob sets a whole percentage', async () => {
  const { fake } = await openProject();

  await turn(screen.getByLabelText('Swing'), 41.3);

  expect(fake.project.swing).toBe(21);
});

test('the pattern number switches pattern', async () => {
  const { fake } = await openProject();

  await press('Current pattern: 1');
  await press('Pattern 7, empty');

  expect(fake.project.currentPattern).toBe(7);
});

test('the pattern sheet switches between pattern and song mode', async () => {
  const { fake } = await openProject();

  await press('Current pattern: 1');
  await press('Song mode');

  expect(fake.project.mode).toBe('song');
});

test('the pattern number says so while another pattern plays', async () => {
  const { fake } = await openProject();
  await press('Play');

  await reportPosition(fake, { patternIndex: 5 });

  expect(screen.getByLabelText('Current pattern: 1')).toHaveAccessibilityValue({
    text: 'Pattern 5 is playing',
  });
});

test('a name given in the top bar shows in the project list', async () => {
  await openProject();
  await press('Rename Test');
  await fireEvent.changeText(await screen.findByLabelText('Name'), 'First light');

  await press('Rename');
  await press('Go back to projects');

  expect(await screen.findByLabelText('Open First light')).toBeOnTheScreen();
});

test('Play says why an empty song makes no sound', async () => {
  await openProject({ edit: (project) => (project.mode = 'song') });

  await press('Play');

  expect(await screen.findByText(/The song is empty/)).toBeOnTheScreen();
});

test.each(['Stop', 'Go back to projects'])(
  '%s calls off a Play that waits for drums',
  async (name) => {
    const { services } = await openProject();
    let finishLoading;
    services.kit.whenLoaded = () => new Promise((resolve) => (finishLoading = resolve));
    await press('Play');

    await press(name);
    await act(async () => finishLoading());

    expect(services.sound.status.getState().isPlaying).toBe(false);
  }
);

test('Play lights up while the transport runs', async () => {
  await openProject();

  await press('Play');

  expect(screen.getByLabelText('Play')).toBeSelected();
});

test('Undo is disabled until there is an edit', async () => {
  await openProject();

  expect(screen.getByLabelText('Undo')).toBeDisabled();
});

test('Undo takes an edit back', async () => {
  const { fake } = await openProject();
  await typeTempo('90');

  await press('Undo');

  expect(fake.project.tempo).toBe(120);
});

test('Redo brings an undone edit back', async () => {
  const { fake } = await openProject();
  await typeTempo('90');
  await press('Undo');

  await press('Redo');

  expect(fake.project.tempo).toBe(90);
});
