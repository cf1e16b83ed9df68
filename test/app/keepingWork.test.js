import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, screen } from '@testing-library/react-native';
import * as RotaryDial from '../../src/components/shared/RotaryDial.js';
import { projectFormat } from '../../src/model/formats/projectFormat.js';
import { readProject } from '../../src/services/projects/projectRows.js';
import { blankProject } from '../blankProject.js';
import { setAppState } from './appState.js';
import { waitMs } from './clock.js';
import { touch, turn } from './fingers.js';
import { openProject, press, startApp } from './renderApp.js';
import { storeProject } from './storedProjects.js';

const POINTS_PER_PERCENT = 2;

const addSwing = async (percent) =>
  turn(await screen.findByLabelText('Swing'), percent * POINTS_PER_PERCENT);
const storedSwing = async (id = blankProject().id) => (await readProject(id)).swing;
const leaveProject = () => press(/back to projects$/);
const refuseNextWrite = () =>
  AsyncStorage.multiSet.mockRejectedValueOnce(new Error('Disk is full'));

describe('autosave', () => {
  test('waits for a pause in the editing', async () => {
    await openProject();
    await addSwing(10);
    await waitMs(1999);
    await addSwing(10);
    await waitMs(1999);

    expect(await storedSwing()).toBe(0);
  });

  test('runs two seconds after the last change', async () => {
    await openProject();
    await addSwing(10);

    await waitMs(2000);

    expect(await storedSwing()).toBe(10);
  });

  test('runs at once when the app goes to the background', async () => {
    await openProject();
    await addSwing(10);

    await setAppState('background');

    expect(await storedSwing()).toBe(10);
  });

  test('gives each project its own last edit when they are switched inside the delay', async () => {
    await storeProject({ id: 'a', name: 'First' });
    await storeProject({ id: 'b', name: 'Second' });
    await startApp();

    await press('Open First');
    await addSwing(10);
    await leaveProject();
    await press('Open Second');
    await addSwing(30);
    await leaveProject();

    expect([await storedSwing('a'), await storedSwing('b')]).toEqual([10, 30]);
  });

  test('runs when Android’s Back button leaves the project', async () => {
    const { parts } = await openProject();
    const [, pressBack] = parts.backButton.addEventListener.mock.lastCall;
    await addSwing(10);

    await act(pressBack);

    expect(await storedSwing()).toBe(10);
  });

  test('leaves the modified date alone when a project is only looked at', async () => {
    await openProject();

    await leaveProject();

    expect(await readProject(blankProject().id)).toEqual(blankProject());
  });
});

describe('when storage refuses a write', () => {
  async function editAndFailToSave() {
    await openProject();
    await addSwing(10);
    refuseNextWrite();
    await leaveProject();
  }

  test('the failure is shown with its cause', async () => {
    await editAndFailToSave();

    expect(screen.getByRole('alert')).toHaveTextContent(/not saved yet: Disk is full/);
  });

  test('the last good copy is still there', async () => {
    await editAndFailToSave();

    expect(await storedSwing()).toBe(0);
  });

  test('the save is tried again by itself', async () => {
    await editAndFailToSave();

    await waitMs(2000);

    expect(await storedSwing()).toBe(10);
    expect(screen.queryByRole('alert')).toBeNull();
  });

  test('the project reopens with the edit that is not saved yet', async () => {
    await editAndFailToSave();

    await press('Open Test');

    expect(await screen.findByLabelText('Swing')).toHaveAccessibilityValue({ text: '10%' });
  });
});

describe.each([
  ['damaged', (text) => text.slice(0, 300), /^Damaged/],
  ['newer', (text) => text.replace('"formatVersion":1', '"formatVersion":2'), /newer Jackfield/],
])('a %s project', (_, spoil, explanation) => {
  const text = spoil(projectFormat.write({ ...blankProject(), id: 'odd', name: 'Odd one' }));

  beforeEach(async () => {
    await storeProject();
    await AsyncStorage.setItem('project:odd', text);
    await startApp();
  });

  test('is named in the list, with what is wrong', async () => {
    expect(await screen.findByText('Odd one')).toBeOnTheScreen();
    expect(screen.getByText(explanation)).toBeOnTheScreen();
  });

  test('does not stop the others from opening', async () => {
    await press('Open Test');

    expect(await screen.findByLabelText('Play')).toBeOnTheScreen();
  });

  test('is not overwritten by an attempt to open it', async () => {
    await press('Open Odd one');
    await screen.findByText('“Odd one” could not be opened');

    await waitMs(10000);

    expect(await AsyncStorage.getItem('project:odd')).toBe(text);
  });
});

describe('a screen that throws', () => {
  afterEach(() => jest.restoreAllMocks());

  test('shows a way back and keeps the project', async () => {
    await openProject();
    await addSwing(20);
    jest.spyOn(console, 'error').mockImplementation(() => {});
    jest.spyOn(RotaryDial, 'default').mockImplementation(() => {
      throw new Error('Cannot draw');
    });
    await touch(screen.getByLabelText('Swing'));

    await press('Back to projects');

    expect(await storedSwing()).toBe(20);
    expect(screen.getByLabelText('Open Test')).toBeOnTheScreen();
  });
});
