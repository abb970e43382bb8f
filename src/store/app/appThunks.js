import { checkAuthorization } from '../access/accessThunks';
import { startAchievementTracking } from '../achievements/startAchievementTracking';
import { loadCachedEntitlement, refreshEntitlement } from '../entitlement/entitlementThunks';
import { trackLaunchSummary } from '../library/launchSummary';
import { selectHasLibrary } from '../library/librarySelectors';
import { synchronizeLibrary } from '../library/synchronizeLibrary';
import { compactJournal } from '../persistence/compactJournal';
import { loadStoredData } from '../persistence/loadStoredData';
import { startReminders } from '../reminders/startReminders';
import { startRemoteCommands } from '../remote/startRemoteCommands';
import { selectStartupStatus } from './appSelectors';
import { setCapabilities, setHasUnreadableData, setStartupStatus } from './appSlice';
import { startSubscriptions } from './startSubscriptions';
import { updateToday } from './updateToday';

/** Loads everything that is on the device. Does nothing once that has succeeded. */
function openApp() {
  return async (dispatch, getState, { musicLibrary, storage }) => {
    if (selectStartupStatus(getState()) === 'ready') {
      return;
    }
    try {
      const quarantinedCount = storage.quarantine.countItems();
      await dispatch(loadStoredData());
      if (storage.quarantine.countItems() > quarantinedCount) {
        dispatch(setHasUnreadableData(true));
      }
      dispatch(setCapabilities(await musicLibrary.getCapabilities()));
      await Promise.all([dispatch(loadCachedEntitlement()), dispatch(checkAuthorization())]);
      dispatch(startSubscriptions());
      dispatch(setStartupStatus('ready'));
      dispatch(startAchievementTracking());
      dispatch(trackLaunchSummary());
      dispatch(startReminders());
      dispatch(startRemoteCommands());
    } catch (error) {
      // An error with a code comes from storage or a service, and another attempt may succeed.
      if (error.code === undefined) {
        throw error;
      }
      const isNewerSchema = error.code === 'newer_schema';
      dispatch(setStartupStatus(isNewerSchema ? 'newerSchema' : 'storageUnavailable'));
    }
  };
}

/** Runs at launch and on each return to the foreground. Also retries a failed launch. */
export function resumeApp() {
  return async (dispatch, getState, { appLifecycle, tasks }) => {
    dispatch(updateToday());
    await tasks.runCoalesced('openApp', () => dispatch(openApp()));
    if (selectStartupStatus(getState()) !== 'ready') {
      return;
    }
    // A background launch for one remote command has no time to relist a large library.
    const includesListing = appLifecycle.isForeground() || !selectHasLibrary(getState());
    await Promise.all([
      dispatch(refreshEntitlement()),
      dispatch(synchronizeLibrary({ includesListing })),
    ]);
    if (appLifecycle.isForeground()) {
      await dispatch(compactJournal());
    }
  };
}

/** Resolves once the first refresh has finished; screens can render long before that. */
export function startApp() {
  return (dispatch, getState, { appLifecycle }) => {
    appLifecycle.subscribeToChanges(isForeground => isForeground && dispatch(resumeApp()));
    return dispatch(resumeApp());
  };
}

export function waitForBackgroundTasks() {
  return (dispatch, getState, { tasks }) => tasks.waitUntilIdle();
}
