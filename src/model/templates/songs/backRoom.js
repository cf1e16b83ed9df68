const KICK = 'x...|x...|x...|x...';
const TOPS = { shaker: 'xx.x|xx.x|xx.x|xx.x', conga: '...x|...x|.x..|..xx' };
const STABS = 'x..x|..x.|...x|.x..';
const FULL = {
  ...TOPS,
  kick: KICK,
  clap: '....|x...|....|x...',
  open: '..x.|..x.|..x.|..x.',
  stab: STABS,
};
const ACCENTS = {
  volume: '0.8 0.75 1 0.85',
  'param:osc2Level': '0.3 - 0.4 0.6 | 0.3 - 0.7 0.4 | 0.3 0.5 0.4 0.7 | 0.3 - 0.6 0.4',
};

// The stab's C and G make a different chord over each of the bass's roots.
const ON_A = 'A3 . A3 - | . . A4 . | . A3 C4 - | . . E4 G4';
const ON_F = 'F3 . F3 - | . . F4 . | . F3 A3 - | . . C4 E4';
const ON_D = 'D3 . D3 - | . . D4 . | . D3 F3 - | . . A3 C4';
const ON_E = 'E3 . E3 - | . . E4 . | . G3 G3 - | . G4 ~E4 G3';

export const BACK_ROOM = {
  name: 'Back room',
  genre: 'House',
  description: 'A swung organ bass walks under piano stabs, claps and congas.',
  tempo: 123,
  swing: 36,
  key: 'A',
  scale: 'minorPentatonic',
  sound: 'Organ bass',
  kit: {
    kick: { sound: 'Punch kick', volume: 0.75, note: 62 },
    clap: { sound: 'Clap', volume: 0.55 },
    shaker: { sound: 'Shaker', volume: 0.3, pan: -0.35 },
    open: { sound: 'Open hat', volume: 0.38, pan: 0.2, note: 61 },
    stab: { sound: 'Piano stab', volume: 0.45, pan: -0.1 },
    conga: { sound: 'Conga', volume: 0.45, pan: 0.45, note: 62 },
  },
  patterns: {
    'Groove A': { note: ON_A, knobs: ACCENTS, drums: FULL },
    'Groove F': { note: ON_F, knobs: ACCENTS, drums: { ...FULL, stab: '..x.|.x..|x..x|....' } },
    'Groove D': { note: ON_D, knobs: ACCENTS, drums: FULL },
    Turn: {
      note: ON_E,
      knobs: ACCENTS,
      drums: {
        ...FULL,
        kick: 'x...|x...|x...|x..x',
        clap: '....|x..x|.x..|x...',
        stab: '..x.|.x..|....|....',
      },
    },
    Intro: { drums: { ...TOPS, kick: KICK, stab: STABS } },
    'Break F': { note: 'F3 - - - | - - - - | - - . . | . . F4 .', drums: { ...TOPS, stab: STABS } },
    'Break D': { note: 'D3 - - - | - - - - | - - . . | . . A3 .', drums: { ...TOPS, stab: STABS } },
    Build: {
      note: 'E3 - - - | - - . . | G3 - - . | G3 . G4 .',
      drums: { shaker: 'x', clap: 'x...|x...|x.x.|xxxx', stab: 'x..' },
    },
  },
  arrangement: [
    ['Intro', 'Build'],
    ['Groove A', 'Groove F', 'Groove D', 'Turn'],
    ['Groove A', 'Groove F', 'Groove D', 'Turn'],
    ['Break F', 'Break D', 'Break F', 'Build'],
    ['Groove A', 'Groove F', 'Groove D', 'Turn'],
    ['Groove A', 'Groove F', 'Groove D', 'Turn'],
    ['Groove A', 'Intro'],
  ],
  synthLevel: 0.6,
  masterEffect: { type: 'reverb2', time: 1.1, level: 0.16 },
};
