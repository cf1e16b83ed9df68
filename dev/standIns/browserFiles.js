// The browser's stand-ins for the document folder and the file manager.
import * as indexedDb from 'idb-keyval';
import { createKeyValueFiles } from './keyValueFiles.js';

const stored = createKeyValueFiles(indexedDb, {
  encode: (bytes) => bytes.toBase64(),
  decode: (text) => Uint8Array.fromBase64(text),
});

export const browserFiles = {
  ...stored,
  uriOf: async (path) => URL.createObjectURL(new Blob([await stored.readBytes(path)])),

  async freeBytes() {
    const { quota, usage } = await navigator.storage.estimate();
    return quota - usage;
  },
};

export const browserHandover = {
  async saveToFiles({ path, name, mimeType }) {
    const href = URL.createObjectURL(await stored.formPart(path, { name, type: mimeType }));
    Object.assign(document.createElement('a'), { href, download: name }).click();
    URL.revokeObjectURL(href);
    return 'saved';
  },

  async pickFile() {
    const input = Object.assign(document.createElement('input'), { type: 'file' });
    await new Promise((resolve) => {
      input.addEventListener('change', resolve);
      input.addEventListener('cancel', resolve);
      input.click();
    });
    const [file] = input.files;
    if (!file) return null;
    const readBytes = async () => new Uint8Array(await file.arrayBuffer());
    return { name: file.name, size: file.size, readBytes };
  },
};
