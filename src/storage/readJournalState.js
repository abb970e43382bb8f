import { createUsage } from '../domain/dailyUsage';
import { buildLedger } from '../domain/decisions/decisionLedger';
import { applySwipeMove, INITIAL_PROGRESS } from '../domain/swipeProgress';

/**
 * Replays `journal` into the ledger, the usage and the progress of the session `swipeSessionId`.
 * Decisions are updated in place here: nothing else holds them yet, and copying would slow launch.
 */
export async function readJournalState(journal, swipeSessionId) {
  const decisionsBySongId = new Map();
  const actionsUsedByDate = {};
  let progress = INITIAL_PROGRESS;

  const damagedPages = await journal.replayChanges(change => {
    change.undoneSongIds?.forEach(songId => decisionsBySongId.delete(songId));
    change.savedDecisions?.forEach(decision => decisionsBySongId.set(decision.songId, decision));
    change.updates?.forEach(({ songIds, fields }) => {
      // A decision is missing when the line that saved it was damaged.
      songIds.forEach(songId => Object.assign(decisionsBySongId.get(songId) ?? {}, fields));
    });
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

  const decisions = [];
  decisionsBySongId.forEach(decision => decisions.push(decision));
  const ledger = await buildLedger(decisions);
  return { ledger, usage: createUsage(actionsUsedByDate), progress, damagedPages };
}
