import { useState } from 'react';
import { useProgramEdit, useProgramReader } from '../../../contexts/ProgramContext.js';
import { useServices } from '../../../contexts/ServicesContext.js';
import { useLetGo } from '../../../contexts/useLetGo.js';
import { markHintFollowed } from '../synthHints.js';
import { createPatcher } from './createPatcher.js';

/** A patcher for the program in context, which a patch panel's jacks, help line and scope share. */
export function usePatcher() {
  const { haptics, createId, settings } = useServices();
  const read = useProgramReader();
  const edit = useProgramEdit();
  const onPlugged = () => markHintFollowed(settings, 'patching');
  const [patcher] = useState(() => createPatcher({ read, edit, haptics, createId, onPlugged }));
  useLetGo(patcher.letGo);
  return patcher;
}
