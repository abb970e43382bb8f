import { addListener } from '@reduxjs/toolkit';
import { setLibrary } from '../library/librarySlice';
import { selectPreview } from '../preview/previewSlice';
import { handleIncomingUrl } from './companionThunks';
import { handleEarbudControl } from './handleEarbudControl';
import { setPreviewStoppedAt } from './remoteSlice';
import { startDeliveryQueue } from './startDeliveryQueue';
import { requeueListedSortOuts } from './writeSortOut';

function hasPreviewStopped(action, state, previousState) {
  const { status } = selectPreview(state);
  const wasPlaying = selectPreview(previousState).status === 'playing';
  return wasPlaying && (status === 'paused' || status === 'ended');
}

/** Connects voice, the watch, the Mac, earbuds and pairing links to the store. Needs no screen. */
export function startRemoteCommands() {
  return (dispatch, getState, { clock, linking, previewPlayer }) => {
    dispatch(
      addListener({
        predicate: hasPreviewStopped,
        effect: () => dispatch(setPreviewStoppedAt(clock.getCurrentTime())),
      }),
    );
    dispatch(
      addListener({ actionCreator: setLibrary, effect: () => dispatch(requeueListedSortOuts()) }),
    );
    dispatch(startDeliveryQueue());
    previewPlayer.subscribeToRemoteControls(control => dispatch(handleEarbudControl(control)));
    linking.subscribeToUrls(url => dispatch(handleIncomingUrl(url)));
  };
}
