const DRUMS = {
  kick: 'x...|x...|x...|x...',
  snare: '....|x...|....|x...',
  hat: 'xx.x|xx.x|xx.x|xx.x',
  open: '..x.|..x.|..x.|..x.',
  chime: 'x..x|..x.|..x.|.x..',
};
// The bass ducks under each kick and swells back.
const PUMP = '0.45 0.75 1 0.9';
const OPEN = { volume: PUMP, 'param:lowpassCutoff': '500 700 1500 800 | 500 1900 900 700' };
const HUSHED = { volume: PUMP, 'param:lowpassCutoff': '170 200 330 240' };
const RISING = {
  volume: PUMP,
  'param:lowpassCutoff': '220 - 300 - | 420 - 580 - | 800 - 1100 - | 1500 - 2100 -',
};

const ON_A = 'A3 A3 A4 A3 | A3 A4 A3 A3 | A3 A3 A4 A3 | A3 A4 G4 E4';
const ON_F = 'F3 F3 F4 F3 | F3 F4 F3 F3 | F3 F3 F4 F3 | F3 F4 E4 C4';
const ON_C = 'C4 C4 C5 C4 | C4 C5 C4 C4 | C4 C4 C5 C4 | C4 G4 E4 B3';
const ON_G = 'G3 G3 G4 G3 | G3 G4 G3 G3 | G3 G3 G4 G3 | B3 D4 G4 B4';

export const NIGHT_DRIVE = {
  name: 'Night drive',
  genre: 'Synthwave',
  description: 'An octave bass pumps through four chords under a huge snare.',
  tempo: 108,
  swing: 0,
  key: 'A',
  scale: 'aeolian',
  sound: 'Motor bass',
  kit: {
    kick: { sound: 'Punch kick', volume: 0.75 },
    snare: { sound: 'Big snare', volume: 0.5 },
    hat: { sound: 'Closed hat', volume: 0.35, pan: -0.3 },
    open: { sound: 'Noise hat', volume: 0.35, pan: 0.3 },
    chime: { sound: 'Chime stab', volume: 0.45, pan: 0.15 },
    tom: { sound: 'Disco tom', volume: 0.45, pan: -0.25 },
  },
  patterns: {
    'A minor': { note: ON_A, knobs: OPEN, drums: DRUMS },
    'F major': { note: ON_F, knobs: OPEN, drums: { ...DRUMS, chime: 'x..x|..x.|....|....' } },
    'C major': { note: ON_C, knobs: OPEN, drums: DRUMS },
    'G major': {
      note: ON_G,
      knobs: OPEN,
      drums: { ...DRUMS, kick: 'x...|x...|x...|x.x.', chime: '....|....|..x.|.x..' },
    },
    Intro: {
      note: ON_A,
      knobs: HUSHED,
      drums: { kick: DRUMS.kick, hat: DRUMS.hat, chime: DRUMS.chime },
    },
    Fill: {
      note: ON_G,
      knobs: RISING,
      drums: {
        kick: DRUMS.kick,
        snare: '....|x...|....|..x.',
        hat: DRUMS.hat,
        tom: '....|....|x.xx|.x.x',
      },
    },
    'Break F': {
      note: 'F3 - - - | - - - - | - - - - | ~C4 - ~F4 -',
      knobs: HUSHED,
      drums: { open: DRUMS.open, chime: DRUMS.chime },
    },
    'Break D': {
      note: 'D4 - - - | - - - - | - - - - | ~C4 - ~A3 -',
      knobs: HUSHED,
      drums: { open: DRUMS.open, chime: DRUMS.chime },
    },
    End: {
      note: 'A3 - - - | - - - - | . . . . | . . . .',
      knobs: HUSHED,
      drums: { kick: 'x', chime: 'x' },
      modes: { kick: 'oneShot', chime: 'oneShot' },
    },
  },
  arrangement: [
    ['Intro', 'Fill'],
    ['A minor', 'F major', 'C major', 'G major'],
    ['A minor', 'F major', 'C major', 'Fill'],
    ['Break F', 'Break D', 'Break F', 'Fill'],
    ['A minor', 'F major', 'C major', 'G major'],
    ['A minor', 'F major', 'C major', 'Fill'],
    ['Intro', 'End'],
  ],
  synthLevel: 0.8,
  masterEffect: { type: 'reverb1', time: 2, level: 0.16 },
};
