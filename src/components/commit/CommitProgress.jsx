import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { formatCount, formatInteger } from '../../domain/formatting/formatNumbers';
import {
  selectCommitProgressCount,
  selectConfirmation,
  selectIsCommitRunning,
} from '../../store/commit/commitSelectors';
import { spacing } from '../../theme';
import { AppText, EmptyState, ProgressBar } from '../ui';

export function CommitProgress() {
  const songCount = useSelector(state => selectConfirmation(state)?.sortOutSongIds.length ?? 0);
  const doneCount = useSelector(state =>
    selectIsCommitRunning(state) ? selectCommitProgressCount(state) : 0,
  );

  return (
    <EmptyState
      illustration="loading"
      title={songCount > 0 ? `Moving ${formatCount(songCount, 'song')}` : 'Saving'}
      message="It’s safe to leave this screen."
      testID="commit-progress"
    >
      {songCount > 0 && (
        <View style={styles.progress}>
          <ProgressBar progress={doneCount / songCount} height={6} label="Songs moved" />
          <AppText variant="label" color="textSecondary" align="center" isTabular>
            {`${formatInteger(doneCount)} of ${formatInteger(songCount)}`}
          </AppText>
        </View>
      )}
    </EmptyState>
  );
}

const styles = StyleSheet.create({
  progress: { width: 220, gap: spacing.md },
});
