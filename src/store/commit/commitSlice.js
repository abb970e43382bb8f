import { createSlice } from '@reduxjs/toolkit';
import { resetLocalData } from '../persistence/persistenceActions';

const initialState = {
  isRunning: false,
  // Consecutive runs that left songs queued; it sets the retry delay.
  failedRunCount: 0,
  // The written playlist's real name, which differs from Settings once the user renames it.
  playlistName: null,
  // `{ sortOutSongIds, keepCount, bookmarkCount, isFinished, isSaved }` of the latest confirmation.
  confirmation: null,
};

export const commitSlice = createSlice({
  name: 'commit',
  initialState,
  reducers: {
    beginCommitRun(state) {
      state.isRunning = true;
    },
    endCommitRun(state, { payload: { hasFailed } }) {
      state.isRunning = false;
      state.failedRunCount = hasFailed ? state.failedRunCount + 1 : 0;
    },
    beginConfirmation(state, { payload: { sortOutSongIds, ...counts } }) {
      state.confirmation = {
        ...counts,
        sortOutSongIds: Object.freeze(sortOutSongIds),
        isFinished: false,
      };
    },
    setConfirmedSongIds(state, action) {
      state.confirmation.sortOutSongIds = Object.freeze(action.payload);
    },
    setPlaylistName(state, action) {
      state.playlistName = action.payload;
    },
    endConfirmation(state, { payload: { isSaved } }) {
      if (state.confirmation) {
        Object.assign(state.confirmation, { isFinished: true, isSaved });
      }
    },
  },
  extraReducers: builder => builder.addCase(resetLocalData, () => initialState),
});

export const {
  beginCommitRun,
  beginConfirmation,
  endCommitRun,
  endConfirmation,
  setConfirmedSongIds,
  setPlaylistName,
} = commitSlice.actions;
