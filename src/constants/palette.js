// The one theme: dark hardware, purple for what is selected, teal for live values and the main
// action, gold for headings.

export const PALETTE = {
  page: '#121212',
  bar: '#1e1e1e',
  card: '#2a2a2a',
  recess: '#1a1a1a',
  well: '#0a0a0a',
  scrim: 'rgba(0, 0, 0, 0.72)',
  border: '#333333',
  borderStrong: '#444444',
  text: '#ffffff',
  textMuted: '#aaaaaa',
  textOnLight: '#121212',
  purple: '#6200ee',
  purpleText: '#c084fc',
  teal: '#03dac6',
  gold: '#fbbf24',
  goldRule: 'rgba(251, 191, 36, 0.3)',
  danger: '#cf6679',
  record: '#ff4444',
  shadow: '#000000',
  printGround: 'rgba(21, 21, 21, 0.88)',
  scopeGlass: '#04110f',
};

export const FADES = {
  chassis: ['#1a1a1a', '#0a0a0a'],
  knob: ['#333333', '#1a1a1a'],
  faderCap: ['#5a5a5a', '#202020', '#404040', '#161616'],
  touchPad: ['#1e114f', '#10132b'],
  whiteKey: ['#fffff8', '#f3f1e5'],
  heldWhiteKey: ['#e3c8ff', '#c084fc'],
  blackKey: ['#141414', '#363636'],
  heldBlackKey: ['#3d0094', '#6200ee'],
  inputNut: ['#b4b4b4', '#4a4a4a'],
  outputNut: ['#0f5c55', '#082e2b'],
  wheel: ['#050505', '#3a3a3a', '#050505'],
  switchCap: ['#e6e6e6', '#8c8c8c'],
};

/** One for each drum part, and the colours that cables take in turn. */
export const PART_COLORS = ['#ff4444', '#44ff44', '#4444ff', '#ffaa44', '#ff44aa', '#44aaff'];

/** The colours that patterns take in turn. */
export const PATTERN_COLORS = [
  '#44aaff',
  '#ffaa44',
  '#ff6fbc',
  '#6fdc6f',
  '#ff7a6b',
  '#e8e06a',
  '#9a9aff',
  '#d0d0d0',
];

export const GAP = { xs: 4, sm: 8, md: 16, lg: 24, xl: 32 };
export const CORNER = { card: 8, pill: 20 };
export const TOUCH_SIZE = 44;
export const LIGHT_MS = { on: 50, off: 200 };

/** A six-digit hex colour of this theme at an opacity from 0 to 1. */
export function withOpacity(color, opacity) {
  const alpha = Math.round(opacity * 255);
  return `${color}${alpha.toString(16).padStart(2, '0')}`;
}
