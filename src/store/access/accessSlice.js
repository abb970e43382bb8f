import { createSlice } from '@reduxjs/toolkit';

export const accessSlice = createSlice({
  name: 'access',
  // Subscription and sync are assumed until the service denies them, so being offline locks nobody out.
  initialState: { authorizationStatus: null, hasSubscription: true, isSyncEnabled: true },
  reducers: {
    updateAccess(state, action) {
      Object.assign(state, action.payload);
    },
  },
});

export const { updateAccess } = accessSlice.actions;
