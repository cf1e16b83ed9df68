import { firstDifference } from '../../../../test/audio/hear.js';
import { createVoice, playNote } from '../../../../test/audio/playVoice.js';

const HELD = { jack: 'holdOut' };
const WAVE_IN = ['lfoWaveOut', 'holdSignalIn'];

test('with no clock it follows its input', () => {
  const wave = playNote({}, { jack: 'lfoWaveOut' });
  expect(firstDifference(playNote({ cables: [WAVE_IN] }, HELD), wave)).toBeNull();
});

test('it keeps its last voltage while the clock is low', () => {
  const { voice, record } = createVoice({ cables: [WAVE_IN, ['buttonOut', 'holdClockIn']] });
  const lastVolts = record(0.03, HELD).at(-1);
  voice.setButton(true);
  expect([...new Set(record(0.5, HELD))]).toEqual([lastVolts]);
});
