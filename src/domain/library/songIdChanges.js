import { createBucketedMap } from '../bucketedMap';
import { filterInSlices } from '../filterInSlices';
import { forEachInSlices } from '../timeSlicing';
import { indexByKey, MATCH_KEY_GETTERS } from './matchKeys';

/**
 * Pairs each removed song with the added song that has its key, where that key is unique on both
 * sides. A song that was listed before is no candidate, so a copy cannot pass for the original.
 * Resolves to `{ newIdByOldId, unmatchedAddedSongs, unmatchedRemovedSongs }`.
 */
export async function findSongIdChanges({ addedSongs, removedSongs }) {
  const newIdByOldId = createBucketedMap();
  if (addedSongs.length === 0 || removedSongs.length === 0) {
    return { newIdByOldId, unmatchedAddedSongs: addedSongs, unmatchedRemovedSongs: removedSongs };
  }
  const oldIdByNewId = createBucketedMap();
  for (const getKey of MATCH_KEY_GETTERS) {
    const addedSongIndex = await indexByKey(addedSongs, getKey);
    const removedSongIndex = await indexByKey(removedSongs, getKey);
    await forEachInSlices(removedSongs, song => {
      const key = newIdByOldId.has(song.id) ? null : getKey(song);
      const addedSong = removedSongIndex.getUnique(key) && addedSongIndex.getUnique(key);
      if (addedSong && !oldIdByNewId.has(addedSong.id)) {
        newIdByOldId.set(song.id, addedSong.id);
        oldIdByNewId.set(addedSong.id, song.id);
      }
    });
  }
  return {
    newIdByOldId,
    unmatchedAddedSongs: await filterInSlices(addedSongs, ({ id }) => !oldIdByNewId.has(id)),
    unmatchedRemovedSongs: await filterInSlices(removedSongs, ({ id }) => !newIdByOldId.has(id)),
  };
}

/**
 * Resolves to a map from old to new ids that pairs the unmatched copies of one key in listing order.
 * Such copies cannot be told apart, so the map suits a set of copies and never a single song.
 */
export async function pairUnmatchedCopies({ unmatchedAddedSongs, unmatchedRemovedSongs }) {
  const newIdByOldId = createBucketedMap();
  if (unmatchedAddedSongs.length === 0 || unmatchedRemovedSongs.length === 0) {
    return newIdByOldId;
  }
  const oldIdByNewId = createBucketedMap();
  for (const getKey of MATCH_KEY_GETTERS) {
    const oldIdsByKey = createBucketedMap();
    await forEachInSlices(unmatchedRemovedSongs, song => {
      const key = getKey(song);
      if (key !== null && !newIdByOldId.has(song.id)) {
        const oldIds = oldIdsByKey.get(key) ?? [];
        oldIds.push(song.id);
        oldIdsByKey.set(key, oldIds);
      }
    });
    await forEachInSlices(unmatchedAddedSongs, song => {
      const oldId = !oldIdByNewId.has(song.id) && oldIdsByKey.get(getKey(song))?.shift();
      if (oldId) {
        newIdByOldId.set(oldId, song.id);
        oldIdByNewId.set(song.id, oldId);
      }
    });
  }
  return newIdByOldId;
}

/** Resolves to `songIds` under their new ids, or to the same array when none of them has one. */
export async function replaceSongIds(songIds, newIdByOldId) {
  const newSongIds = [];
  let hasChanged = false;
  await forEachInSlices(songIds, songId => {
    const newId = newIdByOldId.get(songId);
    hasChanged ||= newId !== undefined;
    newSongIds.push(newId ?? songId);
  });
  return hasChanged ? newSongIds : songIds;
}
