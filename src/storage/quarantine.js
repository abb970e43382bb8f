import { listKeysWithPrefix, removeKeysWithPrefix, UNREADABLE_PREFIX } from './storageKeys';

/** Keeps copies of unreadable user data, so that repairing a key never destroys anything. */
export function createQuarantine(keyValueStorage) {
  const countItems = () => listKeysWithPrefix(keyValueStorage, UNREADABLE_PREFIX).length;
  return {
    countItems,
    addItem(key, text) {
      keyValueStorage.setItem(`${UNREADABLE_PREFIX}${countItems()}/${key}`, text);
    },
    clearItems() {
      removeKeysWithPrefix(keyValueStorage, UNREADABLE_PREFIX);
    },
  };
}
