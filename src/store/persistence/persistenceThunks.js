import { isStorageError } from '../../storage/createStorage';
import { setHasSaveFailed } from '../app/appSlice';
import { applyChange } from './persistenceActions';

// Bounds the journal line that one change writes, and that a launch parses in one task.
export const MAX_DECISIONS_PER_CHANGE = 500;

/** Calls `write(storage)` and returns whether it succeeded. A failure is shown to the user. */
export function writeToStorage(write) {
  return (dispatch, getState, { storage }) => {
    try {
      write(storage);
      return true;
    } catch (error) {
      if (!isStorageError(error)) {
        throw error;
      }
      dispatch(setHasSaveFailed(true));
      return false;
    }
  };
}

/** Writes `change` to the journal before it reaches the state, so no screen shows unsaved work. */
export function saveChange(change) {
  return dispatch => {
    const isSaved = dispatch(writeToStorage(({ journal }) => journal.appendChange(change)));
    if (isSaved) {
      dispatch(applyChange(change));
    }
    return isSaved;
  };
}

/** Returns whether `record` was saved. */
export function saveRecord(name, record) {
  return writeToStorage(({ recordStorage }) => recordStorage.writeRecord(name, record));
}
