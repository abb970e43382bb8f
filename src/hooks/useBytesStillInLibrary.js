import { useCallback } from 'react';
import { getBytesStillInLibrary } from '../domain/stats/getBytesStillInLibrary';
import { selectLedger } from '../store/decisions/decisionSelectors';
import { selectLibrary } from '../store/library/librarySelectors';
import { useAsyncResult } from './useAsyncResult';
import { useFocusedSelector } from './useFocusedSelector';

/** Returns the size of the sorted-out songs that are not deleted yet, or undefined while it loads. */
export function useBytesStillInLibrary() {
  const ledger = useFocusedSelector(selectLedger);
  const library = useFocusedSelector(selectLibrary);
  const computeBytes = useCallback(
    () => getBytesStillInLibrary(ledger, library),
    [ledger, library],
  );
  return useAsyncResult(computeBytes).value;
}
