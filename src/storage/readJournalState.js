import { createUsage } from '../domain/dailyUsage';
import { createLedgerDraft, EMPTY_LEDGER } from '../domain/decisions/decisionLedger';
import { applySwipeMove, INITIAL_PROGRESS } from '../domain/swipeProgress';

/** Replays `journal` into the ledger, the usage and the progress of the session `swipeSessionId`. */
export async function readJournalState(journal, swipeSessionId) {
  let ledgerDraft = createLedgerDraft(EMPTY_LEDGER);
  let actionsUsedByDate = {};
  let progress = INITIAL_PROGRESS;

  const damagedPages = await journal.replayChanges(change => {
    if (change.isReset) {
      ledgerDraft = createLedgerDraft(EMPTY_LEDGER);
      actionsUsedByDate = {};
      progress = INITIAL_PROGRESS;
    }
    ledgerDraft.applyChange(change);
    if (change.actionsUsedByDate) {
      Object.assign(actionsUsedByDate, change.actionsUsedByDate);
    }
    if (change.usage) {
      actionsUsedByDate[change.usage.date] = change.usage.actionsUsed;
    }
    if (change.swipeMove && change.swipeMove.swipeSessionId === swipeSessionId) {
      progress = applySwipeMove(progress, change.swipeMove);
    }
  });

  const ledger = ledgerDraft.finish();
  return { ledger, usage: createUsage(actionsUsedByDate), progress, damagedPages };
}
