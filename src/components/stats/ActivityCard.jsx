import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { formatDayRange } from '../../domain/formatting/formatDays';
import { formatDecisionCounts } from '../../domain/formatting/formatDecisionCounts';
import { selectTodayNumber } from '../../store/stats/statsSelectors';
import { spacing } from '../../theme';
import { Chip, Skeleton } from '../ui';
import { ActivityChart } from './ActivityChart';
import { ChartLegend } from './ChartLegend';
import { ACTIVITY_SERIES, COMMITTED_SERIES } from './chartSeries';
import { PageControls } from './PageControls';
import { StatsCard } from './StatsCard';

const PERIOD_LABELS = { day: 'Days', week: 'Weeks' };
const CONTENT_HEIGHT = 262;

const getBarKey = bar => `${bar.firstDay}-${bar.lastDay}`;

function ActivityPage({ page, range, onRangeChange }) {
  const todayNumber = useSelector(selectTodayNumber);
  const [selectedKey, setSelectedKey] = useState(null);
  const { bars, summary, hasEarlierPage } = page;
  const selectedBar = bars.find(bar => getBarKey(bar) === selectedKey);
  const readout = selectedBar ?? summary;

  return (
    <>
      <PageControls
        testIDPrefix="activity"
        title={formatDayRange(readout, todayNumber)}
        subtitle={formatDecisionCounts(readout)}
        unit={`${range.period}s`}
        pageIndex={range.pageIndex}
        hasEarlierPage={hasEarlierPage}
        onChange={pageIndex => onRangeChange({ ...range, pageIndex })}
      />
      <ActivityChart
        bars={bars}
        selectedBar={selectedBar}
        todayNumber={todayNumber}
        emptyMessage={
          hasEarlierPage ? 'Nothing sorted in this period' : 'Each day that you sort adds a bar'
        }
        onBarPress={bar => setSelectedKey(bar === selectedBar ? null : getBarKey(bar))}
      />
      <ChartLegend series={summary.pending > 0 ? ACTIVITY_SERIES : COMMITTED_SERIES} />
    </>
  );
}

/** `range` is `{ period, pageIndex }`. `page` is undefined while it first loads. */
export function ActivityCard({ page, range, onRangeChange }) {
  const periodChips = (
    <View style={styles.chips}>
      {Object.entries(PERIOD_LABELS).map(([period, label]) => (
        <Chip
          key={period}
          label={label}
          isSelected={period === range.period}
          onPress={() => onRangeChange({ period, pageIndex: 0 })}
          testID={`activity-period-${period}`}
        />
      ))}
    </View>
  );

  return (
    <StatsCard title="Activity" controls={periodChips} testID="stats-activity">
      {page ? (
        <ActivityPage page={page} range={range} onRangeChange={onRangeChange} />
      ) : (
        <Skeleton height={CONTENT_HEIGHT} />
      )}
    </StatsCard>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', gap: 6, marginVertical: -spacing.xs },
});
