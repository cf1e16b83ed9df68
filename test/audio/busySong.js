import { chooseEffect } from '../../src/model/effectSlot.js';
import { blankProject } from '../blankProject.js';
import { arrange, patternOf, setSound, writeDrum, writeKnobs, writeNotes } from './compose.js';

/**
 * Two bars that use all that has a memory: noise, drift, glide, a free LFO, a feedback cable,
 * random rows, swing, resampled drums and both effects. Its drums are `SAMPLES` of compose.js.
 */
export const BUSY_SONG = blankProject((project) => {
  project.tempo = 233;
  project.swing = 35;
  setSound(project, {
    set: {
      osc2Level: 0.7,
      drift: 1,
      glide: 0.05,
      lowpassPeak: 0.9,
      lowpassLfoDepth: 1,
      highpassEnvDepth: 1,
      env2Release: 0.2,
    },
    cables: [
      ['phonesOut', 'audioIn'],
      ['pinkOut', 'highpassCutoffIn'],
    ],
    effect: { type: 'chorusFlanger' },
  });
  chooseEffect(project.master.effect, 'reverb2');
  for (const index of [1, 2]) {
    const pattern = patternOf(project, index);
    writeNotes(pattern, 'x-x.xx.-x..xx-x-', [36, 48, 43, 36, 60, 39]);
    writeKnobs(pattern, 'param:lowpassCutoff', [0.4, 0.8, 0.6]);
    writeDrum(pattern, 0, 'x...x...x...x', { sampleUri: 'tone', note: 70 + index, volume: 0.3 });
    writeDrum(pattern, 4, 'x.xx.x', { mode: 'random', pan: 0.5 });
  }
  patternOf(project, 2).channels[0].mode = 'random';
  arrange(project, [1, 2]);
});
