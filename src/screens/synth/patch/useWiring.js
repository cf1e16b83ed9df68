import { useProgramValue } from '../../../contexts/ProgramContext.js';
import { allCables, shutInputs } from '../../../model/panel/wiring.js';

/** The wiring of the program in context. A knob changes it only by reaching or leaving zero. */
export const useWiring = () => ({
  cables: useProgramValue(allCables),
  shutInputs: useProgramValue(shutInputs),
});
