import { createSlice } from '@reduxjs/toolkit';

export const achievementsSlice = createSlice({
  name: 'achievements',
  initialState: {},
  reducers: {},
});
