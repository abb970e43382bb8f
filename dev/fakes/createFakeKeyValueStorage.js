import { createFakeError } from './createFakeError';

export function createFakeKeyValueStorage() {
  const textByKey = new Map();
  let failureCode = null;

  function requireAvailability() {
    if (failureCode !== null && failureCode !== 'storage_full') {
      throw createFakeError(failureCode);
    }
  }

  return {
    getItem(key) {
      requireAvailability();
      return textByKey.get(key) ?? null;
    },
    setItem(key, text) {
      if (failureCode !== null) {
        throw createFakeError(failureCode);
      }
      textByKey.set(key, text);
    },
    removeItem(key) {
      requireAvailability();
      textByKey.delete(key);
    },
    listKeys() {
      requireAvailability();
      return Array.from(textByKey.keys());
    },

    /** `storage_unavailable` fails every call, `storage_full` only `setItem`, and `null` none. */
    setFailure(code) {
      failureCode = code;
    },
  };
}
