import { StyleSheet, View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { StageLayout } from '../components/onboarding/StageLayout';
import { AppText, Button, ProgressBar } from '../components/ui';
import { formatCount, formatInteger } from '../domain/formatting/formatNumbers';
import { MAX_SONG_COUNT } from '../domain/library/buildLibrary';
import { selectRefreshState } from '../store/library/librarySelectors';
import { synchronizeLibrary } from '../store/library/synchronizeLibrary';
import { spacing } from '../theme';

function describeFailure({ error, totalCount }) {
  switch (error) {
    case 'library_too_large':
      return {
        illustration: 'error',
        title: 'That’s a lot of music',
        message: `Your library has ${formatCount(totalCount, 'song')}, and Tunesift can open up to ${formatInteger(MAX_SONG_COUNT)}. Nothing was changed.`,
      };
    case 'unreachable':
      return {
        illustration: 'offline',
        title: 'No connection',
        message: 'Tunesift couldn’t reach your library. It will try again when you’re back online.',
      };
    case 'storage_full':
      return {
        illustration: 'error',
        title: 'Your phone is full',
        message: 'Tunesift needs a little space for your song list. Free some, then try again.',
      };
    default:
      return {
        illustration: 'error',
        title: 'Your library didn’t load',
        message: 'Your music wasn’t touched. If it is still syncing, give it a moment.',
      };
  }
}

function describeProgress({ loadedCount, totalCount }) {
  if (totalCount === null) {
    return 'Finding your songs…';
  }
  return loadedCount < totalCount
    ? `${formatInteger(loadedCount)} of ${formatCount(totalCount, 'song')}`
    : 'Arranging them by month…';
}

export function FirstLoadScreen() {
  const dispatch = useDispatch();
  const refresh = useSelector(selectRefreshState);

  if (refresh.error) {
    return (
      <StageLayout
        {...describeFailure(refresh)}
        footer={
          <Button
            label="Try again"
            onPress={() => dispatch(synchronizeLibrary())}
            testID="retry-button"
          />
        }
        testID="first-load-error"
      />
    );
  }
  return (
    <StageLayout
      illustration="loading"
      title="Opening your library"
      message="You only wait for this once."
      testID="first-load"
    >
      <View style={styles.progress}>
        <ProgressBar
          progress={refresh.totalCount ? refresh.loadedCount / refresh.totalCount : 0}
          height={6}
          label="Loading your library"
        />
        <AppText variant="caption" color="textSecondary" align="center" isTabular>
          {describeProgress(refresh)}
        </AppText>
      </View>
    </StageLayout>
  );
}

const styles = StyleSheet.create({
  progress: { gap: spacing.md, paddingHorizontal: spacing.xxxl, paddingVertical: spacing.lg },
});
