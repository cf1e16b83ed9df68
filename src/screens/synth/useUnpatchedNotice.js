import { toast } from 'sonner-native';
import { JACKS } from '../../constants/jacks.js';
import { useProgramReader } from '../../contexts/ProgramContext.js';

/** The wheel and the button have no wiring inside. Gives a function that says so, if it matters. */
export function useUnpatchedNotice(jackId) {
  const read = useProgramReader();
  return () => {
    if (read(({ cables }) => cables.some(({ fromJack }) => fromJack === jackId))) return;
    toast(`Patch the ${JACKS[jackId].name} jack to an input to hear it.`, { id: jackId });
  };
}
