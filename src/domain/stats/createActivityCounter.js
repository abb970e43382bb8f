import { range, sortedLastIndex } from 'lodash-es';
import { DAYS_PER_WEEK, getLocalTime, getWeekStart } from './dayNumbers';

const PERIODS = {
  day: { dayCount: 1, barCount: 7, getStart: dayNumber => dayNumber },
  week: { dayCount: DAYS_PER_WEEK, barCount: 8, getStart: getWeekStart },
};

function createBar(firstDay, dayCount) {
  return { firstDay, lastDay: firstDay + dayCount - 1, sortOut: 0, keep: 0, pending: 0, total: 0 };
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
  const page = {
    bars: boundaryDays.slice(0, barCount).map(dayNumber => createBar(dayNumber, dayCount)),
    summary: createBar(firstDay, barCount * dayCount),
    hasEarlierPage: false,
  };

  function addDecision({ createdAt, state, type }) {
    if (createdAt < boundaryTimes[0]) {
      page.hasEarlierPage = true;
    } else if (createdAt < boundaryTimes[barCount]) {
      const bar = page.bars[sortedLastIndex(boundaryTimes, createdAt) - 1];
      const seriesName = state === 'committed' ? type : 'pending';
      bar[seriesName] += 1;
      bar.total += 1;
      page.summary[seriesName] += 1;
      page.summary.total += 1;
    }
  }

  return { page, addDecision };
}
