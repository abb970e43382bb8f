import { useNavigation } from '@react-navigation/native';
import { getMonthTitle, getSessionTitle } from '../../domain/formatting/getSourceTitle';
import { findNextMonth, listCoverSongs } from '../../domain/library/libraryOverview';
import { REVIEW_STATUS } from '../../domain/library/reviewIndex';
import { BOOKMARKS_SOURCE } from '../../domain/library/songSources';
import { useFocusedSelector } from '../../hooks/useFocusedSelector';
import { selectLibrary, selectReviewIndex } from '../../store/library/librarySelectors';
import {
  selectCurrentSong,
  selectSwipeableCount,
  selectSwipeSession,
} from '../../store/swipeSession/swipeSessionSelectors';
import { Card, EmptyState } from '../ui';
import { SourceHeroCard } from './SourceHeroCard';

/** Offers the unfinished session, else the next month, else the bookmarks. */
export function ResumeSessionCard() {
  const navigation = useNavigation();
  const library = useFocusedSelector(selectLibrary);
  const reviewIndex = useFocusedSelector(selectReviewIndex);
  const session = useFocusedSelector(selectSwipeSession);
  const currentSong = useFocusedSelector(selectCurrentSong);
  const swipeableCount = useFocusedSelector(selectSwipeableCount);

  if (currentSong) {
    return (
      <SourceHeroCard
        heading="Continue sorting"
        title={getSessionTitle(library, session)}
        song={currentSong}
        songCount={swipeableCount}
        actionLabel="Resume"
        onPress={() => navigation.navigate('Swipe')}
      />
    );
  }

  const next = findNextMonth(library, reviewIndex, session?.source.key);
  if (next) {
    return (
      <SourceHeroCard
        heading={session ? 'Up next' : 'Start here'}
        title={getMonthTitle(next.month)}
        song={listCoverSongs(library, next.month, 1)[0]}
        songCount={next.unreviewedCount}
        actionLabel="Start"
        onPress={() =>
          navigation.navigate('Swipe', { source: { type: 'month', key: next.month.key } })
        }
      />
    );
  }

  const bookmarkedSong = library.songs[reviewIndex.statuses.indexOf(REVIEW_STATUS.bookmark)];
  if (bookmarkedSong) {
    return (
      <SourceHeroCard
        heading="Up next"
        title="Bookmarks"
        song={bookmarkedSong}
        songCount={reviewIndex.songCountByStatus[REVIEW_STATUS.bookmark]}
        actionLabel="Start"
        onPress={() => navigation.navigate('Swipe', { source: BOOKMARKS_SOURCE })}
      />
    );
  }

  return (
    <Card>
      <EmptyState
        illustration="allSorted"
        illustrationSize={150}
        title="Every song is sorted"
        message="New songs will appear here as you add them."
        testID="all-sorted"
      />
    </Card>
  );
}
