import { createAction } from '@reduxjs/toolkit';

/** Payload: `{ home, totals, actionsUsedByDate }`, which stand in until the journal has loaded. */
export const restoreLaunchSummary = createAction('persistence/restoreLaunchSummary');

/** Payload: `{ ledger, resolvedCopies, usage, session, progress }`, as read at launch. */
export const restoreJournalState = createAction('persistence/restoreJournalState');

/** Payload: a journal change that is already durable. Dispatch it through `saveChange`. */
export const applyChange = createAction('persistence/applyChange');

/** Payload: `{ usage, reviewIndex }`, as they are after "Clear local data". */
export const resetLocalData = createAction('persistence/resetLocalData');
