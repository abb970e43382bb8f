import { isInSortOutPlaylist, NOT_IN_LIBRARY } from '../../domain/decisions/decision';
import { selectIsLibraryOffline } from '../app/appSelectors';
import { confirmDecisions } from '../commit/commitDecisions';
import { processCommitQueue } from '../commit/processCommitQueue';
import { selectDecision } from '../decisions/decisionSelectors';
import { selectRefreshState, selectSongById } from '../library/librarySelectors';
import { refreshLibrary } from '../library/refreshLibrary';
import { selectHandledCommands } from './remoteSlice';

// Android's voice shortcut waits 10 s for a reply, which includes launching the app.
export const WRITE_WAIT_TIMEOUT_MS = 4000;

function selectWriteOutcome(state, songId) {
  const decision = selectDecision(state, songId);
  if (decision?.type !== 'sortOut') {
    return decision ? 'superseded' : 'undone';
  }
  if (isInSortOutPlaylist(decision)) {
    return 'done';
  }
  if (decision.state === 'failed' && selectSongById(state, songId)) {
    return decision.error === NOT_IN_LIBRARY ? 'notInLibrary' : 'writeFailed';
  }
  return selectIsLibraryOffline(state) ? 'queuedOffline' : 'queued';
}

/** The commit fails a song that the cached library lacks, so the listing comes first. */
function refreshAndCommit() {
  return async (dispatch, getState) => {
    await dispatch(refreshLibrary());
    if (selectRefreshState(getState()).error === null) {
      await dispatch(processCommitQueue());
    }
  };
}

/**
 * Starts the playlist write of a recorded sort-out. Resolves to `{ outcome, writing }` as soon as
 * there is something to tell the user; the promise `writing` may still be pending then.
 */
export function writeSortOut(songId) {
  return async (dispatch, getState, { clock }) => {
    const isListed = selectSongById(getState(), songId) !== undefined;
    const writing = dispatch(isListed ? processCommitQueue() : refreshAndCommit());
    if (isListed) {
      await new Promise(resolve => {
        writing.then(resolve, resolve).then(clock.startTimer(resolve, WRITE_WAIT_TIMEOUT_MS));
      });
    }
    return { outcome: selectWriteOutcome(getState(), songId), writing };
  };
}

/** Queues again each remote sort-out that a commit reached before its new song was listed. */
export function requeueListedSortOuts() {
  return async (dispatch, getState) => {
    const decisions = selectHandledCommands(getState()).flatMap(({ commandId, songId }) => {
      const decision = selectSongById(getState(), songId) && selectDecision(getState(), songId);
      const isUnlistedFailure = decision?.state === 'failed' && decision.error === NOT_IN_LIBRARY;
      return isUnlistedFailure && decision.batchId === commandId ? [decision] : [];
    });
    if (decisions.length > 0 && (await dispatch(confirmDecisions(decisions)))) {
      await dispatch(processCommitQueue());
    }
  };
}
