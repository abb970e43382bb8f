import { createCodedError } from '../../domain/createCodedError';
import { getRecordedType } from '../../domain/remote/pendingRemote';
import { getReplyTitle } from '../../domain/remote/replies';
import { flushRemoteRecord } from '../persistence/persistenceThunks';
import { moveRemoteSongIds, selectPendingRemotes, settleCommand } from './remoteSlice';

/** Throws when the record cannot be written, because no reply or decision may get ahead of it. */
export function saveRemoteRecord() {
  return (dispatch, getState) => {
    if (!dispatch(flushRemoteRecord())) {
      const pendingCount = selectPendingRemotes(getState()).length;
      const message = `saveRemoteRecord failed: pendingCount=${pendingCount}`;
      throw createCodedError(message, 'storage_full');
    }
  };
}

/** Returns whether the record is saved. */
export function moveRemoteRecordToNewIds({ newIdByOldId }) {
  return dispatch => {
    dispatch(moveRemoteSongIds(newIdByOldId));
    return dispatch(flushRemoteRecord());
  };
}

/** `song` is the library's version of the command's song, once that is known. */
export function settleWithOutcome(command, outcome, song = command.song) {
  const { commandId, deliveryId, type } = command;
  const songId = song?.id ?? null;
  return settleCommand({
    commandId,
    deliveryId,
    outcome,
    type,
    songId,
    title: getReplyTitle(song),
  });
}

export function settlePendingRemote(pendingRemote, outcome) {
  const { commandId, id: deliveryId, song } = pendingRemote;
  const type = getRecordedType(pendingRemote);
  return settleWithOutcome({ commandId, deliveryId, type }, outcome, song);
}
