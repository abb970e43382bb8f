import { isOutcome } from '../../domain/remote/replies';
import {
  hasFields,
  isFlag,
  isListOf,
  isNullableNumber,
  isNullableText,
  isText,
  isTextList,
} from '../../domain/typeChecks';
import { REMOTE_RECORD, restoreRemoteRecord } from './remoteSlice';

const isPendingRemote = hasFields({
  id: isText,
  commandId: isText,
  origin: isText,
  type: type => ['sortOut', 'keep', 'bookmark'].includes(type),
  songId: isText,
  song: hasFields({
    id: isText,
    catalogId: isNullableText,
    inLibrary: isFlag,
    title: isText,
    artist: isText,
    album: isText,
    genres: isTextList,
    releaseYear: isNullableNumber,
    durationMs: isNullableNumber,
    fileSizeBytes: isNullableNumber,
  }),
  issuedAt: Number.isFinite,
  fireAt: Number.isFinite,
  hasProLapsed: isFlag,
});

const isHandledCommand = hasFields({
  commandId: isText,
  deliveryId: isNullableText,
  outcome: isOutcome,
  type: isNullableText,
  songId: isNullableText,
  title: isNullableText,
});

const isRemoteRecord = hasFields({
  pendingRemotes: isListOf(isPendingRemote),
  handledCommands: isListOf(isHandledCommand),
});

/** A damaged record loses no pending command, because its delivery is still in the native queue. */
export function loadRemoteRecord() {
  return (dispatch, getState, { storage }) => {
    const record = storage.recordStorage.readRecord(REMOTE_RECORD, isRemoteRecord);
    const { pendingRemotes = [], handledCommands = [] } = record ?? {};
    dispatch(restoreRemoteRecord({ pendingRemotes, handledCommands }));
  };
}
