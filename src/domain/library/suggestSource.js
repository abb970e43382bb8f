import { findNextMonth, listCoverSongs } from './libraryOverview';
import { REVIEW_STATUS } from './reviewIndex';
import { BOOKMARKS_SOURCE } from './songSources';

/**
 * Returns what to sort next, as `{ kind, source, filterJson, coverSong, songCount }`: the unfinished
 * session, else the next month, else the bookmarks, else null. `kind` is `resume`, `first` or `next`.
 */
export function suggestSource({ library, reviewIndex, session, currentSong }) {
  if (currentSong) {
    return {
      kind: 'resume',
      source: session.source,
      filterJson: session.filterJson,
      coverSong: currentSong,
      songCount: reviewIndex.swipeableCount,
    };
  }

  const next = findNextMonth(library, reviewIndex, session?.source.key);
  if (next) {
    return {
      kind: session ? 'next' : 'first',
      source: { type: 'month', key: next.month.key },
      filterJson: null,
      coverSong: listCoverSongs(library, next.month, 1)[0],
      songCount: next.unreviewedCount,
    };
  }

  const bookmarkedSong = library.songs[reviewIndex.statuses.indexOf(REVIEW_STATUS.bookmark)];
  if (bookmarkedSong) {
    return {
      kind: 'next',
      source: BOOKMARKS_SOURCE,
      filterJson: null,
      coverSong: bookmarkedSong,
      songCount: reviewIndex.songCountByStatus[REVIEW_STATUS.bookmark],
    };
  }
  return null;
}
