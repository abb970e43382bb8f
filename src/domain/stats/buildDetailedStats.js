import { groupBy, maxBy, orderBy, sumBy, uniqBy } from 'lodash-es';
import { isCatalogOnly } from '../decisions/decision';
import { getDecade } from '../filters/decades';
import { GENRE_SEPARATOR, getGenreKey, UNKNOWN_GENRE_KEY } from '../filters/genres';
import { createActivityCounter } from './createActivityCounter';
import { forEachValueInSlices } from '../shardedMap';

function getCounts(countsByKey, key) {
  let counts = countsByKey.get(key);
  if (counts === undefined) {
    counts = { sortOut: 0, keep: 0 };
    countsByKey.set(key, counts);
  }
  return counts;
}

function sumCounts(entries) {
  const sortOut = sumBy(entries, entry => entry.counts.sortOut);
  const keep = sumBy(entries, entry => entry.counts.keep);
  return { sortOut, keep, total: sortOut + keep };
}

/** A song counts once under each of its genres, and as unknown only when it has none. */
function listGenreEntries([genreList, counts]) {
  const entries = genreList
    .split(GENRE_SEPARATOR)
    .map(name => ({ key: getGenreKey(name), name: name.trim(), counts }))
    .filter(entry => entry.key !== UNKNOWN_GENRE_KEY);
  return entries.length > 0
    ? uniqBy(entries, 'key')
    : [{ key: UNKNOWN_GENRE_KEY, name: null, counts }];
}

function getMostFrequentName(entries) {
  const entriesBySpelling = Object.values(groupBy(entries, 'name'));
  return maxBy(entriesBySpelling, spellingEntries => sumCounts(spellingEntries).total)[0].name;
}

function listGenres(countsByGenreList) {
  const entriesByKey = groupBy(Array.from(countsByGenreList).flatMap(listGenreEntries), 'key');
  const genres = Object.entries(entriesByKey).map(([key, entries]) => ({
    key,
    name: getMostFrequentName(entries),
    ...sumCounts(entries),
  }));
  return orderBy(genres, [genre => genre.name === null, 'total', 'key'], ['asc', 'desc', 'asc']);
}

function listDecades(countsByYear) {
  const entries = Array.from(countsByYear, ([year, counts]) => ({ key: getDecade(year), counts }));
  const decades = Object.values(groupBy(entries, 'key')).map(decadeEntries => ({
    key: decadeEntries[0].key,
    ...sumCounts(decadeEntries),
  }));
  return orderBy(decades, decade => decade.key ?? -Infinity, 'desc');
}

/**
 * Resolves to the data of every chart. `pageOptions` are those of `createActivityCounter`. `genres`
 * and `decades` count committed decisions, and end with the unknown one.
 */
export async function buildDetailedStats(ledger, pageOptions) {
  const activityCounter = createActivityCounter(pageOptions);
  // Raw values are counted first and normalized afterwards, once for each distinct value.
  const countsByGenreList = new Map();
  const countsByYear = new Map();

  await forEachValueInSlices(ledger.open, decision => {
    if (decision.type !== 'bookmark') {
      activityCounter.addDecision(decision.createdAt, 'pending');
    }
  });
  await forEachValueInSlices(ledger.committed, decision => {
    const { type } = decision;
    if (type === 'bookmark' || isCatalogOnly(decision)) {
      return;
    }
    // A restored decision's `createdAt` is when it was found, not when it was made.
    if (!decision.isRestored) {
      activityCounter.addDecision(decision.createdAt, type);
    }
    const { genres, releaseYear } = decision.songSnapshot;
    const genreList = genres.length === 1 ? genres[0] : genres.join(GENRE_SEPARATOR);
    getCounts(countsByGenreList, genreList)[type] += 1;
    getCounts(countsByYear, releaseYear)[type] += 1;
  });

  return {
    activityPage: activityCounter.getPage(),
    genres: listGenres(countsByGenreList),
    decades: listDecades(countsByYear),
  };
}
