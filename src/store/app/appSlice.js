import { createSlice } from '@reduxjs/toolkit';

export const appSlice = createSlice({
  name: 'app',
  initialState: {
    // loading, ready, storageUnavailable or newerSchema
    startupStatus: 'loading',
    today: null,
    isConnected: true,
    capabilities: null,
    hasSaveFailed: false,
    hasUnreadableData: false,
  },
  reducers: {
    setStartupStatus(state, action) {
      state.startupStatus = action.payload;
    },
    setToday(state, action) {
      state.today = action.payload;
    },
    setIsConnected(state, action) {
      state.isConnected = action.payload;
    },
    setCapabilities(state, action) {
      state.capabilities = action.payload;
    },
    setHasSaveFailed(state, action) {
      state.hasSaveFailed = action.payload;
    },
    setHasUnreadableData(state, action) {
      state.hasUnreadableData = action.payload;
    },
  },
});

export const {
  setCapabilities,
  setHasSaveFailed,
  setHasUnreadableData,
  setIsConnected,
  setStartupStatus,
  setToday,
} = appSlice.actions;
