import { useStore } from 'zustand';
import ProblemBanner from '../../components/shared/ProblemBanner.js';
import { useServices } from '../../contexts/ServicesContext.js';

export default function SaveFailureBanner() {
  const { projects } = useServices();
  const error = useStore(projects.saveStatus, (status) => status.error);
  if (!error) return null;
  return (
    <ProblemBanner
      message={`Your latest changes are not saved yet: ${error.message}`}
      onRetry={projects.saveNow}
    />
  );
}
