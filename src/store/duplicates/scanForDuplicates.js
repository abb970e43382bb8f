import { nanoid } from '@reduxjs/toolkit';
import { findComparisonGroups } from '../../domain/duplicates/findComparisonGroups';
import { rethrowProgrammingError } from '../../domain/rethrowProgrammingError';
import { forEachInSlices } from '../../domain/timeSlicing';
import { handleAccessError } from '../access/accessThunks';
import { selectIsLibraryOffline } from '../app/appSelectors';
import { selectIsPro } from '../entitlement/entitlementSlice';
import { selectLibrary } from '../library/librarySelectors';
import { createCatalogLoader } from './createCatalogLoader';
import {
  selectCopyDetails,
  selectCopyLookup,
  selectScan,
  selectUsesCatalog,
} from './duplicateSelectors';
import { setCopyDetails, updateScan } from './duplicatesSlice';
import { trackOpenGroups } from './openGroupThunks';
import { showOrDeferResult, showPendingResult } from './resultThunks';

/** Title matches wait this long for the ISRCs, so that a quick scan shows a single list. */
export const TITLE_RESULT_DELAY_MS = 800;

const TITLE_RESULT_TIMER = 'duplicateTitleResult';

// The overall progress at the start and end of each phase of a scan that uses the catalog.
const TITLE_PHASE = [0, 0.15];
const ISRC_PHASE = [0.2, 0.9];
const FINAL_PHASE = [0.9, 1];

/** The steps of one scan of the current library. After `stopScan` they change no state. */
function createScanSteps(dispatch, getState) {
  const id = nanoid();
  const { songs } = selectLibrary(getState());
  const isCurrent = () =>
    selectScan(getState()).id === id && selectLibrary(getState()).songs === songs;
  const dispatchIfCurrent = action => isCurrent() && dispatch(action);

  function trackProgress([start, end]) {
    return fraction => {
      const percent = Math.floor(100 * (start + fraction * (end - start)));
      if (percent !== selectScan(getState()).percent) {
        dispatchIfCurrent(updateScan({ percent }));
      }
    };
  }

  /** `getIsrc(songId)` supplies the ISRCs that the listing lacks. */
  async function findGroups(phase, getIsrc) {
    const lookup = selectCopyLookup(getState());
    const scannedSongs = [];
    await forEachInSlices(songs, song => {
      const isrc = getIsrc(song.id);
      const { title, artist, album, durationMs } = song;
      scannedSongs.push(isrc ? { id: song.id, title, artist, album, durationMs, isrc } : song);
    });
    return findComparisonGroups(scannedSongs, lookup, trackProgress(phase));
  }

  dispatch(updateScan({ id, status: 'running', percent: 0 }));
  return { songs, isCurrent, dispatchIfCurrent, trackProgress, findGroups };
}

/** Resolves to `{ result, error, isComplete }`, or to null when the scan was stopped. */
function scanWithCatalog({ songs, isCurrent, dispatchIfCurrent, trackProgress, findGroups }) {
  return async (dispatch, getState, { musicLibrary, tasks }) => {
    const earlierDetails = selectCopyDetails(getState());
    const getEarlierIsrc = songId => earlierDetails.get(songId)?.isrc;
    const loader = createCatalogLoader({ musicLibrary, isCurrent, earlierDetails });

    async function loadCopyDetails({ songIds }) {
      dispatchIfCurrent(setCopyDetails(await loader.loadCopyDetails(songIds)));
    }

    const titleResult = await findGroups(TITLE_PHASE, getEarlierIsrc);
    if (!isCurrent()) {
      return null;
    }
    tasks.startTimer(TITLE_RESULT_TIMER, TITLE_RESULT_DELAY_MS, () =>
      dispatchIfCurrent(showOrDeferResult(titleResult)),
    );
    await loadCopyDetails(titleResult);
    await loader.loadIsrcs(songs, trackProgress(ISRC_PHASE));
    if (!isCurrent()) {
      return null;
    }
    const result = loader.hasIsrcs() ? await findGroups(FINAL_PHASE, loader.getIsrc) : titleResult;
    await loadCopyDetails(result);

    const error = loader.getError();
    if (error) {
      dispatch(handleAccessError(error));
    }
    // Offline, a request succeeds with only the songs that the device has cached.
    return { result, error, isComplete: !error && !selectIsLibraryOffline(getState()) };
  };
}

/**
 * Scans the library and replaces any scan in progress. Resolves to `{ status }`: `complete`,
 * `incomplete` (some ISRCs could not be loaded), `stopped` or `proRequired`.
 */
export function scanForDuplicates() {
  return async (dispatch, getState, { tasks }) => {
    if (!selectIsPro(getState())) {
      return { status: 'proRequired' };
    }
    dispatch(trackOpenGroups());
    const steps = createScanSteps(dispatch, getState);
    const outcome = selectUsesCatalog(getState())
      ? await dispatch(scanWithCatalog(steps))
      : { result: await steps.findGroups([0, 1], () => null), isComplete: true };
    if (!steps.isCurrent()) {
      return { status: 'stopped' };
    }
    tasks.cancelTimer(TITLE_RESULT_TIMER);
    await dispatch(showOrDeferResult(outcome.result));
    const status = outcome.isComplete ? 'complete' : 'incomplete';
    steps.dispatchIfCurrent(updateScan({ status }));
    if (outcome.error) {
      rethrowProgrammingError(outcome.error);
    }
    return { status };
  };
}

/** Stops the scan's requests and applies `pendingResult`. */
export function stopScan() {
  return dispatch => {
    dispatch(updateScan({ id: null, status: 'idle' }));
    return dispatch(showPendingResult());
  };
}
