import { StyleSheet } from 'react-native';
import { formatSize } from '../../domain/formatting/formatNumbers';
import { DECISION_LABELS } from '../../domain/formatting/songLabels';
import { spacing } from '../../theme';
import { Button, SectionHeader } from '../ui';

const TITLES = { ...DECISION_LABELS, failed: 'Couldn’t be moved', queued: 'Queued' };

export function ReviewSectionHeader({ section, onRetry }) {
  const { name, sizeBytes, isSizeEstimated } = section;
  const showsSize = (name === 'sortOut' || name === 'queued') && sizeBytes > 0;
  return (
    <SectionHeader
      variant="block"
      title={TITLES[name]}
      detail={showsSize && `${isSizeEstimated ? 'About ' : ''}${formatSize(sizeBytes)}`}
      style={styles.header}
    >
      {name === 'failed' && (
        <Button size="small" icon="refresh" label="Retry" onPress={onRetry} testID="retry-button" />
      )}
    </SectionHeader>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: spacing.screen, paddingTop: spacing.xl, paddingBottom: spacing.xs },
});
