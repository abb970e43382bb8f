import { useCallback, useState } from 'react';
import { useSelector } from 'react-redux';
import { buildDetailedStats } from '../../domain/stats/buildDetailedStats';
import { useAsyncResult } from '../../hooks/useAsyncResult';
import { useFocusedSelector } from '../../hooks/useFocusedSelector';
import { selectDetailedStatsLedger, selectTodayNumber } from '../../store/stats/statsSelectors';

const INITIAL_ACTIVITY_RANGE = { period: 'day', pageIndex: 0 };

/**
 * Returns null without Pro. With it, returns `activityRange`, its setter and, once they have
 * loaded, the fields of `buildDetailedStats`.
 */
export function useDetailedStats() {
  const ledger = useFocusedSelector(selectDetailedStatsLedger);
  const todayNumber = useSelector(selectTodayNumber);
  const [activityRange, setActivityRange] = useState(INITIAL_ACTIVITY_RANGE);
  const { value: stats } = useAsyncResult(
    useCallback(
      async () => ledger && buildDetailedStats(ledger, { ...activityRange, todayNumber }),
      [activityRange, ledger, todayNumber],
    ),
  );
  return ledger && { ...stats, activityRange, setActivityRange };
}
