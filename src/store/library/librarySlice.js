import { createSlice, original } from '@reduxjs/toolkit';
import { EMPTY_LIBRARY } from '../../domain/library/buildLibrary';
import {
  applyChangeToReviewIndex,
  EMPTY_REVIEW_INDEX,
  trackSwipeSession,
} from '../../domain/library/reviewIndex';
import { applyChange, resetLocalData } from '../persistence/persistenceActions';
import { openSwipeSession } from '../swipeSession/swipeSessionSlice';

const INITIAL_REFRESH = { loadedCount: 0, totalCount: null, error: null };

export const librarySlice = createSlice({
  name: 'library',
  initialState: {
    content: EMPTY_LIBRARY,
    reviewIndex: EMPTY_REVIEW_INDEX,
    refresh: INITIAL_REFRESH,
  },
  reducers: {
    setLibrary(state, action) {
      state.content = action.payload.library;
      state.reviewIndex = action.payload.reviewIndex;
    },
    beginRefresh(state) {
      state.refresh = INITIAL_REFRESH;
    },
    setRefreshProgress(state, action) {
      Object.assign(state.refresh, action.payload);
    },
    /** Payload: an error code, or null. */
    endRefresh(state, action) {
      state.refresh.error = action.payload;
    },
  },
  extraReducers: builder =>
    builder
      .addCase(applyChange, (state, action) => {
        const { content, reviewIndex } = original(state);
        state.reviewIndex = applyChangeToReviewIndex(reviewIndex, content, action.payload);
      })
      .addCase(resetLocalData, (state, action) => {
        state.reviewIndex = action.payload.reviewIndex;
      })
      .addCase(openSwipeSession, (state, action) => {
        const { songIndexes, session } = action.payload;
        const { reviewIndex } = original(state);
        state.reviewIndex = trackSwipeSession(reviewIndex, songIndexes, session.source);
      }),
});

export const { beginRefresh, endRefresh, setLibrary, setRefreshProgress } = librarySlice.actions;
