import { screen, waitFor } from '@testing-library/react-native';
import { press, startApp } from '../../../test/app/renderApp.js';
import { DRUM_PART_COUNT } from '../../constants/studio.js';
import { SONG_TEMPLATES } from '../../model/templates/songs.js';

async function openSheet() {
  const app = await startApp();
  await press('New project');
  return app;
}

/** Chooses a template whose kit is never finished. */
async function startCreating() {
  const { parts } = await openSheet();
  const capture = jest.spyOn(parts.sound, 'capture').mockReturnValue(new Promise(() => {}));
  await press('Night drive');
  return capture;
}

async function failToCreate() {
  const app = await openSheet();
  jest.spyOn(app.parts.sound, 'capture').mockRejectedValueOnce(new Error('Sound has stopped'));
  await press('Night drive');
  return app;
}

test('a blank project is offered first, and then every template', async () => {
  await openSheet();

  const offered = screen.getAllByHintText(/BPM/).map(({ props }) => props['aria-label']);

  expect(offered).toEqual(['Blank project', ...SONG_TEMPLATES.map(({ name }) => name)]);
});

test('a template shows its genre, tempo and length', async () => {
  await openSheet();

  expect(screen.getByLabelText('Night drive')).toHaveTextContent(/Synthwave.*108 BPM.*24 bars/);
});

test('a blank project opens on Init, with no drums', async () => {
  const { fake } = await openSheet();

  await press('Blank project');

  await screen.findByLabelText('Play');
  expect(fake).toMatchObject({
    project: { name: 'Untitled', program: { name: 'Init' } },
    captures: [],
  });
});

test('a template opens with its six drums captured and loaded', async () => {
  const { fake } = await openSheet();

  await press('Night drive');

  await waitFor(() => expect(fake.samples.size).toBe(6));
  expect(fake.project.name).toBe('Night drive');
});

test('closing the sheet creates nothing', async () => {
  await openSheet();

  await press('Close');

  expect(screen.queryByLabelText('Blank project')).toBeNull();
  expect(screen.getByText('No projects yet')).toBeOnTheScreen();
});

describe('while a project is being created', () => {
  test('its card says so', async () => {
    await startCreating();

    expect(screen.getByLabelText('Night drive')).toHaveTextContent(/Creating…/);
  });

  test('a second tap starts no second one', async () => {
    const capture = await startCreating();

    await press('Night drive');

    expect(capture).toHaveBeenCalledTimes(DRUM_PART_COUNT);
  });

  test('the sheet stays open', async () => {
    await startCreating();

    await press('Close');

    expect(screen.getByLabelText('Night drive')).toBeOnTheScreen();
  });
});

describe('when the kit cannot be captured', () => {
  test('the cause is shown, and no project is listed', async () => {
    const { services } = await failToCreate();

    expect(await screen.findByText('Sound has stopped')).toBeOnTheScreen();
    expect(services.projects.list.getState().summariesById).toEqual({});
  });

  test('another tap tries again', async () => {
    await failToCreate();

    await press('Night drive');

    expect(await screen.findByLabelText('Play')).toBeOnTheScreen();
  });
});
