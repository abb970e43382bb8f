import { useCallback } from 'react';
import { useSelector } from 'react-redux';
import { formatCount, formatGigabytes, formatSize } from '../../domain/formatting/formatNumbers';
import { getBytesStillInLibrary } from '../../domain/stats/getBytesStillInLibrary';
import { useAsyncResult } from '../../hooks/useAsyncResult';
import { useFocusedSelector } from '../../hooks/useFocusedSelector';
import { selectLedger } from '../../store/decisions/decisionSelectors';
import { selectLibrary } from '../../store/library/librarySelectors';
import { selectSettings } from '../../store/settings/settingsSlice';
import { AppText, ProgressBar, Skeleton } from '../ui';
import { StatsCard } from './StatsCard';

function describeRemainder({ remainingBytes, freedBytes, playlistName }) {
  if (remainingBytes === 0) {
    return 'You have deleted every song that you sorted out.';
  }
  const amount = remainingBytes >= freedBytes ? 'All of it' : `${formatSize(remainingBytes)} of it`;
  return `${amount} is still in your library. Delete the songs in “${playlistName}” from your library to get the space back.`;
}

/** Says how much of the GB counter the user has really got back. */
export function StorageCard() {
  const ledger = useFocusedSelector(selectLedger);
  const library = useFocusedSelector(selectLibrary);
  const playlistName = useSelector(state => selectSettings(state).sortOutPlaylistName);
  const { value: remainingBytes } = useAsyncResult(
    useCallback(() => getBytesStillInLibrary(ledger, library), [ledger, library]),
  );
  const { freedBytes, estimatedSizeCount } = ledger.totals;
  if (freedBytes === 0) {
    return null;
  }

  return (
    <StatsCard
      title="Storage"
      detail={`${formatGigabytes(freedBytes)} GB freed`}
      testID="stats-storage"
    >
      {remainingBytes === undefined ? (
        <Skeleton height={60} />
      ) : (
        <>
          <ProgressBar
            progress={1 - remainingBytes / freedBytes}
            height={8}
            trackColor="accentSoft"
          />
          <AppText>{describeRemainder({ remainingBytes, freedBytes, playlistName })}</AppText>
        </>
      )}
      {estimatedSizeCount > 0 && (
        <AppText variant="caption" color="textSecondary">
          {`Sizes are estimated from the length for ${formatCount(estimatedSizeCount, 'song')}.`}
        </AppText>
      )}
    </StatsCard>
  );
}
