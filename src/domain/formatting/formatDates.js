import { differenceInCalendarDays, differenceInMonths, parseISO } from 'date-fns';
import { formatCount } from './formatNumbers';

const MONTH_FORMAT = new Intl.DateTimeFormat(undefined, { month: 'short' });
const MONTH_AND_YEAR_FORMAT = new Intl.DateTimeFormat(undefined, {
  month: 'long',
  year: 'numeric',
});
const SHORT_MONTH_AND_YEAR_FORMAT = new Intl.DateTimeFormat(undefined, {
  month: 'short',
  year: 'numeric',
});
const DATE_FORMAT = new Intl.DateTimeFormat(undefined, {
  day: 'numeric',
  month: 'short',
  year: 'numeric',
});

export const formatMonth = time => MONTH_FORMAT.format(time);
export const formatMonthAndYear = time => MONTH_AND_YEAR_FORMAT.format(time);
export const formatShortMonthAndYear = time => SHORT_MONTH_AND_YEAR_FORMAT.format(time);
export const formatDate = time => DATE_FORMAT.format(time);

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
