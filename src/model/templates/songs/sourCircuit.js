const PULSE = { kick: 'x...|x...|x...|x...', hat: 'xx.x|xx.x|xx.x|xx.x' };
const FULL = { ...PULSE, open: '..x.|..x.|..x.|..x.', clap: '....|x...|....|x...' };

const LINE = 'A2 A2 A3 ~A2 | . A2 C3 ~C4 | A2 . G3 ~A3 | A2 A#2 A3 ~G3';
const ANSWER = 'A2 A2 A3 ~A2 | . A2 E3 ~E4 | A2 C4 ~A3 . | G2 ~G3 A#3 ~A3';
// A voltage in place of the LFO: each accent throws the low-pass further open.
const ACCENTS = '3 0 5 1 | 0 0 2 5 | 0 0 5 3 | 0 1 5 2';

const cutoffAt = (row) => ({ 'param:lowpassCutoff': row, 'cv:modulationIn': ACCENTS });

export const SOUR_CIRCUIT = {
  name: 'Sour circuit',
  genre: 'Acid',
  description: 'One sliding, accented line, and a filter that opens until it screams.',
  tempo: 128,
  swing: 14,
  key: 'A',
  scale: 'phrygian',
  sound: 'Acid bass',
  kit: {
    kick: { sound: 'Punch kick', volume: 0.58 },
    snare: { sound: 'Snare', volume: 0.28 },
    hat: { sound: 'Closed hat', volume: 0.3, pan: -0.3 },
    open: { sound: 'Open hat', volume: 0.3, pan: -0.15 },
    clap: { sound: 'Clap', volume: 0.38 },
    ride: { sound: 'Ride', volume: 0.12, pan: 0.4 },
  },
  patterns: {
    Line: { note: LINE, knobs: cutoffAt('380'), drums: FULL },
    Answer: {
      note: ANSWER,
      knobs: cutoffAt('520'),
      drums: { ...FULL, snare: '....|...x|.x..|...x' },
    },
    Peak: { note: LINE, knobs: cutoffAt('1100'), drums: { ...FULL, ride: 'x.' } },
    Scream: {
      note: ANSWER,
      knobs: cutoffAt('1600'),
      drums: { ...FULL, ride: 'x.', snare: '....|...x|.x..|..xx' },
    },
    Intro: { note: LINE, knobs: cutoffAt('170'), drums: PULSE },
    Alone: { note: LINE, knobs: cutoffAt('110'), drums: { hat: '..x.' } },
    Lift: {
      note: ANSWER,
      knobs: cutoffAt('190 - - - | 230 - - - | 280 - - - | 340 - - -'),
      drums: { ...PULSE, snare: '....|....|..x.|xxxx' },
    },
    Break: {
      note: LINE,
      knobs: cutoffAt('200 260 340 440 570 740 960'),
      drums: { hat: '..x.' },
      modes: { 'param:lowpassCutoff': 'pingPong' },
    },
    Build: {
      note: 'A2 A3 A2 A3 | C3 C4 C3 C4 | E3 E4 E3 E4 | G3 ~G4 A3 ~A4',
      knobs: cutoffAt('400 - 500 - | 630 - 800 - | 1000 - 1250 - | 1600 - 2000 -'),
      drums: { snare: 'x.x.|x.x.|xxxx|xxxx', hat: '..x.' },
    },
  },
  arrangement: [
    ['Alone', 'Alone', 'Intro', 'Lift'],
    ['Line', 'Line', 'Line', 'Answer', 'Line', 'Answer', 'Line', 'Answer'],
    ['Break', 'Break', 'Break', 'Build'],
    ['Peak', 'Peak', 'Peak', 'Scream', 'Peak', 'Scream', 'Peak', 'Scream'],
    ['Line', 'Answer', 'Intro', 'Alone'],
  ],
  synthLevel: 0.57,
  masterEffect: { type: 'reverb2', time: 0.9, level: 0.16 },
};
