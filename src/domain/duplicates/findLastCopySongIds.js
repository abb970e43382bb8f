import { filterInSlices } from '../filterInSlices';
import { getCachedValue } from '../songList/getCachedValue';
import { forEachInSlices } from '../timeSlicing';
import { findDuplicateGroups } from './findDuplicateGroups';

async function findIdenticalGroups(songs) {
  const groups = await findDuplicateGroups(songs);
  return groups.filter(group => group.matchKind === 'identical');
}

async function createSet(items) {
  const set = new Set();
  await forEachInSlices(items, item => set.add(item));
  return set;
}

/**
 * Resolves to those of `pendingSongIds` (pending sort-outs) whose identical group would have no
 * copy left. `songs` is the library, and `committedSongIds` are the songs already sorted out.
 */
export async function findLastCopySongIds(songs, pendingSongIds, committedSongIds = []) {
  const pendingIds = await createSet(pendingSongIds);
  const sortedOutIds = await createSet(pendingSongIds.concat(committedSongIds));
  const getLastCopyIds = groups =>
    groups
      .filter(group => group.songIds.every(songId => sortedOutIds.has(songId)))
      .flatMap(group => group.songIds.filter(songId => pendingIds.has(songId)));

  // The library is scanned only when two copies are among the sort-outs, which is rare.
  const sortedOutSongs = await filterInSlices(songs, song => sortedOutIds.has(song.id));
  if (getLastCopyIds(await findIdenticalGroups(sortedOutSongs)).length === 0) {
    return [];
  }
  const cacheKey = { owner: songs, name: 'identicalGroups' };
  return getLastCopyIds(await getCachedValue(cacheKey, () => findIdenticalGroups(songs)));
}
