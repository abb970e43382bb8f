import { createSlice } from '@reduxjs/toolkit';

export const remoteSlice = createSlice({ name: 'remote', initialState: {}, reducers: {} });
