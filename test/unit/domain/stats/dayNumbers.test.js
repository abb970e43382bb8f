/** @jest-environment ./test/support/timeZoneEnvironment.js */
/* global setTimeZone */
import { millisecondsInHour } from 'date-fns/constants';
import { range } from 'lodash-es';
import { getLocalDate } from '../../../../src/domain/localDate';
import { createDayNumberResolver, getDayNumber } from '../../../../src/domain/stats/dayNumbers';

const TIME_ZONES = [
  'Europe/London',
  'Pacific/Kiritimati',
  'Pacific/Pago_Pago',
  'Asia/Kathmandu',
  'America/Santiago',
];

test.each(TIME_ZONES)('resolves each hour of a year to its local date in %s', timeZone => {
  setTimeZone(timeZone);
  const times = range(Date.UTC(2026, 0), Date.UTC(2027, 0), millisecondsInHour);

  expect(times.map(createDayNumberResolver())).toEqual(
    times.map(time => getDayNumber(getLocalDate(time))),
  );
});
