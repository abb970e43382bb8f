import { StyleSheet, View } from 'react-native';
import { formatCount, formatSize, markEstimate } from '../../domain/formatting/formatNumbers';
import { joinLabels } from '../../domain/formatting/songLabels';
import { spacing } from '../../theme';
import { AppText, Card, Chip, Icon, ScreenTitle, Spinner, TAB_ROLE } from '../ui';

const SECTION_LABELS = { identical: 'Identical', alternate: 'Other versions' };

function BulkButton({ isBusy, onPress }) {
  return (
    <Card
      tone="accent"
      disabled={isBusy}
      disabledOpacity={1}
      aria-busy={isBusy}
      onPress={onPress}
      style={styles.bulkButton}
      testID="bulk-resolve-button"
    >
      <Icon name="sparkle" size={18} color="onAccentSoft" />
      <AppText variant="bodyStrong" color="onAccentSoft" style={styles.bulkLabel}>
        Keep the best in every identical group
      </AppText>
      {isBusy ? (
        <Spinner size={16} color="onAccentSoft" aria-hidden />
      ) : (
        <Icon name="chevronRight" size={16} color="onAccentSoft" strokeWidth={2.2} />
      )}
    </Card>
  );
}

export function GroupListHeader({ openGroups, matchKind, onMatchKindChange, bulkResolution }) {
  const { identical, alternate, extraBytes, hasEstimatedSizes } = openGroups;
  const subtitle = joinLabels(
    formatCount(identical.length + alternate.length, 'group'),
    extraBytes > 0 && `${markEstimate(formatSize(extraBytes), hasEstimatedSizes)} of extra copies`,
  );

  return (
    <View style={styles.header}>
      <ScreenTitle title="Duplicates" subtitle={subtitle} />
      <View role="tablist" style={styles.sections}>
        {Object.entries(SECTION_LABELS).map(([kind, label]) => (
          <Chip
            key={kind}
            role={TAB_ROLE}
            label={label}
            count={openGroups[kind].length}
            isSelected={kind === matchKind}
            onPress={() => onMatchKindChange(kind)}
            testID={`${kind}-section-tab`}
          />
        ))}
      </View>
      {matchKind === 'identical' && identical.length > 0 && (
        <BulkButton
          isBusy={bulkResolution.status === 'busy'}
          onPress={bulkResolution.requestConfirmation}
        />
      )}
      {matchKind === 'alternate' && alternate.length > 0 && (
        <AppText color="textSecondary">
          These are different recordings. Tap a card to listen before you choose.
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { gap: 10, paddingHorizontal: spacing.screen, paddingBottom: spacing.xs },
  bulkButton: { flexDirection: 'row', alignItems: 'center', gap: 10, padding: spacing.md },
  bulkLabel: { flex: 1 },
  sections: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
});
