import { chunk, groupBy, mapValues, sumBy } from 'lodash-es';
import { REVIEW_STATUS } from './reviewIndex';

// Enough to pass the tracks of one album without reading a month of 80,000 songs.
const COVER_SEARCH_LIMIT = 60;

const MONTH_COVER_COUNT = 3;

/** Returns up to `count` songs of a month or playlist, from different albums. */
export function listCoverSongs({ songs }, { songIndexes }, count) {
  const coverSongs = [];
  const endPosition = Math.min(songIndexes.length, COVER_SEARCH_LIMIT);
  for (let position = 0; position < endPosition && coverSongs.length < count; position += 1) {
    const song = songs[songIndexes[position]];
    if (song.album === '' || coverSongs.every(({ album }) => album !== song.album)) {
      coverSongs.push(song);
    }
  }
  return coverSongs;
}

/** Returns the tile of each month, newest first. */
export function summarizeMonths(library, reviewIndex) {
  return library.months.map((month, monthIndex) => ({
    key: month.key,
    year: month.year,
    songCount: month.songIndexes.length,
    unreviewedCount: reviewIndex.unreviewedCountByMonth[monthIndex],
    coverSongs: listCoverSongs(library, month, MONTH_COVER_COUNT),
  }));
}

export function summarizePlaylists(library, reviewIndex) {
  return library.playlists.map((playlist, playlistIndex) => ({
    id: playlist.id,
    name: playlist.name,
    missingSongCount: playlist.missingSongCount,
    songCount: playlist.songIndexes.length,
    unreviewedCount: reviewIndex.unreviewedCountByPlaylist[playlistIndex],
    coverSongs: listCoverSongs(library, playlist, 1),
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
