import {
  selectDuplicateGroupCount,
  selectPendingResult,
  selectScanResult,
} from './duplicateSelectors';
import { setPendingResult, setScanResult } from './duplicatesSlice';
import { refreshOpenGroups } from './openGroupThunks';

function haveSameGroups(left, right) {
  return (
    left.groups.length === right.groups.length &&
    right.groups.every(group => left.groupIds.has(group.id))
  );
}

function showResult(result) {
  return dispatch => {
    dispatch(setScanResult(result));
    return dispatch(refreshOpenGroups());
  };
}

/** Shows `result` if no group is listed. Otherwise it waits for `showPendingResult`. */
export function showOrDeferResult(result) {
  return async (dispatch, getState) => {
    if (selectDuplicateGroupCount(getState()) > 0) {
      const isUnchanged = haveSameGroups(selectScanResult(getState()), result);
      dispatch(setPendingResult(isUnchanged ? null : result));
    } else {
      await dispatch(showResult(result));
    }
  };
}

export function showPendingResult() {
  return async (dispatch, getState) => {
    const pendingResult = selectPendingResult(getState());
    if (pendingResult) {
      await dispatch(showResult(pendingResult));
    }
  };
}
