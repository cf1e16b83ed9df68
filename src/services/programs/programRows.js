// Each user program is one AsyncStorage row, so that a bad row or a failed write harms no other.
import AsyncStorage from '@react-native-async-storage/async-storage';
import attempt from 'lodash/attempt.js';
import { programFormat } from '../../model/formats/programFormat.js';
import { nameIn } from '../../model/formats/storedFormat.js';
import { keysStartingWith } from '../rowKeys.js';

const PREFIX = 'program:';

export const writeProgram = (program) =>
  AsyncStorage.setItem(PREFIX + program.id, programFormat.write(program));

export const removeProgram = (id) => AsyncStorage.removeItem(PREFIX + id);

/** Gives `{ programs, unreadable }`. A row that cannot be read is `{ id, name, problem }`. */
export async function readPrograms() {
  const keys = await keysStartingWith(PREFIX);
  const programs = [];
  const unreadable = [];
  for (const [key, text] of await AsyncStorage.multiGet(keys)) {
    const program = attempt(programFormat.read, text);
    if (program instanceof Error) {
      const name = nameIn(text) ?? 'Unnamed program';
      unreadable.push({ id: key.slice(PREFIX.length), name, problem: program.message });
    } else {
      programs.push(program);
    }
  }
  return { programs, unreadable };
}
