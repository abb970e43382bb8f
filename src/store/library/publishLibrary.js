import { createSelector } from '@reduxjs/toolkit';
import { EMPTY_LIBRARY } from '../../domain/library/buildLibrary';
import { buildReviewIndex } from '../../domain/library/reviewIndex';
import { getForgottenBefore } from '../../domain/library/songSources';
import { selectToday } from '../app/appSelectors';
import { selectLedger } from '../decisions/decisionSelectors';
import { selectSettings } from '../settings/settingsSlice';
import { selectSwipeSession } from '../swipeSession/swipeSessionSelectors';
import { selectLibrary } from './librarySelectors';
import { setLibrary } from './librarySlice';

export const selectForgottenBefore = createSelector(
  [selectToday, state => selectSettings(state).forgottenMonths],
  getForgottenBefore,
);

function selectIndexInputs(state) {
  return {
    library: selectLibrary(state),
    ledger: selectLedger(state),
    forgottenBefore: selectForgottenBefore(state),
    swipeSession: selectSwipeSession(state),
  };
}

/**
 * Puts `newLibrary` in the state with its counts. Without one, it recounts the current library.
 * `prepareState` runs again after any change, so it has seen every decision at that moment.
 */
export function publishLibrary(newLibrary, prepareState) {
  return async (dispatch, getState) => {
    const inputs = selectIndexInputs(getState());
    const library = newLibrary ?? inputs.library;
    if (library === EMPTY_LIBRARY) {
      return;
    }
    await prepareState?.();
    const reviewIndex = await buildReviewIndex({ ...inputs, library });

    // Counting yields, so a swipe can land in the middle of it.
    const latestInputs = selectIndexInputs(getState());
    if (Object.keys(inputs).every(name => inputs[name] === latestInputs[name])) {
      dispatch(setLibrary({ library, reviewIndex }));
    } else {
      await dispatch(publishLibrary(newLibrary, prepareState));
    }
  };
}
