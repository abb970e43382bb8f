import { createSlice, original } from '@reduxjs/toolkit';
import { applyChangeToLedger, EMPTY_LEDGER } from '../../domain/decisions/decisionLedger';
import {
  applyChange,
  resetLocalData,
  restoreJournalState,
  restoreLaunchSummary,
} from '../persistence/persistenceActions';

export const decisionsSlice = createSlice({
  name: 'decisions',
  initialState: EMPTY_LEDGER,
  reducers: {},
  extraReducers: builder =>
    builder
      .addCase(restoreLaunchSummary, (ledger, { payload: { totals } }) =>
        Object.freeze({ ...EMPTY_LEDGER, totals }),
      )
      .addCase(restoreJournalState, (ledger, action) => action.payload.ledger)
      .addCase(applyChange, (ledger, action) =>
        applyChangeToLedger(original(ledger), action.payload),
      )
      .addCase(resetLocalData, () => EMPTY_LEDGER),
});
