// Files under the app's document folder, by relative path. Writing makes any missing folders.
import { Directory, File, FileMode, Paths } from 'expo-file-system';

const fileAt = (path) => new File(Paths.document, path);
const folderAt = (path) => new Directory(Paths.document, path);

function writableFileAt(path) {
  const file = fileAt(path);
  file.parentDirectory.create({ intermediates: true, idempotent: true });
  return file;
}

function deleteIfThere(entry) {
  if (entry.exists) entry.delete();
}

export const documentFiles = {
  exists: async (path) => fileAt(path).exists,
  /** In bytes; 0 for a file that is not there. */
  size: async (path) => fileAt(path).size ?? 0,
  freeBytes: async () => Paths.availableDiskSpace,
  readBase64: async (path) => fileAt(path).base64(),
  writeBase64: async (path, text) => writableFileAt(path).write(text, { encoding: 'base64' }),
  appendBase64: async (path, text) =>
    fileAt(path).write(text, { encoding: 'base64', append: true }),
  copy: async (from, to) => fileAt(from).copy(writableFileAt(to)),
  remove: async (path) => deleteIfThere(fileAt(path)),
  removeFolder: async (path) => deleteIfThere(folderAt(path)),

  /** An address that an audio player can open. */
  uriOf: async (path) => fileAt(path).uri,

  /** The file as FormData takes it, to be sent from disk. */
  formPart: async (path, { name, type }) => ({ uri: fileAt(path).uri, name, type }),

  /** The names in a folder; none if it is not there. */
  async list(path) {
    const folder = folderAt(path);
    return folder.exists ? folder.list().map(({ name }) => name) : [];
  },

  async overwriteStart(path, bytes) {
    const handle = fileAt(path).open(FileMode.ReadWrite);
    try {
      await handle.writeBytes(bytes);
    } finally {
      handle.close();
    }
  },
};
