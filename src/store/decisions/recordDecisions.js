import { nanoid } from '@reduxjs/toolkit';
import { chunk } from 'lodash-es';
import { getActionsUsed } from '../../domain/dailyUsage';
import { getDecision } from '../../domain/decisions/decisionLedger';
import {
  createPlannedDecision,
  isChargeable,
  planDecisions,
} from '../../domain/decisions/planDecisions';
import { updateToday } from '../app/updateToday';
import { MAX_DECISIONS_PER_CHANGE, saveChange } from '../persistence/persistenceThunks';
import { selectRemainingActionCount } from '../usage/usageSelectors';
import { selectLedger } from './decisionSelectors';

function saveDecisions(songs, fields) {
  return (dispatch, getState) => {
    const ledger = selectLedger(getState());
    const { type, source, batchId, createdAt, isConfirmed, date, swipeMove } = fields;
    // Not the `batchId`, which several changes can share.
    const idPrefix = nanoid();
    const savedDecisions = songs.map((song, index) =>
      createPlannedDecision({
        id: `${idPrefix}-${index}`,
        song,
        type,
        source,
        batchId,
        createdAt,
        isConfirmed,
        replacedDecision: getDecision(ledger, song.id),
      }),
    );
    const chargedCount = songs.filter(song => isChargeable(song, type)).length;
    const actionsUsed = getActionsUsed(getState().usage, date) + chargedCount;
    const usage = chargedCount > 0 ? { date, actionsUsed } : undefined;
    return dispatch(saveChange({ savedDecisions, usage, swipeMove }));
  };
}

/**
 * Authorizes, charges and records a decision of `type` for each of `songs`, for every origin.
 *
 * Returns `{ status, batchId, songIds, requestedCount, allowedCount, unchangedCount, lockedCount }`.
 * `status` is `recorded`, `limitReached` (nothing was recorded) or `saveFailed`, and `songIds` are
 * the songs recorded. Songs that already have the decision are unchanged and free; songs in the
 * sort-out playlist are locked.
 *
 * `allowsPartial` records the first `allowedCount` songs when the rest exceed the daily limit.
 * `isConfirmed` skips Review. `swipeMove` is saved in the same change as the decision.
 */
export function recordDecisions({
  songs,
  type,
  source,
  batchId = nanoid(),
  createdAt,
  allowsPartial = false,
  isConfirmed = false,
  swipeMove,
}) {
  return (dispatch, getState, { clock }) => {
    const date = dispatch(updateToday());
    const { songs: plannedSongs, ...counts } = planDecisions(selectLedger(getState()), songs, type);
    const requestedCount = plannedSongs.length;
    const allowedCount = plannedSongs.some(song => isChargeable(song, type))
      ? Math.min(requestedCount, selectRemainingActionCount(getState()))
      : requestedCount;
    const result = { batchId, songIds: [], requestedCount, allowedCount, ...counts };
    if (allowedCount < requestedCount && (!allowsPartial || allowedCount === 0)) {
      return { ...result, status: 'limitReached' };
    }

    const fields = { type, source, batchId, isConfirmed, date, swipeMove };
    fields.createdAt = createdAt ?? clock.getCurrentTime();
    for (const part of chunk(plannedSongs.slice(0, allowedCount), MAX_DECISIONS_PER_CHANGE)) {
      if (!dispatch(saveDecisions(part, fields))) {
        return { ...result, status: 'saveFailed' };
      }
      part.forEach(song => result.songIds.push(song.id));
    }
    return { ...result, status: 'recorded' };
  };
}
