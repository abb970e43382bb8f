import { createSlice, original } from '@reduxjs/toolkit';
import {
  applyChangeToResolvedCopies,
  EMPTY_RESOLVED_COPIES,
} from '../../domain/duplicates/resolvedCopies';
import {
  applyChange,
  resetLocalData,
  restoreJournalState,
} from '../persistence/persistenceActions';

export const DUPLICATES_RECORD = 'duplicates';

const initialState = {
  // `status` is idle, running, complete or incomplete (the catalog could not be reached).
  scan: { id: null, status: 'idle', percent: 0 },
  result: null,
  // A newer result, held back so that the list does not change while the user reads it.
  pendingResult: null,
  openGroups: null,
  copyDetails: Object.freeze({ bySongId: new Map() }),
  keptGroups: [],
  resolvedCopies: EMPTY_RESOLVED_COPIES,
};

export const duplicatesSlice = createSlice({
  name: 'duplicates',
  initialState,
  reducers: {
    /** Payload: any of `{ id, status, percent }`. */
    updateScan(state, action) {
      Object.assign(state.scan, action.payload);
    },
    setScanResult(state, action) {
      state.result = action.payload;
      state.pendingResult = null;
    },
    setPendingResult(state, action) {
      state.pendingResult = action.payload;
    },
    setOpenGroups(state, action) {
      state.openGroups = action.payload;
    },
    setCopyDetails(state, action) {
      state.copyDetails = Object.freeze({ bySongId: action.payload });
    },
    setKeptGroups(state, action) {
      state.keptGroups = Object.freeze(action.payload);
    },
  },
  extraReducers: builder =>
    builder
      .addCase(restoreJournalState, (state, action) => {
        state.resolvedCopies = action.payload.resolvedCopies;
      })
      .addCase(applyChange, (state, action) => {
        const { resolvedCopies } = original(state);
        state.resolvedCopies = applyChangeToResolvedCopies(resolvedCopies, action.payload);
      })
      .addCase(resetLocalData, () => initialState),
});

export const {
  setCopyDetails,
  setKeptGroups,
  setOpenGroups,
  setPendingResult,
  setScanResult,
  updateScan,
} = duplicatesSlice.actions;
