import { getDecision } from '../../domain/decisions/decisionLedger';

export const selectLedger = state => state.decisions;
export const selectDecisionTotals = state => state.decisions.totals;
export const selectDecision = (state, songId) => getDecision(state.decisions, songId);

export const selectFreedBytes = state => selectDecisionTotals(state).freedBytes;
export const selectQueuedCount = state => selectDecisionTotals(state).queuedCount;
export const selectFailedCount = state => selectDecisionTotals(state).failedCount;

/** Counts the pending and failed decisions, which are what Review lists. */
export function selectOpenCount(state) {
  const { sortOut, keep, bookmark } = selectDecisionTotals(state).openCounts;
  return sortOut + keep + bookmark;
}

export const selectUnconfirmedCount = state =>
  selectOpenCount(state) - selectQueuedCount(state) - selectFailedCount(state);

/** Counts the decisions that wait for the user rather than for the playlist. */
export const selectWaitingCount = state => selectOpenCount(state) - selectQueuedCount(state);
