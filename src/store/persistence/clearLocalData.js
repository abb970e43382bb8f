import { createUsage, getActionsUsed, listActiveDates } from '../../domain/dailyUsage';
import { getLocalDate } from '../../domain/localDate';
import { publishLibrary } from '../library/publishLibrary';
import { refreshLibrary } from '../library/refreshLibrary';
import { LIBRARY_LOCK } from '../locks';
import { resetLocalData } from './persistenceActions';
import { writeToStorage } from './persistenceThunks';

/** Later dates exist after travelling west, and must be found again like today's. */
function listRetainedUsage(usage, today) {
  return listActiveDates(usage)
    .filter(date => date >= today)
    .map(date => ({ date, actionsUsed: getActionsUsed(usage, date) }));
}

/** Removes everything except today's usage and the entitlement. Resolves to whether it did. */
export function clearLocalData() {
  return async (dispatch, getState, { clock, tasks }) => {
    const isCleared = await tasks.runExclusive(LIBRARY_LOCK, async () => {
      const retained = listRetainedUsage(getState().usage, getLocalDate(clock.getCurrentTime()));
      const isRemoved = dispatch(
        writeToStorage(({ journal, libraryCache, quarantine, recordStorage }) => {
          libraryCache.clearListing();
          journal.clearChanges(retained.map(usage => ({ usage })));
          recordStorage.clearRecords();
          quarantine.clearItems();
        }),
      );
      if (isRemoved) {
        const entries = retained.map(({ date, actionsUsed }) => [date, actionsUsed]);
        dispatch(resetLocalData({ usage: createUsage(Object.fromEntries(entries)) }));
        await dispatch(publishLibrary());
      }
      return isRemoved;
    });
    dispatch(refreshLibrary());
    return isCleared;
  };
}
