import { useState } from 'react';
import { toast } from 'sonner-native';

/**
 * Runs one slow task at a time. `run(failureTitle, task)` shows a failure in a toast, with its
 * cause under that title.
 */
export function useTask() {
  const [isBusy, setIsBusy] = useState(false);

  async function run(failureTitle, task) {
    if (isBusy) return;
    setIsBusy(true);
    try {
      await task();
    } catch (error) {
      toast.error(failureTitle, { description: error.message });
    }
    setIsBusy(false);
  }

  return { isBusy, run };
}
