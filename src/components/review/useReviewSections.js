import { useCallback, useMemo, useRef, useState } from 'react';
import { useDispatch } from 'react-redux';
import { buildReviewSections } from '../../domain/decisions/reviewSections';
import { useAsyncResult } from '../../hooks/useAsyncResult';
import { useFocusedSelector } from '../../hooks/useFocusedSelector';
import { findSortOutWarnings } from '../../store/commit/findSortOutWarnings';
import { selectLedger } from '../../store/decisions/decisionSelectors';
import { selectLibrary } from '../../store/library/librarySelectors';

/** Returns `rows`, narrowed to the sort-outs with a warning while the filter is selected. */
function useWarningFilter({ sections, rows } = {}, warningsBySongId) {
  const [isRequested, setIsRequested] = useState(false);
  const count = warningsBySongId?.size ?? 0;
  const isSelected = isRequested && count > 0;
  const visibleRows = useMemo(() => {
    if (!isSelected) {
      return rows;
    }
    const { sortOut } = sections;
    return [sortOut, ...sortOut.decisions.filter(({ songId }) => warningsBySongId.has(songId))];
  }, [isSelected, rows, sections, warningsBySongId]);

  return {
    rows: visibleRows,
    warningFilter: { count, isSelected, onPress: () => setIsRequested(!isSelected) },
  };
}

/**
 * Returns `{ sections, rows, warnings, warningFilter, isChecking }`. The first three are undefined
 * at first.
 */
export function useReviewSections() {
  const dispatch = useDispatch();
  const openDecisions = useFocusedSelector(state => selectLedger(state).open);
  const library = useFocusedSelector(selectLibrary);
  const review = useAsyncResult(
    useCallback(() => buildReviewSections(openDecisions, library), [library, openDecisions]),
  );

  const sortOuts = review.value?.sections.sortOut.decisions;
  const hasCheckedRef = useRef(false);
  const warnings = useAsyncResult(
    useCallback(async () => {
      if (!sortOuts) {
        return undefined;
      }
      const reloads = !hasCheckedRef.current;
      hasCheckedRef.current = true;
      const songIds = sortOuts.map(decision => decision.songId);
      return dispatch(findSortOutWarnings(songIds, { reloads }));
    }, [dispatch, sortOuts]),
  );

  return {
    sections: review.value?.sections,
    ...useWarningFilter(review.value, warnings.value?.warningsBySongId),
    warnings: warnings.value,
    isChecking: review.isPending || warnings.isPending,
  };
}
