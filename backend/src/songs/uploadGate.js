import { Refusal } from '../errors.js';

/**
 * The quota counts stored songs. This holds the uploads that an account has under way to the same
 * size, so that many at once cannot fill the disk before any of them is counted.
 */
export function createUploadGate(quotaBytes) {
  const underWay = new Set();

  return async function admit({ accountId, bytes }, receive) {
    const others = [...underWay].filter((upload) => upload.accountId === accountId);
    const totalBytes = others.reduce((sum, upload) => sum + upload.bytes, bytes);
    if (others.length > 0 && totalBytes > quotaBytes) {
      throw new Refusal(429, 'Wait for your other uploads to finish');
    }

    const upload = { accountId, bytes };
    underWay.add(upload);
    try {
      return await receive();
    } finally {
      underWay.delete(upload);
    }
  };
}
