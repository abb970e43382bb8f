import { selectIsLoaded } from '../app/appSelectors';
import { processCommitQueue, selectCanWritePlaylist } from '../commit/processCommitQueue';
import { refreshLibrary } from './refreshLibrary';

/** Sends queued sort-outs and relists the library. Every Retry button ends here. */
export function synchronizeLibrary({ includesListing = true } = {}) {
  return async (dispatch, getState) => {
    // Home opens before the decisions have loaded. The launch synchronizes once they have.
    if (!selectIsLoaded(getState())) {
      return;
    }
    const couldWritePlaylist = selectCanWritePlaylist(getState());
    await Promise.all([
      dispatch(processCommitQueue()),
      includesListing && dispatch(refreshLibrary()),
    ]);
    // The refresh may have restored the access or the library that the queue was waiting for.
    if (!couldWritePlaylist) {
      await dispatch(processCommitQueue());
    }
  };
}
