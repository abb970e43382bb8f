import { replaceSongIds } from '../../domain/library/songIdChanges';
import { listOpenSteps } from '../../domain/swipeProgress';
import { forEachInSlices } from '../../domain/timeSlicing';
import { selectLedger } from '../decisions/decisionSelectors';
import { saveChange, saveRecord } from '../persistence/persistenceThunks';
import { selectSwipeProgress, selectSwipeSession } from './swipeSessionSelectors';
import { openSwipeSession, SWIPE_SESSION_RECORD } from './swipeSessionSlice';

/** Resolves to the session's `{ order, songIndexes }` in the new `library`; null if it is unchanged. */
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
    return { order, songIndexes };
  };
}

function saveMovedOrder({ order, songIndexes }) {
  return (dispatch, getState) => {
    const session = { ...selectSwipeSession(getState()), order };
    const isSaved = dispatch(saveRecord(SWIPE_SESSION_RECORD, session));
    if (isSaved) {
      const progress = selectSwipeProgress(getState());
      dispatch(openSwipeSession({ session, songIndexes, progress }));
    }
    return isSaved;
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

/**
 * Gives the session's order and Undo steps their new ids. `sessionMove` is the result of
 * `prepareSessionMove`, and is null after a kill between the two writes.
 */
export function moveSwipeSession(sessionMove, newIdByOldId) {
  return dispatch => {
    if (
      newIdByOldId.countEntries() > 0 &&
      (!sessionMove || dispatch(saveMovedOrder(sessionMove)))
    ) {
      dispatch(saveMovedSteps(newIdByOldId));
    }
  };
}
