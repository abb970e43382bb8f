import { StyleSheet } from 'react-native';
import { formatSize } from '../../domain/formatting/formatNumbers';
import { DECISION_LABELS } from '../../domain/formatting/songLabels';
import { layout, spacing, useIsNarrowWidth } from '../../theme';
import { Button, Chip, SectionHeader } from '../ui';

const TITLES = { ...DECISION_LABELS, failed: 'Couldn’t be moved', queued: 'Queued' };

/** `warningFilter` is `{ count, isSelected, onPress }`, for the sort-outs that carry a warning. */
export function ReviewSectionHeader({ section, warningFilter, onRetry }) {
  const { name, sizeBytes, isSizeEstimated } = section;
  const showsFilter = name === 'sortOut' && warningFilter.count > 0;
  const hasRoomForSize = !useIsNarrowWidth() || !showsFilter;
  const showsSize = (name === 'sortOut' || name === 'queued') && sizeBytes > 0 && hasRoomForSize;
  return (
    <SectionHeader
      variant="block"
      title={TITLES[name]}
      detail={showsSize && `${isSizeEstimated ? 'About ' : ''}${formatSize(sizeBytes)}`}
      style={styles.header}
    >
      {showsFilter && (
        <Chip {...warningFilter} icon="heart" label="Check" testID="warning-filter" />
      )}
      {name === 'failed' && (
        <Button size="small" icon="refresh" label="Retry" onPress={onRetry} testID="retry-button" />
      )}
    </SectionHeader>
  );
}

const styles = StyleSheet.create({
  // The height leaves room for the chip, so the rows do not move when the warnings arrive.
  header: {
    minHeight: layout.minTouchTarget,
    alignContent: 'center',
    marginTop: spacing.sm,
    paddingHorizontal: spacing.screen,
  },
});
