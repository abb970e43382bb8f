import { identity } from 'lodash-es';
import { MMKV } from 'react-native-mmkv';
import { createServiceError } from './serviceErrors';

// When MMKV cannot open its file, as before the first unlock, it reports an empty store and no
// error. Only writes fail. A key that every readable store contains tells the two cases apart.
const SENTINEL_KEY = 'keyValueStorage.sentinel';

export function createKeyValueStorage() {
  let storage = null;

  /** Opens the store and returns `performCall(storage)`. Any error becomes `storage_unavailable`. */
  function callStorage(methodName, parameters, performCall) {
    try {
      storage = storage ?? new MMKV({ id: 'tunesift' });
      if (!storage.contains(SENTINEL_KEY)) {
        // MMKV keeps a failed load for the life of the process; `trim` makes it read the file again.
        storage.trim();
        storage.set(SENTINEL_KEY, true);
      }
      return performCall(storage);
    } catch {
      throw createServiceError(methodName, parameters, 'storage_unavailable');
    }
  }

  return {
    getItem: key => callStorage('getItem', { key }, mmkv => mmkv.getString(key) ?? null),

    setItem(key, text) {
      const mmkv = callStorage('setItem', { key }, identity);
      try {
        mmkv.set(key, text);
      } catch {
        throw createServiceError('setItem', { key, length: text.length }, 'storage_full');
      }
    },

    removeItem(key) {
      const isRemoved = callStorage('removeItem', { key }, mmkv => {
        mmkv.delete(key);
        return !mmkv.contains(key);
      });
      // A deletion appends to the file, and MMKV does not report it when that fails.
      if (!isRemoved) {
        throw createServiceError('removeItem', { key }, 'storage_full');
      }
    },

    listKeys: () =>
      callStorage('listKeys', {}, mmkv => mmkv.getAllKeys().filter(key => key !== SENTINEL_KEY)),
  };
}
