import { PATTERN_COLORS } from '../../constants/palette.js';

export const patternColor = (index) => PATTERN_COLORS[(index - 1) % PATTERN_COLORS.length];
