import { CORNER, PALETTE } from '../../constants/palette.js';

/** The style of a part that is let into the chassis, such as the wheel or the scope. */
export const housing = (backgroundColor = PALETTE.recess) => ({
  backgroundColor,
  borderRadius: CORNER.card,
  borderWidth: 1,
  borderColor: PALETTE.border,
});
