import { forEachDecisionInSlices } from '../decisions/decisionLedger';
import { forEachInSlices, yieldBeforeLongStep } from '../timeSlicing';
import { BOOKMARKS_SOURCE, isForgotten, isNeverPlayed, isSameSource } from './songSources';

export const REVIEW_STATUS = { unreviewed: 0, bookmark: 1, keep: 2, sortOut: 3 };

/** Returns the review status that a song needs in order to be offered in a session of `source`. */
export function getSwipeableStatus(source) {
  return isSameSource(source, BOOKMARKS_SOURCE) ? REVIEW_STATUS.bookmark : REVIEW_STATUS.unreviewed;
}

/**
 * The review status of each song and every count that depends on it, so that no screen scans the
 * library after a decision. Typed arrays copy in microseconds, which keeps updates immutable.
 */
function createReviewIndex({ songs, months, playlists }, forgottenBefore) {
  return {
    statuses: new Uint8Array(songs.length),
    songCountByStatus: [0, 0, 0, 0],
    unreviewedCountByMonth: new Int32Array(months.length),
    unreviewedCountByPlaylist: new Int32Array(playlists.length),
    neverPlayedCount: 0,
    forgottenCount: 0,
    forgottenBefore,
    swipeSessionMask: new Uint8Array(0),
    swipeableStatus: REVIEW_STATUS.unreviewed,
    swipeableCount: 0,
  };
}

export const EMPTY_REVIEW_INDEX = Object.freeze(
  createReviewIndex({ songs: [], months: [], playlists: [] }, 0),
);

/**
 * `sign` is 1 to count the song under its current status and -1 to stop counting it.
 * Playlists are counted apart, because a full count is faster by playlist than by song.
 */
function adjustCounts(reviewIndex, library, songIndex, sign) {
  const status = reviewIndex.statuses[songIndex];
  reviewIndex.songCountByStatus[status] += sign;
  if (status === reviewIndex.swipeableStatus && reviewIndex.swipeSessionMask[songIndex] === 1) {
    reviewIndex.swipeableCount += sign;
  }
  if (status !== REVIEW_STATUS.unreviewed) {
    return;
  }
  const song = library.songs[songIndex];
  reviewIndex.unreviewedCountByMonth[library.monthIndexBySongIndex[songIndex]] += sign;
  reviewIndex.neverPlayedCount += isNeverPlayed(song) ? sign : 0;
  reviewIndex.forgottenCount += isForgotten(song, reviewIndex.forgottenBefore) ? sign : 0;
}

function countWithStatus(statuses, songIndexes, status) {
  let count = 0;
  for (let position = 0; position < songIndexes.length; position += 1) {
    count += statuses[songIndexes[position]] === status ? 1 : 0;
  }
  return count;
}

/** Makes `swipeableCount` follow the songs of a new swipe session. */
export function trackSwipeSession(reviewIndex, songIndexes, source) {
  const { statuses } = reviewIndex;
  const swipeableStatus = getSwipeableStatus(source);
  const swipeSessionMask = new Uint8Array(statuses.length);
  let swipeableCount = 0;
  for (let position = 0; position < songIndexes.length; position += 1) {
    const songIndex = songIndexes[position];
    swipeSessionMask[songIndex] = 1;
    swipeableCount += statuses[songIndex] === swipeableStatus ? 1 : 0;
  }
  return Object.freeze({ ...reviewIndex, swipeSessionMask, swipeableStatus, swipeableCount });
}

export async function buildReviewIndex({ library, ledger, forgottenBefore, swipeSession }) {
  const { songIndexById } = library;
  const reviewIndex = createReviewIndex(library, forgottenBefore);
  await forEachDecisionInSlices(ledger, decision => {
    const songIndex = songIndexById.get(decision.songId);
    if (songIndex !== undefined) {
      reviewIndex.statuses[songIndex] = REVIEW_STATUS[decision.type];
    }
  });
  await forEachInSlices(library.songs, (song, songIndex) => {
    adjustCounts(reviewIndex, library, songIndex, 1);
  });
  const countPlaylist = ({ songIndexes }, playlistIndex) => {
    const count = countWithStatus(reviewIndex.statuses, songIndexes, REVIEW_STATUS.unreviewed);
    reviewIndex.unreviewedCountByPlaylist[playlistIndex] = count;
  };
  await forEachInSlices(library.playlists, countPlaylist, 1);
  if (!swipeSession) {
    return Object.freeze(reviewIndex);
  }
  const sessionSongIndexes = [];
  await forEachInSlices(swipeSession.order, songId => {
    const songIndex = songIndexById.get(songId);
    if (songIndex !== undefined) {
      sessionSongIndexes.push(songIndex);
    }
  });
  await yieldBeforeLongStep(sessionSongIndexes.length);
  return trackSwipeSession(reviewIndex, sessionSongIndexes, swipeSession.source);
}

/** Applies a journal change. Its `updates` never alter a decision's type, so they do not matter. */
export function applyChangeToReviewIndex(reviewIndex, library, { undoneSongIds, savedDecisions }) {
  if (!undoneSongIds && !savedDecisions) {
    return reviewIndex;
  }
  const nextIndex = {
    ...reviewIndex,
    statuses: new Uint8Array(reviewIndex.statuses),
    songCountByStatus: reviewIndex.songCountByStatus.slice(),
    unreviewedCountByMonth: new Int32Array(reviewIndex.unreviewedCountByMonth),
    unreviewedCountByPlaylist: new Int32Array(reviewIndex.unreviewedCountByPlaylist),
  };

  function setStatus(songId, status) {
    const songIndex = library.songIndexById.get(songId);
    if (songIndex === undefined) {
      return;
    }
    const wasUnreviewed = nextIndex.statuses[songIndex] === REVIEW_STATUS.unreviewed;
    const unreviewedChange = Number(status === REVIEW_STATUS.unreviewed) - Number(wasUnreviewed);
    library.playlistIndexesBySongIndex.get(songIndex).forEach(playlistIndex => {
      nextIndex.unreviewedCountByPlaylist[playlistIndex] += unreviewedChange;
    });
    adjustCounts(nextIndex, library, songIndex, -1);
    nextIndex.statuses[songIndex] = status;
    adjustCounts(nextIndex, library, songIndex, 1);
  }

  undoneSongIds?.forEach(songId => setStatus(songId, REVIEW_STATUS.unreviewed));
  savedDecisions?.forEach(decision => setStatus(decision.songId, REVIEW_STATUS[decision.type]));
  return Object.freeze(nextIndex);
}
