import { differenceInCalendarDays, differenceInMonths, parseISO } from 'date-fns';
import { createUtcFormatter } from './createUtcFormatter';
import { formatCount } from './formatNumbers';

function createLocalDateFormatter(options) {
  const formatUtcTime = createUtcFormatter(options);
  return time => {
    const date = new Date(time);
    return formatUtcTime(Date.UTC(date.getFullYear(), date.getMonth(), date.getDate()));
  };
}

/** The returned function takes a month key, YYYY-MM, which no time zone affects. */
function createMonthFormatter(options) {
  const formatUtcTime = createUtcFormatter(options);
  return monthKey => {
    const [year, month] = monthKey.split('-').map(Number);
    return formatUtcTime(Date.UTC(year, month - 1));
  };
}

export const formatMonth = createMonthFormatter({ month: 'short' });
export const formatMonthAndYear = createMonthFormatter({ month: 'long', year: 'numeric' });
export const formatShortMonthAndYear = createLocalDateFormatter({
  month: 'short',
  year: 'numeric',
});
export const formatDate = createLocalDateFormatter({
  day: 'numeric',
  month: 'short',
  year: 'numeric',
});

/** Returns "Today", "3 days ago", "5 mo ago" or "2 yrs ago". `today` is YYYY-MM-DD. */
export function formatTimeAgo(time, today) {
  const todayDate = parseISO(today);
  const dayCount = differenceInCalendarDays(todayDate, time);
  const monthCount = differenceInMonths(todayDate, time);
  if (dayCount <= 1) {
    return dayCount === 1 ? 'Yesterday' : 'Today';
  }
  if (monthCount === 0) {
    return `${formatCount(dayCount, 'day')} ago`;
  }
  return monthCount < 12
    ? `${monthCount} mo ago`
    : `${formatCount(Math.floor(monthCount / 12), 'yr')} ago`;
}
