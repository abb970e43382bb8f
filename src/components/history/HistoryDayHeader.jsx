import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { formatDay } from '../../domain/formatting/formatDays';
import { formatDecisionCounts } from '../../domain/formatting/formatDecisionCounts';
import { selectTodayNumber } from '../../store/stats/statsSelectors';
import { spacing } from '../../theme';
import { AppText, SectionHeader } from '../ui';

/** A null `dayNumber` heads the decisions that were restored from the playlist. */
export function HistoryDayHeader({ dayNumber, counts }) {
  const todayNumber = useSelector(selectTodayNumber);
  // Songs outside the library are listed but not counted.
  const hasCounts = Object.values(counts).some(count => count > 0);
  return (
    <View style={styles.header} testID="history-day">
      <SectionHeader
        variant="block"
        title={dayNumber === null ? 'Date unknown' : formatDay(dayNumber, todayNumber)}
      >
        {hasCounts && (
          <AppText variant="caption" color="textSecondary" isTabular>
            {formatDecisionCounts(counts)}
          </AppText>
        )}
      </SectionHeader>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: spacing.screen, paddingTop: spacing.xl, paddingBottom: 6 },
});
