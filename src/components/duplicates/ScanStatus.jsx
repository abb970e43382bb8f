import { StyleSheet, View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { selectIsLibraryOffline } from '../../store/app/appSelectors';
import { selectPendingResult, selectScan } from '../../store/duplicates/duplicateSelectors';
import { showPendingResult } from '../../store/duplicates/resultThunks';
import { scanForDuplicates } from '../../store/duplicates/scanForDuplicates';
import { FIXED_BAR_MAX_FONT_SCALE, spacing } from '../../theme';
import { AppText, Chip, Icon, ProgressRing } from '../ui';

function StatusText({ text, children, testID }) {
  return (
    <View accessible aria-label={text} style={styles.status} testID={testID}>
      {children}
      <AppText
        variant="caption"
        color="textSecondary"
        isTabular
        maxFontSizeMultiplier={FIXED_BAR_MAX_FONT_SCALE}
      >
        {text}
      </AppText>
    </View>
  );
}

function StatusButton(chipProps) {
  return (
    <Chip
      icon="refresh"
      maxFontSizeMultiplier={FIXED_BAR_MAX_FONT_SCALE}
      style={styles.status}
      {...chipProps}
    />
  );
}

/** Sits in the header bar, whose height is fixed, so that a change of status moves no group. */
export function ScanStatus() {
  const dispatch = useDispatch();
  const { status, percent } = useSelector(selectScan);
  const hasPendingResult = useSelector(state => selectPendingResult(state) !== null);
  const isOffline = useSelector(selectIsLibraryOffline);
  useAnnouncement(hasPendingResult && 'New matches are ready.');

  if (hasPendingResult) {
    return (
      <StatusButton
        isSelected
        label="Show new matches"
        onPress={() => dispatch(showPendingResult())}
        testID="show-new-matches-button"
      />
    );
  }
  if (status === 'running') {
    return (
      <StatusText text={`Looking for more · ${percent}%`} testID="scan-running">
        <ProgressRing progress={percent / 100} size={16} strokeWidth={2.5} />
      </StatusText>
    );
  }
  if (status !== 'incomplete') {
    return null;
  }
  return isOffline ? (
    <StatusText text="Offline · matched by title" testID="scan-offline">
      <Icon name="offline" size={16} color="textSecondary" />
    </StatusText>
  ) : (
    <StatusButton
      label="Finish the scan"
      onPress={() => dispatch(scanForDuplicates())}
      testID="retry-scan-button"
    />
  );
}

const styles = StyleSheet.create({
  status: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, marginRight: 14 },
});
