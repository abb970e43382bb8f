/**
 * Returns a function that formats a time in UTC. An `Intl.DateTimeFormat` retains the time zone in
 * which it was created, so callers convert local dates to UTC rather than use a local one.
 */
export function createUtcFormatter(options) {
  const format = new Intl.DateTimeFormat(undefined, { ...options, timeZone: 'UTC' });
  return time => format.format(time);
}
