import { selectDuplicateGroupCount, selectPendingResult, selectResult } from './duplicateSelectors';
import { setPendingResult, setResult } from './duplicatesSlice';
import { refreshOpenGroups } from './openGroupThunks';

function haveSameGroups(left, right) {
  return (
    left.groups.length === right.groups.length &&
    right.groups.every(group => left.groupIds.has(group.id))
  );
}

function showResult(result) {
  return dispatch => {
    dispatch(setResult(result));
    return dispatch(refreshOpenGroups());
  };
}

/** Shows `result` if no group is listed. Otherwise it waits for `showPendingResult`. */
export function offerResult(result) {
  return async (dispatch, getState) => {
    if (selectDuplicateGroupCount(getState()) > 0) {
      const isUnchanged = haveSameGroups(selectResult(getState()), result);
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
