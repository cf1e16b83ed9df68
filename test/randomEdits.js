import { CONTROL_IDS } from '../src/constants/controls.js';
import { EFFECTS } from '../src/constants/effects.js';
import { INPUT_JACK_IDS, OUTPUT_JACK_IDS } from '../src/constants/jacks.js';
import * as studio from '../src/constants/studio.js';
import { withBarsSet } from '../src/model/arrangement.js';
import { plugCable, removeCable } from '../src/model/cables.js';
import { DESTINATIONS } from '../src/model/destinations.js';
import { chooseEffect } from '../src/model/effectSlot.js';
import { setPadTarget } from '../src/model/pads.js';
import { editedPattern, selectPattern } from '../src/model/pattern.js';
import { clearPattern } from '../src/model/patternSlots.js';
import { loadProgram } from '../src/model/program.js';
import { advanceSwitch, setDestination } from '../src/model/sequencerChannel.js';
import { TEMPLATE_PROGRAMS } from '../src/model/templates/sounds.js';
import { parseTempo } from '../src/model/tempo.js';

/** The edits that the screens make. Each changes a draft, with values that `chance` draws. */
export function listRandomEdits({ share, below, pick, position }, createId) {
  const step = () => below(studio.STEPS_PER_BAR);
  const bar = () => 1 + below(studio.SONG_BARS);
  const patternIndex = () => 1 + below(studio.PATTERN_COUNT);
  const cable = () => ({ fromJack: pick(OUTPUT_JACK_IDS), toJack: pick(INPUT_JACK_IDS) });
  const order = () => ({ stepCount: 1 + step(), mode: pick(Object.keys(studio.SEQUENCE_MODES)) });
  const place = () => ({ pan: 2 * position() - 1, mute: share() < 0.5, solo: share() < 0.5 });
  const channelOf = (project) => pick(editedPattern(project).channels);
  const partOf = (project) => pick(editedPattern(project).parts);
  const effectOf = ({ program, master }) => pick([program.insertEffect, master.effect]);

  return [
    (project) => loadProgram(project, pick(TEMPLATE_PROGRAMS)),
    ({ program }) => (program.params[pick(CONTROL_IDS)] = position()),
    ({ program }) => plugCable(program, { id: createId(), ...cable() }),
    ({ program }) => removeCable(program, pick(program.cables)?.id),
    (project) => chooseEffect(effectOf(project), pick(Object.keys(EFFECTS))),
    (project) => (project.keyboardWidth = pick(studio.KEYBOARD_WIDTHS)),
    (project) => (project.tempo = parseTempo((400 * share()).toFixed(3)).tempo),
    (project) => selectPattern(project, patternIndex(), createId()),
    clearPattern,
    (project) => setDestination(project, below(studio.SEQUENCER_CHANNEL_COUNT), pick(DESTINATIONS)),
    (project) => (channelOf(project).steps[step()] = position()),
    (project) => advanceSwitch(channelOf(project), step()),
    (project) => Object.assign(channelOf(project), order()),
    (project) => (partOf(project).steps[step()] = share() < 0.5),
    (project) => Object.assign(partOf(project), order(), place()),
    ({ mixer }) => Object.assign(pick(mixer), place(), { level: studio.MAX_LEVEL * position() }),
    (project) => {
      project.arrangement = withBarsSet(project.arrangement, bar(), bar(), patternIndex());
    },
    ({ pads }) => setPadTarget(pads, pick(['x', 'y']), pick(CONTROL_IDS)),
  ];
}
