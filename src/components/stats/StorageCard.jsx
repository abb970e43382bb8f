import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { formatCount, formatGigabytesWithUnit } from '../../domain/formatting/formatNumbers';
import { useBytesStillInLibrary } from '../../hooks/useBytesStillInLibrary';
import { useFocusedSelector } from '../../hooks/useFocusedSelector';
import { selectDecisionTotals } from '../../store/decisions/decisionSelectors';
import { selectSortOutPlaylistName } from '../../store/settings/settingsSlice';
import { AppText, ProgressBar, Skeleton, StatTile } from '../ui';
import { StatsCard } from './StatsCard';

function StorageShares({ remainingBytes, freedBytes }) {
  const playlistName = useSelector(selectSortOutPlaylistName);
  // `remainingBytes` is the previous result for a moment after a song is reopened.
  const deletedBytes = Math.max(0, freedBytes - remainingBytes);
  return (
    <>
      <ProgressBar progress={deletedBytes / freedBytes} height={8} trackColor="accentSoft" />
      <View style={styles.shares}>
        <StatTile variant="plain" value={formatGigabytesWithUnit(deletedBytes)} label="Deleted" />
        <StatTile
          variant="plain"
          value={formatGigabytesWithUnit(remainingBytes)}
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

/** Splits `freedBytes` into deleted bytes and bytes still in the library. */
export function StorageCard() {
  const remainingBytes = useBytesStillInLibrary();
  const { freedBytes, estimatedSizeCount } = useFocusedSelector(selectDecisionTotals);
  if (freedBytes === 0) {
    return null;
  }

  return (
    <StatsCard
      title="Storage"
      detail={`${formatGigabytesWithUnit(freedBytes)} freed`}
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
