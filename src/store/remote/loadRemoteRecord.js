import { filter } from 'lodash-es';
import { isOutcome } from '../../domain/remote/replies';
import { REMOTE_RECORD, restoreRemoteRecord } from './remoteSlice';

/** A damaged pending entry can be dropped, because its delivery is still in the native queue. */
export function loadRemoteRecord() {
  return (dispatch, getState, { storage }) => {
    const record = storage.recordStorage.readRecord(REMOTE_RECORD);
    dispatch(
      restoreRemoteRecord({
        pendingRemotes: filter(record?.pendingRemotes, entry => entry?.song && entry.fireAt > 0),
        handledCommands: filter(record?.handledCommands, entry => isOutcome(entry?.outcome)),
      }),
    );
  };
}
