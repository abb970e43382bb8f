import { chunk } from 'lodash-es';
import { rethrowProgrammingError } from '../../domain/rethrowProgrammingError';
import { yieldIfSliceElapsed } from '../../domain/timeSlicing';
import { handleAccessError } from '../access/accessThunks';
import { mergeSongDetails, selectSongDetails } from './songDetailsSlice';

// The iOS module refreshes `loved` only in requests of up to this size.
export const DETAILS_PER_REQUEST = 200;

/**
 * Loads the details of the `songIds` that lack them, or of all of them with `reloads`.
 * Resolves to whether every request succeeded.
 */
export function loadSongDetails(songIds, { reloads = false } = {}) {
  return async (dispatch, getState, { musicLibrary }) => {
    try {
      for (const [index, part] of chunk(songIds, DETAILS_PER_REQUEST).entries()) {
        if (index > 0) {
          await yieldIfSliceElapsed();
        }
        const missingIds = part.filter(
          songId => reloads || !selectSongDetails(getState(), songId)?.isLoaded,
        );
        if (missingIds.length > 0) {
          const details = await musicLibrary.getSongDetails(missingIds);
          dispatch(mergeSongDetails(details.map(fields => ({ ...fields, isLoaded: true }))));
        }
      }
      return true;
    } catch (error) {
      dispatch(handleAccessError(error));
      rethrowProgrammingError(error);
      return false;
    }
  };
}

/** Fills the heart at once and reverts it on failure. Resolves to an error code, or null. */
export function loveSong(song) {
  return async (dispatch, getState, { musicLibrary }) => {
    // A favorite can add its song to the library.
    if (!song.inLibrary) {
      return 'not_in_library';
    }
    dispatch(mergeSongDetails([{ id: song.id, isLovedInApp: true }]));
    try {
      await musicLibrary.love(song.id);
      return null;
    } catch (error) {
      dispatch(mergeSongDetails([{ id: song.id, isLovedInApp: false }]));
      dispatch(handleAccessError(error));
      rethrowProgrammingError(error);
      return error.code;
    }
  };
}
