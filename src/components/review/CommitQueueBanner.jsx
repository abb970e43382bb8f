import { useSelector } from 'react-redux';
import { formatCount } from '../../domain/formatting/formatNumbers';
import { useFocusedSelector } from '../../hooks/useFocusedSelector';
import { selectIsLibraryOffline } from '../../store/app/appSelectors';
import { selectIsCommitRunning } from '../../store/commit/commitSelectors';
import { selectQueuedCount } from '../../store/decisions/decisionSelectors';
import { Banner } from '../ui';

function describeQueue({ isOffline, isRunning }) {
  if (isOffline) {
    return { icon: 'offline', message: 'You’re offline. We’ll finish when you’re back.' };
  }
  return isRunning
    ? { icon: 'refresh', message: 'Adding them to the playlist now.' }
    : { icon: 'clock', message: 'Your library didn’t answer. We’ll keep trying.' };
}

/** Shows while confirmed sort-outs wait for the playlist. Other props go to the Banner. */
export function CommitQueueBanner(bannerProps) {
  const queuedCount = useFocusedSelector(selectQueuedCount);
  const isOffline = useSelector(selectIsLibraryOffline);
  const isRunning = useSelector(selectIsCommitRunning);
  if (queuedCount === 0) {
    return null;
  }
  return (
    <Banner
      title={`${formatCount(queuedCount, 'song')} queued`}
      {...describeQueue({ isOffline, isRunning })}
      testID="queued-banner"
      {...bannerProps}
    />
  );
}
