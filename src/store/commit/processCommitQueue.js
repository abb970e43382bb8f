import { rethrowProgrammingError } from '../../domain/rethrowProgrammingError';
import { getRetryDelayMs } from '../../domain/retryDelay';
import { selectAccessProblem } from '../access/accessSelectors';
import { handleAccessError } from '../access/accessThunks';
import { selectIsLibraryOffline } from '../app/appSelectors';
import { selectQueuedCount } from '../decisions/decisionSelectors';
import { selectHasLibrary } from '../library/librarySelectors';
import { LIBRARY_LOCK } from '../locks';
import { beginCommitRun, endCommitRun } from './commitSlice';
import { writeQueuedSongs } from './writeQueuedSongs';

const RETRY_TIMER = 'commitRetry';

export const selectCanWritePlaylist = state =>
  selectHasLibrary(state) && !selectAccessProblem(state) && !selectIsLibraryOffline(state);

function scheduleRetry() {
  return (dispatch, getState, { tasks }) => {
    const delayMs = getRetryDelayMs(getState().commit.failedRunCount);
    tasks.startTimer(RETRY_TIMER, delayMs, () => dispatch(processCommitQueue()));
  };
}

function runCommit() {
  return async (dispatch, getState, { tasks }) => {
    if (selectQueuedCount(getState()) === 0 || !selectCanWritePlaylist(getState())) {
      return;
    }
    tasks.cancelTimer(RETRY_TIMER);
    dispatch(beginCommitRun());
    try {
      await dispatch(writeQueuedSongs());
      dispatch(endCommitRun({ hasFailed: false }));
    } catch (error) {
      dispatch(handleAccessError(error));
      dispatch(endCommitRun({ hasFailed: true }));
      dispatch(scheduleRetry());
      rethrowProgrammingError(error);
    }
  };
}

/** Adds the queued sort-outs to the playlist. Songs that cannot be written yet stay queued. */
export function processCommitQueue() {
  return (dispatch, getState, { tasks }) =>
    tasks.runCoalesced('commitQueue', () =>
      tasks.runExclusive(LIBRARY_LOCK, () => dispatch(runCommit())),
    );
}
