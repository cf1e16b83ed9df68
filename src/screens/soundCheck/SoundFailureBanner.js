import { useStore } from 'zustand';
import ProblemBanner from '../../components/shared/ProblemBanner.js';
import { useServices } from '../../contexts/ServicesContext.js';

export default function SoundFailureBanner() {
  const { sound } = useServices();
  const failure = useStore(sound.status, (status) => status.failure);
  if (failure === null) return null;
  return <ProblemBanner message={`Sound could not start: ${failure}`} onRetry={sound.retry} />;
}
