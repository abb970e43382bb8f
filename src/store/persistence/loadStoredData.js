import { isQueued } from '../../domain/decisions/decision';
import { buildResolvedCopies } from '../../domain/duplicates/resolvedCopies';
import { buildLibrary } from '../../domain/library/buildLibrary';
import { listValues } from '../../domain/shardedMap';
import { readJournalState } from '../../storage/readJournalState';
import { ensureSchemaVersion } from '../../storage/schemaVersion';
import { loadAchievementsRecord } from '../achievements/loadAchievementsRecord';
import { selectLedger } from '../decisions/decisionSelectors';
import { loadDuplicatesRecord } from '../duplicates/loadDuplicatesRecord';
import { loadLaunchSummary } from '../home/launchSummary';
import { publishLibrary } from '../library/publishLibrary';
import { loadRemoteRecord } from '../remote/loadRemoteRecord';
import { isSettingsRecord, setSettings, SETTINGS_RECORD } from '../settings/settingsSlice';
import { isSwipeSessionRecord, SWIPE_SESSION_RECORD } from '../swipeSession/swipeSessionSlice';
import { applyChange, restoreJournalState } from './persistenceActions';

/**
 * A lost line may have been an Undo, so queued decisions need a new confirmation. The next refresh
 * commits any of them that did reach the playlist.
 */
function repairJournal(damagedPages) {
  return (dispatch, getState, { storage: { journal, summaryCache } }) => {
    const songIds = listValues(selectLedger(getState()).open)
      .filter(isQueued)
      .map(decision => decision.songId);
    const change = { updates: [{ songIds, fields: { confirmedAt: null, writeStartedAt: null } }] };
    summaryCache.removeSummary();
    journal.appendChange(change);
    dispatch(applyChange(change));
    damagedPages.forEach(journal.repairPage);
  };
}

/** Reads what Home needs in order to open. Rejects when storage cannot be used. */
export function loadLaunchData() {
  return async (dispatch, getState, { keyValueStorage, storage }) => {
    await ensureSchemaVersion(keyValueStorage, storage.libraryCache);
    dispatch(setSettings(storage.recordStorage.readRecord(SETTINGS_RECORD, isSettingsRecord)));
    dispatch(loadLaunchSummary());
  };
}

/** Reads the user's other data and the cached library. Rejects when storage cannot be used. */
export function loadStoredData() {
  return async (dispatch, getState, { storage }) => {
    const { journal, libraryCache, recordStorage } = storage;
    dispatch(loadAchievementsRecord());
    dispatch(loadDuplicatesRecord());
    dispatch(loadRemoteRecord());

    const session = recordStorage.readRecord(SWIPE_SESSION_RECORD, isSwipeSessionRecord);
    const { damagedPages, ...journalState } = await readJournalState(journal, session?.id);
    const resolvedCopies = await buildResolvedCopies(journalState.ledger);
    dispatch(restoreJournalState({ ...journalState, resolvedCopies, session }));
    if (damagedPages.length > 0) {
      dispatch(repairJournal(damagedPages));
    }

    const listing = await libraryCache.loadListing();
    if (listing) {
      await dispatch(publishLibrary(await buildLibrary(listing)));
    }
  };
}
