import { addListener, isAnyOf } from '@reduxjs/toolkit';
import { listOpenGroups } from '../../domain/duplicates/listOpenGroups';
import { setLibrary } from '../library/librarySlice';
import { applyChange } from '../persistence/persistenceActions';
import { selectCopyLookup, selectKeptGroups, selectScanResult } from './duplicateSelectors';
import { setCopyDetails, setKeptGroups, setOpenGroups } from './duplicatesSlice';

const OPEN_GROUPS_TASK = 'openDuplicateGroups';

const affectsEveryGroup = isAnyOf(setCopyDetails, setLibrary, setKeptGroups);

/** Filters the latest result by the current decisions. It visits the groups, not the library. */
export function refreshOpenGroups() {
  return (dispatch, getState, { tasks }) =>
    tasks.runCoalesced(OPEN_GROUPS_TASK, async () => {
      const state = getState();
      const result = selectScanResult(state);
      if (!result) {
        return;
      }
      const lookup = selectCopyLookup(state);
      const openGroups = await listOpenGroups(result.groups, lookup, selectKeptGroups(state));
      if (selectScanResult(getState()) === result) {
        dispatch(setOpenGroups(openGroups));
      }
    });
}

function canChangeOpenGroups(action, state) {
  const result = selectScanResult(state);
  if (!result) {
    return false;
  }
  if (!applyChange.match(action)) {
    return affectsEveryGroup(action);
  }
  const { undoneSongIds = [], savedDecisions = [] } = action.payload;
  return (
    undoneSongIds.some(songId => result.songIds.has(songId)) ||
    savedDecisions.some(({ songId }) => result.songIds.has(songId))
  );
}

const OPEN_GROUPS_LISTENER = {
  predicate: canChangeOpenGroups,
  effect: (action, { dispatch }) => dispatch(refreshOpenGroups()),
};

/** Keeps the open groups current with decisions from any screen. A repeated call adds nothing. */
export const trackOpenGroups = () => addListener(OPEN_GROUPS_LISTENER);
