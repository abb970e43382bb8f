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
import {
  setCapabilities,
  setHasUnreadableData,
  setIsConnected,
  setStartupStatus,
} from './appSlice';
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

/** The first part of a launch, after which Home can render from the launch summary. */
export function openStoredHome() {
  return async (dispatch, getState, { musicLibrary, networkMonitor }) => {
    dispatch(updateToday());
    await dispatch(reportUnreadableData(loadLaunchData()));
    await dispatch(loadCachedEntitlement());
    dispatch(setCapabilities(await musicLibrary.getCapabilities()));
    dispatch(setIsConnected(networkMonitor.isConnected()));
    // This goes last, because Home opens as soon as access is known to be granted.
    await dispatch(checkAuthorization());
  };
}

/** Loads everything that is on the device. Does nothing once that has succeeded. */
function openApp() {
  return async (dispatch, getState) => {
    if (selectIsLoaded(getState())) {
      return;
    }
    try {
      await dispatch(openStoredHome());
      await yieldToEventLoop();
      await dispatch(reportUnreadableData(loadStoredData()));
      dispatch(startSubscriptions());
      dispatch(setStartupStatus('ready'));
      dispatch(startAchievementTracking());
      dispatch(trackLaunchSummary());
      dispatch(startReminders());
      dispatch(startRemoteCommands());
    } catch (error) {
      const isNewerSchema = error.code === 'newer_schema';
      dispatch(setStartupStatus(isNewerSchema ? 'newerSchema' : 'storageUnavailable'));
      rethrowProgrammingError(error);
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
