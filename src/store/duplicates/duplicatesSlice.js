import { createSlice } from '@reduxjs/toolkit';

export const duplicatesSlice = createSlice({ name: 'duplicates', initialState: {}, reducers: {} });
