import { toast } from 'sonner-native';
import { useStore } from 'zustand';
import ProgressBar from '../../components/export/ProgressBar.js';
import { useServices } from '../../contexts/ServicesContext.js';

export default function UploadProgress({ exportId }) {
  const { uploader } = useServices().publishing;
  const percent = useStore(uploader.percentById, (percents) => percents[exportId]);

  function handleCancel() {
    uploader.cancel(exportId);
    if (percent < 100) return;
    toast('The song may be online', {
      description: 'All of it had been sent. Look under Account to take it down.',
    });
  }

  return <ProgressBar label="Uploading" percent={percent} onCancel={handleCancel} />;
}
