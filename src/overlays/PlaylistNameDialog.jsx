import { useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { TextField } from '../components/ui';
import { selectSortOutPlaylistName } from '../store/settings/settingsSlice';
import { renameSortOutPlaylist } from '../store/settings/settingsThunks';
import { Dialog } from './Dialog';

// On Android the name becomes a file name, which holds 255 bytes.
const MAX_NAME_LENGTH = 60;

/** Only Cancel discards the draft. After a stray tap outside, it is still there on reopening. */
export function PlaylistNameDialog({ isVisible, onClose }) {
  const dispatch = useDispatch();
  const savedName = useSelector(selectSortOutPlaylistName);
  const [draftName, setDraftName] = useState(null);
  const [error, setError] = useState(null);
  const name = draftName ?? savedName;

  function changeDraft(nextName) {
    setDraftName(nextName);
    setError(null);
  }

  function closeAndDiscardDraft() {
    changeDraft(null);
    onClose();
  }

  function saveName() {
    if (name.trim() === '') {
      setError('Give the playlist a name.');
    } else if (dispatch(renameSortOutPlaylist(name))) {
      closeAndDiscardDraft();
    } else {
      // The save failure has its own dialog, which waits for this one to close.
      onClose();
    }
  }

  return (
    <Dialog
      isVisible={isVisible}
      onClose={onClose}
      title="Sort-out playlist"
      actions={[
        { label: 'Save', onPress: saveName, testID: 'confirm-button' },
        { label: 'Cancel', onPress: closeAndDiscardDraft, testID: 'cancel-button' },
      ]}
      testID="playlist-name-dialog"
    >
      <TextField
        label="Playlist name"
        value={name}
        onChangeText={changeDraft}
        onSubmitEditing={saveName}
        error={error}
        hint="Used from your next commit. Songs you’ve already committed stay where they are."
        maxLength={MAX_NAME_LENGTH}
        autoCapitalize="words"
        returnKeyType="done"
        autoFocus
        selectTextOnFocus
        testID="playlist-name-input"
      />
    </Dialog>
  );
}
