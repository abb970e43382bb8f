import { canUndo, createUndoChange, isInSortOutPlaylist } from '../../domain/decisions/decision';
import { getDecision } from '../../domain/decisions/decisionLedger';
import { rethrowProgrammingError } from '../../domain/rethrowProgrammingError';
import { handleAccessError } from '../access/accessThunks';
import { selectSongById } from '../library/librarySelectors';
import { listSortOutPlaylists } from '../library/listPlaylistsWithSongs';
import { saveChange } from '../persistence/persistenceThunks';
import { saveChangesInSlices } from '../persistence/saveChangesInSlices';
import { selectDecision } from './decisionSelectors';
import { recordDecisions } from './recordDecisions';

/** Undoes the uncommitted decisions of `songIds`; with a `batchId`, only those of that batch. */
export function undoDecisions({ songIds, batchId }) {
  return saveChangesInSlices(songIds, (part, ledger) => {
    const decisions = part
      .map(songId => getDecision(ledger, songId))
      .filter(decision => decision && canUndo(decision))
      .filter(decision => batchId === undefined || decision.batchId === batchId);
    return decisions.length > 0 ? createUndoChange(decisions) : null;
  });
}

export function removeBookmarks(songIds) {
  return saveChangesInSlices(songIds, (part, ledger) => {
    const undoneSongIds = part.filter(songId => getDecision(ledger, songId)?.type === 'bookmark');
    return undoneSongIds.length > 0 ? { undoneSongIds } : null;
  });
}

/**
 * Changes an uncommitted decision in Review. Only turning a bookmark into a keep or a sort-out is
 * charged. Returns `{ status }`: a status of `recordDecisions`, or `locked`.
 */
export function changeDecisionType(songId, type) {
  return (dispatch, getState, { clock }) => {
    const decision = selectDecision(getState(), songId);
    const song = selectSongById(getState(), songId);
    if (!decision || !song || !canUndo(decision)) {
      return { status: 'locked' };
    }
    if (decision.type === 'bookmark') {
      return dispatch(recordDecisions({ songs: [song], type, source: 'phone' }));
    }
    const changedDecision = {
      ...decision,
      type,
      state: 'pending',
      // The change is the latest tap, so a remote command tapped before it must not replace it.
      createdAt: clock.getCurrentTime(),
      confirmedAt: null,
      error: null,
    };
    const isSaved = dispatch(saveChange({ savedDecisions: [changedDecision] }));
    return { status: isSaved ? 'recorded' : 'saveFailed' };
  };
}

/**
 * Returns a song with a committed decision to the unreviewed lists. Resolves to `{ status }`:
 * `reopened`, `notInLibrary`, `stillInPlaylist`, `unreachable` or `saveFailed`.
 */
export function reopenDecision(songId) {
  return async (dispatch, getState, { musicLibrary }) => {
    if (!selectSongById(getState(), songId)) {
      return { status: 'notInLibrary' };
    }
    const decision = selectDecision(getState(), songId);
    if (decision && isInSortOutPlaylist(decision)) {
      try {
        const playlists = await listSortOutPlaylists(musicLibrary);
        if (playlists.some(playlist => playlist.songIds.includes(songId))) {
          return { status: 'stillInPlaylist' };
        }
      } catch (error) {
        dispatch(handleAccessError(error));
        rethrowProgrammingError(error);
        return { status: 'unreachable' };
      }
    }
    // A decision that was made while the playlist was read is not the one that the user meant.
    const latestDecision = selectDecision(getState(), songId);
    const isCommitted = latestDecision?.state === 'committed' && latestDecision.id === decision.id;
    const isReopened = !isCommitted || dispatch(saveChange({ undoneSongIds: [songId] }));
    return { status: isReopened ? 'reopened' : 'saveFailed' };
  };
}
