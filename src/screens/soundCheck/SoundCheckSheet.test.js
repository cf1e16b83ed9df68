import { act, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { press, startApp } from '../../../test/app/renderApp.js';

const HEALTH = {
  sampleRate: 44100,
  outputLatencySeconds: 0.0232,
  roundTripSeconds: 0.006,
  load: 0.124,
};

async function openSoundCheck() {
  const app = await startApp();
  await press('Sound check');
  return app;
}

test.each(['Sample rate: 44.1 kHz', 'Output latency: 23 ms', 'Round trip: 6 ms', 'Load: 12%'])(
  'the sheet shows "%s"',
  async (figure) => {
    const { fake } = await openSoundCheck();

    await act(() => fake.emit('health', HEALTH));

    expect(screen.getByLabelText(figure)).toBeOnTheScreen();
  }
);

test('a heavy load is explained', async () => {
  const { fake } = await openSoundCheck();

  await act(() => fake.emit('health', { ...HEALTH, load: 0.9 }));

  expect(screen.getByText(/may crackle/)).toBeOnTheScreen();
});

test('figures from before a failure are not shown', async () => {
  const { fake } = await openSoundCheck();
  await act(() => fake.emit('health', HEALTH));

  await act(() => fake.fail('No audio device'));

  expect(screen.getByLabelText('Load: not measured')).toBeOnTheScreen();
});

test('nothing is measured once the sheet is closed', async () => {
  const { fake } = await openSoundCheck();

  await press('Close');

  expect(fake.watched).toEqual([]);
});

if (Platform.OS === 'ios') {
  test('the larger buffer is not offered, since WebKit has none', async () => {
    await openSoundCheck();

    expect(screen.queryByLabelText('Larger buffer')).toBeNull();
  });
} else {
  test('the larger buffer is used again after a restart', async () => {
    await openSoundCheck();
    await press('Larger buffer');
    await screen.unmount();

    const { fake } = await startApp();

    expect(fake.hasLargeBuffer).toBe(true);
  });
}

test('a banner names the cause when sound cannot start', async () => {
  const { fake } = await startApp();

  await act(() => fake.fail('No audio device'));

  expect(screen.getByRole('alert')).toHaveTextContent('Sound could not start: No audio device');
});

test('the banner goes when Retry brings the sound back', async () => {
  const { fake } = await startApp();
  await act(() => fake.fail('No audio device'));

  await press('Retry');

  expect(screen.queryByRole('alert')).toBeNull();
});
