import { createSlice, original } from '@reduxjs/toolkit';
import { createUsage, EMPTY_USAGE, setActionsUsed } from '../../domain/dailyUsage';
import {
  applyChange,
  resetLocalData,
  restoreJournalState,
  restoreLaunchSummary,
} from '../persistence/persistenceActions';

export const usageSlice = createSlice({
  name: 'usage',
  initialState: EMPTY_USAGE,
  reducers: {},
  extraReducers: builder =>
    builder
      .addCase(restoreLaunchSummary, (usage, action) =>
        createUsage(action.payload.actionsUsedByDate),
      )
      .addCase(restoreJournalState, (usage, action) => action.payload.usage)
      .addCase(applyChange, (usage, { payload: change }) =>
        change.usage ? setActionsUsed(original(usage), change.usage) : usage,
      )
      .addCase(resetLocalData, (usage, action) => action.payload.usage),
});
