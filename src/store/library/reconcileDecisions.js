import { nanoid } from '@reduxjs/toolkit';
import {
  createDecision,
  getCommittedFields,
  isInSortOutPlaylist,
  updateDecision,
} from '../../domain/decisions/decision';
import { forEachDecisionInSlices, getDecision } from '../../domain/decisions/decisionLedger';
import { rematchDecisions } from '../../domain/decisions/rematchDecisions';
import { getSongById } from '../../domain/library/buildLibrary';
import { selectLedger } from '../decisions/decisionSelectors';
import { saveChangesInSlices } from '../persistence/saveChangesInSlices';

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
    return dispatch(
      saveChangesInSlices(matches, (part, ledger) => {
        const moves = part
          .map(({ decision, songId }) => ({ songId, moved: getDecision(ledger, decision.songId) }))
          .filter(({ songId, moved }) => moved && !getDecision(ledger, songId));
        return moves.length === 0
          ? null
          : {
              undoneSongIds: moves.map(({ moved }) => moved.songId),
              savedDecisions: moves.map(({ moved, songId }) => updateDecision(moved, { songId })),
            };
      }),
    );
  };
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
