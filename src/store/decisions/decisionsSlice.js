import { createSlice, original } from '@reduxjs/toolkit';
import { applyChangeToLedger, EMPTY_LEDGER } from '../../domain/decisions/decisionLedger';
import {
  applyChange,
  resetLocalData,
  restoreJournalState,
} from '../persistence/persistenceActions';

export const decisionsSlice = createSlice({
  name: 'decisions',
  initialState: EMPTY_LEDGER,
  reducers: {},
  extraReducers: builder =>
    builder
      .addCase(restoreJournalState, (ledger, action) => action.payload.ledger)
      .addCase(applyChange, (ledger, action) =>
        applyChangeToLedger(original(ledger), action.payload),
      )
      .addCase(resetLocalData, () => EMPTY_LEDGER),
});
