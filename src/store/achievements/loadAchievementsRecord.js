import { hasOptionalFields, isCount, isDictionaryOf, isTextList } from '../../domain/typeChecks';
import { ACHIEVEMENTS_RECORD, setAchievementsRecord } from './achievementsSlice';

const isAchievementsRecord = hasOptionalFields({
  unlockedAtByKey: isDictionaryOf(Number.isFinite),
  unannouncedKeys: isTextList,
  finishedMonthKeys: isTextList,
  committedDuplicateCount: isCount,
});

export function loadAchievementsRecord() {
  return (dispatch, getState, { storage }) => {
    const record = storage.recordStorage.readRecord(ACHIEVEMENTS_RECORD, isAchievementsRecord);
    dispatch(setAchievementsRecord(record));
  };
}
