import chunk from 'lodash/chunk.js';
import range from 'lodash/range.js';
import { CONTROL_IDS } from '../../src/constants/controls.js';
import { MAX_TEMPO, PATTERN_COUNT, SEQUENCER_CHANNEL_COUNT } from '../../src/constants/studio.js';
import { blankProject } from '../blankProject.js';
import { arrange, patternOf, setSound } from './compose.js';

const DESTINATIONS_BY_PATTERN = [
  ...chunk(
    CONTROL_IDS.map((id) => `param:${id}`),
    SEQUENCER_CHANNEL_COUNT
  ),
  ['note', 'volume', 'pan'],
  ['note', 'cv:lowpassCutoffIn', 'cv:lfoRateIn'],
  ['cv:bothPitchIn', 'cv:audioIn', 'cv:gainIn'],
];

/** 16 bars in which the sequencer turns each of the synth's controls from end to end. */
export const EVERY_KNOB_SONG = blankProject((project) => {
  project.tempo = MAX_TEMPO;
  setSound(project, {
    set: { osc2Level: 0.7, lowpassCutoff: 3000, lowpassPeak: 0.8, lowpassLfoDepth: 3 },
    lfoSync: '1/2',
  });
  DESTINATIONS_BY_PATTERN.forEach((destinations, slot) => {
    patternOf(project, slot + 1).channels.forEach((channel, index) => {
      channel.destination = destinations[index];
      channel.triggerSource = 'channel';
      channel.steps = channel.steps.map((_, step) => ((7 * step + index) % 16) / 15);
    });
  });
  arrange(project, range(1, PATTERN_COUNT + 1));
});
