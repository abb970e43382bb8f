import { addListener } from '@reduxjs/toolkit';
import { getActionsUsedByDate } from '../../domain/dailyUsage';
import { isStorageError } from '../../storage/createStorage';
import { selectDecisionTotals, selectLedger } from '../decisions/decisionSelectors';
import { selectIsPro } from '../entitlement/entitlementSlice';
import { selectLibrary, selectReviewIndex } from '../library/librarySelectors';
import { restoreLaunchSummary } from '../persistence/persistenceActions';
import { selectHomeContent } from './homeSelectors';

// The summary grows with the library, so it is not written for each swipe.
export const FOREGROUND_SAVE_DELAY_MS = 60000;

// A voice or watch command leaves the app only a few seconds to run.
export const BACKGROUND_SAVE_DELAY_MS = 1000;

const SUMMARY_INPUT_SELECTORS = [
  selectReviewIndex,
  selectLedger,
  selectIsPro,
  state => state.swipeSession,
];

const hasSummaryChanged = (action, state, previousState) =>
  SUMMARY_INPUT_SELECTORS.some(selectInput => selectInput(state) !== selectInput(previousState));

/** Lets Home open while the songs and decisions load. */
export function loadLaunchSummary() {
  return (dispatch, getState, { storage }) => {
    const summary = storage.summaryCache.readSummary();
    if (summary) {
      dispatch(restoreLaunchSummary(summary));
    }
  };
}

/** A failure is not reported: without a summary, the next launch only shows Home later. */
function updateSummaryCache(update) {
  return (dispatch, getState, { storage }) => {
    try {
      update(storage.summaryCache);
    } catch (error) {
      if (!isStorageError(error)) {
        throw error;
      }
    }
  };
}

/** Saves nothing for a library that is not cached, because the next launch would contradict it. */
export function saveLaunchSummary() {
  return (dispatch, getState, { storage }) => {
    const state = getState();
    if (storage.libraryCache.hasLibrary(selectLibrary(state))) {
      const summary = {
        home: selectHomeContent(state),
        totals: selectDecisionTotals(state),
        actionsUsedByDate: getActionsUsedByDate(state.usage),
      };
      dispatch(updateSummaryCache(summaryCache => summaryCache.writeSummary(summary)));
    }
  };
}

/** Removes the stored summary once it is out of date, and saves a new one when the app is idle. */
export function trackLaunchSummary() {
  return (dispatch, getState, { appLifecycle, tasks }) => {
    const saveSummary = () => dispatch(saveLaunchSummary());

    function replaceSummary() {
      dispatch(updateSummaryCache(summaryCache => summaryCache.removeSummary()));
      const isForeground = appLifecycle.isForeground();
      const delayMs = isForeground ? FOREGROUND_SAVE_DELAY_MS : BACKGROUND_SAVE_DELAY_MS;
      tasks.startTimer('launchSummary', delayMs, saveSummary);
    }

    appLifecycle.subscribeToChanges(isForeground => !isForeground && saveSummary());
    dispatch(addListener({ predicate: hasSummaryChanged, effect: replaceSummary }));
  };
}
