import { useNavigation } from '@react-navigation/native';
import { useDispatch, useSelector } from 'react-redux';
import { formatCount } from '../../domain/formatting/formatNumbers';
import { useFocusedSelector } from '../../hooks/useFocusedSelector';
import { selectIsLibraryOffline } from '../../store/app/appSelectors';
import { selectFailedCount, selectQueuedCount } from '../../store/decisions/decisionSelectors';
import { selectRefreshState } from '../../store/library/librarySelectors';
import { synchronizeLibrary } from '../../store/library/synchronizeLibrary';
import { CommitQueueBanner } from '../review/CommitQueueBanner';
import { Banner } from '../ui';

const REFRESH_ERROR_MESSAGES = {
  library_too_large: 'It has grown past the 250,000 songs that Tunesift can sort.',
  storage_full: 'Your phone may be out of space.',
};

/** Shows the most pressing of: a queued commit, failed songs, being offline, a failed refresh. */
export function HomeBanner() {
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const hasQueue = useFocusedSelector(state => selectQueuedCount(state) > 0);
  const failedCount = useFocusedSelector(selectFailedCount);
  const isOffline = useSelector(selectIsLibraryOffline);
  const refreshError = useSelector(state => selectRefreshState(state).error);

  if (hasQueue) {
    return <CommitQueueBanner actionLabel="View" onAction={() => navigation.navigate('Review')} />;
  }
  if (failedCount > 0) {
    return (
      <Banner
        tone="warning"
        title={`${formatCount(failedCount, 'song')} couldn’t be moved`}
        actionLabel="View"
        onAction={() => navigation.navigate('Review')}
        testID="failed-banner"
      />
    );
  }
  if (isOffline) {
    return (
      <Banner
        icon="offline"
        title="You’re offline"
        message="You can keep sorting, without previews."
        testID="offline-banner"
      />
    );
  }
  if (refreshError) {
    return (
      <Banner
        tone="warning"
        title="Couldn’t refresh your library"
        message={REFRESH_ERROR_MESSAGES[refreshError] ?? 'These are the songs from last time.'}
        actionLabel="Retry"
        onAction={() => dispatch(synchronizeLibrary())}
        testID="refresh-error-banner"
      />
    );
  }
  return null;
}
