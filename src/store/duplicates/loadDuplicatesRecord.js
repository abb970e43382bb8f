import { hasFields, isTextList } from '../../domain/typeChecks';
import { DUPLICATES_RECORD, setKeptGroups } from './duplicatesSlice';

const isDuplicatesRecord = hasFields({ keptGroups: Array.isArray });

export function loadDuplicatesRecord() {
  return (dispatch, getState, { storage }) => {
    const record = storage.recordStorage.readRecord(DUPLICATES_RECORD, isDuplicatesRecord);
    dispatch(setKeptGroups(record?.keptGroups.filter(isTextList) ?? []));
  };
}
