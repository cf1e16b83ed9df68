// Hands files to the device's file manager, and takes files from it.
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';

/** Both platforms name a file as it is named on disk, so it is first copied under that name. */
async function copyUnderName(path, name) {
  const folder = new Directory(Paths.cache, 'handover');
  folder.create({ overwrite: true });
  const copy = new File(folder, name);
  await new File(Paths.document, path).copy(copy);
  return copy;
}

async function saveThroughShareSheet({ path, name, mimeType }) {
  const copy = await copyUnderName(path, name);
  await shareAsync(copy.uri, { mimeType });
  return 'offered';
}

function unusedFileName(name, folder) {
  const taken = new Set(folder.list().map((entry) => entry.name.toLowerCase()));
  let candidate = name;
  for (let number = 2; taken.has(candidate.toLowerCase()); number++) {
    candidate = name.replace(/\.\w+$/, ` (${number})$&`);
  }
  return candidate;
}

// Android's share sheet only lists other apps, so there the user picks a folder.
async function saveToPickedFolder({ path, name }) {
  try {
    const folder = await Directory.pickDirectoryAsync();
    const copy = await copyUnderName(path, unusedFileName(name, folder));
    await copy.move(folder);
    return 'saved';
  } catch (error) {
    if (error.code === 'ERR_PICKER_CANCELLED') return 'cancelled';
    throw error;
  }
}

export const fileHandover = {
  /** Gives 'saved', 'cancelled', or 'offered' where the system does not say what the user did. */
  saveToFiles: Platform.OS === 'android' ? saveToPickedFolder : saveThroughShareSheet,

  /** Gives `{ name, size, readBytes }`, or null if the user picked nothing. */
  async pickFile() {
    const { result: file, canceled } = await File.pickFileAsync({ multipleFiles: false });
    return canceled ? null : { name: file.name, size: file.size, readBytes: () => file.bytes() };
  },
};
