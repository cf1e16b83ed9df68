import range from 'lodash/range.js';
import uniq from 'lodash/uniq.js';

/**
 * Stands in for the document folder, in a store with `get`, `setMany`, `del` and `keys`. A file is
 * kept as the chunks that were appended to it, so that appending costs the same at any length.
 * `base64` has `encode` and `decode`, which should be native code, as they are on a device.
 */
export function createKeyValueFiles(store, base64) {
  const fileKey = (path) => `file:${path}`;
  const chunkKey = (path, index) => `chunk:${index}:${path}`;

  async function entryOf(path) {
    const entry = await store.get(fileKey(path));
    if (!entry) throw new Error(`No such file: ${path}`);
    return entry;
  }

  async function pathsUnder(folder) {
    const prefix = fileKey(`${folder}/`);
    const keys = await store.keys();
    return keys.filter((key) => key.startsWith(prefix)).map((key) => key.slice(prefix.length));
  }

  async function addChunk(path, { size, chunkCount }, bytes) {
    await store.setMany([
      [chunkKey(path, chunkCount), bytes],
      [fileKey(path), { size: size + bytes.length, chunkCount: chunkCount + 1 }],
    ]);
  }

  async function readBytes(path) {
    const { size, chunkCount } = await entryOf(path);
    const bytes = new Uint8Array(size);
    let offset = 0;
    for (const index of range(chunkCount)) {
      const chunk = await store.get(chunkKey(path, index));
      bytes.set(chunk, offset);
      offset += chunk.length;
    }
    return bytes;
  }

  async function remove(path) {
    const entry = await store.get(fileKey(path));
    await store.del(fileKey(path));
    await Promise.all(range(entry?.chunkCount ?? 0).map((at) => store.del(chunkKey(path, at))));
  }

  async function write(path, bytes) {
    await remove(path);
    await addChunk(path, { size: 0, chunkCount: 0 }, bytes);
  }

  return {
    readBytes,
    remove,
    exists: async (path) => (await store.get(fileKey(path))) !== undefined,
    size: async (path) => (await store.get(fileKey(path)))?.size ?? 0,
    list: async (folder) => uniq((await pathsUnder(folder)).map((path) => path.split('/')[0])),
    readBase64: async (path) => base64.encode(await readBytes(path)),
    writeBase64: (path, text) => write(path, base64.decode(text)),
    appendBase64: async (path, text) => addChunk(path, await entryOf(path), base64.decode(text)),
    copy: async (from, to) => write(to, await readBytes(from)),
    formPart: async (path, { name, type }) => new File([await readBytes(path)], name, { type }),

    async removeFolder(folder) {
      for (const path of await pathsUnder(folder)) await remove(`${folder}/${path}`);
    },

    async overwriteStart(path, bytes) {
      const firstChunk = await store.get(chunkKey(path, 0));
      firstChunk.set(bytes);
      await store.setMany([[chunkKey(path, 0), firstChunk]]);
    },
  };
}
