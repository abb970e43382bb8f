import { sum } from 'lodash-es';
import {
  createShardedMapDraft,
  EMPTY_SHARDED_MAP,
  forEachValueInSlices,
  getValue,
} from '../shardedMap';
import { getSongSizeBytes, isSizeEstimated } from '../songSize';
import { adjustBreakdown, copyBreakdown, EMPTY_BREAKDOWN } from '../stats/breakdown';
import {
  createDecisionCounts,
  isCatalogOnly,
  isInSortOutPlaylist,
  isQueued,
  updateDecision,
} from './decision';

/**
 * The active decision of each song, with running totals. `open` holds pending and failed decisions.
 * A ledger is frozen so that Immer does not walk it.
 */
export const EMPTY_LEDGER = Object.freeze({
  open: EMPTY_SHARDED_MAP,
  committed: EMPTY_SHARDED_MAP,
  totals: {
    openCounts: createDecisionCounts(),
    committedCounts: createDecisionCounts(),
    catalogOnlyCount: 0,
    queuedCount: 0,
    failedCount: 0,
    freedBytes: 0,
    estimatedSizeCount: 0,
  },
  breakdown: EMPTY_BREAKDOWN,
});

export function getDecision(ledger, songId) {
  return getValue(ledger.open, songId) ?? getValue(ledger.committed, songId);
}

export function countDecisions({ totals }) {
  const { openCounts, committedCounts, catalogOnlyCount } = totals;
  return sum([...Object.values(openCounts), ...Object.values(committedCounts), catalogOnlyCount]);
}

export async function forEachDecisionInSlices(ledger, visitDecision) {
  await forEachValueInSlices(ledger.open, visitDecision);
  await forEachValueInSlices(ledger.committed, visitDecision);
}

/** `sign` is 1 to count `decision` and -1 to stop counting it. */
function adjustTotals(totals, decision, sign) {
  if (isCatalogOnly(decision)) {
    totals.catalogOnlyCount += sign;
    return;
  }
  const counts = decision.state === 'committed' ? totals.committedCounts : totals.openCounts;
  counts[decision.type] += sign;
  if (isInSortOutPlaylist(decision)) {
    totals.freedBytes += sign * getSongSizeBytes(decision.songSnapshot);
    totals.estimatedSizeCount += isSizeEstimated(decision.songSnapshot) ? sign : 0;
  } else if (isQueued(decision)) {
    totals.queuedCount += sign;
  } else if (decision.state === 'failed') {
    totals.failedCount += sign;
  }
}

/** Collects the decision fields of journal changes (see docs/storage.md) into a new ledger. */
export function createLedgerDraft(ledger) {
  const open = createShardedMapDraft(ledger.open);
  const committed = createShardedMapDraft(ledger.committed);
  const totals = {
    ...ledger.totals,
    openCounts: { ...ledger.totals.openCounts },
    committedCounts: { ...ledger.totals.committedCounts },
  };
  let { breakdown } = ledger;

  function countDecision(decision, sign) {
    adjustTotals(totals, decision, sign);
    if (decision.state === 'committed' && !isCatalogOnly(decision)) {
      // Copied on first use, because a swipe commits nothing.
      breakdown = breakdown === ledger.breakdown ? copyBreakdown(breakdown) : breakdown;
      adjustBreakdown(breakdown, decision, sign);
    }
  }

  function addDecision(decision) {
    (decision.state === 'committed' ? committed : open).setValue(decision.songId, decision);
    countDecision(decision, 1);
  }

  function removeDecision(songId) {
    const decision = open.removeValue(songId) ?? committed.removeValue(songId);
    if (decision) {
      countDecision(decision, -1);
    }
    return decision;
  }

  function applyUpdate(songId, fields) {
    const decision = removeDecision(songId);
    // In a replay, the line that saved the decision may be damaged or already compacted.
    if (decision) {
      addDecision(updateDecision(decision, fields));
    }
  }

  return {
    applyChange({ undoneSongIds, savedDecisions, updates }) {
      undoneSongIds?.forEach(removeDecision);
      savedDecisions?.forEach(decision => {
        removeDecision(decision.songId);
        addDecision(decision);
      });
      updates?.forEach(({ songIds, fields }) => {
        songIds.forEach(songId => applyUpdate(songId, fields));
      });
    },
    finish: () =>
      Object.freeze({ open: open.finish(), committed: committed.finish(), totals, breakdown }),
  };
}

export function applyChangeToLedger(ledger, change) {
  if (!change.undoneSongIds && !change.savedDecisions && !change.updates) {
    return ledger;
  }
  const draft = createLedgerDraft(ledger);
  draft.applyChange(change);
  return draft.finish();
}
