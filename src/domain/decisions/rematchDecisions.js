import { createBucketedMap } from '../bucketedMap';
import { filterInSlices } from '../filterInSlices';
import { indexByKey, MATCH_KEY_GETTERS } from '../library/matchKeys';
import { findSongIdChanges } from '../library/songIdChanges';
import { forEachInSlices } from '../timeSlicing';
import { canReplace } from './decision';

/** Resolves to a map from the song ids of `decisions` to `addedSongs`' ids, by their snapshots. */
async function matchSnapshots(decisions, addedSongs, removedSongs = []) {
  const oldSongs = removedSongs.slice();
  await forEachInSlices(decisions, ({ songId, songSnapshot }) =>
    oldSongs.push({ ...songSnapshot, id: songId }),
  );
  return (await findSongIdChanges({ addedSongs, removedSongs: oldSongs })).newIdByOldId;
}

/** A song in the sort-out playlist is sorted out in any case, so this needs no earlier listing. */
async function matchPlaylistSongs(decisions, { addedSongs, sortOutPlaylists }) {
  const isInPlaylistById = createBucketedMap();
  for (const { songIds } of sortOutPlaylists) {
    await forEachInSlices(songIds, songId => isInPlaylistById.set(songId, true));
  }
  const newIdByOldId = await matchSnapshots(
    await filterInSlices(decisions, decision => !canReplace(decision)),
    await filterInSlices(addedSongs, song => isInPlaylistById.has(song.id)),
  );
  return decision => newIdByOldId.get(decision.songId);
}

/** Finds the songs that left in an earlier listing and are back. */
async function matchReturnedSongs(decisions, listing) {
  const { songs, songIndexById, unmatchedAddedSongs, unmatchedRemovedSongs } = listing;
  const newIdByOldId = await matchSnapshots(decisions, unmatchedAddedSongs, unmatchedRemovedSongs);
  return ({ songId, createdAt }) => {
    const song = songs[songIndexById.get(newIdByOldId.get(songId))];
    // A song that was added since the decision is a new choice.
    return song && song.dateAddedAt !== null && song.dateAddedAt <= createdAt ? song.id : undefined;
  };
}

/**
 * Finds the new id of each of `orphanedDecisions`, whose songs are not in `listing`. Resolves to
 * `[{ decision, songId, isResynced }]`; `isResynced` means that this listing replaced the old id.
 */
export async function rematchDecisions(orphanedDecisions, listing) {
  const matches = [];
  const isMatchedById = createBucketedMap();

  /** Resolves to the `decisions` that are left for a match by snapshot. */
  function addMatches(decisions, findNewId, isResynced = false) {
    return filterInSlices(decisions, decision => {
      const songId = findNewId(decision);
      if (songId === undefined || isMatchedById.has(songId)) {
        return !decision.hasRemainingCopy;
      }
      matches.push({ decision, songId, isResynced });
      isMatchedById.set(songId, true);
      return false;
    });
  }

  const findResyncedId = decision => listing.newIdByOldId.get(decision.songId);
  let decisions = await addMatches(orphanedDecisions, findResyncedId, true);
  if (decisions.length > 0) {
    decisions = await addMatches(decisions, await matchPlaylistSongs(decisions, listing));
  }
  // Without an earlier listing every song looks new, and a copy could pass for the original.
  if (decisions.length > 0 && listing.hasEarlierListing) {
    await addMatches(decisions, await matchReturnedSongs(decisions, listing));
  }
  return matches;
}

/** Resolves to the `orphanedDecisions` whose snapshot also fits another song of `removedSongs`. */
export async function findDecisionsWithCopies(orphanedDecisions, removedSongs) {
  const keyIndexes = [];
  for (const getKey of MATCH_KEY_GETTERS) {
    keyIndexes.push({ getKey, ...(await indexByKey(removedSongs, getKey)) });
  }
  return filterInSlices(orphanedDecisions, ({ songId, songSnapshot }) =>
    keyIndexes.some(({ getKey, has, getUnique }) => {
      const key = getKey(songSnapshot);
      return has(key) && getUnique(key)?.id !== songId;
    }),
  );
}
