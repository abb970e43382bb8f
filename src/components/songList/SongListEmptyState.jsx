import { countActiveValues, EMPTY_FILTER } from '../../domain/filters/songFilter';
import { Button, EmptyState } from '../ui';
import { SongListSkeleton } from './SongListSkeleton';

const ILLUSTRATION_SIZE = 150;

function describeEmptyList({ songList, criteria, updateCriteria }, hasHiddenReviewedSongs) {
  if (songList.selectableIndexes.length === 0) {
    return {
      illustration: hasHiddenReviewedSongs ? 'allSorted' : 'emptyLibrary',
      title: 'Nothing to sort here',
      message: hasHiddenReviewedSongs
        ? 'You have reviewed every song in this list.'
        : 'There are no songs in this list.',
    };
  }
  if (songList.searchedIndexes.length === 0) {
    return {
      illustration: 'noResults',
      title: 'No songs found',
      message: 'Check the spelling, or try fewer words.',
      actionLabel: 'Clear search',
      onAction: () => updateCriteria({ query: '' }),
    };
  }
  return {
    illustration: 'noResults',
    title: 'Nothing to sort here',
    message: 'No songs in this list match your filters.',
    actionLabel: countActiveValues(criteria.filter) > 1 ? 'Clear filters' : 'Clear filter',
    onAction: () => updateCriteria({ filter: EMPTY_FILTER }),
  };
}

/** Says why `list`, the result of `useSongList`, has no rows, and how to get some. */
export function SongListEmptyState({ list, hasReviewedToggle }) {
  const { songList, updateCriteria } = list;
  if (!songList) {
    return <SongListSkeleton />;
  }
  const hasHiddenReviewedSongs =
    hasReviewedToggle && songList.selectableIndexes.length < songList.sourceIndexes.length;

  return (
    <EmptyState
      illustrationSize={ILLUSTRATION_SIZE}
      testID="song-list-empty"
      {...describeEmptyList(list, hasHiddenReviewedSongs)}
    >
      {hasHiddenReviewedSongs && (
        <Button
          variant="text"
          label="Show reviewed"
          onPress={() => updateCriteria({ showsReviewed: true })}
        />
      )}
    </EmptyState>
  );
}
