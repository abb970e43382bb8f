import { isCatalogOnly } from '../decisions/decision';
import { forEachValueInSlices } from '../shardedMap';
import { listDecades, listGenres } from './breakdown';
import { createActivityCounter } from './createActivityCounter';

async function countActivity(ledger, pageOptions) {
  const activityCounter = createActivityCounter(pageOptions);
  await forEachValueInSlices(ledger.open, decision => {
    if (decision.type !== 'bookmark') {
      activityCounter.addDecision(decision.createdAt, 'pending');
    }
  });
  await forEachValueInSlices(ledger.committed, decision => {
    // A restored decision's `createdAt` is when it was found, not when it was made.
    if (decision.type !== 'bookmark' && !decision.isRestored && !isCatalogOnly(decision)) {
      activityCounter.addDecision(decision.createdAt, decision.type);
    }
  });
  return activityCounter.getPage();
}

/** Resolves to the data of every chart. `pageOptions` are those of `createActivityCounter`. */
export async function buildDetailedStats(ledger, pageOptions) {
  return {
    activityPage: await countActivity(ledger, pageOptions),
    genres: await listGenres(ledger.breakdown),
    decades: listDecades(ledger.breakdown),
  };
}
