import { useServices } from '../../contexts/ServicesContext.js';
import { useTask } from '../useTask.js';

export function useOpenLink() {
  const { publishing } = useServices();
  const { run } = useTask();
  return (url) => run('Could not open the link', () => publishing.openLink(url));
}
