import { CORNER, PALETTE } from '../../constants/palette.js';

/** The style of a card, or of a part that is let into the chassis, such as a field or the scope. */
export const housing = (backgroundColor = PALETTE.recess, borderColor = PALETTE.border) => ({
  backgroundColor,
  borderRadius: CORNER.card,
  borderWidth: 1,
  borderColor,
});
