import { addDays, formatISO, startOfDay } from 'date-fns';

/** Returns the local calendar date of `time` as YYYY-MM-DD. */
export function getLocalDate(time) {
  return formatISO(time, { representation: 'date' });
}

export function getNextMidnight(time) {
  return startOfDay(addDays(time, 1)).getTime();
}
