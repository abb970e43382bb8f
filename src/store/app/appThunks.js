import { rethrowProgrammingError } from '../../domain/rethrowProgrammingError';
import { yieldToEventLoop } from '../../domain/timeSlicing';
import { checkAuthorization } from '../access/accessThunks';
import { startAchievementTracking } from '../achievements/startAchievementTracking';
import { loadCachedEntitlement, refreshEntitlement } from '../entitlement/entitlementThunks';
import { trackLaunchSummary } from '../home/launchSummary';
import { selectHasLibrary } from '../library/librarySelectors';
import { synchronizeLibrary } from '../library/synchronizeLibrary';
import { compactJournal } from '../persistence/compactJournal';
import { loadLaunchData, loadStoredData } from '../persistence/loadStoredData';
import { startReminders } from '../reminders/startReminders';
import { startRemoteCommands } from '../remote/startRemoteCommands';
import { selectIsLoaded } from './appSelectors';
import { setCapabilities, setHasUnreadableData, setStartupStatus } from './appSlice';
import { startSubscriptions } from './startSubscriptions';
import { updateToday } from './updateToday';

/** Runs `loadThunk`, and tells the user if it set anything aside. */
function reportUnreadableData(loadThunk) {
  return async (dispatch, getState, { storage: { quarantine } }) => {
    const quarantinedCount = quarantine.countItems();
    await dispatch(loadThunk);
    if (quarantine.countItems() > quarantinedCount) {
      dispatch(setHasUnreadableData(true));
    }
  };
}

/** Loads everything that is on the device. Does nothing once that has succeeded. */
function openApp() {
  return async (dispatch, getState, { musicLibrary }) => {
    if (selectIsLoaded(getState())) {
      return;
    }
    try {
      await dispatch(reportUnreadableData(loadLaunchData()));
      await Promise.all([dispatch(loadCachedEntitlement()), dispatch(checkAuthorization())]);
      // Home can render now, from the launch summary.
      await yieldToEventLoop();
      await dispatch(reportUnreadableData(loadStoredData()));
      dispatch(setCapabilities(await musicLibrary.getCapabilities()));
      dispatch(startSubscriptions());
      dispatch(setStartupStatus('ready'));
      dispatch(startAchievementTracking());
      dispatch(trackLaunchSummary());
      dispatch(startReminders());
      dispatch(startRemoteCommands());
    } catch (error) {
      rethrowProgrammingError(error);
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
    if (!selectIsLoaded(getState())) {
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
