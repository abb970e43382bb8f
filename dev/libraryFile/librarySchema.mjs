import { isValid, parseISO } from 'date-fns';
import { camelCase, isPlainObject, mapKeys } from 'lodash-es';
import { z } from 'zod';

// March 1973 in milliseconds. A smaller number is more likely to be seconds.
const MINIMUM_EPOCH_MS = 1e11;
const ISO_DATE_PREFIX = /^\d{4}-\d{2}-\d{2}/;
const ISO_TIME_SUFFIX = /^([T ][\d:.]+(Z|[+-]\d{2}(:?\d{2})?)?)?$/;

// parseISO alone reads "20" as a century and an unknown time zone name as UTC.
function isIsoDate(text) {
  return (
    ISO_DATE_PREFIX.test(text) &&
    ISO_TIME_SUFFIX.test(text.replace(ISO_DATE_PREFIX, '')) &&
    isValid(parseISO(text))
  );
}

/** An absent, null or empty value becomes `defaultValue`. */
function makeOptional(schema, defaultValue = null) {
  return z
    .preprocess(value => (value === '' ? null : value), schema.nullish())
    .transform(value => value ?? defaultValue);
}

/** Field names match in any casing convention: `date_added_at` is `dateAddedAt`. */
function defineRecord(shape) {
  return z.preprocess(
    value => (isPlainObject(value) ? mapKeys(value, (_, key) => camelCase(key)) : value),
    z.object(shape, 'expected an object'),
  );
}

function defineRows(rowSchema) {
  return z.array(rowSchema, 'expected an array').superRefine((rows, context) => {
    const rowIndexById = new Map();
    rows.forEach(({ id }, rowIndex) => {
      if (rowIndexById.has(id)) {
        const message = `duplicates the id of row ${rowIndexById.get(id) + 1}`;
        context.addIssue({ code: 'custom', path: [rowIndex, 'id'], message });
      }
      rowIndexById.set(id, rowIndex);
    });
  });
}

const ID_MESSAGE = 'expected a non-empty string or an integer';
const TIME_MESSAGE =
  'expected an ISO 8601 date such as 2024-05-31T18:00:00Z, or epoch milliseconds';
const COUNT_MESSAGE = 'expected a number of 0 or more';

const id = z.union([z.string().trim().min(1, ID_MESSAGE), z.int()], ID_MESSAGE).transform(String);
const text = z.string('expected a string');
const flag = z.boolean('expected true or false');
const count = z
  .union(
    [z.number().min(0, COUNT_MESSAGE), z.string().regex(/^\d+$/, COUNT_MESSAGE)],
    COUNT_MESSAGE,
  )
  .transform(Number);
const time = z
  .union(
    [
      z.string().trim().refine(isIsoDate, TIME_MESSAGE),
      z.int().min(MINIMUM_EPOCH_MS, TIME_MESSAGE),
    ],
    TIME_MESSAGE,
  )
  .transform(value => (typeof value === 'string' ? parseISO(value).getTime() : value));

const song = defineRecord({
  id,
  catalogId: makeOptional(id),
  inLibrary: makeOptional(flag, true),
  title: makeOptional(text, ''),
  artist: makeOptional(text, ''),
  album: makeOptional(text, ''),
  genres: makeOptional(z.array(text, 'expected an array of strings'), []),
  releaseYear: makeOptional(count),
  durationMs: makeOptional(count),
  playCount: makeOptional(count),
  lastPlayedAt: makeOptional(time),
  dateAddedAt: makeOptional(time),
  fileSizeBytes: makeOptional(count),
  artworkUrl: makeOptional(text),
  previewUrl: makeOptional(text),
  isrc: makeOptional(text),
  loved: makeOptional(flag),
  bitrateKbps: makeOptional(count),
  isLossless: makeOptional(flag),
  storeUrl: makeOptional(text),
});

const playlist = defineRecord({
  id,
  name: makeOptional(text, ''),
  isAppCreated: makeOptional(flag, false),
  songIds: z.array(id, 'expected an array of song ids'),
});

export const librarySchema = defineRecord({
  songs: defineRows(song),
  playlists: makeOptional(defineRows(playlist), []),
});
