const FLOOR = { kick: 'x...|x...|x...|x...', rumble: '..xx|..x.|..xx|.xx.' };
// The rim's five steps and the filter's seven drift against the bar.
const TOPS = { hat: 'xx.x|xx.x|xx.x|xxxx', rim: '...x.' };
const FULL = { ...FLOOR, ...TOPS, open: '..x.|..x.|..x.|..x.', clap: '....|x...|....|x...' };

const RIFF = '. . F3 . | . F3 . . | F3 . . G#3 | . . F3 .';
const PEAK_RIFF = 'F4 . F3 F4 | . F3 G#4 . | F3 F4 . F3 | D#4 ~F4 . C4';
const SWAY = '-0.4 0 0.4';

export const TURBINE_HALL = {
  name: 'Turbine hall',
  genre: 'Techno',
  description: 'Ring-modulated stabs echo over a hard kick and rows that drift apart.',
  tempo: 132,
  swing: 8,
  key: 'F',
  scale: 'phrygian',
  sound: 'Steel stab',
  kit: {
    kick: { sound: 'Hard kick', volume: 0.7 },
    rumble: { sound: 'Low tom', volume: 0.28, note: 53 },
    hat: { sound: 'Closed hat', volume: 0.36, pan: -0.25 },
    open: { sound: 'Open hat', volume: 0.36, pan: 0.2, note: 62 },
    clap: { sound: 'Clap', volume: 0.45, note: 58 },
    rim: { sound: 'Rimshot', volume: 0.4, pan: 0.4 },
  },
  patterns: {
    Groove: {
      note: RIFF,
      knobs: { 'param:lowpassCutoff': '350 600 420 900 380 520 1200', pan: SWAY },
      drums: FULL,
    },
    Peak: {
      note: PEAK_RIFF,
      knobs: { 'param:lowpassCutoff': '600 1400 800 2200 700', 'cv:pulseWidthIn': '0 2 4 1 3 5' },
      drums: { ...FULL, clap: '....|x...|....|x..x' },
      modes: { 'cv:pulseWidthIn': 'random' },
    },
    Intro: {
      note: RIFF,
      knobs: { 'param:lowpassCutoff': '110 170 130 240 120 150 300', pan: SWAY },
      drums: { ...FLOOR, hat: '..x.|..x.|..x.|..x.' },
    },
    Turn: {
      note: '. . F3 . | . F3 . . | F3 . . C4 | . C4 C#4 ~F4',
      knobs: { 'param:lowpassCutoff': '300 - - - | 450 - - - | 700 - - - | 1000 - 1600 -' },
      drums: { ...TOPS, kick: 'x...|x...|x...|....', clap: '....|x...|....|x.xx' },
    },
    Break: {
      note: 'F3 - . . | . . G#3 - | . . . . | F4 - . .',
      knobs: { 'param:env2Decay': '1.2', 'param:env2Release': '1.2' },
      drums: TOPS,
    },
    Build: {
      note: 'F3 . F3 . | F3 . F3 . | F3 F3 F3 F3 | F4 F4 F4 F4',
      knobs: { 'param:highpassCutoff': '90 - 140 - | 220 - 340 - | 520 - 800 - | 1200 - 1800 -' },
      drums: { hat: 'x', clap: 'x...|x...|x.x.|xxxx' },
    },
  },
  arrangement: [
    ['Intro', 'Intro', 'Intro', 'Turn'],
    ['Groove', 'Groove', 'Groove', 'Groove', 'Groove', 'Groove', 'Groove', 'Turn'],
    ['Break', 'Break', 'Break', 'Build'],
    ['Peak', 'Peak', 'Peak', 'Peak', 'Peak', 'Peak', 'Peak', 'Turn'],
    ['Groove', 'Groove', 'Groove', 'Turn'],
    ['Intro', 'Intro', 'Intro', 'Break'],
  ],
  synthLevel: 0.43,
  masterEffect: { type: 'reverb1', time: 2.6, level: 0.15 },
};
