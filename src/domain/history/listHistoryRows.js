import { range } from 'lodash-es';
import { createDecisionCounts, isCatalogOnly } from '../decisions/decision';
import { searchSongs } from '../songList/searchSongs';
import { forEachInSlices } from '../timeSlicing';

/**
 * Resolves to the entries of a `buildHistory` result that match `query` and, unless it is null,
 * `type`. Each day starts with a `{ dayNumber, counts }` row.
 */
export async function listHistoryRows({ entries, snapshots }, { query, type }) {
  const entryIndexes = await searchSongs({
    songs: snapshots,
    songIndexes: range(entries.length),
    query,
  });
  const rows = [];
  let dayRow = null;
  await forEachInSlices(entryIndexes, entryIndex => {
    const { decision, dayNumber } = entries[entryIndex];
    if (type !== null && decision.type !== type) {
      return;
    }
    if (dayRow?.dayNumber !== dayNumber) {
      dayRow = { dayNumber, counts: createDecisionCounts() };
      rows.push(dayRow);
    }
    dayRow.counts[decision.type] += isCatalogOnly(decision) ? 0 : 1;
    rows.push(entries[entryIndex]);
  });
  return rows;
}
