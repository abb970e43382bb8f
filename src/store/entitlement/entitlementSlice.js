import { createSlice } from '@reduxjs/toolkit';
import { FREE_ENTITLEMENT } from '../../domain/entitlement';

export const entitlementSlice = createSlice({
  name: 'entitlement',
  initialState: FREE_ENTITLEMENT,
  reducers: {
    setEntitlement: (state, action) => action.payload,
  },
});

export const { setEntitlement } = entitlementSlice.actions;

export const selectEntitlement = state => state.entitlement;
export const selectIsPro = state => state.entitlement.isPro;
