export const selectOpenGroups = state => state.duplicates.openGroups;

/** Counts the copies that resolutions have sorted out and that have not been undone since. */
export const selectResolvedDuplicateCount = state => state.duplicates.resolvedCopies.count;

/** Counts the open groups of the latest scan. Null before the first. */
export function selectDuplicateGroupCount(state) {
  const openGroups = selectOpenGroups(state);
  return openGroups && openGroups.identical.length + openGroups.alternate.length;
}
