import { chunk } from 'lodash-es';
import { yieldIfSliceElapsed } from '../../domain/timeSlicing';
import { selectLedger } from '../decisions/decisionSelectors';
import { MAX_DECISIONS_PER_CHANGE, saveChange } from './persistenceThunks';

/**
 * Saves `createChange(part, ledger)` for each part of `items`, yielding between parts. The ledger
 * can change during a yield, so `createChange` reads the one it is given, and may return null.
 * Resolves to whether every change was saved.
 */
export function saveChangesInSlices(items, createChange) {
  return async (dispatch, getState) => {
    for (const [index, part] of chunk(items, MAX_DECISIONS_PER_CHANGE).entries()) {
      if (index > 0) {
        await yieldIfSliceElapsed();
      }
      const change = createChange(part, selectLedger(getState()));
      if (change && !dispatch(saveChange(change))) {
        return false;
      }
    }
    return true;
  };
}
