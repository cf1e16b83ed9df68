import { useProgramEdit, useProgramValue } from '../../contexts/ProgramContext.js';
import { useServices } from '../../contexts/ServicesContext.js';
import { synthControl } from '../../model/synthControl.js';
import { markHintFollowed } from './synthHints.js';

/** One of the program's controls, as the props that a knob takes. */
export function useControl(id) {
  const { settings } = useServices();
  const control = useProgramValue(({ tempoSync }) => synthControl(id, tempoSync));
  const position = useProgramValue(({ params }) => params[id]);
  const edit = useProgramEdit();
  return {
    control,
    position,
    onChange: (wanted, drag) => edit(({ params }) => (params[id] = wanted), drag),
    onRelease: () => markHintFollowed(settings, 'knobs'),
  };
}
