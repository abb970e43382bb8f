import { millisecondsInMinute } from 'date-fns/constants';
import { getUtcDate } from '../stats/dayNumbers';
import { createUtcFormatter } from './createUtcFormatter';

function createDayFormatter(options) {
  const formatUtcTime = createUtcFormatter(options);
  return dayNumber => formatUtcTime(getUtcDate(dayNumber));
}

export const formatWeekdayInitial = createDayFormatter({ weekday: 'narrow' });
export const formatDayOfMonth = createDayFormatter({ day: 'numeric' });
export const formatMonthName = createDayFormatter({ month: 'short' });
export const formatMonthTitle = createDayFormatter({ month: 'long', year: 'numeric' });

const DAY_OPTIONS = { day: 'numeric', month: 'short' };
const formatDayAndMonth = createDayFormatter(DAY_OPTIONS);
const formatDayWithYear = createDayFormatter({ ...DAY_OPTIONS, year: 'numeric' });
const formatDayWithWeekday = createDayFormatter({ ...DAY_OPTIONS, weekday: 'long' });

function isSameYear(leftDay, rightDay) {
  return getUtcDate(leftDay).getUTCFullYear() === getUtcDate(rightDay).getUTCFullYear();
}

/** Returns "Today", "Yesterday", "Monday 4 Jan" or, in another year, "4 Jan 2025". */
export function formatDay(dayNumber, todayNumber) {
  if (dayNumber === todayNumber) {
    return 'Today';
  }
  if (dayNumber === todayNumber - 1) {
    return 'Yesterday';
  }
  return isSameYear(dayNumber, todayNumber)
    ? formatDayWithWeekday(dayNumber)
    : formatDayWithYear(dayNumber);
}

export function formatDayRange({ firstDay, lastDay }, todayNumber) {
  if (firstDay === lastDay) {
    return formatDay(firstDay, todayNumber);
  }
  const formatLastDay = isSameYear(lastDay, todayNumber) ? formatDayAndMonth : formatDayWithYear;
  return `${formatDayAndMonth(firstDay)} – ${formatLastDay(lastDay)}`;
}

const formatUtcClockTime = createUtcFormatter({ hour: 'numeric', minute: '2-digit' });

export function formatMinuteOfDay(minuteOfDay) {
  return formatUtcClockTime(minuteOfDay * millisecondsInMinute);
}
