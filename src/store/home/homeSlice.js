import { createSlice } from '@reduxjs/toolkit';
import { restoreLaunchSummary } from '../persistence/persistenceActions';

export const homeSlice = createSlice({
  name: 'home',
  initialState: { storedContent: null },
  reducers: {},
  extraReducers: builder =>
    builder.addCase(restoreLaunchSummary, (state, action) => {
      state.storedContent = Object.freeze(action.payload.home);
    }),
});

/** Home's content as the previous run left it, or null. */
export const selectStoredHomeContent = state => state.home.storedContent;
