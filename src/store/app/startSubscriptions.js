import { addListener } from '@reduxjs/toolkit';
import { processCommitQueue } from '../commit/processCommitQueue';
import { refreshEntitlement } from '../entitlement/entitlementThunks';
import { publishLibrary, selectForgottenBefore } from '../library/publishLibrary';
import { selectRefreshState } from '../library/librarySelectors';
import { refreshLibrary } from '../library/refreshLibrary';
import { updatePlayback } from '../preview/previewSlice';
import { setIsConnected } from './appSlice';

// The platform sends a burst of change events for one edit, and for each chunk of a commit.
const LIBRARY_CHANGE_DEBOUNCE_MS = 2000;

function handleConnectivityChange(isConnected) {
  return (dispatch, getState) => {
    dispatch(setIsConnected(isConnected));
    if (!isConnected) {
      return;
    }
    dispatch(processCommitQueue());
    dispatch(refreshEntitlement());
    if (selectRefreshState(getState()).error === 'unreachable') {
      dispatch(refreshLibrary());
    }
  };
}

/** Connects the services' events to the store. Runs once, after stored data has loaded. */
export function startSubscriptions() {
  return (dispatch, getState, { billing, musicLibrary, networkMonitor, previewPlayer, tasks }) => {
    dispatch(setIsConnected(networkMonitor.isConnected()));
    networkMonitor.subscribeToChanges(isConnected =>
      dispatch(handleConnectivityChange(isConnected)),
    );
    billing.subscribeToChanges(() => dispatch(refreshEntitlement()));
    previewPlayer.subscribeToPlayback(playback => dispatch(updatePlayback(playback)));
    musicLibrary.subscribeToChanges(() =>
      tasks.startTimer('libraryChange', LIBRARY_CHANGE_DEBOUNCE_MS, () =>
        dispatch(refreshLibrary()),
      ),
    );
    dispatch(
      addListener({
        predicate: (action, state, previousState) =>
          selectForgottenBefore(state) !== selectForgottenBefore(previousState),
        effect: () => tasks.runCoalesced('recountForgotten', () => dispatch(publishLibrary())),
      }),
    );
  };
}
