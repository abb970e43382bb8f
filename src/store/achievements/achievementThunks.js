import { ACHIEVEMENTS, listNewlyReachedKeys } from '../../domain/achievements/achievementTable';
import { findFinishedMonthKeys } from '../../domain/achievements/findFinishedMonthKeys';
import { selectLedger } from '../decisions/decisionSelectors';
import { selectLibrary, selectReviewIndex } from '../library/librarySelectors';
import { saveRecord } from '../persistence/persistenceThunks';
import { selectAchievementMetrics, selectHasAchievementNotice } from './achievementSelectors';
import {
  ACHIEVEMENTS_RECORD,
  selectAchievementsRecord,
  setAchievementsRecord,
} from './achievementsSlice';

function updateRecord(changes) {
  return (dispatch, getState) => {
    const record = { ...selectAchievementsRecord(getState()), ...changes };
    const isSaved = dispatch(saveRecord(ACHIEVEMENTS_RECORD, record));
    if (isSaved) {
      dispatch(setAchievementsRecord(record));
    }
    return isSaved;
  };
}

function recordFinishedMonths() {
  return async (dispatch, getState) => {
    const state = getState();
    const ledger = selectLedger(state);
    const knownKeys = selectAchievementsRecord(state).finishedMonthKeys;
    const newKeys = await findFinishedMonthKeys({
      library: selectLibrary(state),
      reviewIndex: selectReviewIndex(state),
      ledger,
      knownKeys,
    });
    // The search yields, so the user can reopen a song or clear all data in the middle of it.
    if (selectLedger(getState()).committed !== ledger.committed) {
      await dispatch(recordFinishedMonths());
    } else if (newKeys.length > 0) {
      dispatch(updateRecord({ finishedMonthKeys: [...knownKeys, ...newKeys] }));
    }
  };
}

function recordUnlocks() {
  return (dispatch, getState, { clock }) => {
    const { unlockedAtByKey, unannouncedKeys } = selectAchievementsRecord(getState());
    const newKeys = listNewlyReachedKeys(selectAchievementMetrics(getState()), unlockedAtByKey);
    if (newKeys.length === 0) {
      return;
    }
    const newUnlocks = Object.fromEntries(newKeys.map(key => [key, clock.getCurrentTime()]));
    dispatch(
      updateRecord({
        unlockedAtByKey: { ...unlockedAtByKey, ...newUnlocks },
        unannouncedKeys: [...unannouncedKeys, ...newKeys],
      }),
    );
  };
}

export function updateAchievements() {
  return (dispatch, getState, { tasks }) =>
    tasks.runCoalesced('updateAchievements', async () => {
      await dispatch(recordFinishedMonths());
      dispatch(recordUnlocks());
    });
}

/** Returns the achievements that the user has not been told about, and marks them as announced. */
export function takeUnannouncedAchievements() {
  return (dispatch, getState) => {
    const { unannouncedKeys } = selectAchievementsRecord(getState());
    const isTaken =
      selectHasAchievementNotice(getState()) && dispatch(updateRecord({ unannouncedKeys: [] }));
    return isTaken ? ACHIEVEMENTS.filter(({ key }) => unannouncedKeys.includes(key)) : [];
  };
}
