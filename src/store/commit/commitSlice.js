import { createSlice } from '@reduxjs/toolkit';
import { resetLocalData } from '../persistence/persistenceActions';

const initialState = {
  isRunning: false,
  // Consecutive runs that left songs queued; it sets the retry delay.
  failedRunCount: 0,
  // `{ sortOutSongIds, keepCount, bookmarkCount, isFinished }` of the user's latest confirmation.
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
    endConfirmation(state) {
      if (state.confirmation) {
        state.confirmation.isFinished = true;
      }
    },
  },
  extraReducers: builder => builder.addCase(resetLocalData, () => initialState),
});

export const { beginCommitRun, beginConfirmation, endCommitRun, endConfirmation } =
  commitSlice.actions;
