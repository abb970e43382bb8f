import { createSlice, original } from '@reduxjs/toolkit';
import { applySwipeMove, INITIAL_PROGRESS } from '../../domain/swipeProgress';
import { hasFields, isText, isTextList } from '../../domain/typeChecks';
import {
  applyChange,
  resetLocalData,
  restoreJournalState,
} from '../persistence/persistenceActions';

export const SWIPE_SESSION_RECORD = 'swipeSession';

export const isSwipeSessionRecord = hasFields({
  id: isText,
  source: hasFields({ type: isText, key: isText }),
  filterJson: isText,
  order: isTextList,
});

const initialState = { session: null, progress: INITIAL_PROGRESS };

// A session is frozen so that Immer does not walk its `order`.
export const swipeSessionSlice = createSlice({
  name: 'swipeSession',
  initialState,
  reducers: {
    /** Payload: `{ session, songIndexes }`, the latter for the review index, and any `progress`. */
    openSwipeSession: (state, action) => ({
      session: Object.freeze(action.payload.session),
      progress: action.payload.progress ?? INITIAL_PROGRESS,
    }),
    reorderSwipeSession(state, action) {
      state.session = Object.freeze(action.payload);
    },
  },
  extraReducers: builder =>
    builder
      .addCase(restoreJournalState, (state, { payload: { session, progress } }) => ({
        session: session && Object.freeze(session),
        progress,
      }))
      .addCase(applyChange, (state, { payload: { swipeMove } }) => {
        if (swipeMove) {
          state.progress = applySwipeMove(original(state).progress, swipeMove);
        }
      })
      .addCase(resetLocalData, () => initialState),
});

export const { openSwipeSession, reorderSwipeSession } = swipeSessionSlice.actions;
