import { createSelector, lruMemoize } from '@reduxjs/toolkit';
import { sumBy } from 'lodash-es';
import { isInSortOutPlaylist, isQueued } from '../../domain/decisions/decision';
import { getDecision } from '../../domain/decisions/decisionLedger';
import { getSongSizeBytes, isSizeEstimated } from '../../domain/songSize';
import { selectLedger, selectQueuedCount } from '../decisions/decisionSelectors';
import { selectSettings } from '../settings/settingsSlice';

export const selectIsCommitRunning = state => state.commit.isRunning;
export const selectWrittenPlaylistName = state =>
  state.commit.playlistName ?? selectSettings(state).sortOutPlaylistName;

export const selectConfirmation = state => state.commit.confirmation;

/** Counts the songs of the latest confirmation that are no longer waiting for the playlist. */
export const selectCommitProgressCount = state =>
  Math.max(0, (selectConfirmation(state)?.sortOutSongIds.length ?? 0) - selectQueuedCount(state));

function summarizeConfirmation({ sortOutSongIds, keepCount, bookmarkCount, isSaved }, ledger) {
  const decisions = sortOutSongIds.map(songId => getDecision(ledger, songId)).filter(Boolean);
  const movedDecisions = decisions.filter(isInSortOutPlaylist);
  return {
    isSaved,
    keepCount,
    bookmarkCount,
    movedDecisions,
    queuedCount: decisions.filter(isQueued).length,
    failedCount: decisions.filter(decision => decision.state === 'failed').length,
    freedBytes: sumBy(movedDecisions, decision => getSongSizeBytes(decision.songSnapshot)),
    isSizeEstimated: movedDecisions.some(decision => isSizeEstimated(decision.songSnapshot)),
  };
}

/** The outcome of the latest confirmation, or null while it runs. It follows later retries. */
export const selectCommitResult = createSelector(
  [selectConfirmation, selectIsCommitRunning, selectLedger],
  (confirmation, isRunning, ledger) =>
    confirmation?.isFinished && !isRunning ? summarizeConfirmation(confirmation, ledger) : null,
  { memoize: lruMemoize },
);
