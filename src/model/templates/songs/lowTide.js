const BREATH = { volume: '1 0.6 0.8 0.55 0.9', pan: '-0.6 -0.3 0 0.3 0.6' };
const DRIFTING = { pan: 'pingPong', volume: 'random' };

const AIR = { pad: 'x...|....|....|....' };
const PULSE = {
  ...AIR,
  heart: 'x..x|....|....|....',
  shaker: '..x.|..xx|..x.|..x.',
  drop: '....|..x',
};
const TIDE = { ...PULSE, cymbal: '....|....|x...|....', chime: '....|x...|....|..x.' };

const phrase = (note, drums) => ({ note, knobs: BREATH, drums, modes: DRIFTING });

// The pad holds D and A, and the harp changes the chord around them.
export const LOW_TIDE = {
  name: 'Low tide',
  genre: 'Ambient',
  description: 'A glass harp wanders through long echoes over a slow, swelling pad.',
  tempo: 76,
  swing: 0,
  key: 'D',
  scale: 'majorPentatonic',
  sound: 'Glass harp',
  kit: {
    heart: { sound: 'Deep kick', volume: 0.45, note: 62 },
    pad: { sound: 'Pad swell', volume: 0.45, note: 48 },
    shaker: { sound: 'Shaker', volume: 0.2, pan: 0.5 },
    cymbal: { sound: 'Ride', volume: 0.12, pan: -0.5, note: 55 },
    drop: { sound: 'Conga', volume: 0.25, pan: -0.6, note: 79 },
    chime: { sound: 'Chime stab', volume: 0.2, pan: 0.5, note: 72 },
  },
  patterns: {
    Shore: phrase('D3 . A3 . | . F#4 . . | E4 . . A3 | . . C#4 .', TIDE),
    Current: phrase('B2 . F#3 . | . D4 . . | C#4 . . F#3 | . . A3 .', PULSE),
    Deep: phrase('G2 . D3 . | . B3 . . | F#4 . . E4 | . . D4 .', TIDE),
    Turn: phrase('A2 . E3 . | . D4 . . | E4 . A4 . | . E4 . .', PULSE),
    Mist: phrase('D3 . . . | A3 . . . | . . E4 . | . . . .', AIR),
    Gulls: {
      ...phrase('A4 . F#4 . B4 . . E4 . D4 .', AIR),
      modes: { ...DRIFTING, note: 'random' },
    },
    Still: phrase('D3 . . . | . . . . | . . . . | . . . .', AIR),
  },
  arrangement: [
    ['Mist', 'Mist'],
    ['Shore', 'Current', 'Deep', 'Turn'],
    ['Shore', 'Current', 'Deep', 'Turn'],
    ['Gulls', 'Gulls'],
    ['Deep', 'Current', 'Deep', 'Turn'],
    ['Shore', 'Gulls', 'Mist', 'Still'],
  ],
  synthLevel: 0.7,
  masterEffect: { type: 'reverb1', time: 7, level: 0.6 },
};
