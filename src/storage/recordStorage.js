import { attempt } from 'lodash-es';
import { listKeysWithPrefix, RECORD_PREFIX } from './storageKeys';

/** Small objects that are rewritten whole, such as the settings. */
export function createRecordStorage(keyValueStorage, quarantine) {
  return {
    /** Returns null when the record is missing or fails `isValid`; the latter is quarantined. */
    readRecord(name, isValid) {
      const key = RECORD_PREFIX + name;
      const text = keyValueStorage.getItem(key);
      if (text === null) {
        return null;
      }
      const record = attempt(JSON.parse, text)?.[name];
      if (isValid(record)) {
        return record;
      }
      quarantine.addItem(key, text);
      keyValueStorage.removeItem(key);
      return null;
    },
    // The wrapping object tells a record from other valid JSON.
    writeRecord(name, record) {
      keyValueStorage.setItem(RECORD_PREFIX + name, JSON.stringify({ [name]: record }));
    },
    clearRecords(retainedName) {
      listKeysWithPrefix(keyValueStorage, RECORD_PREFIX)
        .filter(key => key !== RECORD_PREFIX + retainedName)
        .forEach(key => keyValueStorage.removeItem(key));
    },
  };
}
