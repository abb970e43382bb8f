import { createSelector, lruMemoize } from '@reduxjs/toolkit';
import { isEqual } from 'lodash-es';
import { compareCopies } from '../../domain/duplicates/compareCopies';
import { createCopyLookup } from '../../domain/duplicates/copyLookup';
import { isAppleMusic } from '../../domain/providers';
import { selectCapabilities } from '../app/appSelectors';
import { selectLibrary, selectReviewIndex } from '../library/librarySelectors';
import { selectIsLoved } from '../songDetails/songDetailsSlice';

export const selectScan = state => state.duplicates.scan;
export const selectScanResult = state => state.duplicates.result;
export const selectPendingResult = state => state.duplicates.pendingResult;
export const selectOpenGroups = state => state.duplicates.openGroups;
export const selectKeptGroups = state => state.duplicates.keptGroups;
export const selectCopyDetails = state => state.duplicates.copyDetails.bySongId;

/** True where ISRCs, quality and loved come from the catalog rather than with the listing. */
export const selectUsesCatalog = state => isAppleMusic(selectCapabilities(state));

/** Counts the copies that resolutions have sorted out and that have not been undone since. */
export const selectResolvedDuplicateCount = state => state.duplicates.resolvedCopies.count;

/** Counts the open groups of the latest scan. Null before the first. */
export function selectDuplicateGroupCount(state) {
  const openGroups = selectOpenGroups(state);
  return openGroups && openGroups.identical.length + openGroups.alternate.length;
}

const selectKeptTogetherIds = createSelector([selectKeptGroups], groups => new Set(groups.flat()));

export const selectCopyLookup = createSelector(
  [
    selectLibrary,
    state => selectReviewIndex(state).statuses,
    selectCopyDetails,
    selectUsesCatalog,
    selectKeptTogetherIds,
    state => state.songDetails,
  ],
  (library, statuses, detailsBySongId, needsDetails, keptTogetherIds, songDetails) =>
    createCopyLookup({
      library,
      statuses,
      detailsBySongId,
      needsDetails,
      keptTogetherIds,
      isLoved: song => selectIsLoved({ songDetails }, song),
    }),
);

/** The comparison keeps its identity across decisions on other groups, so its cards do not render. */
export function createComparisonSelector(group) {
  return createSelector([selectCopyLookup], lookup => compareCopies(group, lookup), {
    memoize: lruMemoize,
    memoizeOptions: { resultEqualityCheck: isEqual },
  });
}
