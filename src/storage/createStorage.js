import { createJournal } from './journal';
import { createLibraryCache } from './libraryCache';
import { createQuarantine } from './quarantine';
import { createRecordStorage } from './recordStorage';
import { createSummaryCache } from './summaryCache';

export function createStorage(keyValueStorage) {
  const quarantine = createQuarantine(keyValueStorage);
  return {
    quarantine,
    journal: createJournal(keyValueStorage, quarantine),
    libraryCache: createLibraryCache(keyValueStorage),
    recordStorage: createRecordStorage(keyValueStorage, quarantine),
    summaryCache: createSummaryCache(keyValueStorage),
  };
}

export function isStorageError(error) {
  return error.code === 'storage_full' || error.code === 'storage_unavailable';
}
