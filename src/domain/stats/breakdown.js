import { orderBy } from 'lodash-es';
import { getDecade } from '../filters/decades';
import { joinGenres, UNKNOWN_GENRE_KEY } from '../filters/genres';
import { normalizeGenreLists } from '../filters/normalizeGenreLists';

/**
 * Running totals of the committed keeps and sort-outs, as `{ key, sortOut, keep, total }` entries.
 * The keys are the songs' raw values; `listGenres` and `listDecades` normalize each one once.
 */
export const EMPTY_BREAKDOWN = { entryByGenreList: new Map(), entryByYear: new Map() };

function addCounts(entryByKey, key, sortOut, keep) {
  const entry = entryByKey.get(key);
  if (entry === undefined) {
    entryByKey.set(key, { key, sortOut, keep, total: sortOut + keep });
  } else {
    entry.sortOut += sortOut;
    entry.keep += keep;
    entry.total += sortOut + keep;
  }
}

function copyEntries(entryByKey) {
  const copy = new Map();
  entryByKey.forEach(({ key, sortOut, keep }) => addCounts(copy, key, sortOut, keep));
  return copy;
}

export function copyBreakdown({ entryByGenreList, entryByYear }) {
  return { entryByGenreList: copyEntries(entryByGenreList), entryByYear: copyEntries(entryByYear) };
}

/** Changes `breakdown` in place. `sign` is 1 to count `decision` and -1 to stop counting it. */
export function adjustBreakdown(breakdown, { type, songSnapshot }, sign) {
  const keep = type === 'keep' ? sign : 0;
  const sortOut = type === 'sortOut' ? sign : 0;
  addCounts(breakdown.entryByGenreList, joinGenres(songSnapshot.genres), sortOut, keep);
  addCounts(breakdown.entryByYear, songSnapshot.releaseYear, sortOut, keep);
}

const listCountedEntries = entryByKey =>
  Array.from(entryByKey.values()).filter(entry => entry.total > 0);

/** Resolves to an entry with a `name` for each genre, largest first and the unknown one last. */
export async function listGenres({ entryByGenreList }) {
  const listEntries = listCountedEntries(entryByGenreList);
  const { keyLists, nameByKey } = await normalizeGenreLists(
    listEntries.map(entry => entry.key),
    listEntries.map(entry => entry.total),
  );
  const entryByGenre = new Map();
  listEntries.forEach(({ sortOut, keep }, listIndex) =>
    keyLists[listIndex].forEach(key => addCounts(entryByGenre, key, sortOut, keep)),
  );
  const genres = Array.from(entryByGenre.values(), entry => ({
    ...entry,
    name: nameByKey.get(entry.key) ?? null,
  }));
  const isUnknown = genre => genre.key === UNKNOWN_GENRE_KEY;
  return orderBy(genres, [isUnknown, 'total', 'key'], ['asc', 'desc', 'asc']);
}

/** Returns an entry for each decade, newest first and the unknown one last. */
export function listDecades({ entryByYear }) {
  const entryByDecade = new Map();
  listCountedEntries(entryByYear).forEach(({ key, sortOut, keep }) =>
    addCounts(entryByDecade, getDecade(key), sortOut, keep),
  );
  return orderBy(Array.from(entryByDecade.values()), decade => decade.key ?? -Infinity, 'desc');
}
