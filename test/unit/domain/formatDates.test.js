/** @jest-environment ./test/support/timeZoneEnvironment.js */
/* global setTimeZone */
import { formatDate } from '../../../src/domain/formatting/formatDates';
import { getMonthTitle } from '../../../src/domain/formatting/getSourceTitle';
import { describeMonth } from '../../../src/domain/library/months';

test.each([
  ['Pacific/Auckland', 'Jun 16, 2026'],
  ['America/Los_Angeles', 'Jun 15, 2026'],
])('formatDate uses the date in %s after a change of time zone', (timeZone, expected) => {
  setTimeZone(timeZone);

  expect(formatDate(Date.parse('2026-06-15T20:00:00Z'))).toBe(expected);
});

test('getMonthTitle is unchanged by a change of time zone', () => {
  setTimeZone('Pacific/Auckland');
  const month = describeMonth(5);

  setTimeZone('America/Los_Angeles');

  expect(getMonthTitle(month)).toBe('June 1970');
});
