import { selectIsPro } from '../entitlement/entitlementSlice';
import { saveRecord } from '../persistence/persistenceThunks';
import { selectKeptGroups } from './duplicateSelectors';
import { DUPLICATES_RECORD, setKeptGroups } from './duplicatesSlice';

/** Returns whether `keptGroups`, an array of song id arrays, was saved. */
export function saveKeptGroups(keptGroups) {
  return (dispatch, getState) => {
    const isSaved =
      selectIsPro(getState()) && dispatch(saveRecord(DUPLICATES_RECORD, { keptGroups }));
    if (isSaved) {
      dispatch(setKeptGroups(keptGroups));
    }
    return isSaved;
  };
}

/** Hides the group of `songIds` from now on. It records no decision: the songs stay unreviewed. */
export function addKeptGroup(songIds) {
  return (dispatch, getState) =>
    dispatch(saveKeptGroups([...selectKeptGroups(getState()), songIds]));
}

/** `songIds` is the array that was passed to `addKeptGroup`. */
export function removeKeptGroup(songIds) {
  return (dispatch, getState) =>
    dispatch(saveKeptGroups(selectKeptGroups(getState()).filter(keptIds => keptIds !== songIds)));
}
