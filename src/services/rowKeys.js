import AsyncStorage from '@react-native-async-storage/async-storage';

/** The keys of one kind of record. Each kind has a prefix, such as 'project:'. */
export const keysStartingWith = async (prefix) =>
  (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(prefix));
