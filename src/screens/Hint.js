import { useStore } from 'zustand';
import HintCard from '../components/shared/HintCard.js';
import { useServices } from '../contexts/ServicesContext.js';

/** A tip for a first-time user, which stays away on this device once it is dismissed. */
export default function Hint({ id, text, style }) {
  const { settings } = useServices();
  const dismissedHints = useStore(settings, (state) => state.dismissedHints);
  if (dismissedHints.includes(id)) return null;

  const handleDismiss = () => settings.setState({ dismissedHints: [...dismissedHints, id] });
  return <HintCard text={text} onDismiss={handleDismiss} style={style} />;
}
