import AsyncStorage from '@react-native-async-storage/async-storage';

import type { KeyValueStorage } from '../services/KeyValueStorage';

/** multiSet and multiRemove reject with an array of errors. */
function throwFirstError(errors: unknown): never {
  throw Array.isArray(errors) ? errors[0] : errors;
}

export const storage: KeyValueStorage = {
  getItem: (key) => AsyncStorage.getItem(key),

  async getItems(keys) {
    const entries = await AsyncStorage.multiGet(keys);
    return entries.map(([, value]) => value);
  },

  setItem: (key, value) => AsyncStorage.setItem(key, value),

  async setItems(entries) {
    // multiSet throws for an empty array.
    if (entries.length > 0) await AsyncStorage.multiSet(entries).catch(throwFirstError);
  },

  removeItems: (keys) => AsyncStorage.multiRemove(keys).catch(throwFirstError),

  getAllKeys: () => AsyncStorage.getAllKeys(),
};
