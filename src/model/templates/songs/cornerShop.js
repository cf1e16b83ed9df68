const HATS = { hat: 'x.x.|x.xx|x.x.|x.x.' };
const BEAT = {
  ...HATS,
  kick: 'x...|...x|..x.|....',
  snare: '....|x...|....|x...',
  keys: 'x...|..x.|....|....',
};
const BUSIER = {
  ...BEAT,
  kick: 'x..x|....|x.x.|.x..',
  hat: 'x.x.|x.x.|x.xx|x...',
  open: '....|....|....|..x.',
  keys: 'x..x|....|..x.|....',
};
const TOUCH = {
  volume: '1 - - 0.8',
  'param:lowpassCutoff': '330 - - - | - - - 500 | - - 420 - | - - 700 -',
};

// The keys' F and C are a third and seventh over D, and a fifth and ninth over A#.
export const CORNER_SHOP = {
  name: 'Corner shop',
  genre: 'Hip-hop',
  description: 'A lazy, dusty beat with chopped keys and a sliding sub bass.',
  tempo: 88,
  swing: 44,
  key: 'D',
  scale: 'minorPentatonic',
  sound: 'Sub bass',
  kit: {
    kick: { sound: 'Dusty kick', volume: 0.72 },
    snare: { sound: 'Dusty snare', volume: 0.85 },
    hat: { sound: 'Closed hat', volume: 0.32, pan: 0.25, note: 55 },
    open: { sound: 'Open hat', volume: 0.25, pan: 0.25, note: 56 },
    keys: { sound: 'Mellow stab', volume: 0.28, pan: -0.15 },
    rim: { sound: 'Rimshot', volume: 0.45, pan: -0.4, note: 57 },
  },
  patterns: {
    'Verse D': { note: 'D4 - - - | . . . D4 | - . A3 - | - . C4 ~D4', knobs: TOUCH, drums: BEAT },
    'Verse A#': {
      note: 'A#3 - - A#3 | - . . . | F4 - A#3 - | . A3 - .',
      knobs: TOUCH,
      drums: BUSIER,
    },
    'Verse G': {
      note: 'G3 - - - | . . . G3 | - . D4 - | ~G4 - . .',
      knobs: TOUCH,
      drums: { ...BEAT, rim: '....|....|.x..|...x' },
    },
    Turn: {
      note: 'A3 - - A3 | - . . . | C4 - ~E4 - | . G4 ~F4 ~E4',
      knobs: TOUCH,
      drums: { ...BUSIER, snare: '....|x...|.x..|x..x' },
    },
    Intro: { drums: { ...HATS, keys: BUSIER.keys, rim: BEAT.snare } },
    Pickup: {
      note: '. . . . | . . . . | . . A3 - | - . C4 ~D4',
      drums: { ...BEAT, kick: '....|....|..x.|.x..', snare: '....|....|....|x.xx' },
    },
    Break: {
      note: 'A#3 - - - | - - - - | ~A3 - - - | - - . .',
      drums: { keys: BUSIER.keys, rim: BEAT.snare },
    },
  },
  arrangement: [
    ['Intro', 'Pickup'],
    ['Verse D', 'Verse A#', 'Verse G', 'Turn'],
    ['Verse D', 'Verse A#', 'Verse G', 'Turn'],
    ['Break', 'Pickup'],
    ['Verse D', 'Verse A#', 'Verse G', 'Turn'],
    ['Verse D', 'Verse A#', 'Verse G', 'Turn'],
    ['Verse D', 'Intro'],
  ],
  synthLevel: 0.46,
  masterEffect: { type: 'compressor', sensitivity: 0.2, attack: 0.0003 },
};
