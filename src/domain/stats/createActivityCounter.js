import { range, sumBy } from 'lodash-es';
import { DAYS_PER_WEEK, getLocalTime, getWeekStart } from './dayNumbers';

const PERIODS = {
  day: { dayCount: 1, barCount: 7, getStart: dayNumber => dayNumber },
  week: { dayCount: DAYS_PER_WEEK, barCount: 8, getStart: getWeekStart },
};

function createBar(firstDay, dayCount, countsList) {
  const sortOut = sumBy(countsList, 'sortOut');
  const keep = sumBy(countsList, 'keep');
  const pending = sumBy(countsList, 'pending');
  return {
    firstDay,
    lastDay: firstDay + dayCount - 1,
    sortOut,
    keep,
    pending,
    total: sortOut + keep + pending,
  };
}

/**
 * Counts decisions into one page of bars, oldest first. `period` is `day` or `week`, and page 0 ends
 * with today. Times are compared with the bars' boundaries, so no decision needs a `Date`.
 */
export function createActivityCounter({ todayNumber, period, pageIndex }) {
  const { dayCount, barCount, getStart } = PERIODS[period];
  const firstDay = getStart(todayNumber) - ((pageIndex + 1) * barCount - 1) * dayCount;
  const boundaryDays = range(barCount + 1).map(index => firstDay + index * dayCount);
  const boundaryTimes = boundaryDays.map(dayNumber => getLocalTime(dayNumber));
  const barCounts = range(barCount).map(() => ({ sortOut: 0, keep: 0, pending: 0 }));
  let hasEarlierPage = false;

  return {
    /** `seriesName` is `sortOut`, `keep` or `pending`. */
    addDecision(createdAt, seriesName) {
      if (createdAt < boundaryTimes[0]) {
        hasEarlierPage = true;
      } else if (createdAt < boundaryTimes[barCount]) {
        let barIndex = barCount - 1;
        while (createdAt < boundaryTimes[barIndex]) {
          barIndex -= 1;
        }
        barCounts[barIndex][seriesName] += 1;
      }
    },
    getPage: () => ({
      bars: barCounts.map((counts, index) => createBar(boundaryDays[index], dayCount, [counts])),
      summary: createBar(firstDay, barCount * dayCount, barCounts),
      hasEarlierPage,
    }),
  };
}
