import { useCallback } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { formatCount, formatGigabytes } from '../../domain/formatting/formatNumbers';
import { getBytesStillInLibrary } from '../../domain/stats/getBytesStillInLibrary';
import { useAsyncResult } from '../../hooks/useAsyncResult';
import { useFocusedSelector } from '../../hooks/useFocusedSelector';
import { selectLedger } from '../../store/decisions/decisionSelectors';
import { selectLibrary } from '../../store/library/librarySelectors';
import { selectSettings } from '../../store/settings/settingsSlice';
import { AppText, ProgressBar, Skeleton, StatTile } from '../ui';
import { StatsCard } from './StatsCard';

function StorageShares({ remainingBytes, freedBytes }) {
  const playlistName = useSelector(state => selectSettings(state).sortOutPlaylistName);
  // `remainingBytes` is the previous result for a moment after a song is reopened.
  const deletedBytes = Math.max(0, freedBytes - remainingBytes);
  return (
    <>
      <ProgressBar progress={deletedBytes / freedBytes} height={8} trackColor="accentSoft" />
      <View style={styles.shares}>
        <StatTile variant="plain" value={`${formatGigabytes(deletedBytes)} GB`} label="Deleted" />
        <StatTile
          variant="plain"
          value={`${formatGigabytes(remainingBytes)} GB`}
          label="Still in library"
          style={styles.remainder}
        />
      </View>
      {remainingBytes > 0 && (
        <AppText color="textSecondary">
          {`To get the space back, delete the songs in “${playlistName}” from your library.`}
        </AppText>
      )}
    </>
  );
}

/** Says how much of the GB counter the user has really got back. */
export function StorageCard() {
  const ledger = useFocusedSelector(selectLedger);
  const library = useFocusedSelector(selectLibrary);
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
        <Skeleton height={115} />
      ) : (
        <StorageShares remainingBytes={remainingBytes} freedBytes={freedBytes} />
      )}
      {estimatedSizeCount > 0 && (
        <AppText variant="caption" color="textSecondary">
          {`Sizes are estimated from song length for ${formatCount(estimatedSizeCount, 'song')}.`}
        </AppText>
      )}
    </StatsCard>
  );
}

const styles = StyleSheet.create({
  shares: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between' },
  remainder: { alignItems: 'flex-end' },
});
