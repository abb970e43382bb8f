import { listValues } from '../shardedMap';
import { sortInSlices } from '../sortInSlices';
import { createDayNumberResolver } from '../stats/dayNumbers';
import { forEachInSlices } from '../timeSlicing';

function compareNewestFirst(left, right) {
  return (
    left.isRestored - right.isRestored ||
    right.createdAt - left.createdAt ||
    (left.songId < right.songId ? -1 : 1)
  );
}

/**
 * Resolves to the `committed` decisions of a ledger as `{ decision, dayNumber }` `entries`, newest
 * first, and their `snapshots` for search. Restored decisions have no real date, so they come last
 * with a null `dayNumber`.
 */
export async function buildHistory(committed) {
  const resolveDayNumber = createDayNumberResolver();
  const entries = [];
  const snapshots = [];
  await forEachInSlices(await sortInSlices(listValues(committed), compareNewestFirst), decision => {
    const dayNumber = decision.isRestored ? null : resolveDayNumber(decision.createdAt);
    entries.push({ decision, dayNumber });
    snapshots.push(decision.songSnapshot);
  });
  return { entries, snapshots };
}
