import { useStore } from 'zustand';
import HintCard from '../components/shared/HintCard.js';
import { useServices } from '../contexts/ServicesContext.js';

/** A tip for a first-time user, which stays away on this device once it is dismissed. */
export default function Hint({ id, text, style }) {
  const { settings } = useServices();
  const { dismissedHints, dismissHint } = useStore(settings);
  if (dismissedHints.includes(id)) return null;
  return <HintCard text={text} onDismiss={() => dismissHint(id)} style={style} />;
}
