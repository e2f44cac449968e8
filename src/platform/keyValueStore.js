import AsyncStorage from '@react-native-async-storage/async-storage';

/**
 * Uses the default instance because the device backup can include it. On iOS,
 * an instance from `createAsyncStorage` is always excluded from the backup.
 */
export function createKeyValueStore() {
  return {
    getItem: key => AsyncStorage.getItem(key),
    setItem: (key, text) => AsyncStorage.setItem(key, text),
  };
}
