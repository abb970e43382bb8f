import { range, sumBy } from 'lodash-es';
import { DAYS_PER_WEEK, getWeekStart } from './dayNumbers';

const PERIODS = {
  day: { dayCount: 1, barCount: 7, getStart: dayNumber => dayNumber },
  week: { dayCount: DAYS_PER_WEEK, barCount: 8, getStart: getWeekStart },
};

export function addUpCounts(countsList) {
  const sortOut = sumBy(countsList, 'sortOut');
  const keep = sumBy(countsList, 'keep');
  const pending = sumBy(countsList, 'pending');
  return { sortOut, keep, pending, total: sortOut + keep + pending };
}

function createBar(countsByDay, firstDay, dayCount) {
  const dailyCounts = range(firstDay, firstDay + dayCount).flatMap(
    day => countsByDay.get(day) ?? [],
  );
  return { firstDay, lastDay: firstDay + dayCount - 1, ...addUpCounts(dailyCounts) };
}

/**
 * Returns the bars of one page, oldest first, for a `period` of `day` or `week`. Page 0 ends with
 * today, or with the latest decision when the user has since travelled back across midnight.
 */
export function getActivityPage({ countsByDay, todayNumber, period, pageIndex }) {
  const { dayCount, barCount, getStart } = PERIODS[period];
  const activeDays = Array.from(countsByDay.keys());
  const latestDay = countsByDay.has(todayNumber + 1) ? todayNumber + 1 : todayNumber;
  const firstDay = getStart(latestDay) - ((pageIndex + 1) * barCount - 1) * dayCount;
  return {
    bars: range(barCount).map(index =>
      createBar(countsByDay, firstDay + index * dayCount, dayCount),
    ),
    hasEarlierPage: activeDays.some(day => day < firstDay),
  };
}
