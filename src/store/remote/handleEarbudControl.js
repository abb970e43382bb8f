import { isPreviewActive } from '../../domain/preview';
import { selectSongById } from '../library/librarySelectors';
import { selectPreview } from '../preview/previewSlice';
import { togglePreview } from '../preview/previewThunks';
import { selectSettings } from '../settings/settingsSlice';
import { selectCurrentSong } from '../swipeSession/swipeSessionSelectors';
import { decideCard, skipCard } from '../swipeSession/swipeThunks';

const DECISION_TYPE_BY_CONTROL = { next: 'keep', previous: 'sortOut' };

// A preview that is loading or unavailable has not been heard, so it is never decided.
const HEARD_STATUSES = ['playing', 'paused', 'ended'];

function handleCardControl(control, songId, status) {
  return (dispatch, getState) => {
    if (selectSettings(getState()).isEarbudSortingEnabled && HEARD_STATUSES.includes(status)) {
      dispatch(decideCard(songId, DECISION_TYPE_BY_CONTROL[control]));
    } else if (control === 'next') {
      dispatch(skipCard());
    }
  };
}

/** `control` is play, pause, next or previous, from earbuds, a car or the lock screen. */
export function handleEarbudControl(control) {
  return (dispatch, getState) => {
    const { songId, status } = selectPreview(getState());
    const song = selectSongById(getState(), songId);
    if (!song) {
      return;
    }
    if (control === 'play' || control === 'pause') {
      if (isPreviewActive(status) === (control === 'pause')) {
        dispatch(togglePreview(song));
      }
    } else if (selectCurrentSong(getState())?.id === songId) {
      dispatch(handleCardControl(control, songId, status));
    }
  };
}
