import { readFileSync } from 'node:fs';
import { librarySchema } from './librarySchema.mjs';

const REPORTED_ISSUE_COUNT = 5;

function formatIssue({ path: [collection, rowIndex, field], message }) {
  const location = [
    collection ?? 'top level',
    rowIndex !== undefined && `row ${rowIndex + 1}`,
    field && `field ${field}`,
  ];
  return `${location.filter(Boolean).join(', ')}: ${message}`;
}

/** Converts UTF-8 JSON to `{ songs, playlists }` with every field present and times in epoch ms. */
export function parseLibrary(bytes) {
  const json = JSON.parse(new TextDecoder('utf-8', { fatal: true }).decode(bytes));
  const { data, error } = librarySchema.safeParse(json);
  if (error) {
    const lines = error.issues.slice(0, REPORTED_ISSUE_COUNT).map(formatIssue);
    throw new Error([`invalidValueCount=${error.issues.length}`, ...lines].join('\n  '));
  }
  return data;
}

export function readLibraryFile(filePath) {
  try {
    return parseLibrary(readFileSync(filePath));
  } catch (error) {
    const reason = error instanceof SyntaxError ? `invalid JSON: ${error.message}` : error.message;
    throw new Error(`Cannot load library file ${filePath}: ${reason}`);
  }
}
