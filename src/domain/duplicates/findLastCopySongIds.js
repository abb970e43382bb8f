import { findDuplicateGroups } from './findDuplicateGroups';

async function findIdenticalGroups(songs) {
  const groups = await findDuplicateGroups(songs);
  return groups.filter(group => group.matchKind === 'identical');
}

/**
 * Resolves to those of `pendingSongIds` (pending sort-outs) whose identical group would have no
 * copy left. `songs` is the library, and `committedSongIds` are the songs already sorted out.
 */
export async function findLastCopySongIds(songs, pendingSongIds, committedSongIds = []) {
  const pendingIds = new Set(pendingSongIds);
  const sortedOutIds = new Set([...pendingSongIds, ...committedSongIds]);
  const getLastCopyIds = groups =>
    groups
      .filter(group => group.songIds.every(songId => sortedOutIds.has(songId)))
      .flatMap(group => group.songIds.filter(songId => pendingIds.has(songId)));

  // The library is scanned only when two copies are among the sort-outs, which is rare.
  const sortedOutSongs = songs.filter(song => sortedOutIds.has(song.id));
  if (getLastCopyIds(await findIdenticalGroups(sortedOutSongs)).length === 0) {
    return [];
  }
  return getLastCopyIds(await findIdenticalGroups(songs));
}
