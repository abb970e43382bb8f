import { createSlice } from '@reduxjs/toolkit';
import {
  hasOptionalFields,
  isCount,
  isFlag,
  isNullableText,
  isText,
} from '../../domain/typeChecks';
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

export const isSettingsRecord = hasOptionalFields({
  sortOutPlaylistName: name => isText(name) && name !== '',
  sortOutPlaylistId: isNullableText,
  autoPreview: isFlag,
  forgottenMonths: isCount,
  themeName: name => ['system', 'light', 'dark', 'rose'].includes(name),
  isHapticsEnabled: isFlag,
  isEarbudSortingEnabled: isFlag,
  isDailyReminderEnabled: isFlag,
  dailyReminderMinuteOfDay: isCount,
  isStreakReminderEnabled: isFlag,
});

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
export const selectSortOutPlaylistName = state => state.settings.sortOutPlaylistName;
