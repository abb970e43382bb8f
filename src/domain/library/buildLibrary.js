import { orderBy } from 'lodash-es';
import { createBucketedMap } from '../bucketedMap';
import { forEachInSlices, yieldIfSliceElapsed } from '../timeSlicing';
import { createMonthNumberResolver, describeMonth } from './months';
import { indexMemberships, NO_MEMBERSHIPS } from './playlistMemberships';

export const MAX_SONG_COUNT = 250000;

/**
 * The in-library songs and their indexes. A song index is a position in `songs`; months and
 * playlists list theirs in `songIndexes`. A library is frozen so that Immer does not walk it.
 */
export const EMPTY_LIBRARY = Object.freeze({
  songs: [],
  songIndexById: createBucketedMap(),
  months: [],
  monthIndexBySongIndex: new Uint16Array(0),
  playlists: [],
  playlistIndexesBySongIndex: NO_MEMBERSHIPS,
});

export function getSongById(library, songId) {
  return library.songs[library.songIndexById.get(songId)];
}

function appendToGroup(groups, key, item) {
  const group = groups.get(key);
  if (group) {
    group.push(item);
  } else {
    groups.set(key, [item]);
  }
}

async function indexMonths(songs) {
  const getMonthNumber = createMonthNumberResolver();
  const songIndexesByMonthNumber = new Map();
  await forEachInSlices(songs, ({ dateAddedAt }, songIndex) => {
    const monthNumber = dateAddedAt === null ? null : getMonthNumber(dateAddedAt);
    appendToGroup(songIndexesByMonthNumber, monthNumber, songIndex);
  });
  const unorderedMonths = Array.from(songIndexesByMonthNumber, ([monthNumber, songIndexes]) => ({
    ...describeMonth(monthNumber),
    songIndexes,
  }));
  const months = orderBy(unorderedMonths, month => month.startTime ?? -Infinity, 'desc');

  const monthIndexBySongIndex = new Uint16Array(songs.length);
  for (const [monthIndex, { songIndexes }] of months.entries()) {
    await yieldIfSliceElapsed();
    await forEachInSlices(
      songIndexes,
      songIndex => (monthIndexBySongIndex[songIndex] = monthIndex),
    );
  }
  return { months, monthIndexBySongIndex };
}

export async function indexSongIds(songs) {
  const songIndexById = createBucketedMap();
  await forEachInSlices(songs, (song, songIndex) => songIndexById.set(song.id, songIndex));
  return songIndexById;
}

/** `songIndexById` comes from `indexSongIds`, and `playlists` from `resolvePlaylists`. */
export async function buildLibrary({ songs, songIndexById, playlists }) {
  return Object.freeze({
    songs,
    songIndexById,
    ...(await indexMonths(songs)),
    playlists,
    playlistIndexesBySongIndex: await indexMemberships(playlists, songs.length),
  });
}
