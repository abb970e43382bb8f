import { useNavigation } from '@react-navigation/native';
import { clamp } from 'lodash-es';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { formatPendingCounts } from '../../domain/formatting/formatDecisionCounts';
import { formatGigabytes, formatInteger } from '../../domain/formatting/formatNumbers';
import { DECIDED_LABELS } from '../../domain/formatting/songLabels';
import { useFocusedSelector } from '../../hooks/useFocusedSelector';
import { selectDecisionTotals, selectOpenCount } from '../../store/decisions/decisionSelectors';
import { selectUnreviewedCount } from '../../store/library/librarySelectors';
import { selectReviewedCount, selectReviewedShare } from '../../store/stats/statsSelectors';
import { FIXED_BAR_MAX_FONT_SCALE, spacing } from '../../theme';
import { AppText, Card, Divider, ListItem, ProgressRing, StatTile } from '../ui';

const RING_SIZE = 96;

// Narrower than this, at the user's font scale, the totals move beneath the ring.
const MIN_SIDE_BY_SIDE_WIDTH = 360;

/** Shows 0% only before the first decision, and 100% only after the last. */
function formatShare(share) {
  const percentage = share * 100;
  return `${Number.isInteger(share) ? percentage : clamp(Math.round(percentage), 1, 99)}%`;
}

function ReviewedCounts() {
  const reviewedCount = useFocusedSelector(selectReviewedCount);
  const unreviewedCount = useFocusedSelector(selectUnreviewedCount);
  return (
    <View accessible style={styles.counts} testID="stats-reviewed">
      <AppText variant="bodyStrong" isTabular>{`${formatInteger(reviewedCount)} reviewed`}</AppText>
      <AppText
        color="textSecondary"
        isTabular
      >{`${formatInteger(unreviewedCount)} still to sort`}</AppText>
    </View>
  );
}

function Totals({ totals }) {
  return (
    <View style={styles.totals}>
      {Object.entries(DECIDED_LABELS).map(([type, label]) => (
        <StatTile
          key={type}
          variant="plain"
          value={totals.committedCounts[type]}
          label={label}
          style={styles.total}
          testID={`stats-total-${type}`}
        />
      ))}
      <StatTile
        variant="plain"
        value={formatGigabytes(totals.freedBytes)}
        label="GB freed"
        style={styles.total}
        testID="stats-total-gigabytes"
      />
    </View>
  );
}

export function SummaryCard() {
  const navigation = useNavigation();
  const { width, fontScale } = useWindowDimensions();
  const totals = useFocusedSelector(selectDecisionTotals);
  const openCount = useFocusedSelector(selectOpenCount);
  const share = useFocusedSelector(selectReviewedShare);
  const isSideBySide = width / fontScale >= MIN_SIDE_BY_SIDE_WIDTH;

  return (
    <Card style={styles.card}>
      <View style={styles.row}>
        <ProgressRing progress={share} size={RING_SIZE} label="Library reviewed">
          <AppText variant="section" isTabular maxFontSizeMultiplier={FIXED_BAR_MAX_FONT_SCALE}>
            {formatShare(share)}
          </AppText>
        </ProgressRing>
        {isSideBySide ? <Totals totals={totals} /> : <ReviewedCounts />}
      </View>
      <View style={styles.row}>
        {isSideBySide ? <ReviewedCounts /> : <Totals totals={totals} />}
      </View>
      {openCount > 0 && (
        <View style={styles.pending}>
          <Divider />
          <ListItem
            icon="clock"
            title={`${formatInteger(openCount)} pending`}
            subtitle={formatPendingCounts(totals.openCounts)}
            onPress={() => navigation.navigate('Review')}
            testID="stats-pending"
          />
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.xl },
  counts: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.md },
  totals: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', rowGap: spacing.sm },
  total: { minWidth: '50%' },
  pending: { marginBottom: -spacing.md },
});
