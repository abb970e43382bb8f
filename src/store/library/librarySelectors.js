import { EMPTY_LIBRARY, getSongById } from '../../domain/library/buildLibrary';
import { REVIEW_STATUS } from '../../domain/library/reviewIndex';

export const selectLibrary = state => state.library.content;
export const selectReviewIndex = state => state.library.reviewIndex;
export const selectRefreshState = state => state.library.refresh;

/** False until a cached or fresh listing has loaded; true for a library without songs. */
export const selectHasLibrary = state => selectLibrary(state) !== EMPTY_LIBRARY;

export const selectSongCount = state => selectLibrary(state).songs.length;
export const selectSongById = (state, songId) => getSongById(selectLibrary(state), songId);

export const selectUnreviewedCount = state =>
  selectReviewIndex(state).songCountByStatus[REVIEW_STATUS.unreviewed];

/** Returns the unreviewed count of a month or playlist source, and null for any other source. */
export function selectSourceUnreviewedCount(state, { type, key }) {
  const { months, playlists } = selectLibrary(state);
  const reviewIndex = selectReviewIndex(state);
  if (type === 'month') {
    return reviewIndex.unreviewedCountByMonth[months.findIndex(month => month.key === key)] ?? 0;
  }
  if (type === 'playlist') {
    return reviewIndex.unreviewedCountByPlaylist[playlists.findIndex(({ id }) => id === key)] ?? 0;
  }
  return null;
}
