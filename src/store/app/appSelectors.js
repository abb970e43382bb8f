import { createSelector, lruMemoize } from '@reduxjs/toolkit';
import { lacksPlayData } from '../../domain/providers';
import { selectAccessProblem } from '../access/accessSelectors';
import { selectHasLibrary, selectLibrary } from '../library/librarySelectors';

export const selectStartupStatus = state => state.app.startupStatus;
export const selectToday = state => state.app.today;
export const selectHasSaveFailed = state => state.app.hasSaveFailed;
export const selectHasUnreadableData = state => state.app.hasUnreadableData;

/** The platform's capabilities, with `hasPlayData` false when it reports none for any song. */
export const selectCapabilities = createSelector(
  [state => state.app.capabilities, state => selectLibrary(state).songs],
  (capabilities, songs) =>
    capabilities?.hasPlayData && lacksPlayData(songs)
      ? { ...capabilities, hasPlayData: false }
      : capabilities,
  { memoize: lruMemoize, argsMemoize: lruMemoize },
);

/** True when the device is offline and the library is one that needs the network. */
export const selectIsLibraryOffline = state =>
  !state.app.isConnected && state.app.capabilities?.provider === 'appleMusic';

/** Names the part of the app that the user can reach now. */
export function selectAppStage(state) {
  const startupStatus = selectStartupStatus(state);
  if (startupStatus !== 'ready') {
    return startupStatus === 'loading' ? 'starting' : 'storageError';
  }
  const accessProblem = selectAccessProblem(state);
  if (accessProblem === 'notDetermined' && !selectHasLibrary(state)) {
    return 'onboarding';
  }
  if (accessProblem) {
    return 'permission';
  }
  return selectHasLibrary(state) ? 'main' : 'firstLoad';
}
