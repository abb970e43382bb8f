import { ACHIEVEMENTS, listNewlyReachedKeys } from '../../domain/achievements/achievementTable';
import { findFinishedMonthKeys } from '../../domain/achievements/findFinishedMonthKeys';
import { forEachValueInSlices, getValue } from '../../domain/shardedMap';
import { selectLedger } from '../decisions/decisionSelectors';
import { selectResolvedDuplicateCount } from '../duplicates/duplicateSelectors';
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

async function countCommittedDuplicates(state) {
  const resolvedCopies = state.duplicates.resolvedCopies.bySongId;
  let duplicateCount = selectResolvedDuplicateCount(state);
  await forEachValueInSlices(selectLedger(state).open, ({ songId }) => {
    duplicateCount -= getValue(resolvedCopies, songId) ? 1 : 0;
  });
  return duplicateCount;
}

/** Stores the two metrics that have no running total. */
function recordProgress() {
  return async (dispatch, getState) => {
    const state = getState();
    const ledger = selectLedger(state);
    const record = selectAchievementsRecord(state);
    const newMonthKeys = await findFinishedMonthKeys({
      library: selectLibrary(state),
      reviewIndex: selectReviewIndex(state),
      ledger,
      knownKeys: record.finishedMonthKeys,
    });
    const committedDuplicateCount = await countCommittedDuplicates(state);

    // Counting yields, so the user can reopen a song or clear all data in the middle of it.
    if (selectLedger(getState()).committed !== ledger.committed) {
      await dispatch(recordProgress());
    } else if (
      newMonthKeys.length > 0 ||
      committedDuplicateCount !== record.committedDuplicateCount
    ) {
      const finishedMonthKeys = [...record.finishedMonthKeys, ...newMonthKeys];
      dispatch(updateRecord({ finishedMonthKeys, committedDuplicateCount }));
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
      await dispatch(recordProgress());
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
