import { createSlice } from '@reduxjs/toolkit';

const initialState = {
  requestId: null,
  songId: null,
  // idle, loading, playing, paused, ended or unavailable
  status: 'idle',
  isPlayerStarted: false,
  positionMs: 0,
  durationMs: 0,
};

export const previewSlice = createSlice({
  name: 'preview',
  initialState,
  reducers: {
    /** Payload: `{ requestId, songId }`. */
    requestPreview: (state, action) => ({ ...initialState, ...action.payload, status: 'loading' }),
    markPlayerStarted(state) {
      state.isPlayerStarted = true;
    },
    markPreviewUnavailable(state) {
      state.status = 'unavailable';
    },
    updatePlayback(state, { payload: { songId, status, positionMs, durationMs } }) {
      // Events from the previous preview can still arrive after the next one was requested.
      if (state.isPlayerStarted && songId === state.songId) {
        state.status = status === 'error' ? 'unavailable' : status;
        state.positionMs = positionMs;
        state.durationMs = durationMs;
      }
    },
    resetPreview: () => initialState,
  },
});

export const {
  markPlayerStarted,
  markPreviewUnavailable,
  requestPreview,
  resetPreview,
  updatePlayback,
} = previewSlice.actions;

export const selectPreview = state => state.preview;

export const selectPreviewStatus = (state, songId) =>
  state.preview.songId === songId ? state.preview.status : 'idle';
