import { DUPLICATES_RECORD, setKeptGroups } from './duplicatesSlice';

export function loadDuplicatesRecord() {
  return (dispatch, getState, { storage }) => {
    const keptGroups = storage.recordStorage.readRecord(DUPLICATES_RECORD)?.keptGroups;
    dispatch(setKeptGroups(Array.isArray(keptGroups) ? keptGroups.filter(Array.isArray) : []));
  };
}
