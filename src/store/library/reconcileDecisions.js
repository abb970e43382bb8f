import { nanoid } from '@reduxjs/toolkit';
import {
  canReplace,
  createDecision,
  getCommittedFields,
  isInSortOutPlaylist,
  NOT_IN_LIBRARY,
  updateDecision,
} from '../../domain/decisions/decision';
import { forEachDecisionInSlices, getDecision } from '../../domain/decisions/decisionLedger';
import { findDecisionsWithCopies, rematchDecisions } from '../../domain/decisions/rematchDecisions';
import { getSongById } from '../../domain/library/buildLibrary';
import { selectFailedCount, selectLedger } from '../decisions/decisionSelectors';
import { saveChangesInSlices } from '../persistence/saveChangesInSlices';

/** Sets `fields` on the decision of each of `items` that passes `isIncluded`. */
function updateDecisions(items, { getSongId, isIncluded, fields }) {
  return saveChangesInSlices(items, (part, ledger) => {
    const songIds = part
      .map(item => getDecision(ledger, getSongId(item)))
      .filter(decision => decision && isIncluded(decision))
      .map(decision => decision.songId);
    return songIds.length > 0 ? { updates: [{ songIds, fields }] } : null;
  });
}

/** Of a song's decisions under two ids, one that reached the playlist wins, and else the later. */
function outranks(decision, otherDecision) {
  return (
    canReplace(otherDecision) &&
    (!canReplace(decision) || decision.createdAt > otherDecision.createdAt)
  );
}

function createMoveChange(matches, ledger) {
  const undoneSongIds = [];
  const savedDecisions = [];
  matches.forEach(({ decision, songId, isResynced }) => {
    const moved = getDecision(ledger, decision.songId);
    const existing = getDecision(ledger, songId);
    if (moved && (!existing || isResynced)) {
      undoneSongIds.push(moved.songId);
      if (!existing || outranks(moved, existing)) {
        savedDecisions.push(updateDecision(moved, { songId }));
      }
    }
  });
  return undoneSongIds.length > 0 ? { undoneSongIds, savedDecisions } : null;
}

async function listOrphanedDecisions(ledger, { songIndexById }) {
  const orphanedDecisions = [];
  await forEachDecisionInSlices(ledger, decision => {
    if (!songIndexById.has(decision.songId)) {
      orphanedDecisions.push(decision);
    }
  });
  return orphanedDecisions;
}

/** Moves decisions to the new ids of their songs. Resolves to whether every move was saved. */
export function moveDecisionsToNewIds(listing) {
  return async (dispatch, getState) => {
    if (listing.addedSongs.length === 0) {
      return true;
    }
    const orphanedDecisions = await listOrphanedDecisions(selectLedger(getState()), listing);
    const matches = await rematchDecisions(orphanedDecisions, listing);
    return dispatch(saveChangesInSlices(matches, createMoveChange));
  };
}

/**
 * A song that leaves the library looks new when it returns. This marks each decision that could
 * then mistake it for its own song; without an earlier listing, that is every orphaned decision.
 * Resolves to whether every mark was saved.
 */
export function markRemainingCopies(listing) {
  return async (dispatch, getState) => {
    const { hasEarlierListing, unmatchedRemovedSongs } = listing;
    if (hasEarlierListing && unmatchedRemovedSongs.length === 0) {
      return true;
    }
    const orphanedDecisions = await listOrphanedDecisions(selectLedger(getState()), listing);
    const decisions = hasEarlierListing
      ? await findDecisionsWithCopies(orphanedDecisions, unmatchedRemovedSongs)
      : orphanedDecisions;
    return dispatch(
      updateDecisions(decisions, {
        getSongId: decision => decision.songId,
        isIncluded: decision => !decision.hasRemainingCopy,
        fields: { hasRemainingCopy: true },
      }),
    );
  };
}

/** Returns to Review each sort-out that failed only because its song had another id. */
export function resetUnlistedFailures(addedSongs) {
  return (dispatch, getState) =>
    selectFailedCount(getState()) > 0 &&
    dispatch(
      updateDecisions(addedSongs, {
        getSongId: song => song.id,
        isIncluded: ({ state, error }) => state === 'failed' && error === NOT_IN_LIBRARY,
        fields: { state: 'pending', error: null },
      }),
    );
}

function createRestoredSortOut(song, createdAt) {
  const id = nanoid();
  const fields = { id, song, type: 'sortOut', source: 'phone', batchId: id, createdAt };
  return updateDecision(createDecision(fields), { isRestored: true });
}

/** Commits a sort-out for each song in the app's `playlist` that lacks one, as after a reinstall. */
export function restoreSortOuts(playlist, library) {
  return (dispatch, getState, { clock }) =>
    dispatch(
      saveChangesInSlices(playlist.songIds, (songIds, ledger) => {
        const currentTime = clock.getCurrentTime();
        const savedDecisions = songIds.flatMap(songId => {
          const song = getSongById(library, songId);
          const decision = getDecision(ledger, songId);
          if (!song || (decision && isInSortOutPlaylist(decision))) {
            return [];
          }
          const sortOut =
            decision?.type === 'sortOut' ? decision : createRestoredSortOut(song, currentTime);
          return updateDecision(sortOut, getCommittedFields(currentTime, playlist.id));
        });
        return savedDecisions.length > 0 ? { savedDecisions } : null;
      }),
    );
}
