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
import { findSongsWithCopies, rematchDecisions } from '../../domain/decisions/rematchDecisions';
import { getSongById } from '../../domain/library/buildLibrary';
import { forEachInSlices } from '../../domain/timeSlicing';
import { selectDecision, selectFailedCount, selectLedger } from '../decisions/decisionSelectors';
import { saveChangesInSlices } from '../persistence/saveChangesInSlices';

/** Sets `fields` on each decision of `songs` that passes `isIncluded`. */
function updateDecisions(songs, isIncluded, fields) {
  return saveChangesInSlices(songs, (part, ledger) => {
    const songIds = part
      .map(song => getDecision(ledger, song.id))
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

/** Moves decisions to the new ids of their songs. Resolves to whether every move was saved. */
export function moveDecisionsToNewIds({ songIndexById, addedSongs, removedSongs }) {
  return async (dispatch, getState) => {
    if (addedSongs.length === 0) {
      return true;
    }
    const orphanedDecisions = [];
    await forEachDecisionInSlices(selectLedger(getState()), decision => {
      if (!songIndexById.has(decision.songId)) {
        orphanedDecisions.push(decision);
      }
    });
    if (orphanedDecisions.length === 0) {
      return true;
    }
    const matches = await rematchDecisions({ orphanedDecisions, addedSongs, removedSongs });
    return dispatch(saveChangesInSlices(matches, createMoveChange));
  };
}

/**
 * Marks the decisions of removed songs that have a copy in the library, so that they stay off that
 * copy if it is ever listed as new. Resolves to whether every mark was saved.
 */
export function markRemainingCopies({ songs, removedSongs }) {
  return async (dispatch, getState) => {
    const decidedSongs = [];
    await forEachInSlices(removedSongs, song => {
      if (selectDecision(getState(), song.id)) {
        decidedSongs.push(song);
      }
    });
    const copiedSongs =
      decidedSongs.length > 0 ? await findSongsWithCopies(decidedSongs, songs) : [];
    return dispatch(updateDecisions(copiedSongs, () => true, { hasRemainingCopy: true }));
  };
}

/** Returns to Review each sort-out that failed only because its song had another id. */
export function resetUnlistedFailures(addedSongs) {
  const isUnlistedFailure = ({ state, error }) => state === 'failed' && error === NOT_IN_LIBRARY;
  return (dispatch, getState) =>
    selectFailedCount(getState()) > 0 &&
    dispatch(updateDecisions(addedSongs, isUnlistedFailure, { state: 'pending', error: null }));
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
