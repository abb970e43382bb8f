import { foldText } from '../text/foldText';
import { forEachInSlices } from '../timeSlicing';

const searchTextBySnapshot = new WeakMap();

function getSearchText(snapshot) {
  let searchText = searchTextBySnapshot.get(snapshot);
  if (searchText === undefined) {
    searchText = foldText(`${snapshot.title} ${snapshot.artist} ${snapshot.album}`);
    searchTextBySnapshot.set(snapshot, searchText);
  }
  return searchText;
}

/**
 * Resolves to the entries of `buildHistory` that match every word of `query` and, unless it is
 * null, `type`. Each day starts with a `{ dayNumber, counts }` row.
 */
export async function listHistoryRows(entries, { query, type }) {
  const words = foldText(query).split(/\s+/).filter(Boolean);
  const isMatch = decision =>
    (type === null || decision.type === type) &&
    words.every(word => getSearchText(decision.songSnapshot).includes(word));

  const rows = [];
  let dayRow = null;
  await forEachInSlices(entries, entry => {
    const { decision, dayNumber } = entry;
    if (!isMatch(decision)) {
      return;
    }
    if (dayRow?.dayNumber !== dayNumber) {
      dayRow = { dayNumber, counts: { sortOut: 0, keep: 0, bookmark: 0 } };
      rows.push(dayRow);
    }
    dayRow.counts[decision.type] += 1;
    rows.push(entry);
  });
  return rows;
}
