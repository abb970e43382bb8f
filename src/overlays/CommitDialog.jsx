import { countBy } from 'lodash-es';
import { useSelector } from 'react-redux';
import { Banner } from '../components/ui';
import { formatCount, formatInteger } from '../domain/formatting/formatNumbers';
import { selectIsLibraryOffline } from '../store/app/appSelectors';
import { selectSortOutPlaylistName } from '../store/settings/settingsSlice';
import { Dialog } from './Dialog';

function describeCommit({ sortOutCount, playlistName, isOffline }) {
  if (sortOutCount === 0) {
    return {
      title: 'Save your decisions?',
      message: 'Nothing is sorted out, so your library stays exactly as it is.',
    };
  }
  const timing = isOffline ? ' once you’re back online' : '';
  return {
    title: `Sort out ${formatCount(sortOutCount, 'song')}?`,
    message:
      `${sortOutCount === 1 ? 'It goes' : 'They go'} to the playlist “${playlistName}”${timing}. ` +
      'Nothing is deleted. To take a song back out later, use your music app.',
  };
}

const WARNING_LABELS = {
  loved: 'loved',
  frequentlyPlayed: 'played often',
  lastCopy: 'with no copy kept',
};

function describeWarnings(warningsBySongId) {
  return Object.entries(countBy(Array.from(warningsBySongId.values())))
    .map(([warning, count]) => `${formatInteger(count)} ${WARNING_LABELS[warning]}`)
    .join(', ');
}

function WarningBanners({ warnings: { warningsBySongId, isLovedChecked }, onShowWarnings }) {
  return (
    <>
      {warningsBySongId.size > 0 && (
        <Banner
          icon="heart"
          title={`${formatCount(warningsBySongId.size, 'song')} you may miss`}
          message={describeWarnings(warningsBySongId)}
          actionLabel="Check"
          onAction={onShowWarnings}
          testID="commit-warning"
        />
      )}
      {!isLovedChecked && (
        <Banner
          tone="warning"
          message="We couldn’t check which of these songs you love."
          testID="loved-check-failed"
        />
      )}
    </>
  );
}

/** `warnings` is the result of `findSortOutWarnings`; confirming waits while `isChecking`. */
export function CommitDialog({
  isVisible,
  sortOutCount,
  warnings,
  isChecking,
  onShowWarnings,
  onConfirm,
  onClose,
}) {
  const playlistName = useSelector(selectSortOutPlaylistName);
  const isOffline = useSelector(selectIsLibraryOffline);

  return (
    <Dialog
      isVisible={isVisible}
      onClose={onClose}
      icon={sortOutCount > 0 ? 'archive' : 'check'}
      {...describeCommit({ sortOutCount, playlistName, isOffline })}
      actions={[
        {
          label: isChecking ? 'Checking for loved songs' : 'Commit',
          isLoading: isChecking,
          onPress: onConfirm,
          testID: 'confirm-button',
        },
        { label: 'Keep reviewing', onPress: onClose },
      ]}
      testID="commit-dialog"
    >
      {!isChecking && warnings && (
        <WarningBanners warnings={warnings} onShowWarnings={onShowWarnings} />
      )}
    </Dialog>
  );
}
