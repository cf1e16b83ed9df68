// Playing and patching the synth in a test of the screens.
import { screen } from '@testing-library/react-native';
import { SQUARE_JACK_ROWS, WIDE_JACK_ROWS } from '../../src/constants/panels.js';
import { layOutJacks } from '../../src/model/panel/jackLayout.js';
import { layOutKeys } from '../../src/model/panel/keyLayout.js';
import { patchedProgram, patternSending } from '../patchedProgram.js';
import { layOut, touch } from './fingers.js';
import { openProject, press } from './renderApp.js';

const KEYS_WIDTH = 1000;
const KEYS_HEIGHT = 100;

export const TABLET_JACKS = layOutJacks(SQUARE_JACK_ROWS, { width: 520, height: 390 });
export const PHONE_JACKS = layOutJacks(WIDE_JACK_ROWS, { width: 750, height: 219 });

async function layOutIfShown(testId, { width, height }) {
  for (const view of screen.queryAllByTestId(testId)) await layOut(view, width, height);
}

/** Opens a project on Init with those `cables` and `set`, and a sequencer channel's `destination`. */
export async function openSynth({ cables, set, destination = 'volume', size } = {}) {
  const app = await openProject({
    size,
    edit(project) {
      project.program = patchedProgram(cables, set);
      project.patterns[0] = patternSending(destination);
    },
  });
  await layOutIfShown('keys', { width: KEYS_WIDTH, height: KEYS_HEIGHT });
  await layOutIfShown('jack board', TABLET_JACKS);
  await layOutIfShown('scope glass', { width: 100, height: 60 });
  return app;
}

export async function showPhonePatchPanel() {
  await press('Patch');
  await layOutIfShown('jack board', PHONE_JACKS);
}

/** `[x, y]` of a note on the keyboard that a new project has. */
export function placeOfKey(note) {
  const { left, width } = layOutKeys(22).find((key) => key.note === note);
  return [(left + width / 2) * KEYS_WIDTH, KEYS_HEIGHT / 2];
}

export const touchKey = (note) => touch(screen.getByTestId('keys'), ...placeOfKey(note));

export const touchPanel = ({ x, y }) => touch(screen.getByTestId('jacks'), x, y);

/** Drags between two points of the patch panel, and leaves the finger down. */
export async function dragOnPanel(from, to) {
  const finger = await touchPanel(from);
  await finger.moveTo(to.x, to.y);
  return finger;
}
