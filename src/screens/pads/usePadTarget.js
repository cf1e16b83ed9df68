import { useProjectValue } from '../../contexts/OpenProjectContext.js';
import { synthControl } from '../../model/synthControl.js';

/** The synth control that the parameter pad's 'x' or 'y' axis moves. */
export const usePadTarget = (axis) =>
  useProjectValue(({ pads, program }) => synthControl(pads[`${axis}Target`], program.tempoSync));
