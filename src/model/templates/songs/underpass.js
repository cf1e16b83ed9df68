const TOPS = { hat: 'x.x.|..xx|..x.|x.x.', rim: '....|..x.|...x|..x.' };
const HALF_TIME = { ...TOPS, kick: 'x...|....|....|....', snare: '....|....|x...|....' };

// Each volt at the LFO's rate jack doubles the wobble, and 0.585 V turns it into triplets.
const wobble = (row) => ({
  volume: '0.7 1 - - | - - - - | 0.7 1 - - | - - - -',
  'cv:lfoRateIn': row,
});
const MUFFLED = { 'param:lowpassCutoff': '130', 'param:lowpassLfoDepth': '1.2' };

export const UNDERPASS = {
  name: 'Underpass',
  genre: 'Dubstep',
  description: 'A half-time beat, and a voltage row that changes the wobble’s speed.',
  tempo: 140,
  swing: 20,
  key: 'F',
  scale: 'minorPentatonic',
  sound: 'Wobble bass',
  kit: {
    kick: { sound: 'Hard kick', volume: 0.72, note: 67 },
    snare: { sound: 'Big snare', volume: 0.58, note: 62 },
    hat: { sound: 'Closed hat', volume: 0.4, pan: -0.3 },
    crash: { sound: 'Crash', volume: 0.25, pan: 0.2 },
    rim: { sound: 'Rimshot', volume: 0.4, pan: 0.45 },
    chime: { sound: 'Chime stab', volume: 0.4, note: 56 },
  },
  patterns: {
    Wobble: {
      note: 'F3 - - - | - - - - | F3 - - - | G#3 - - .',
      knobs: wobble('0 - - - | - - - - | 1 - - - | 0.585 - - -'),
      drums: { ...HALF_TIME, kick: 'x...|..x.|....|...x', chime: '....|....|....|x...' },
    },
    Answer: {
      note: 'F3 - - - | F4 - - . | D#3 - - - | F#3 - - -',
      knobs: wobble('0.585 - - - | 1.585 - - - | 0 - - - | 1 - - -'),
      drums: { ...HALF_TIME, kick: 'x..x|....|....|..x.' },
    },
    Drop: {
      note: 'F3 - - - | - - - - | F3 - - - | - - - .',
      knobs: wobble('0 - - - | - - - - | 0.585 - - - | - - - -'),
      drums: { ...HALF_TIME, crash: 'x...|....|....|....' },
    },
    Fill: {
      note: 'C4 - - - | A#3 - - - | G#3 - - - | G#4 - ~F#3 -',
      knobs: wobble('1 - - - | 0.585 - - - | 1 - - - | 2 - - -'),
      drums: { ...HALF_TIME, kick: 'x...|x...|....|....', snare: '....|....|x...|..x.' },
    },
    Intro: {
      note: 'F3 - - - | - - - - | - - - - | . . . .',
      knobs: MUFFLED,
      drums: { ...TOPS, chime: 'x...|..x.|....|....' },
    },
    Build: {
      note: 'F3 - - - | ~G#3 - - - | ~C4 - - - | . . . .',
      knobs: {
        ...MUFFLED,
        'param:lowpassCutoff': '150 - 220 - | 320 - 470 - | 700 - 1000 - | - - - -',
      },
      drums: {
        kick: 'x.x.|x.x.|xxxx|....',
        snare: '....|....|....|x...',
        hat: 'xxxx|xxxx|xxxx|....',
      },
    },
  },
  arrangement: [
    ['Intro', 'Intro', 'Intro', 'Build'],
    ['Drop', 'Answer', 'Wobble', 'Fill', 'Wobble', 'Answer', 'Wobble', 'Fill'],
    ['Intro', 'Intro', 'Intro', 'Build'],
    ['Drop', 'Answer', 'Wobble', 'Fill', 'Drop', 'Answer', 'Fill', 'Fill'],
    ['Drop', 'Intro'],
  ],
  synthLevel: 0.62,
  masterEffect: { type: 'reverb1', time: 2.4, level: 0.14 },
};
