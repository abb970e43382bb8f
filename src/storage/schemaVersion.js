import { createCodedError } from '../domain/createCodedError';
import { SCHEMA_VERSION_KEY } from './storageKeys';

export const SCHEMA_VERSION = 1;

/** Stamps new storage with `SCHEMA_VERSION`. Throws `newer_schema` rather than touch newer data. */
export function ensureSchemaVersion(keyValueStorage) {
  const storedVersion = Number(keyValueStorage.getItem(SCHEMA_VERSION_KEY));
  if (storedVersion > SCHEMA_VERSION) {
    const message = `Stored data is too new: schemaVersion=${storedVersion}, supported=${SCHEMA_VERSION}`;
    throw createCodedError(message, 'newer_schema');
  }
  if (storedVersion !== SCHEMA_VERSION) {
    keyValueStorage.setItem(SCHEMA_VERSION_KEY, String(SCHEMA_VERSION));
  }
}
