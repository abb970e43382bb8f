import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { formatDayRange } from '../../domain/formatting/formatDays';
import { formatDecisionCounts } from '../../domain/formatting/formatDecisionCounts';
import { addUpCounts, getActivityPage } from '../../domain/stats/activityPages';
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

function ActivityPages({ countsByDay, period }) {
  const todayNumber = useSelector(selectTodayNumber);
  const [pageIndex, setPageIndex] = useState(0);
  const [selectedDay, setSelectedDay] = useState(null);
  const { bars, hasEarlierPage } = getActivityPage({ countsByDay, todayNumber, period, pageIndex });
  const selectedBar = bars.find(bar => bar.firstDay === selectedDay);
  const pageTotals = {
    firstDay: bars[0].firstDay,
    lastDay: bars[bars.length - 1].lastDay,
    ...addUpCounts(bars),
  };
  const readout = selectedBar ?? pageTotals;

  return (
    <>
      <PageControls
        name="activity"
        title={formatDayRange(readout, todayNumber)}
        subtitle={formatDecisionCounts(readout)}
        unit={`${period}s`}
        pageIndex={pageIndex}
        hasEarlierPage={hasEarlierPage}
        onChange={setPageIndex}
      />
      <ActivityChart
        bars={bars}
        selectedBar={selectedBar}
        todayNumber={todayNumber}
        onBarPress={bar => setSelectedDay(bar === selectedBar ? null : bar.firstDay)}
      />
      <ChartLegend series={pageTotals.pending > 0 ? ACTIVITY_SERIES : COMMITTED_SERIES} />
    </>
  );
}

/** `countsByDay` is undefined while it loads. */
export function ActivityCard({ countsByDay }) {
  const [period, setPeriod] = useState('day');
  const periodChips = (
    <View style={styles.chips}>
      {Object.entries(PERIOD_LABELS).map(([name, label]) => (
        <Chip
          key={name}
          label={label}
          isSelected={name === period}
          onPress={() => setPeriod(name)}
          testID={`activity-period-${name}`}
        />
      ))}
    </View>
  );

  return (
    <StatsCard title="Activity" controls={periodChips} testID="stats-activity">
      {countsByDay ? (
        <ActivityPages key={period} countsByDay={countsByDay} period={period} />
      ) : (
        <Skeleton height={CONTENT_HEIGHT} />
      )}
    </StatsCard>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', gap: 6, marginVertical: -spacing.xs },
});
