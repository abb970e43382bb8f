import { listValues } from '../shardedMap';
import { sortInSlices } from '../sortInSlices';
import { createDayNumberResolver } from '../stats/dayNumbers';
import { forEachInSlices } from '../timeSlicing';

function compareNewestFirst(left, right) {
  return right.createdAt - left.createdAt || (left.songId < right.songId ? -1 : 1);
}

/**
 * Resolves to the `committed` decisions of a ledger as `{ decision, dayNumber }` entries, newest
 * first. Restored decisions have no real date, so they come last with a null `dayNumber`.
 */
export async function buildHistory(committed) {
  const resolveDayNumber = createDayNumberResolver();
  const datedEntries = [];
  const restoredEntries = [];
  await forEachInSlices(await sortInSlices(listValues(committed), compareNewestFirst), decision => {
    if (decision.isRestored) {
      restoredEntries.push({ decision, dayNumber: null });
    } else {
      datedEntries.push({ decision, dayNumber: resolveDayNumber(decision.createdAt) });
    }
  });
  return datedEntries.concat(restoredEntries);
}
