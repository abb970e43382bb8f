import { getDayNumber } from './stats/dayNumbers';

/** Derives the streak from `activeDates` (YYYY-MM-DD, oldest first). */
export function getStreak(activeDates, today) {
  let runLength = 0;
  let longest = 0;
  let lastDayNumber = -Infinity;
  for (const date of activeDates) {
    const dayNumber = getDayNumber(date);
    runLength = dayNumber === lastDayNumber + 1 ? runLength + 1 : 1;
    longest = Math.max(longest, runLength);
    lastDayNumber = dayNumber;
  }
  const hasMissedDay = getDayNumber(today) - lastDayNumber > 1;
  return {
    current: hasMissedDay ? 0 : runLength,
    longest,
    lastActiveDate: activeDates[activeDates.length - 1] ?? null,
  };
}
