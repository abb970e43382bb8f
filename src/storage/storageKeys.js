// The format of each key is documented in docs/storage.md.
export const SCHEMA_VERSION_KEY = 'schemaVersion';
export const RECORD_PREFIX = 'record/';
export const JOURNAL_PREFIX = 'journal/';
export const LIBRARY_PREFIX = 'library/';
export const MANIFEST_KEY = `${LIBRARY_PREFIX}manifest`;
export const PAGE_PREFIX = `${LIBRARY_PREFIX}page/`;
export const SUMMARY_KEY = `${LIBRARY_PREFIX}summary`;
export const UNREADABLE_PREFIX = 'unreadable/';

export function listKeysWithPrefix(keyValueStorage, prefix) {
  return keyValueStorage.listKeys().filter(key => key.startsWith(prefix));
}

export function removeKeysWithPrefix(keyValueStorage, prefix) {
  listKeysWithPrefix(keyValueStorage, prefix).forEach(key => keyValueStorage.removeItem(key));
}
