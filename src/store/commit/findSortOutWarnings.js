import { isInSortOutPlaylist } from '../../domain/decisions/decision';
import { findLastCopySongIds } from '../../domain/duplicates/findLastCopySongIds';
import { forEachValueInSlices } from '../../domain/shardedMap';
import { forEachInSlices } from '../../domain/timeSlicing';
import { selectLedger } from '../decisions/decisionSelectors';
import { selectLibrary, selectSongById } from '../library/librarySelectors';
import { selectIsLoved, selectSongDetails } from '../songDetails/songDetailsSlice';
import { loadSongDetails } from '../songDetails/songDetailsThunks';

const FREQUENT_PLAY_COUNT = 25;

// The confirmation waits for the check, so a slow service must not hold it for long.
export const LOVED_CHECK_TIMEOUT_MS = 8000;

function loadLovedFlags(songIds, reloads) {
  return async (dispatch, getState, { clock }) => {
    let cancelTimeout;
    const timeout = new Promise(resolve => {
      cancelTimeout = clock.startTimer(() => resolve(false), LOVED_CHECK_TIMEOUT_MS);
    });
    const isLoaded = await Promise.race([dispatch(loadSongDetails(songIds, { reloads })), timeout]);
    cancelTimeout();
    return isLoaded;
  };
}

async function listSortOutSongIds(ledger) {
  const songIds = [];
  await forEachValueInSlices(ledger.committed, decision => {
    if (isInSortOutPlaylist(decision)) {
      songIds.push(decision.songId);
    }
  });
  await forEachValueInSlices(ledger.open, decision => {
    if (decision.type === 'sortOut') {
      songIds.push(decision.songId);
    }
  });
  return songIds;
}

function getWarning(state, song, lastCopySongIds) {
  if (lastCopySongIds.has(song.id)) {
    return 'lastCopy';
  }
  if (selectIsLoved(state, song)) {
    return 'loved';
  }
  return song.playCount >= FREQUENT_PLAY_COUNT ? 'frequentlyPlayed' : null;
}

/** A song outside the catalog cannot be loved, so there is nothing to learn about it. */
function isLovedUnknown(state, song) {
  const loved = selectSongDetails(state, song.id)?.loved ?? song.loved;
  return loved === null && song.catalogId !== null;
}

/**
 * Finds the pending sort-outs among `songIds` that the user may regret. `reloads` asks the service
 * again for songs that it has already described. Resolves to `{ warningsBySongId, isLovedChecked }`.
 */
export function findSortOutWarnings(songIds, { reloads = true } = {}) {
  return async (dispatch, getState) => {
    const warningsBySongId = new Map();
    if (songIds.length === 0) {
      return { warningsBySongId, isLovedChecked: true };
    }
    let isLovedChecked = await dispatch(loadLovedFlags(songIds, reloads));
    const state = getState();
    const sortedOutSongIds = await listSortOutSongIds(selectLedger(state));
    const lastCopySongIds = new Set(
      await findLastCopySongIds(selectLibrary(state).songs, songIds, sortedOutSongIds),
    );
    await forEachInSlices(songIds, songId => {
      const song = selectSongById(state, songId);
      const warning = song && getWarning(state, song, lastCopySongIds);
      if (warning) {
        warningsBySongId.set(songId, warning);
      } else if (song && isLovedUnknown(state, song)) {
        isLovedChecked = false;
      }
    });
    return { warningsBySongId, isLovedChecked };
  };
}
