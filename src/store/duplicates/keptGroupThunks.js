import { pairUnmatchedCopies } from '../../domain/library/songIdChanges';
import { forEachInSlices } from '../../domain/timeSlicing';
import { selectIsPro } from '../entitlement/entitlementSlice';
import { saveRecord } from '../persistence/persistenceThunks';
import { selectKeptGroups } from './duplicateSelectors';
import { DUPLICATES_RECORD, setKeptGroups } from './duplicatesSlice';

function writeKeptGroups(keptGroups) {
  return dispatch => {
    const isSaved = dispatch(saveRecord(DUPLICATES_RECORD, { keptGroups }));
    if (isSaved) {
      dispatch(setKeptGroups(keptGroups));
    }
    return isSaved;
  };
}

/** Returns whether `keptGroups`, an array of song id arrays, was saved. */
export function saveKeptGroups(keptGroups) {
  return (dispatch, getState) => selectIsPro(getState()) && dispatch(writeKeptGroups(keptGroups));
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

/** `idChanges` is the result of `findSongIdChanges`. Resolves to whether the groups are saved. */
export function moveKeptGroupsToNewIds(idChanges) {
  return async (dispatch, getState) => {
    const keptGroups = selectKeptGroups(getState());
    if (keptGroups.length === 0) {
      return true;
    }
    const copyIdByOldId = await pairUnmatchedCopies(idChanges);
    const findNewId = songId => idChanges.newIdByOldId.get(songId) ?? copyIdByOldId.get(songId);
    const movedGroups = [];
    await forEachInSlices(keptGroups, songIds => {
      const hasNewId = songIds.some(findNewId);
      movedGroups.push(hasNewId ? songIds.map(songId => findNewId(songId) ?? songId) : songIds);
    });
    if (selectKeptGroups(getState()) !== keptGroups) {
      return dispatch(moveKeptGroupsToNewIds(idChanges));
    }
    const isUnchanged = movedGroups.every((songIds, index) => songIds === keptGroups[index]);
    return isUnchanged || dispatch(writeKeptGroups(movedGroups));
  };
}
