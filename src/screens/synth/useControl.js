import { CONTROLS } from '../../constants/controls.js';
import { useProgramEdit, useProgramValue } from '../../contexts/ProgramContext.js';

/** One of the program's controls, as the props that a knob takes. */
export function useControl(id) {
  const position = useProgramValue(({ params }) => params[id]);
  const edit = useProgramEdit();
  return {
    control: CONTROLS[id],
    position,
    onChange: (wanted, drag) => edit(({ params }) => (params[id] = wanted), drag),
  };
}
