import { readFileSync } from 'node:fs';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen } from '@testing-library/react-native';
import { layOut, touch, turn, tap } from '../../../test/app/fingers.js';
import { openProject, PHONE, press, TABLET, typeInto } from '../../../test/app/renderApp.js';
import { pickedFile } from '../../../test/pickedFile.js';
import { INIT_PROGRAM, loadProgram } from '../../model/program.js';
import { templateProgram } from '../../model/templates/sounds.js';
import { readPrograms, writeProgram } from '../../services/programs/programRows.js';

const MINE = { ...INIT_PROGRAM, id: 'mine', name: 'Mine', isTemplate: false };

const storedPrograms = async () => (await readPrograms()).programs;

async function openBrowser({ loaded = INIT_PROGRAM, size = PHONE } = {}) {
  const app = await openProject({ size, edit: (project) => loadProgram(project, loaded) });
  await press(`Program: ${loaded.name}`);
  return app;
}

async function openOnOwnProgram() {
  await writeProgram(MINE);
  return openBrowser({ loaded: MINE });
}

describe('browsing', () => {
  test('a category lists its templates with their descriptions', async () => {
    await openBrowser({ size: TABLET });
    await tap(screen.getByRole('radio', { name: 'Drums' }));
    expect(screen.getByText(templateProgram('Punch kick').description)).toBeOnTheScreen();
  });

  test('a tap makes a program the working sound', async () => {
    const { fake } = await openBrowser();
    await press('Load Singing lead');
    expect(fake.project.program.cables).toEqual(templateProgram('Singing lead').cables);
  });

  test('loading can be undone', async () => {
    const { fake } = await openBrowser();
    await press('Load Singing lead');
    await press('Undo');
    expect(fake.project.program.name).toBe('Init');
  });

  test('a key held through a change of program sounds until it is lifted', async () => {
    const { fake } = await openBrowser();
    await layOut(screen.getByTestId('keys'), 650, 100);
    const finger = await touch(screen.getByTestId('keys'), 5, 90);

    await press('Load Singing lead');
    expect(fake.notes.keyboard).toHaveLength(1);

    await finger.lift();
    expect(fake.notes.keyboard).toEqual([]);
  });

  test.each([
    ['{"formatVersion":1,"name":"Broken","par', /It is damaged/],
    ['{"formatVersion":2,"name":"Broken"}', /newer Jackfield/],
  ])('the entry %s is named, and harms no other', async (text, problem) => {
    await AsyncStorage.setItem('program:broken', text);
    await openOnOwnProgram();
    expect(screen.getByLabelText('Delete Broken')).toHaveTextContent(problem);
    expect(screen.getByLabelText('Load Mine')).toBeOnTheScreen();
  });
});

describe('saving', () => {
  test('a template makes a user copy', async () => {
    await openBrowser();

    await press('Save');
    await press('Save program');

    await screen.findByLabelText('Program: Init copy');
    expect(await storedPrograms()).toMatchObject([{ name: 'Init copy', isTemplate: false }]);
  });

  test('a user program replaces its entry', async () => {
    await openOnOwnProgram();
    await press('Osc');
    await turn(screen.getByLabelText('Osc 2 level'), 200);

    await press('Save');

    expect(await storedPrograms()).toMatchObject([{ id: 'mine', params: { osc2Level: 1 } }]);
  });

  test('with Save As adds an entry under the chosen name and category', async () => {
    await openOnOwnProgram();

    await press('Save As');
    await typeInto('Name', '  Fog horn ');
    await press('Drone');
    await press('Save program');

    expect(await storedPrograms()).toMatchObject([MINE, { name: 'Fog horn', category: 'Drone' }]);
  });

  test('shows a failed write, and lists nothing that was not stored', async () => {
    const { services } = await openBrowser();
    await press('Save');
    AsyncStorage.setItem.mockRejectedValueOnce(new Error('The disk is full.'));

    await press('Save program');

    expect(await screen.findByText('The disk is full.')).toBeOnTheScreen();
    expect(services.programs.library.getState().programs).toEqual([]);
  });
});

describe('Delete', () => {
  test('removes the entry and leaves the project its sound', async () => {
    const { fake } = await openOnOwnProgram();

    await press('Delete program');
    await press('Delete');

    expect(await storedPrograms()).toEqual([]);
    expect(fake.project.program.name).toBe('Mine');
  });

  test('is disabled for a template', async () => {
    await openBrowser();
    expect(screen.getByLabelText('Delete program')).toBeDisabled();
  });
});

describe('files', () => {
  test('Export hands over a zip named after the program', async () => {
    const { parts } = await openOnOwnProgram();

    await press('Export program');
    await screen.findByText('Mine.zip');
    await press('Save to Files');

    expect(parts.handover.saveToFiles).toHaveBeenCalledWith(
      expect.objectContaining({ name: 'Mine.zip', mimeType: 'application/zip' })
    );
  });

  test('a failed export can be retried', async () => {
    const { parts } = await openOnOwnProgram();
    jest.spyOn(parts.files, 'writeBase64').mockRejectedValueOnce(new Error('The disk is full.'));

    await press('Export program');
    await press('Retry');

    expect(await screen.findByText('Mine.zip')).toBeOnTheScreen();
  });

  test('Import adds the program to the library and loads it', async () => {
    const { parts, fake } = await openBrowser();
    const fixture = readFileSync('test/fixtures/program-format-1.zip');
    parts.handover.pickFile.mockResolvedValue(pickedFile(fixture));

    await press('Import program');

    await screen.findByLabelText('Program: Première');
    expect(await storedPrograms()).toMatchObject([{ id: fake.project.program.id }]);
  });

  test('a refused import says why and changes nothing', async () => {
    const { parts } = await openBrowser();
    parts.handover.pickFile.mockResolvedValue(pickedFile(Buffer.from('RIFF'), 'Song.wav'));

    await press('Import program');

    expect(await screen.findByText(/not a Jackfield program/)).toBeOnTheScreen();
    expect(await storedPrograms()).toEqual([]);
  });

  test('no picker can be opened while recording', async () => {
    await openOnOwnProgram();
    await press('Record');
    await screen.findByLabelText('Stop recording');

    await press('Export program');
    await screen.findByText('Mine.zip');

    expect(screen.getByLabelText('Save to Files')).toBeDisabled();
    expect(screen.getByLabelText('Import program')).toBeDisabled();
  });
});
