import { useCallback, useRef } from 'react';
import { useDispatch } from 'react-redux';
import { buildReviewSections } from '../../domain/decisions/reviewSections';
import { useAsyncResult } from '../../hooks/useAsyncResult';
import { useFocusedSelector } from '../../hooks/useFocusedSelector';
import { findSortOutWarnings } from '../../store/commit/findSortOutWarnings';
import { selectLedger } from '../../store/decisions/decisionSelectors';
import { selectLibrary } from '../../store/library/librarySelectors';

/** Returns `{ sections, rows, warnings, isChecking }`. The first three are undefined at first. */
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
    ...review.value,
    warnings: warnings.value,
    isChecking: review.isPending || warnings.isPending,
  };
}
