import { screen } from '@testing-library/react-native';
import { waitMs } from '../../../../test/app/clock.js';
import { touch, turn } from '../../../../test/app/fingers.js';
import { openProject, PHONE, press } from '../../../../test/app/renderApp.js';
import { selectPattern } from '../../../model/pattern.js';
import { loadProgram } from '../../../model/program.js';
import { STARTING_RECIPES } from '../../../model/templates/drumRecipes.js';
import { writeProgram } from '../../../services/programs/programRows.js';

const [KICK] = STARTING_RECIPES;

const turnKnob = (name, points) => turn(screen.getByLabelText(name), points);
const firstSample = (fake) => fake.project.patterns[0].parts[0].sampleUri;

async function openEditor(edit) {
  const app = await openProject({ tab: 'Drums', size: PHONE, edit });
  await press('Sample');
  return app;
}

async function capture() {
  await press('Capture');
  await screen.findByLabelText('Part 1 step 1');
}

test('an empty row opens on that part’s starting recipe', async () => {
  const { fake } = await openProject({ tab: 'Drums', size: PHONE });
  await press('Part 2: Capture a sound');
  expect(fake.audition.name).toBe('Snare');
});

test('a captured part opens on its last recipe', async () => {
  const { fake } = await openEditor();
  await turnKnob('Osc 2 level', 200);
  await capture();

  await press('Sample');

  expect(fake.audition.params.osc2Level).toBe(1);
});

test('an edit is heard on the keyboard voice and leaves the project alone', async () => {
  const { fake } = await openEditor();
  const projectBefore = fake.project;

  await turnKnob('Osc 2 level', 200);

  expect(fake.audition.params.osc2Level).toBe(1);
  expect(fake.project).toBe(projectBefore);
});

test('the audition pad holds the recipe’s note for its gate length', async () => {
  const { fake } = await openEditor();
  await turnKnob('Gate length', 200);

  await touch(screen.getByLabelText('Audition'));
  expect(fake.notes.keyboard).toEqual([KICK.note]);

  await waitMs(2000);
  expect(fake.notes.keyboard).toEqual([]);
});

test('closing ends the note and gives the keyboard voice back', async () => {
  const { fake } = await openEditor();
  await touch(screen.getByLabelText('Audition'));

  await press('Close editor');

  expect(fake).toMatchObject({ audition: null, notes: { keyboard: [] } });
});

test('a stray close keeps the edits', async () => {
  const { fake } = await openEditor();
  await turnKnob('Osc 2 level', 200);

  await press('Close editor');
  await press('Keep editing');

  expect(fake.audition.params.osc2Level).toBe(1);
});

test('Discard closes the editor and captures nothing', async () => {
  const { fake } = await openEditor();
  await turnKnob('Osc 2 level', 200);

  await press('Close editor');
  await press('Discard');

  expect(fake).toMatchObject({ audition: null, captures: [] });
});

test('any program can be loaded', async () => {
  const { fake } = await openEditor();
  await press('Program: Punch kick');
  await press('Load Deep kick');
  expect(fake.audition.name).toBe('Deep kick');
});

test('the Synth tab’s sound can be loaded', async () => {
  const { fake } = await openEditor();
  await press('From Synth');
  expect(fake.audition).toBe(fake.project.program);
});

test('deleting the source program leaves the sample', async () => {
  const mine = { ...KICK.program, id: 'mine', name: 'Mine', isTemplate: false };
  await writeProgram(mine);
  const { fake, parts } = await openEditor((project) => loadProgram(project, mine));
  await press('From Synth');
  await capture();

  await press('Synth');
  await press('Program: Mine');
  await press('Delete program');
  await press('Delete');

  expect(await parts.files.exists(firstSample(fake))).toBe(true);
});

describe('Capture', () => {
  test('renders the chosen note and gate', async () => {
    const { fake } = await openEditor();
    await turnKnob('Sampled note', 60);
    await turnKnob('Gate length', 200);

    await capture();

    expect(fake.captures[0].recipe).toMatchObject({ note: KICK.note + 12, gateSeconds: 2 });
  });

  test('can be undone', async () => {
    const { fake } = await openEditor();
    await capture();
    await press('Undo');
    expect(firstSample(fake)).toBeNull();
  });

  test('with "All patterns" replaces the sound of another pattern', async () => {
    const { fake } = await openEditor((project) => selectPattern(project, 2, 'second'));
    await capture();
    const oldSample = firstSample(fake);

    await press('Sample');
    await press('All patterns');
    await capture();

    expect(firstSample(fake)).not.toBe(oldSample);
  });

  test('cannot be pressed again while it renders', async () => {
    const { parts } = await openEditor();
    jest.spyOn(parts.sound, 'capture').mockReturnValue(new Promise(() => {}));
    await press('Capture');
    expect(screen.getByLabelText('Capture')).toBeDisabled();
  });

  test('refuses a silent note, and the old sample stays', async () => {
    const { fake } = await openEditor();
    await capture();
    const oldSample = firstSample(fake);
    fake.isCaptureSilent = true;

    await press('Sample');
    await press('Capture');

    expect(await screen.findByText('Nothing to capture')).toBeOnTheScreen();
    expect(firstSample(fake)).toBe(oldSample);
  });

  test('shows why it failed, and stays open to try again', async () => {
    const { parts } = await openEditor();
    jest.spyOn(parts.files, 'writeBase64').mockRejectedValue(new Error('The disk is full.'));

    await press('Capture');

    expect(await screen.findByText('The disk is full.')).toBeOnTheScreen();
    expect(screen.getByLabelText('Capture')).toBeEnabled();
  });
});
