import { ACHIEVEMENTS_RECORD, setAchievementsRecord } from './achievementsSlice';

export function loadAchievementsRecord() {
  return (dispatch, getState, { storage }) => {
    dispatch(setAchievementsRecord(storage.recordStorage.readRecord(ACHIEVEMENTS_RECORD)));
  };
}
