import { createJournal } from './journal';
import { createLibraryCache } from './libraryCache';
import { createQuarantine } from './quarantine';
import { createRecordStorage } from './recordStorage';

export function createStorage(keyValueStorage) {
  const quarantine = createQuarantine(keyValueStorage);
  return {
    quarantine,
    journal: createJournal(keyValueStorage, quarantine),
    libraryCache: createLibraryCache(keyValueStorage),
    recordStorage: createRecordStorage(keyValueStorage, quarantine),
  };
}

export function isStorageError(error) {
  return error.code === 'storage_full' || error.code === 'storage_unavailable';
}
