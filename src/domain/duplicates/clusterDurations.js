import { sortedUniq } from 'lodash-es';

export const DURATION_TOLERANCE_MS = 2000;

/**
 * Returns a function that maps each of `durationsMs` to a cluster number. No cluster spans more
 * than `DURATION_TOLERANCE_MS`, so durations do not chain. The closest neighbors join first:
 * of 198.0 s, 200.0 s and 200.1 s, the last two are the cluster.
 */
export function clusterDurations(durationsMs) {
  const sortedMs = sortedUniq(durationsMs.slice().sort((left, right) => left - right));
  if (sortedMs[sortedMs.length - 1] - sortedMs[0] <= DURATION_TOLERANCE_MS) {
    return () => 1;
  }
  const firstIndexes = sortedMs.map((_durationMs, index) => index);
  const lastIndexes = firstIndexes.slice();
  const gaps = firstIndexes
    .slice(1)
    .map(index => ({ index, gapMs: sortedMs[index] - sortedMs[index - 1] }))
    .sort((left, right) => left.gapMs - right.gapMs || left.index - right.index);

  // Only the two ends of a cluster are kept current, which is all that a join reads.
  const isJoinedToPrevious = [];
  gaps.forEach(({ index }) => {
    const firstIndex = firstIndexes[index - 1];
    const lastIndex = lastIndexes[index];
    if (sortedMs[lastIndex] - sortedMs[firstIndex] <= DURATION_TOLERANCE_MS) {
      firstIndexes[lastIndex] = firstIndex;
      lastIndexes[firstIndex] = lastIndex;
      isJoinedToPrevious[index] = true;
    }
  });

  const clusterNumbers = new Map();
  let clusterNumber = 0;
  sortedMs.forEach((durationMs, index) => {
    clusterNumber += isJoinedToPrevious[index] ? 0 : 1;
    clusterNumbers.set(durationMs, clusterNumber);
  });
  return durationMs => clusterNumbers.get(durationMs);
}
