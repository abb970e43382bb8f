import { nanoid } from '@reduxjs/toolkit';
import { chunk, uniq } from 'lodash-es';
import { createSortOutPairs, planBulkResolution } from '../../domain/duplicates/planResolutions';
import { RESOLUTION_BATCH_PREFIX } from '../../domain/duplicates/resolvedCopies';
import { yieldIfSliceElapsed } from '../../domain/timeSlicing';
import { undoDecisions } from '../decisions/editDecisions';
import { recordDecisions } from '../decisions/recordDecisions';
import { selectIsPro } from '../entitlement/entitlementSlice';
import { selectCopyLookup, selectOpenGroups } from './duplicateSelectors';

const PAIRS_PER_TASK = 100;

/**
 * Records `pairs` without yielding, so the check of each kept copy still holds at its sort-out.
 * The keeps are written first: a kill between the writes leaves no sort-out without a kept copy.
 */
function recordPairs(pairs, { batchId, overridesKeeps }) {
  return (dispatch, getState) => {
    const { isRemaining, isKept, getListedSong } = selectCopyLookup(getState());
    const validPairs = pairs.filter(
      ({ songId, keepSongId }) =>
        isRemaining(keepSongId) && isRemaining(songId) && (overridesKeeps || !isKept(songId)),
    );
    const recordSongs = (songIds, type) =>
      dispatch(
        recordDecisions({ songs: songIds.map(getListedSong), type, source: 'batch', batchId }),
      );

    const keeps = recordSongs(uniq(validPairs.map(pair => pair.keepSongId)), 'keep');
    if (keeps.status !== 'recorded') {
      return { status: keeps.status, keptSongIds: keeps.songIds, sortedOutSongIds: [] };
    }
    const otherSongIds = validPairs.map(pair => pair.songId);
    const { status, songIds } = recordSongs(otherSongIds, 'sortOut');
    return { status, keptSongIds: keeps.songIds, sortedOutSongIds: songIds };
  };
}

/**
 * Resolves to `{ status, batchId, keptSongIds, sortedOutSongIds }`. `status` is one of
 * `recordDecisions`, `proRequired`, or `outdated` when no pair applies any more.
 */
function resolvePairs(pairs, { overridesKeeps }) {
  return async (dispatch, getState) => {
    const batchId = RESOLUTION_BATCH_PREFIX + nanoid();
    const resolution = { batchId, keptSongIds: [], sortedOutSongIds: [] };
    if (!selectIsPro(getState())) {
      return { ...resolution, status: 'proRequired' };
    }
    for (const [index, part] of chunk(pairs, PAIRS_PER_TASK).entries()) {
      if (index > 0) {
        await yieldIfSliceElapsed();
      }
      const recorded = dispatch(recordPairs(part, { batchId, overridesKeeps }));
      resolution.keptSongIds.push(...recorded.keptSongIds);
      resolution.sortedOutSongIds.push(...recorded.sortedOutSongIds);
      if (recorded.status !== 'recorded') {
        return { ...resolution, status: recorded.status };
      }
    }
    const status = resolution.sortedOutSongIds.length > 0 ? 'recorded' : 'outdated';
    return { ...resolution, status };
  };
}

/** Keeps `keepSongId` and sorts out the rest of `songIds`, the copies that the user compared. */
export function resolveGroup({ songIds, keepSongId }) {
  return resolvePairs(createSortOutPairs(songIds, keepSongId), { overridesKeeps: true });
}

/** Resolves to the plan that `applyBulkResolution` takes once the user has confirmed it. */
export function prepareBulkResolution() {
  return (dispatch, getState) =>
    planBulkResolution(selectOpenGroups(getState())?.identical ?? [], selectCopyLookup(getState()));
}

export function applyBulkResolution(plan) {
  return resolvePairs(plan.pairs, { overridesKeeps: false });
}

/** Undoes the sort-outs first, for the same reason that they are recorded last. */
export function undoResolution({ batchId, keptSongIds, sortedOutSongIds }) {
  return undoDecisions({ songIds: sortedOutSongIds.concat(keptSongIds), batchId });
}
