import { createCodedError } from '../domain/createCodedError';
import { migrateVersion1 } from './migrateVersion1';
import { SCHEMA_VERSION_KEY } from './storageKeys';

export const SCHEMA_VERSION = 2;

/** Brings storage to `SCHEMA_VERSION`. Rejects with `newer_schema` rather than touch newer data. */
export async function ensureSchemaVersion(keyValueStorage, libraryCache) {
  const storedVersion = Number(keyValueStorage.getItem(SCHEMA_VERSION_KEY));
  if (storedVersion > SCHEMA_VERSION) {
    const message = `Stored data is too new: schemaVersion=${storedVersion}, supported=${SCHEMA_VERSION}`;
    throw createCodedError(message, 'newer_schema');
  }
  if (storedVersion === 1) {
    await migrateVersion1(keyValueStorage, libraryCache);
  }
  if (storedVersion !== SCHEMA_VERSION) {
    keyValueStorage.setItem(SCHEMA_VERSION_KEY, String(SCHEMA_VERSION));
  }
}
