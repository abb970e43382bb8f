// The date in use is held apart, so that charging an action does not copy years of history.
export const EMPTY_USAGE = { latestDate: null, latestActionsUsed: 0, otherDates: {} };

export function getActionsUsed(usage, date) {
  return date === usage.latestDate ? usage.latestActionsUsed : (usage.otherDates[date] ?? 0);
}

export function setActionsUsed(usage, { date, actionsUsed }) {
  const keepsLatestDate = usage.latestDate === null || usage.latestDate === date;
  const otherDates = keepsLatestDate
    ? usage.otherDates
    : { ...usage.otherDates, [usage.latestDate]: usage.latestActionsUsed };
  return { latestDate: date, latestActionsUsed: actionsUsed, otherDates };
}

export function createUsage(actionsUsedByDate) {
  return { ...EMPTY_USAGE, otherDates: actionsUsedByDate };
}

export function getActionsUsedByDate({ latestDate, latestActionsUsed, otherDates }) {
  return latestDate === null ? otherDates : { ...otherDates, [latestDate]: latestActionsUsed };
}

/** Returns the dates that have at least one action, oldest first. */
export function listActiveDates({ latestDate, otherDates }) {
  const dates = Object.keys(otherDates);
  if (latestDate !== null && !(latestDate in otherDates)) {
    dates.push(latestDate);
  }
  return dates.sort();
}
