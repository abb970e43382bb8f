import { createSlice } from '@reduxjs/toolkit';
import { resetLocalData } from '../persistence/persistenceActions';

export const SETTINGS_RECORD = 'settings';

export const DEFAULT_SETTINGS = {
  sortOutPlaylistName: 'Sorted Out',
  sortOutPlaylistId: null,
  autoPreview: true,
  forgottenMonths: 12,
  themeName: 'system',
  isHapticsEnabled: true,
  isEarbudSortingEnabled: false,
  isDailyReminderEnabled: false,
  dailyReminderMinuteOfDay: 18 * 60,
  isStreakReminderEnabled: false,
};

export const settingsSlice = createSlice({
  name: 'settings',
  initialState: DEFAULT_SETTINGS,
  reducers: {
    setSettings: (state, action) => ({ ...DEFAULT_SETTINGS, ...action.payload }),
  },
  extraReducers: builder => builder.addCase(resetLocalData, () => DEFAULT_SETTINGS),
});

export const { setSettings } = settingsSlice.actions;

export const selectSettings = state => state.settings;
