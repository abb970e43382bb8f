import { lacksPlayData } from '../../domain/providers';
import { selectAccessProblem } from '../access/accessSelectors';
import { createLatestSelector } from '../createLatestSelector';
import { selectStoredHomeContent } from '../home/homeSlice';
import { selectHasLibrary, selectLibrary } from '../library/librarySelectors';

export const selectStartupStatus = state => state.app.startupStatus;
export const selectIsLoaded = state => selectStartupStatus(state) === 'ready';
export const selectToday = state => state.app.today;
export const selectHasSaveFailed = state => state.app.hasSaveFailed;
export const selectHasUnreadableData = state => state.app.hasUnreadableData;

/** The platform's capabilities, with `hasPlayData` false when it reports none for any song. */
export const selectCapabilities = createLatestSelector(
  [state => state.app.capabilities, state => selectLibrary(state).songs],
  (capabilities, songs) =>
    capabilities?.hasPlayData && lacksPlayData(songs)
      ? { ...capabilities, hasPlayData: false }
      : capabilities,
);

/** True when the device is offline and the library is one that needs the network. */
export const selectIsLibraryOffline = state =>
  !state.app.isConnected && state.app.capabilities?.provider === 'appleMusic';

/** Names the part of the app that the user can reach now. In `storedHome` that is Home alone. */
export function selectAppStage(state) {
  const accessProblem = selectAccessProblem(state);
  if (selectStartupStatus(state) === 'loading') {
    return selectStoredHomeContent(state) && !accessProblem ? 'storedHome' : 'starting';
  }
  if (!selectIsLoaded(state)) {
    return 'storageError';
  }
  if (accessProblem === 'notDetermined' && !selectHasLibrary(state)) {
    return 'onboarding';
  }
  if (accessProblem) {
    return 'permission';
  }
  return selectHasLibrary(state) ? 'main' : 'firstLoad';
}
