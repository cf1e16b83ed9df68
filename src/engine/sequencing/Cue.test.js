import range from 'lodash/range.js';
import { patternOf, SAMPLES, writeDrum } from '../../../test/audio/compose.js';
import { onsets } from '../../../test/audio/measure.js';
import { openRig } from '../../../test/audio/rig.js';
import { blankProject } from '../../../test/blankProject.js';
import { Layer } from '../playing/Layer.js';

const ONE_HIT = blankProject((project) => writeDrum(patternOf(project), 0, 'x'));

afterEach(() => jest.restoreAllMocks());

test('Play starts at once a quarter of a second after an edit', () => {
  const rig = openRig(ONE_HIT, { samples: SAMPLES });
  rig.edit((project) => (project.program.params.volume = 0.5));
  rig.listen(0.25);
  expect(onsets(rig.play(0.1).left)).toEqual([0]);
});

test('the cue does no work while a knob is being dragged', () => {
  const rig = openRig(ONE_HIT, { samples: SAMPLES });
  const runUnheard = jest.spyOn(Layer.prototype, 'runUnheard');
  for (const position of range(0, 0.5, 0.05)) {
    rig.edit((project) => (project.program.params.volume = position));
    rig.listen(1 / 30);
  }
  expect(runUnheard.mock.calls.length).toBe(0);
});
