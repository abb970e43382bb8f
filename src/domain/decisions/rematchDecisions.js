import { createBucketedMap } from '../bucketedMap';
import { forEachInSlices } from '../timeSlicing';

// Tried in order. A null key never matches.
const MATCH_KEY_GETTERS = [
  song => song.catalogId,
  song =>
    song.title && song.durationMs !== null
      ? `${song.title}\n${song.artist}\n${song.album}\n${Math.round(song.durationMs / 1000)}`
      : null,
];

const AMBIGUOUS = Symbol('ambiguous');

async function indexByKey(items, getKey) {
  const itemsByKey = createBucketedMap();
  await forEachInSlices(items, item => {
    const key = getKey(item);
    if (key !== null) {
      itemsByKey.set(key, itemsByKey.has(key) ? AMBIGUOUS : item);
    }
  });
  return itemsByKey;
}

function isSameSong(decision, addedSong, removedSong) {
  if (removedSong !== undefined) {
    return removedSong !== AMBIGUOUS && removedSong.id === decision.songId;
  }
  // The decision's song left in an earlier refresh. A copy added since the decision is a new choice.
  return (
    !decision.hasRemainingCopy &&
    addedSong.dateAddedAt !== null &&
    addedSong.dateAddedAt <= decision.createdAt
  );
}

/**
 * Finds the new id of each decision in `orphanedDecisions`, whose songs are no longer listed.
 * Only `addedSongs` are candidates, so a decision never moves onto a copy that was already in the
 * library beside the original. Resolves to `[{ decision, songId, isResynced }]`, where
 * `isResynced` means that this very listing replaced the old id.
 */
export async function rematchDecisions({ orphanedDecisions, addedSongs, removedSongs }) {
  const matches = [];
  const matchedSongs = new Set();
  const matchedDecisions = new Set();
  for (const getKey of MATCH_KEY_GETTERS) {
    const addedSongsByKey = await indexByKey(addedSongs, getKey);
    const removedSongsByKey = await indexByKey(removedSongs, getKey);
    await forEachInSlices(orphanedDecisions, decision => {
      const key = getKey(decision.songSnapshot);
      const addedSong = addedSongsByKey.get(key);
      if (
        addedSong !== undefined &&
        addedSong !== AMBIGUOUS &&
        !matchedDecisions.has(decision) &&
        !matchedSongs.has(addedSong) &&
        isSameSong(decision, addedSong, removedSongsByKey.get(key))
      ) {
        matches.push({ decision, songId: addedSong.id, isResynced: removedSongsByKey.has(key) });
        matchedSongs.add(addedSong);
        matchedDecisions.add(decision);
      }
    });
  }
  return matches;
}

/** Resolves to the `removedSongs` that a later listing could mistake one of `songs` for. */
export async function findSongsWithCopies(removedSongs, songs) {
  const songsWithCopies = new Set();
  for (const getKey of MATCH_KEY_GETTERS) {
    const keysWithoutCopy = await indexByKey(removedSongs, getKey);
    await forEachInSlices(songs, song => keysWithoutCopy.delete(getKey(song)));
    await forEachInSlices(removedSongs, song => {
      const key = getKey(song);
      if (key !== null && !keysWithoutCopy.has(key)) {
        songsWithCopies.add(song);
      }
    });
  }
  return Array.from(songsWithCopies);
}
