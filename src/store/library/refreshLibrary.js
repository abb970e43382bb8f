import { partition } from 'lodash-es';
import { createCodedError } from '../../domain/createCodedError';
import { buildLibrary, MAX_SONG_COUNT } from '../../domain/library/buildLibrary';
import { mergeListing } from '../../domain/library/mergeListing';
import { findSongIdChanges } from '../../domain/library/songIdChanges';
import { rethrowProgrammingError } from '../../domain/rethrowProgrammingError';
import { isStorageError } from '../../storage/createStorage';
import { selectAccessProblem } from '../access/accessSelectors';
import { checkAuthorization, checkSubscription, handleAccessError } from '../access/accessThunks';
import { moveConfirmationToNewIds } from '../commit/moveConfirmation';
import { moveKeptGroupsToNewIds } from '../duplicates/keptGroupThunks';
import { LIBRARY_LOCK } from '../locks';
import { moveRemoteRecordToNewIds } from '../remote/remoteRecordThunks';
import { selectHasLibrary, selectLibrary } from './librarySelectors';
import { beginRefresh, endRefresh, setRefreshProgress } from './librarySlice';
import { listPlaylistsWithSongs } from './listPlaylistsWithSongs';
import { publishListing } from './publishListing';
import {
  markRemainingCopies,
  moveDecisionsToNewIds,
  resetUnlistedFailures,
  restoreSortOuts,
} from './reconcileDecisions';

function createRefreshError(code, details) {
  return createCodedError(`refreshLibrary failed: ${details}, code=${code}`, code);
}

function listSongs() {
  return (dispatch, getState, { musicLibrary }) =>
    musicLibrary.listSongs({
      onProgress({ loadedCount, totalCount }) {
        dispatch(setRefreshProgress({ loadedCount, totalCount }));
        if (totalCount > MAX_SONG_COUNT) {
          throw createRefreshError('library_too_large', `totalCount=${totalCount}`);
        }
      },
    });
}

function applyListing(listedSongs) {
  return async (dispatch, getState, { musicLibrary, storage }) => {
    const [sortOutPlaylists, playlists] = partition(
      await listPlaylistsWithSongs(musicLibrary),
      playlist => playlist.isAppCreated,
    );
    // Lost access shows up as empty results rather than as an error.
    if (!(await dispatch(checkAuthorization()))) {
      return;
    }
    const hasEarlierListing = selectHasLibrary(getState());
    const listing = await mergeListing(selectLibrary(getState()), listedSongs, playlists);
    const library = await buildLibrary(listing);
    const idChanges = await findSongIdChanges(listing);
    const comparison = { ...listing, ...idChanges, hasEarlierListing, sortOutPlaylists };

    const saveStep = async createThunk => {
      if (!(await dispatch(createThunk(comparison)))) {
        throw createRefreshError('storage_full', `addedSongCount=${listing.addedSongs.length}`);
      }
    };
    // Until the library is published, the user's actions still store the old ids.
    const prepareState = async () => {
      await saveStep(moveDecisionsToNewIds);
      await saveStep(markRemainingCopies);
      if (listing.addedSongs.length > 0) {
        await saveStep(moveRemoteRecordToNewIds);
        await saveStep(moveKeptGroupsToNewIds);
        await dispatch(moveConfirmationToNewIds(idChanges));
      }
    };

    // A decision must have its new id before `restoreSortOuts` looks for it.
    await saveStep(moveDecisionsToNewIds);
    for (const playlist of sortOutPlaylists) {
      await dispatch(restoreSortOuts(playlist, library));
    }
    await dispatch(publishListing({ library, newIdByOldId: idChanges.newIdByOldId, prepareState }));
    await dispatch(resetUnlistedFailures(listing.addedSongs));
    await storage.libraryCache.saveListing(listing);
  };
}

function runRefresh() {
  return async (dispatch, getState, { tasks }) => {
    if (!(await dispatch(checkAuthorization()))) {
      return;
    }
    const isSubscriptionKnown = await dispatch(checkSubscription());
    if (selectAccessProblem(getState())) {
      return;
    }
    // Sync Library may be off, in which case the listing holds only downloaded songs.
    if (!isSubscriptionKnown && selectHasLibrary(getState())) {
      throw createRefreshError('unreachable', 'isSyncEnabled=unknown');
    }
    const listedSongs = await dispatch(listSongs());
    await tasks.runExclusive(LIBRARY_LOCK, () => dispatch(applyListing(listedSongs)));
  };
}

/** Relists the library in the background. The current one stays in place unless that succeeds. */
export function refreshLibrary() {
  return (dispatch, getState, { tasks }) =>
    tasks.runCoalesced('refreshLibrary', async () => {
      dispatch(beginRefresh());
      try {
        await dispatch(runRefresh());
        dispatch(endRefresh(null));
      } catch (error) {
        dispatch(handleAccessError(error));
        dispatch(endRefresh(isStorageError(error) ? 'storage_full' : (error.code ?? 'unknown')));
        rethrowProgrammingError(error);
      }
    });
}
