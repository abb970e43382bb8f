import { StyleSheet } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { formatCount } from '../../domain/formatting/formatNumbers';
import { selectIsLibraryOffline } from '../../store/app/appSelectors';
import { selectScan } from '../../store/duplicates/duplicateSelectors';
import { scanForDuplicates } from '../../store/duplicates/scanForDuplicates';
import { selectSongCount } from '../../store/library/librarySelectors';
import { EmptyState, ErrorState, ProgressBar } from '../ui';

/** What the screen shows while it has no group to list. */
export function ScanPlaceholder({ children }) {
  const dispatch = useDispatch();
  const { status, percent } = useSelector(selectScan);
  const songCount = useSelector(selectSongCount);
  const isOffline = useSelector(selectIsLibraryOffline);

  if (status === 'complete') {
    return (
      <EmptyState
        illustration="noDuplicates"
        title="Library looks clean"
        message="There are no extra copies or other versions left to compare."
        testID="duplicates-clean"
      >
        {children}
      </EmptyState>
    );
  }
  if (status === 'incomplete') {
    return (
      <ErrorState
        illustration="offline"
        title="No matches by title"
        message={
          isOffline
            ? 'Copies with different titles need a connection. We’ll look for them when you’re back online.'
            : 'We couldn’t reach Apple Music to look for copies with different titles.'
        }
        onRetry={isOffline ? undefined : () => dispatch(scanForDuplicates())}
        testID="duplicates-incomplete"
      >
        {children}
      </ErrorState>
    );
  }
  return (
    <EmptyState
      illustration="loading"
      title="Looking for duplicates"
      message={`Comparing ${formatCount(songCount, 'song')}.`}
      testID="duplicates-scanning"
    >
      <ProgressBar progress={percent / 100} label="Scan progress" style={styles.progress} />
    </EmptyState>
  );
}

const styles = StyleSheet.create({
  progress: { width: 200 },
});
