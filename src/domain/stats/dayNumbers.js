import { millisecondsInDay } from 'date-fns/constants';

// A day number counts calendar days from 1 January 1970, so no time zone affects its arithmetic.

export const DAYS_PER_WEEK = 7;
export const EPOCH_YEAR = 1970;

const FIRST_MONDAY = 4;

/** `date` is YYYY-MM-DD, which parses as UTC. */
export function getDayNumber(date) {
  return Date.parse(date) / millisecondsInDay;
}

export function getUtcDate(dayNumber) {
  return new Date(dayNumber * millisecondsInDay);
}

/** Returns the time at which the local clock shows `minuteOfDay` on that day. */
export function getLocalTime(dayNumber, minuteOfDay = 0) {
  return new Date(EPOCH_YEAR, 0, dayNumber + 1, 0, minuteOfDay).getTime();
}

/** Returns the day number of the Monday on or before `dayNumber`. */
export function getWeekStart(dayNumber) {
  return Math.floor((dayNumber - FIRST_MONDAY) / DAYS_PER_WEEK) * DAYS_PER_WEEK + FIRST_MONDAY;
}

/**
 * Returns a function from a time to its local day number. It compares with cached midnights,
 * because a `Date` for each of 50,000 decisions is slow on Hermes.
 */
export function createDayNumberResolver() {
  const midnights = new Map();

  function getMidnight(dayNumber) {
    let midnight = midnights.get(dayNumber);
    if (midnight === undefined) {
      midnight = getLocalTime(dayNumber);
      midnights.set(dayNumber, midnight);
    }
    return midnight;
  }

  return time => {
    const utcDayNumber = Math.floor(time / millisecondsInDay);
    if (time < getMidnight(utcDayNumber)) {
      return utcDayNumber - 1;
    }
    return time < getMidnight(utcDayNumber + 1) ? utcDayNumber : utcDayNumber + 1;
  };
}
