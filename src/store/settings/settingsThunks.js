import { saveRecord } from '../persistence/persistenceThunks';
import { selectSettings, setSettings, SETTINGS_RECORD } from './settingsSlice';

/** Returns whether `changes` were saved. Rename the playlist with `renameSortOutPlaylist`. */
export function updateSettings(changes) {
  return (dispatch, getState) => {
    const settings = { ...selectSettings(getState()), ...changes };
    const isSaved = dispatch(saveRecord(SETTINGS_RECORD, settings));
    if (isSaved) {
      dispatch(setSettings(settings));
    }
    return isSaved;
  };
}

/** Returns whether the name is now in use; a blank `name` is refused. */
export function renameSortOutPlaylist(name) {
  return (dispatch, getState) => {
    const sortOutPlaylistName = name.trim();
    if (sortOutPlaylistName === '') {
      return false;
    }
    return (
      sortOutPlaylistName === selectSettings(getState()).sortOutPlaylistName ||
      dispatch(updateSettings({ sortOutPlaylistName, sortOutPlaylistId: null }))
    );
  };
}

export function triggerHaptic(kind) {
  return (dispatch, getState, { haptics }) => {
    if (selectSettings(getState()).isHapticsEnabled) {
      haptics.triggerFeedback(kind);
    }
  };
}
