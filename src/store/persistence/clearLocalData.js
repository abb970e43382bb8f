import { pickBy } from 'lodash-es';
import { createUsage, getActionsUsedByDate } from '../../domain/dailyUsage';
import { EMPTY_LEDGER } from '../../domain/decisions/decisionLedger';
import { buildReviewIndex } from '../../domain/library/reviewIndex';
import { getLocalDate } from '../../domain/localDate';
import { selectLibrary } from '../library/librarySelectors';
import { listSortOutPlaylists } from '../library/listPlaylistsWithSongs';
import { publishLibrary, selectForgottenBefore } from '../library/publishLibrary';
import { restoreSortOuts } from '../library/reconcileDecisions';
import { refreshLibrary } from '../library/refreshLibrary';
import { LIBRARY_LOCK } from '../locks';
import { REMOTE_RECORD } from '../remote/remoteSlice';
import { resetLocalData } from './persistenceActions';
import { flushRemoteRecord, writeToStorage } from './persistenceThunks';

/** Voids the decisions in one write, so that a kill leaves all of them or none. Returns whether it did. */
function resetJournal(reviewIndex) {
  return (dispatch, getState, { clock }) => {
    const today = getLocalDate(clock.getCurrentTime());
    // Later dates exist after travelling west, and must be found again like today's.
    const retained = pickBy(getActionsUsedByDate(getState().usage), (count, date) => date >= today);
    // The cache goes first, which makes room for the writes on a full disk.
    const isReset =
      dispatch(writeToStorage(({ libraryCache }) => libraryCache.clearListing())) &&
      dispatch(flushRemoteRecord()) &&
      dispatch(writeToStorage(({ journal }) => journal.resetChanges(retained)));
    if (isReset) {
      dispatch(resetLocalData({ usage: createUsage(retained), reviewIndex }));
    }
    return isReset;
  };
}

function removeVoidedData() {
  return dispatch =>
    dispatch(
      writeToStorage(({ journal, quarantine, recordStorage }) => {
        recordStorage.clearRecords(REMOTE_RECORD);
        journal.removeVoidedPages();
        quarantine.clearItems();
      }),
    ) && dispatch(flushRemoteRecord());
}

/** A refresh does this too, but needs a connection, and until then these songs could be kept. */
function restorePlaylistSongs() {
  return async (dispatch, getState, { musicLibrary }) => {
    for (const playlist of await listSortOutPlaylists(musicLibrary).catch(() => [])) {
      await dispatch(restoreSortOuts(playlist, selectLibrary(getState())));
    }
  };
}

/** Removes everything except today's usage and the entitlement. Resolves to whether it did. */
export function clearLocalData() {
  return async (dispatch, getState, { tasks }) => {
    const isCleared = await tasks.runExclusive(LIBRARY_LOCK, async () => {
      // Counted beforehand, so that no action sees the old counts beside the empty ledger.
      const reviewIndex = await buildReviewIndex({
        library: selectLibrary(getState()),
        ledger: EMPTY_LEDGER,
        forgottenBefore: selectForgottenBefore(getState()),
      });
      if (!dispatch(resetJournal(reviewIndex))) {
        return false;
      }
      const isRemoved = dispatch(removeVoidedData());
      // The reset also restores the default Forgotten threshold.
      await dispatch(publishLibrary());
      return isRemoved;
    });
    tasks.runExclusive(LIBRARY_LOCK, () => dispatch(restorePlaylistSongs()));
    dispatch(refreshLibrary());
    return isCleared;
  };
}
