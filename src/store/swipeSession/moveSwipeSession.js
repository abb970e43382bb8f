import { createCodedError } from '../../domain/createCodedError';
import { replaceSongIds } from '../../domain/library/songIdChanges';
import { listOpenSteps } from '../../domain/swipeProgress';
import { forEachInSlices } from '../../domain/timeSlicing';
import { selectLedger } from '../decisions/decisionSelectors';
import { saveChange, saveRecord } from '../persistence/persistenceThunks';
import { selectSwipeProgress, selectSwipeSession } from './swipeSessionSelectors';
import { openSwipeSession, SWIPE_SESSION_RECORD } from './swipeSessionSlice';

/**
 * Stores the session with its order in the new `library`, and resolves to `{ session, songIndexes }`.
 * Resolves to null when there is nothing to move, and rejects when the write fails.
 */
export function prepareSessionMove(library, newIdByOldId) {
  return async (dispatch, getState) => {
    const session = selectSwipeSession(getState());
    if (!session || newIdByOldId.countEntries() === 0) {
      return null;
    }
    const order = await replaceSongIds(session.order, newIdByOldId);
    if (order === session.order) {
      return null;
    }
    const songIndexes = [];
    await forEachInSlices(order, songId => {
      if (library.songIndexById.has(songId)) {
        songIndexes.push(library.songIndexById.get(songId));
      }
    });
    if (selectSwipeSession(getState()) !== session) {
      return dispatch(prepareSessionMove(library, newIdByOldId));
    }
    const movedSession = { ...session, order };
    if (!dispatch(saveRecord(SWIPE_SESSION_RECORD, movedSession))) {
      throw createCodedError(
        `prepareSessionMove failed: songCount=${order.length}`,
        'storage_full',
      );
    }
    return { session: movedSession, songIndexes };
  };
}

function saveMovedSteps(newIdByOldId) {
  return (dispatch, getState) => {
    const progress = selectSwipeProgress(getState());
    const steps = listOpenSteps(progress, selectLedger(getState()));
    if (steps.some(step => newIdByOldId.has(step.songId))) {
      const swipeMove = {
        swipeSessionId: selectSwipeSession(getState()).id,
        position: progress.position,
        isPinned: progress.isPinned,
        allSteps: steps.map(step => ({
          ...step,
          songId: newIdByOldId.get(step.songId) ?? step.songId,
        })),
      };
      dispatch(saveChange({ swipeMove }));
    }
  };
}

/** Gives the session's order and Undo steps their new ids. `sessionMove` is from `prepareSessionMove`. */
export function moveSwipeSession(sessionMove, newIdByOldId) {
  return (dispatch, getState) => {
    if (sessionMove) {
      dispatch(openSwipeSession({ ...sessionMove, progress: selectSwipeProgress(getState()) }));
    }
    // Also without a `sessionMove`: a kill can leave the order moved and the steps not.
    if (newIdByOldId.countEntries() > 0) {
      dispatch(saveMovedSteps(newIdByOldId));
    }
  };
}
