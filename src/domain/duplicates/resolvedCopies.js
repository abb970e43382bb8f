import { forEachDecisionInSlices } from '../decisions/decisionLedger';
import { createShardedMapDraft, EMPTY_SHARDED_MAP } from '../shardedMap';

/** Starts the `batchId` of every decision made on the Duplicates screen. */
export const RESOLUTION_BATCH_PREFIX = 'duplicates-';

/**
 * The songs that a resolution has sorted out. It derives from the journal, so Undo, Review and a
 * relaunch need no bookkeeping of their own.
 */
export const EMPTY_RESOLVED_COPIES = Object.freeze({ bySongId: EMPTY_SHARDED_MAP, count: 0 });

function isResolvedCopy({ type, batchId }) {
  return type === 'sortOut' && Boolean(batchId?.startsWith(RESOLUTION_BATCH_PREFIX));
}

/** Applies a journal change. Returns the same instance when it concerns no resolved copy. */
export function applyChangeToResolvedCopies(resolvedCopies, change) {
  const { undoneSongIds, savedDecisions, updates } = change;
  const draft = createShardedMapDraft(resolvedCopies.bySongId);
  let { count } = resolvedCopies;

  function removeSong(songId) {
    count -= draft.removeValue(songId) ? 1 : 0;
  }

  undoneSongIds?.forEach(removeSong);
  savedDecisions?.forEach(decision => {
    removeSong(decision.songId);
    if (isResolvedCopy(decision)) {
      draft.setValue(decision.songId, true);
      count += 1;
    }
  });
  // A remote command that repeats a sort-out takes it out of its batch.
  updates?.forEach(({ songIds, fields }) => fields.batchId && songIds.forEach(removeSong));
  const bySongId = draft.finish();
  return bySongId === resolvedCopies.bySongId ? resolvedCopies : Object.freeze({ bySongId, count });
}

export async function buildResolvedCopies(ledger) {
  const savedDecisions = [];
  await forEachDecisionInSlices(ledger, decision => {
    if (isResolvedCopy(decision)) {
      savedDecisions.push(decision);
    }
  });
  return applyChangeToResolvedCopies(EMPTY_RESOLVED_COPIES, { savedDecisions });
}
