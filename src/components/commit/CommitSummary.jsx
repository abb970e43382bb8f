import { useEffect } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { formatGigabytes, markEstimate } from '../../domain/formatting/formatNumbers';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { selectWrittenPlaylistName } from '../../store/commit/commitSelectors';
import { triggerHaptic } from '../../store/settings/settingsThunks';
import { spacing } from '../../theme';
import { Illustration } from '../illustrations';
import { CommitQueueBanner } from '../review/CommitQueueBanner';
import { FadeInView, ScreenTitle, StatTile, StatTileRow } from '../ui';
import { describeCommitResult } from './describeCommitResult';
import { NextSteps } from './NextSteps';

const ILLUSTRATION_WINDOW_HEIGHT_RATIO = 0.25;

export function CommitSummary({ result }) {
  const dispatch = useDispatch();
  const { height } = useWindowDimensions();
  const playlistName = useSelector(selectWrittenPlaylistName);
  const { illustration, title, message } = describeCommitResult(result, playlistName);
  const { movedDecisions, failedCount, freedBytes } = result;
  const movedCount = movedDecisions.length;
  useAnnouncement(title);

  useEffect(() => {
    dispatch(triggerHaptic(illustration === 'error' ? 'warning' : 'success'));
  }, [dispatch, illustration, title]);

  return (
    <FadeInView style={styles.container} testID="commit-result">
      <View style={styles.heading}>
        <Illustration name={illustration} size={height * ILLUSTRATION_WINDOW_HEIGHT_RATIO} />
        <ScreenTitle title={title} subtitle={message} align="center" />
      </View>
      {result.queuedCount > 0 && <CommitQueueBanner />}
      {movedCount + failedCount > 0 && (
        <StatTileRow>
          <StatTile value={movedCount} label="Moved" testID="moved-count" />
          <StatTile
            value={failedCount}
            label="Failed"
            color={failedCount > 0 ? 'error' : undefined}
            testID="failed-count"
          />
          <StatTile
            value={markEstimate(formatGigabytes(freedBytes), result.isSizeEstimated)}
            label="GB freed"
            color="accentStrong"
          />
        </StatTileRow>
      )}
      {movedCount > 0 && <NextSteps playlistName={playlistName} />}
    </FadeInView>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    justifyContent: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.screen,
    paddingBottom: spacing.lg,
  },
  heading: { alignItems: 'center', paddingBottom: spacing.sm },
});
