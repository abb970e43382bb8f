import { useCallback } from 'react';
import { buildHistory } from '../../domain/history/buildHistory';
import { listHistoryRows } from '../../domain/history/listHistoryRows';
import { useAsyncResult } from '../../hooks/useAsyncResult';
import { useFocusedSelector } from '../../hooks/useFocusedSelector';
import { selectLedger } from '../../store/decisions/decisionSelectors';

/** Returns the rows that match `filter`, or undefined until they have been built once. */
export function useHistoryRows(filter) {
  const committed = useFocusedSelector(state => selectLedger(state).committed);
  const { value: history } = useAsyncResult(
    useCallback(() => buildHistory(committed), [committed]),
  );
  const { value: rows } = useAsyncResult(
    useCallback(async () => history && listHistoryRows(history, filter), [history, filter]),
  );
  return rows;
}
