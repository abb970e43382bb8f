import { summarizeMonths, summarizePlaylists } from '../../domain/library/libraryOverview';
import { REVIEW_STATUS } from '../../domain/library/reviewIndex';
import { suggestSource } from '../../domain/library/suggestSource';
import { selectCapabilities, selectIsLoaded } from '../app/appSelectors';
import { createLatestSelector } from '../createLatestSelector';
import { selectLibrary, selectReviewIndex } from '../library/librarySelectors';
import { selectCurrentSong, selectSwipeSession } from '../swipeSession/swipeSessionSelectors';
import { selectStoredHomeContent } from './homeSlice';

const selectCurrentContent = createLatestSelector(
  [selectLibrary, selectReviewIndex, selectSwipeSession, selectCurrentSong, selectCapabilities],
  (library, reviewIndex, session, currentSong, { hasPlayData }) => ({
    songCount: library.songs.length,
    unreviewedCount: reviewIndex.songCountByStatus[REVIEW_STATUS.unreviewed],
    neverPlayedCount: reviewIndex.neverPlayedCount,
    forgottenCount: reviewIndex.forgottenCount,
    hasPlayData,
    suggestion: suggestSource({ library, reviewIndex, session, currentSong }),
    playlists: summarizePlaylists(library, reviewIndex),
    months: summarizeMonths(library, reviewIndex),
  }),
);

/** Everything that Home shows of the library. Until that has loaded, it is the stored copy. */
export const selectHomeContent = state =>
  selectIsLoaded(state) ? selectCurrentContent(state) : selectStoredHomeContent(state);
