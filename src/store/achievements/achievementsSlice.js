import { createSlice } from '@reduxjs/toolkit';
import { resetLocalData } from '../persistence/persistenceActions';

export const ACHIEVEMENTS_RECORD = 'achievements';

const initialState = {
  unlockedAtByKey: {},
  // Unlocked, but the user has not been shown the notice yet.
  unannouncedKeys: [],
  // Stored because a month leaves the library when the user deletes its last song.
  finishedMonthKeys: [],
  committedDuplicateCount: 0,
};

export const achievementsSlice = createSlice({
  name: 'achievements',
  initialState,
  reducers: {
    setAchievementsRecord: (state, action) => ({ ...initialState, ...action.payload }),
  },
  extraReducers: builder => builder.addCase(resetLocalData, () => initialState),
});

export const { setAchievementsRecord } = achievementsSlice.actions;

export const selectAchievementsRecord = state => state.achievements;
