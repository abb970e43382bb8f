import { addListener } from '@reduxjs/toolkit';
import { summarizeMonths } from '../../domain/library/libraryOverview';
import { yieldToEventLoop } from '../../domain/timeSlicing';
import { isStorageError } from '../../storage/createStorage';
import { selectFreedBytes } from '../decisions/decisionSelectors';
import {
  selectHasLibrary,
  selectLibrary,
  selectReviewIndex,
  selectSongCount,
  selectUnreviewedCount,
} from './librarySelectors';
import { setLaunchSummary } from './librarySlice';

// Keeps the write out of a run of swipes.
export const SUMMARY_DEBOUNCE_MS = 2000;

function selectLibrarySummary(state) {
  const library = selectLibrary(state);
  return {
    songCount: selectSongCount(state),
    unreviewedCount: selectUnreviewedCount(state),
    playlistCount: library.playlists.length,
    freedBytes: selectFreedBytes(state),
    months: summarizeMonths(library, selectReviewIndex(state)),
  };
}

/** Lets the launch screen show Home's last counts while the songs and decisions load. */
export function loadLaunchSummary() {
  return async (dispatch, getState, { storage }) => {
    const summary = storage.summaryCache.readSummary();
    if (summary) {
      dispatch(setLaunchSummary(summary));
      await yieldToEventLoop();
    }
  };
}

export function saveLaunchSummary() {
  return (dispatch, getState, { storage }) => {
    try {
      if (selectHasLibrary(getState())) {
        storage.summaryCache.writeSummary(selectLibrarySummary(getState()));
      }
    } catch (error) {
      // On a full disk the next launch shows older counts until it has loaded.
      if (!isStorageError(error)) {
        throw error;
      }
    }
  };
}

/** Saves the summary after the counts change, and when the app leaves the foreground. */
export function trackLaunchSummary() {
  return (dispatch, getState, { appLifecycle, tasks }) => {
    const saveSummary = () => dispatch(saveLaunchSummary());
    appLifecycle.subscribeToChanges(isForeground => !isForeground && saveSummary());
    dispatch(
      addListener({
        predicate: (action, state, previousState) =>
          selectReviewIndex(state) !== selectReviewIndex(previousState) ||
          selectFreedBytes(state) !== selectFreedBytes(previousState),
        effect: () => tasks.startTimer('launchSummary', SUMMARY_DEBOUNCE_MS, saveSummary),
      }),
    );
  };
}
