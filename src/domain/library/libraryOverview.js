import { chunk, groupBy, mapValues, sumBy, uniqBy } from 'lodash-es';
import { REVIEW_STATUS } from './reviewIndex';

// Enough to pass the tracks of one album without reading a month of 80,000 songs.
const COVER_SEARCH_LIMIT = 60;

/** Returns up to `count` songs of a month or playlist, from different albums. */
export function listCoverSongs(library, group, count) {
  const songs = group.songIndexes.slice(0, COVER_SEARCH_LIMIT).map(index => library.songs[index]);
  return uniqBy(songs, song => song.album || song.id).slice(0, count);
}

/** Returns `{ key, year, startTime, songCount, unreviewedCount }` for each month, newest first. */
export function summarizeMonths(library, reviewIndex) {
  return library.months.map(({ songIndexes, ...month }, monthIndex) => ({
    ...month,
    songCount: songIndexes.length,
    unreviewedCount: reviewIndex.unreviewedCountByMonth[monthIndex],
  }));
}

/** Returns the result of `summarizeMonths` as list rows: a `year` row, then its `months` rows. */
export function buildMonthGridRows(monthSummaries, columnCount) {
  // The prefix keeps insertion order; integer keys would be reordered.
  const years = groupBy(monthSummaries, month => `year${month.year}`);
  return Object.entries(years).flatMap(([key, yearMonths]) => [
    {
      kind: 'year',
      key,
      year: yearMonths[0].year,
      unreviewedCount: sumBy(yearMonths, 'unreviewedCount'),
    },
    ...chunk(yearMonths, columnCount).map(months => ({
      kind: 'months',
      key: months[0].key,
      months,
    })),
  ]);
}

/**
 * Returns `{ month, unreviewedCount }` of the first unfinished month older than `afterKey`, else of
 * the newest one, else null.
 */
export function findNextMonth(library, reviewIndex, afterKey = null) {
  const entries = library.months.map((month, monthIndex) => ({
    month,
    unreviewedCount: reviewIndex.unreviewedCountByMonth[monthIndex],
  }));
  const startIndex = entries.findIndex(({ month }) => month.key === afterKey) + 1;
  const candidates = entries.slice(startIndex).concat(entries.slice(0, startIndex));
  return candidates.find(entry => entry.unreviewedCount > 0) ?? null;
}

/** Returns `{ unreviewed, bookmark, keep, sortOut }` for a month or playlist. */
export function countSongsByStatus(group, reviewIndex) {
  const counts = [0, 0, 0, 0];
  group.songIndexes.forEach(songIndex => (counts[reviewIndex.statuses[songIndex]] += 1));
  return mapValues(REVIEW_STATUS, status => counts[status]);
}
