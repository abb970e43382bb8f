import { secondsInMonth } from 'date-fns/constants';
import { EPOCH_YEAR } from '../stats/dayNumbers';

export const UNKNOWN_MONTH_KEY = 'unknown';

const AVERAGE_MONTH_MS = secondsInMonth * 1000;

/**
 * Returns a function from a time to its local month, counted from January 1970. It compares with
 * cached month boundaries, because a `Date` for each of 100,000 songs is slow on Hermes.
 */
export function createMonthNumberResolver() {
  const startTimes = new Map();

  function getStartTime(monthNumber) {
    let startTime = startTimes.get(monthNumber);
    if (startTime === undefined) {
      startTime = new Date(EPOCH_YEAR, monthNumber, 1).getTime();
      startTimes.set(monthNumber, startTime);
    }
    return startTime;
  }

  return time => {
    const nearestBoundary = Math.round(time / AVERAGE_MONTH_MS);
    return time >= getStartTime(nearestBoundary) ? nearestBoundary : nearestBoundary - 1;
  };
}

/** Returns the `key` (YYYY-MM), `year` and `startTime` of a month number, or of an unknown month. */
export function describeMonth(monthNumber) {
  if (monthNumber === null) {
    return { key: UNKNOWN_MONTH_KEY, year: null, startTime: null };
  }
  const startDate = new Date(EPOCH_YEAR, monthNumber, 1);
  const year = startDate.getFullYear();
  const key = `${year}-${String(startDate.getMonth() + 1).padStart(2, '0')}`;
  return { key, year, startTime: startDate.getTime() };
}
