import { isStorageError } from '../../storage/createStorage';
import { setHasSaveFailed } from '../app/appSlice';
import { markRecordSaved, REMOTE_RECORD } from '../remote/remoteSlice';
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

/** Returns whether `record` was saved. */
export function saveRecord(name, record) {
  return writeToStorage(({ recordStorage }) => recordStorage.writeRecord(name, record));
}

/**
 * Returns whether the remote record is saved. The journal must not get ahead of it, or a launch
 * would apply a command again after its decision was undone.
 */
export function flushRemoteRecord() {
  return (dispatch, getState) => {
    const { pendingRemotes, handledCommands, isRecordSaved } = getState().remote;
    if (
      !isRecordSaved &&
      dispatch(saveRecord(REMOTE_RECORD, { pendingRemotes, handledCommands }))
    ) {
      dispatch(markRecordSaved());
    }
    return getState().remote.isRecordSaved;
  };
}

/** Writes `change` to the journal before it reaches the state, so no screen shows unsaved work. */
export function saveChange(change) {
  return dispatch => {
    const isSaved =
      dispatch(flushRemoteRecord()) &&
      dispatch(writeToStorage(({ journal }) => journal.appendChange(change)));
    if (isSaved) {
      dispatch(applyChange(change));
    }
    return isSaved;
  };
}
