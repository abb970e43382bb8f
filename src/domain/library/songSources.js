import { parseISO, subMonths } from 'date-fns';

// A song source is `{ type, key }`, where `type` is month, playlist, filter or smart.
export const ALL_SONGS_SOURCE = { type: 'filter', key: 'all' };
export const BOOKMARKS_SOURCE = { type: 'filter', key: 'bookmarks' };
export const NEVER_PLAYED_SOURCE = { type: 'smart', key: 'neverPlayed' };
export const FORGOTTEN_SOURCE = { type: 'smart', key: 'forgotten' };
export const RANDOM_SOURCE = { type: 'smart', key: 'random' };

export function isSameSource(left, right) {
  return left.type === right.type && left.key === right.key;
}

export function isSongGroupSource(source) {
  return source.type === 'month' || source.type === 'playlist';
}

export function requiresPro(source) {
  return source.type === 'smart';
}

export function getForgottenBefore(today, forgottenMonths) {
  return subMonths(parseISO(today), forgottenMonths).getTime();
}

export function isNeverPlayed(song) {
  return song.playCount === 0;
}

export function isForgotten(song, forgottenBefore) {
  return song.lastPlayedAt !== null && song.lastPlayedAt < forgottenBefore;
}

/** Returns the month or playlist that `source` names, if the library has it. */
export function findSongGroup(library, source) {
  return source.type === 'month'
    ? library.months.find(month => month.key === source.key)
    : library.playlists.find(playlist => playlist.id === source.key);
}

function listMatchingSongIndexes(songs, isMatch) {
  const songIndexes = [];
  songs.forEach((song, songIndex) => {
    if (isMatch(song)) {
      songIndexes.push(songIndex);
    }
  });
  return songIndexes;
}

/** Returns the indexes of every song of `source`, whatever its review status. */
export function listSourceSongIndexes(library, source, forgottenBefore) {
  if (isSongGroupSource(source)) {
    return findSongGroup(library, source)?.songIndexes ?? [];
  }
  if (isSameSource(source, NEVER_PLAYED_SOURCE)) {
    return listMatchingSongIndexes(library.songs, isNeverPlayed);
  }
  if (isSameSource(source, FORGOTTEN_SOURCE)) {
    return listMatchingSongIndexes(library.songs, song => isForgotten(song, forgottenBefore));
  }
  return library.songs.map((song, songIndex) => songIndex);
}
