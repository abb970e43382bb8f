import { nanoid } from '@reduxjs/toolkit';
import { getSwipeableStatus } from '../../domain/library/reviewIndex';
import {
  isSameSource,
  listSourceSongIndexes,
  RANDOM_SOURCE,
} from '../../domain/library/songSources';
import { createShuffledOrder } from '../../domain/shuffle';
import { forEachInSlices, yieldBeforeLongStep } from '../../domain/timeSlicing';
import {
  selectLibrary,
  selectReviewIndex,
  selectSourceUnreviewedCount,
} from '../library/librarySelectors';
import { saveRecord } from '../persistence/persistenceThunks';
import { selectIsSourceLocked } from '../songList/songListSelectors';
import {
  selectCurrentSong,
  selectSwipeableCount,
  selectSwipeSession,
} from './swipeSessionSelectors';
import { openSwipeSession, SWIPE_SESSION_RECORD } from './swipeSessionSlice';

/** True when the stored session is for `source` and has `songCount` songs left to decide. */
function selectCanResume(state, source, songCount) {
  const session = selectSwipeSession(state);
  return (
    session !== null &&
    isSameSource(session.source, source) &&
    selectCurrentSong(state) !== null &&
    selectSwipeableCount(state) === songCount
  );
}

/** Resolves to whether `order` is what remains of the stored session, whose Undo steps then stay. */
async function isRemainingOrder(state, source, order) {
  if (!selectCanResume(state, source, order.length)) {
    return false;
  }
  let matchCount = 0;
  await forEachInSlices(selectSwipeSession(state).order, songId => {
    matchCount += songId === order[matchCount] ? 1 : 0;
  });
  return matchCount === order.length;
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
    if (selectIsSourceLocked(getState(), source)) {
      return { status: 'proRequired' };
    }
    const unreviewedCount = selectSourceUnreviewedCount(getState(), source);
    if (!listedSongs && selectCanResume(getState(), source, unreviewedCount)) {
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
    if (await isRemainingOrder(getState(), source, order)) {
      return { status: 'started' };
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
