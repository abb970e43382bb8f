import { useCallback } from 'react';
import { buildDetailedStats } from '../../domain/stats/buildDetailedStats';
import { useAsyncResult } from '../../hooks/useAsyncResult';
import { useFocusedSelector } from '../../hooks/useFocusedSelector';
import { selectDetailedStatsLedger } from '../../store/stats/statsSelectors';

/** Returns null without Pro, and an empty object until the first result of `buildDetailedStats`. */
export function useDetailedStats() {
  const ledger = useFocusedSelector(selectDetailedStatsLedger);
  const { value } = useAsyncResult(
    useCallback(async () => ledger && buildDetailedStats(ledger), [ledger]),
  );
  return ledger && (value ?? {});
}
