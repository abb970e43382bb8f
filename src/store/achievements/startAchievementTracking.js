import { addListener } from '@reduxjs/toolkit';
import { selectConfirmation, selectIsCommitRunning } from '../commit/commitSelectors';
import { selectLibrary } from '../library/librarySelectors';
import { selectCommittedCount } from '../stats/statsSelectors';
import { selectStreak } from '../usage/usageSelectors';
import { updateAchievements } from './achievementThunks';

const selectIsCommitting = state =>
  selectIsCommitRunning(state) || selectConfirmation(state)?.isFinished === false;

/** Runs on every action, so it reads running totals only. A commit is evaluated once, at its end. */
function hasProgressChanged(action, state, previousState) {
  return (
    !selectIsCommitting(state) &&
    (selectIsCommitting(previousState) ||
      selectCommittedCount(state) > selectCommittedCount(previousState) ||
      selectStreak(state).longest > selectStreak(previousState).longest ||
      selectLibrary(state) !== selectLibrary(previousState))
  );
}

/** Tracks on the free tier too, so that an upgrade shows the real unlock dates. */
export function startAchievementTracking() {
  return dispatch => {
    dispatch(
      addListener({ predicate: hasProgressChanged, effect: () => dispatch(updateAchievements()) }),
    );
    dispatch(updateAchievements());
  };
}
