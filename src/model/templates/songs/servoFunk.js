const BEAT = {
  kick: 'x...|..x.|..x.|....',
  snare: '....|x...|....|x...',
  hat: 'x.xx|x.xx|x.xx|xxxx',
};
const TOYS = { clave: '...x|..x.|....|.x..', bell: '..x.|....|x..x|..x.' };
const FULL = { ...BEAT, clave: TOYS.clave, zap: '....|...x|.x..|..x.' };

const RIFF = 'G2 - . G3 | . G2 A#2 - | . G2 F3 ~G3 | . D3 C#3 C3';
const RIFF_UP = 'C3 - . C4 | . C3 D#3 - | . C3 A#3 ~C4 | . G3 F3 D3';
const TALK = {
  'param:lowpassCutoff': '500 - - 2400 | - 600 1200 - | - 500 1800 3000 | - 1400 900 650',
  'cv:pulseWidthIn': '0 2 4 1 3 4.5',
};

export const SERVO_FUNK = {
  name: 'Servo funk',
  genre: 'Electro',
  description: 'A robot bass, a booming broken beat, zaps and a cowbell.',
  tempo: 126,
  swing: 0,
  key: 'G',
  scale: 'minorBlues',
  sound: 'Robot bass',
  kit: {
    kick: { sound: 'Deep kick', volume: 0.75 },
    snare: { sound: 'Tight snare', volume: 0.6 },
    hat: { sound: 'Closed hat', volume: 0.4, pan: 0.25 },
    clave: { sound: 'Clave', volume: 0.35, pan: -0.5 },
    bell: { sound: 'Cowbell', volume: 0.4, pan: 0.4 },
    zap: { sound: 'Zap', volume: 0.3, pan: -0.3 },
  },
  patterns: {
    Riff: { note: RIFF, knobs: TALK, drums: FULL },
    'Riff up': { note: RIFF_UP, knobs: TALK, drums: { ...FULL, ...TOYS } },
    Fill: {
      note: 'G2 - . G3 | . G2 A#2 - | D3 D4 C3 C4 | A#2 A#3 F2 ~F3',
      knobs: TALK,
      drums: {
        ...BEAT,
        kick: 'x...|..x.|..x.|.x..',
        snare: '....|x...|.x..|x.xx',
        zap: '....|....|x.xx|....',
      },
    },
    Intro: { drums: { ...BEAT, ...TOYS } },
    Break: {
      note: 'G4 D4 A#4 G3 C5 F4',
      knobs: { 'param:lowpassCutoff': '700 1100 1800 2900 4500', pan: '-0.6 0.6' },
      drums: { ...TOYS, hat: 'x.' },
      modes: { note: 'pingPong' },
    },
    Arpeggio: {
      note: 'G4 D4 A#4 G3 C5 F4',
      knobs: { 'param:lowpassCutoff': '1100 1800 2900 4500 7000', pan: '-0.6 0.6' },
      drums: { ...FULL, kick: 'x..x|..x.|..x.|.x..' },
      modes: { note: 'pingPong' },
    },
  },
  arrangement: [
    ['Intro', 'Fill'],
    ['Riff', 'Riff', 'Riff', 'Fill', 'Riff up', 'Riff up', 'Riff', 'Fill'],
    ['Break', 'Break', 'Arpeggio', 'Arpeggio', 'Arpeggio', 'Fill'],
    ['Riff', 'Riff', 'Riff', 'Fill', 'Riff up', 'Riff up', 'Riff', 'Fill'],
    ['Riff', 'Intro'],
  ],
  synthLevel: 0.58,
  masterEffect: { type: 'reverb2', time: 0.8, level: 0.18 },
};
