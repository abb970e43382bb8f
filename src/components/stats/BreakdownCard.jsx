import { maxBy } from 'lodash-es';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatDecisionCounts } from '../../domain/formatting/formatDecisionCounts';
import { radii, spacing, useTheme } from '../../theme';
import { AppText, Button, Skeleton } from '../ui';
import { COMMITTED_SERIES } from './chartSeries';
import { StatsCard } from './StatsCard';

const INITIAL_ROW_COUNT = 6;

// A library can have hundreds of genres, and these rows are not virtualized.
const ADDED_ROW_COUNT = 12;

function BreakdownRow({ label, counts, maxTotal }) {
  const { colors } = useTheme();
  const countsText = formatDecisionCounts(counts);
  return (
    <View accessible aria-label={`${label}: ${countsText}`} style={styles.row}>
      <View style={styles.texts}>
        <AppText variant="bodyStrong" style={styles.label}>
          {label}
        </AppText>
        <AppText variant="caption" color="textSecondary" isTabular>
          {countsText}
        </AppText>
      </View>
      <View style={[styles.track, { backgroundColor: colors.border }]}>
        <View
          style={[
            styles.bar,
            { width: `${(counts.total / maxTotal) * 100}%`, backgroundColor: colors.surface },
          ]}
        >
          {COMMITTED_SERIES.filter(({ name }) => counts[name] > 0).map(({ name, color }) => (
            <View
              key={name}
              style={[styles.segment, { flexGrow: counts[name], backgroundColor: colors[color] }]}
            />
          ))}
        </View>
      </View>
    </View>
  );
}

/** `groups` are `{ key, sortOut, keep, total }`, and undefined while they load. */
export function BreakdownCard({ title, groups, getLabel, emptyMessage, testID }) {
  const [rowCount, setRowCount] = useState(INITIAL_ROW_COUNT);
  const maxTotal = maxBy(groups, 'total')?.total;

  return (
    <StatsCard title={title} testID={testID}>
      {!groups && <Skeleton height={120} />}
      {groups?.length === 0 && <AppText color="textSecondary">{emptyMessage}</AppText>}
      {groups?.slice(0, rowCount).map(group => (
        <BreakdownRow key={group.key} label={getLabel(group)} counts={group} maxTotal={maxTotal} />
      ))}
      {groups?.length > rowCount && (
        <Button
          variant="text"
          label="Show more"
          aria-label={`Show more: ${title}`}
          onPress={() => setRowCount(rowCount + ADDED_ROW_COUNT)}
          style={styles.moreButton}
          testID={`${testID}-more`}
        />
      )}
    </StatsCard>
  );
}

const styles = StyleSheet.create({
  row: { gap: 6 },
  texts: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: spacing.sm },
  label: { flexGrow: 1, flexShrink: 1 },
  track: { height: 8, borderRadius: radii.full, overflow: 'hidden' },
  bar: {
    flexDirection: 'row',
    gap: 2,
    height: '100%',
    minWidth: 8,
    borderRadius: radii.full,
    overflow: 'hidden',
  },
  segment: { minWidth: 3 },
  moreButton: { marginBottom: -spacing.sm, marginTop: -spacing.xs },
});
