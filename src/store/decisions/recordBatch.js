import { nanoid } from '@reduxjs/toolkit';
import { planDecisions } from '../../domain/decisions/planDecisions';
import { yieldIfSliceElapsed } from '../../domain/timeSlicing';
import { selectIsPro } from '../entitlement/entitlementSlice';
import { MAX_DECISIONS_PER_CHANGE } from '../persistence/persistenceThunks';
import { selectLedger } from './decisionSelectors';
import { recordDecisions } from './recordDecisions';

// lodash's `chunk` would copy all of `songs` in one task.
const getPart = (songs, startIndex) =>
  songs.slice(startIndex, startIndex + MAX_DECISIONS_PER_CHANGE);

async function planInSlices(ledger, songs, type) {
  const plan = { songs: [], unchangedCount: 0, lockedCount: 0 };
  for (let index = 0; index < songs.length; index += MAX_DECISIONS_PER_CHANGE) {
    await yieldIfSliceElapsed();
    const partPlan = planDecisions(ledger, getPart(songs, index), type);
    plan.songs.push(...partPlan.songs);
    plan.unchangedCount += partPlan.unchangedCount;
    plan.lockedCount += partPlan.lockedCount;
  }
  return plan;
}

function addPartResult(result, { songIds, unchangedCount, lockedCount }) {
  result.songIds.push(...songIds);
  result.requestedCount -= unchangedCount + lockedCount;
  result.unchangedCount += unchangedCount;
  result.lockedCount += lockedCount;
}

/**
 * Takes the parameters of `recordDecisions` and resolves to its result, yielding between parts.
 * A part exceeds the daily limit, so `recordDecisions` ends a free user's batch at the first one.
 */
export function recordBatch({ songs, batchId = nanoid(), createdAt, ...options }) {
  return async (dispatch, getState, { clock }) => {
    const fields = { ...options, batchId, createdAt: createdAt ?? clock.getCurrentTime() };
    if (songs.length <= MAX_DECISIONS_PER_CHANGE) {
      return dispatch(recordDecisions({ ...fields, songs }));
    }

    // The daily limit applies to the batch as a whole, so without Pro it is planned first.
    const { songs: plannedSongs, ...counts } = selectIsPro(getState())
      ? { songs, unchangedCount: 0, lockedCount: 0 }
      : await planInSlices(selectLedger(getState()), songs, fields.type);
    const result = { batchId, songIds: [], requestedCount: plannedSongs.length, ...counts };
    for (let index = 0; index < plannedSongs.length; index += MAX_DECISIONS_PER_CHANGE) {
      await yieldIfSliceElapsed();
      const part = dispatch(recordDecisions({ ...fields, songs: getPart(plannedSongs, index) }));
      addPartResult(result, part);
      if (part.allowedCount < part.requestedCount) {
        // After the first part, Pro has lapsed: the batch ends as a partial one, which Undo covers.
        return index === 0
          ? { ...result, allowedCount: part.allowedCount, status: part.status }
          : { ...result, allowedCount: result.songIds.length, status: 'recorded' };
      }
      if (part.status === 'saveFailed') {
        return { ...result, allowedCount: result.requestedCount, status: part.status };
      }
    }
    return { ...result, allowedCount: result.requestedCount, status: 'recorded' };
  };
}
