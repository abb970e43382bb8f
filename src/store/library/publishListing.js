import { addListener } from '@reduxjs/toolkit';
import { moveSwipeSession, prepareSessionMove } from '../swipeSession/moveSwipeSession';
import { setLibrary } from './librarySlice';
import { publishLibrary } from './publishLibrary';

/**
 * Calls `publishLibrary(library, prepareState)`, and moves the swipe session to its new ids in the
 * same task. A session without a listed song has no card, so a render in between would end it.
 */
export function publishListing({ library, newIdByOldId, prepareState }) {
  return async dispatch => {
    let sessionMove = null;
    const removeListener = dispatch(
      addListener({
        predicate: action => setLibrary.match(action) && action.payload.library === library,
        effect() {
          removeListener();
          dispatch(moveSwipeSession(sessionMove, newIdByOldId));
        },
      }),
    );
    try {
      await dispatch(
        publishLibrary(library, async () => {
          await prepareState();
          sessionMove = await dispatch(prepareSessionMove(library, newIdByOldId));
        }),
      );
    } finally {
      removeListener();
    }
  };
}
