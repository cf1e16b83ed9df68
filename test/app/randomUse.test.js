import AsyncStorage from '@react-native-async-storage/async-storage';
import { renderHook } from '@testing-library/react-native';
import { produce } from 'immer';
import { DRUM_PART_COUNT } from '../../src/constants/studio.js';
import { OpenProjectProvider, useProjectStore } from '../../src/contexts/OpenProjectContext.js';
import { ServicesProvider } from '../../src/contexts/ServicesContext.js';
import { placeSample } from '../../src/model/drumParts.js';
import { copyPattern, pastePattern } from '../../src/model/patternSlots.js';
import { dropUnusedRecipes } from '../../src/model/samples.js';
import { recipeFor } from '../../src/model/templates/drumRecipes.js';
import { listStarters } from '../../src/model/templates/starters.js';
import { AUTOSAVE_DELAY_MS } from '../../src/services/projects/autosave.js';
import { listRandomEdits } from '../randomEdits.js';
import { createChance } from '../seededChance.js';
import { forgetAppStateListeners, setAppState } from './appState.js';
import { stopClock, waitMs } from './clock.js';
import { startServices } from './startServices.js';

const SEEDS = [1, 2, 3, 4, 5];
const SITTINGS = 30;
const MOST_ACTIONS_PER_SITTING = 30;

const storeRows = AsyncStorage.multiSet.getMockImplementation();

let app, workspace, chance, isStorageFull;
// The project as it was when the app last had both a reason and the means to save it.
let owed;

beforeEach(async () => {
  stopClock();
  isStorageFull = false;
  AsyncStorage.multiSet.mockImplementation((rows) =>
    isStorageFull ? Promise.reject(new Error('Disk is full')) : storeRows(rows)
  );
  app = await startServices();
  await app.projects.loadList();
});
afterEach(() => jest.useRealTimers());

const editing = () => workspace.store.getState();

async function open(id) {
  const project = await app.projects.open(id);
  const wrapper = ({ children }) => (
    <ServicesProvider services={app}>
      <OpenProjectProvider project={project}>{children}</OpenProjectProvider>
    </ServicesProvider>
  );
  const { result, unmount } = await renderHook(useProjectStore, { wrapper });
  workspace = { store: result.current, leave: unmount, copied: copyPattern(project) };
  await app.kit.whenLoaded();
}

/** Does something after which the project must be in storage, unless storage is full. */
async function causeSave(action) {
  await action();
  await waitMs(0);
  if (!isStorageFull) owed = editing().present;
}

function changeSomething() {
  editing().edit(chance.pick(listRandomEdits(chance, app.createId)));
}

async function captureDrum() {
  const recipe = recipeFor(editing().present.program);
  const sampleUri = await app.samples.capture(editing().present, recipe);
  const target = { row: chance.below(DRUM_PART_COUNT), forAllPatterns: chance.share() < 0.5 };
  editing().edit((project) => placeSample(project, { ...target, sampleUri, recipe }));
}

const ACTIONS = [
  ...Array(10).fill(changeSomething),
  captureDrum,
  () => (workspace.copied = copyPattern(editing().present)),
  () => editing().edit((project) => pastePattern(project, workspace.copied)),
  () => editing().undo(),
  () => editing().undo(),
  () => editing().redo(),
  () => causeSave(() => waitMs(AUTOSAVE_DELAY_MS)),
  () => causeSave(() => setAppState('background')),
  () => (isStorageFull = !isStorageFull),
];

// The two ways that a sitting ends. Each gives the project that the next one must find.

async function leave() {
  await causeSave(workspace.leave);
  return editing().present;
}

async function killAndRelaunch() {
  // A killed app writes nothing on its way out, and its timers die with it.
  isStorageFull = true;
  await leave();
  jest.clearAllTimers();
  forgetAppStateListeners();
  isStorageFull = false;
  app = await app.relaunch();
  return owed;
}

/** Without what saving and opening may change: its date, and the recipes of replaced drums. */
const workIn = (project) => ({ ...produce(project, dropUnusedRecipes), updatedAt: null });

test.each(SEEDS)(
  'edits, undos, saves, failed writes and restarts in random order lose nothing (seed %i)',
  async (seed) => {
    chance = createChance(seed);
    owed = await app.projects.create('Random', chance.pick(listStarters()).build);
    await open(owed.id);

    for (let sitting = 0; sitting < SITTINGS; sitting++) {
      const actionCount = chance.below(MOST_ACTIONS_PER_SITTING);
      for (let done = 0; done < actionCount; done++) await chance.pick(ACTIONS)();
      const expected = await chance.pick([leave, killAndRelaunch])();

      await open(expected.id);

      expect(workIn(editing().present)).toEqual(workIn(expected));
      expect(app.kit.status.getState().missingUris).toEqual([]);
    }
  }
);
