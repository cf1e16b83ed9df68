import { PALETTE } from '../../constants/palette.js';

const tone = (backgroundColor, ink, borderColor = backgroundColor) => ({
  fill: { backgroundColor, borderColor, borderWidth: 1 },
  ink,
});

export const BUTTON_TONES = {
  plain: tone(PALETTE.card, PALETTE.text, PALETTE.borderStrong),
  quiet: tone('transparent', PALETTE.textMuted),
  selected: tone(PALETTE.purple, PALETTE.text),
  main: tone(PALETTE.teal, PALETTE.textOnLight),
  danger: tone(PALETTE.danger, PALETTE.textOnLight),
};
