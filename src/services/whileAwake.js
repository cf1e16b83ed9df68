import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import uniqueId from 'lodash/uniqueId.js';

// Android refuses while the app has no activity, which is no reason to fail the work.
const warn = (error) => console.warn('Could not change whether the screen stays awake', error);

/** Keeps the screen on until `work` settles, because a locked device suspends the app. */
export async function whileAwake(work) {
  const tag = uniqueId('work');
  const activation = activateKeepAwakeAsync(tag).catch(warn);
  try {
    return await work();
  } finally {
    activation.then(() => deactivateKeepAwake(tag)).catch(warn);
  }
}
