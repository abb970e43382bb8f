import { createSlice, original } from '@reduxjs/toolkit';
import { createBucketedMap } from '../../domain/bucketedMap';
import { movePendingRemote } from '../../domain/remote/pendingRemote';
import { resetLocalData } from '../persistence/persistenceActions';

export const REMOTE_RECORD = 'remote';

// A sender repeats a command only until it has a reply, so old ids are not needed.
const MAX_HANDLED_COMMAND_COUNT = 500;

const initialState = {
  pendingRemotes: [],
  handledCommands: [],
  // The record changes here first and is then written, so an undo holds even while storage is full.
  isRecordSaved: true,
  // The id changes of the latest listing that added songs, for commands that name an earlier id.
  newIdByOldId: createBucketedMap(),
  previewStoppedAt: null,
  // The result of `remoteChannel.getStatus()`, or null before the first.
  companionStatus: null,
  // `{ status, pairing }` from a pairing link. It holds the key, and is never written to storage.
  pairingRequest: null,
};

export const remoteSlice = createSlice({
  name: 'remote',
  initialState,
  reducers: {
    restoreRemoteRecord: (state, action) => ({ ...original(state), ...action.payload }),
    addPendingRemote(state, action) {
      state.pendingRemotes.push(movePendingRemote(action.payload, state.newIdByOldId));
      state.isRecordSaved = false;
    },
    moveRemoteSongIds(state, { payload: newIdByOldId }) {
      const { pendingRemotes, handledCommands } = original(state);
      state.newIdByOldId = newIdByOldId;
      if ([...pendingRemotes, ...handledCommands].some(({ songId }) => newIdByOldId.has(songId))) {
        state.pendingRemotes = pendingRemotes.map(item => movePendingRemote(item, newIdByOldId));
        state.handledCommands = handledCommands.map(command => ({
          ...command,
          songId: newIdByOldId.get(command.songId) ?? command.songId,
        }));
        state.isRecordSaved = false;
      }
    },
    /** Payload: `{ commandId, deliveryId, outcome, type, songId, title }`. Ends its countdown. */
    settleCommand(state, { payload: handledCommand }) {
      const { pendingRemotes, handledCommands } = original(state);
      const isOtherCommand = ({ commandId }) => commandId !== handledCommand.commandId;
      if (!pendingRemotes.every(isOtherCommand)) {
        state.pendingRemotes = pendingRemotes.filter(isOtherCommand);
      }
      state.handledCommands = Object.freeze(
        [...handledCommands.filter(isOtherCommand), handledCommand].slice(
          -MAX_HANDLED_COMMAND_COUNT,
        ),
      );
      state.isRecordSaved = false;
    },
    markRecordSaved(state) {
      state.isRecordSaved = true;
    },
    setPreviewStoppedAt(state, action) {
      state.previewStoppedAt = action.payload;
    },
    setCompanionStatus(state, action) {
      state.companionStatus = action.payload;
    },
    setPairingRequest(state, action) {
      state.pairingRequest = action.payload;
    },
  },
  extraReducers: builder =>
    // The ids stay, because a sender can still repeat a command that was applied or undone.
    builder.addCase(resetLocalData, state => {
      const { handledCommands } = original(state);
      state.handledCommands = handledCommands.map(command => ({ ...command, title: null }));
      state.isRecordSaved &&= handledCommands.length === 0;
    }),
});

export const {
  addPendingRemote,
  markRecordSaved,
  moveRemoteSongIds,
  restoreRemoteRecord,
  setCompanionStatus,
  setPairingRequest,
  setPreviewStoppedAt,
  settleCommand,
} = remoteSlice.actions;

export const selectPendingRemotes = state => state.remote.pendingRemotes;
export const selectHandledCommands = state => state.remote.handledCommands;
export const selectCompanionStatus = state => state.remote.companionStatus;
export const selectPairingRequest = state => state.remote.pairingRequest;

export const selectNewSongId = (state, songId) => state.remote.newIdByOldId.get(songId);

export const selectPendingRemote = (state, commandId) =>
  selectPendingRemotes(state).find(pendingRemote => pendingRemote.commandId === commandId);

export const selectHandledCommand = (state, commandId) =>
  selectHandledCommands(state).find(handledCommand => handledCommand.commandId === commandId);
