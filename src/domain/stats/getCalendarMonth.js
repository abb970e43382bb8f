import { millisecondsInDay } from 'date-fns/constants';
import { chunk, range } from 'lodash-es';
import { DAYS_PER_WEEK, getUtcDate, getWeekStart } from './dayNumbers';

function getMonthStart(dayNumber, monthOffset) {
  const date = getUtcDate(dayNumber);
  return Date.UTC(date.getUTCFullYear(), date.getUTCMonth() + monthOffset) / millisecondsInDay;
}

/**
 * Lays out the month `pageIndex` months before today's as weeks from Monday to Sunday. A cell
 * outside the month is null. `activeDays` is a Set of day numbers.
 */
export function getCalendarMonth({ activeDays, todayNumber, pageIndex }) {
  const firstDay = getMonthStart(todayNumber, -pageIndex);
  const lastDay = getMonthStart(firstDay, 1) - 1;
  const cells = range(getWeekStart(firstDay), getWeekStart(lastDay) + DAYS_PER_WEEK).map(
    dayNumber =>
      dayNumber < firstDay || dayNumber > lastDay
        ? null
        : { dayNumber, dayOfMonth: dayNumber - firstDay + 1, isActive: activeDays.has(dayNumber) },
  );
  return {
    firstDay,
    weeks: chunk(cells, DAYS_PER_WEEK),
    activeDaysOfMonth: cells.filter(cell => cell?.isActive).map(cell => cell.dayOfMonth),
    hasEarlierPage: Array.from(activeDays).some(day => day < firstDay),
  };
}
