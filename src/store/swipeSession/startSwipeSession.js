import { nanoid } from '@reduxjs/toolkit';
import { getSwipeableStatus } from '../../domain/library/reviewIndex';
import {
  isSameSource,
  listSourceSongIndexes,
  RANDOM_SOURCE,
  requiresPro,
} from '../../domain/library/songSources';
import { createShuffledOrder } from '../../domain/shuffle';
import { forEachInSlices, yieldBeforeLongStep } from '../../domain/timeSlicing';
import { selectIsPro } from '../entitlement/entitlementSlice';
import {
  selectLibrary,
  selectReviewIndex,
  selectSourceUnreviewedCount,
} from '../library/librarySelectors';
import { saveRecord } from '../persistence/persistenceThunks';
import {
  selectCurrentSong,
  selectSwipeableCount,
  selectSwipeSession,
} from './swipeSessionSelectors';
import { openSwipeSession, SWIPE_SESSION_RECORD } from './swipeSessionSlice';

/** True when the stored session is for `source` and still covers all of its unreviewed songs. */
function selectCanResume(state, source) {
  const session = selectSwipeSession(state);
  return (
    session !== null &&
    isSameSource(session.source, source) &&
    selectCurrentSong(state) !== null &&
    selectSwipeableCount(state) === selectSourceUnreviewedCount(state, source)
  );
}

/** Resolves to the swipeable songs of `source` as `{ songIndexes, order, shuffleSeed }`. */
async function listSessionSongs({ library, reviewIndex, source, listedSongs }) {
  const swipeableStatus = getSwipeableStatus(source);
  const songIndexes = [];
  const songIds = [];
  const addSong = songIndex => {
    if (reviewIndex.statuses[songIndex] === swipeableStatus) {
      songIndexes.push(songIndex);
      songIds.push(library.songs[songIndex].id);
    }
  };
  if (listedSongs) {
    await forEachInSlices(listedSongs, song => addSong(library.songIndexById.get(song.id)));
  } else {
    const { forgottenBefore } = reviewIndex;
    await forEachInSlices(listSourceSongIndexes(library, source, forgottenBefore), addSong);
  }
  if (isSameSource(source, RANDOM_SOURCE) && !listedSongs) {
    return { songIndexes, ...(await createShuffledOrder(songIds)) };
  }
  return { songIndexes, order: songIds, shuffleSeed: null };
}

/**
 * Starts or resumes swiping through `source`. A list passes its `songs` in order, and its `filter`.
 * Resolves to `{ status }`: `started`, `empty`, `proRequired` or `saveFailed`.
 */
export function startSwipeSession({ source, songs: listedSongs, filter = null }) {
  return async (dispatch, getState, { clock }) => {
    if (requiresPro(source) && !selectIsPro(getState())) {
      return { status: 'proRequired' };
    }
    if (!listedSongs && selectCanResume(getState(), source)) {
      return { status: 'started' };
    }
    const library = selectLibrary(getState());
    const reviewIndex = selectReviewIndex(getState());
    const { songIndexes, order, shuffleSeed } = await listSessionSongs({
      library,
      reviewIndex,
      source,
      listedSongs,
    });
    if (order.length === 0) {
      return { status: 'empty' };
    }
    await yieldBeforeLongStep(order.length);
    // A refresh that lands while the songs are listed invalidates their indexes.
    if (selectLibrary(getState()).songs !== library.songs) {
      return dispatch(startSwipeSession({ source, songs: listedSongs, filter }));
    }
    const session = {
      id: nanoid(),
      source: { type: source.type, key: source.key },
      filterJson: JSON.stringify(filter),
      order,
      shuffleSeed,
      startedAt: clock.getCurrentTime(),
    };
    if (!dispatch(saveRecord(SWIPE_SESSION_RECORD, session))) {
      return { status: 'saveFailed' };
    }
    dispatch(openSwipeSession({ session, songIndexes }));
    return { status: 'started' };
  };
}
