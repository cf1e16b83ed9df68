// Hands files to the device's file manager, and takes files from it.
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';

// Not by `code`: Expo derives that from a class name, which Android's release build shortens.
const isCancellation = ({ message }) => message.includes('picker was cancelled');
const isNameTaken = ({ message }) => message.includes('Destination already exists');

/** Both platforms name a file as it is named on disk, so it is first copied under that name. */
async function copyUnderName(path, name) {
  const folder = new Directory(Paths.cache, 'handover');
  // Creating it with `overwrite` would leave the last copy in it.
  if (folder.exists) folder.delete();
  folder.create({ intermediates: true });
  const copy = new File(folder, name);
  await new File(Paths.document, path).copy(copy);
  return copy;
}

async function saveThroughShareSheet({ path, name, mimeType }) {
  const copy = await copyUnderName(path, name);
  await shareAsync(copy.uri, { mimeType });
  return 'offered';
}

// A folder may list its files by number and not by name, so only trying tells which names are free.
async function moveUnderFreeName(file, folder) {
  const { name } = file;
  for (let number = 2; ; number++) {
    try {
      return await file.move(folder);
    } catch (error) {
      if (!isNameTaken(error)) throw error;
      file.rename(name.replace(/\.\w+$/, ` (${number})$&`));
    }
  }
}

// Android's share sheet only lists other apps, so there the user picks a folder.
async function saveToPickedFolder({ path, name }) {
  try {
    const folder = await Directory.pickDirectoryAsync();
    await moveUnderFreeName(await copyUnderName(path, name), folder);
    return 'saved';
  } catch (error) {
    if (isCancellation(error)) return 'cancelled';
    throw error;
  }
}

export const fileHandover = {
  /** Gives 'saved', 'cancelled', or 'offered' where the system does not say what the user did. */
  saveToFiles: Platform.OS === 'android' ? saveToPickedFolder : saveThroughShareSheet,

  /**
   * Gives `{ name, size, readBytes }`, or null if the user picked nothing. On Android the name may
   * be only a number, with no extension.
   */
  async pickFile() {
    const { result: file, canceled } = await File.pickFileAsync({ multipleFiles: false });
    return canceled ? null : { name: file.name, size: file.size, readBytes: () => file.bytes() };
  },
};
