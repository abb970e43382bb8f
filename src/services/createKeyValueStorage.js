import { MMKV } from 'react-native-mmkv';
import { createServiceError } from './serviceErrors';

// When MMKV cannot open its file, as before the first unlock, it reports an empty store and no
// error. Only writes fail. A key that every readable store contains tells the two cases apart.
const SENTINEL_KEY = 'keyValueStorage.sentinel';

export function createKeyValueStorage() {
  let storage = null;

  function openStorage(methodName, parameters) {
    try {
      storage = storage ?? new MMKV({ id: 'tunesift' });
      if (!storage.contains(SENTINEL_KEY)) {
        // MMKV keeps a failed load for the life of the process; `trim` makes it read the file again.
        storage.trim();
        storage.set(SENTINEL_KEY, true);
      }
      return storage;
    } catch {
      throw createServiceError(methodName, parameters, 'storage_unavailable');
    }
  }

  return {
    getItem: key => openStorage('getItem', { key }).getString(key) ?? null,

    setItem(key, text) {
      const openedStorage = openStorage('setItem', { key });
      try {
        openedStorage.set(key, text);
      } catch {
        throw createServiceError('setItem', { key, length: text.length }, 'storage_full');
      }
    },

    removeItem(key) {
      const openedStorage = openStorage('removeItem', { key });
      openedStorage.delete(key);
      // A deletion appends to the file, and MMKV does not report it when that fails.
      if (openedStorage.contains(key)) {
        throw createServiceError('removeItem', { key }, 'storage_full');
      }
    },

    listKeys: () =>
      openStorage('listKeys', {})
        .getAllKeys()
        .filter(key => key !== SENTINEL_KEY),
  };
}
