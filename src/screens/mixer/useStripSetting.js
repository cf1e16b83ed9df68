import { useProjectEdit, useProjectValue } from '../../contexts/OpenProjectContext.js';

/** `[value, setValue]` for a strip's 'level' or 'pan'. */
export function useStripSetting(strip, setting) {
  const edit = useProjectEdit();
  const value = useProjectValue((project) => project.mixer[strip][setting]);
  const setValue = (newValue, drag) =>
    edit((project) => (project.mixer[strip][setting] = newValue), drag);
  return [value, setValue];
}
