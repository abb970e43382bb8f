import { getDayNumber } from '../../../../src/domain/stats/dayNumbers';
import { getCalendarMonth } from '../../../../src/domain/stats/getCalendarMonth';

function getMonth({ today, activeDates = [], pageIndex = 0 }) {
  const activeDays = new Set(activeDates.map(getDayNumber));
  return getCalendarMonth({ activeDays, todayNumber: getDayNumber(today), pageIndex });
}

test('pads the first week up to the first day', () => {
  const [firstWeek] = getMonth({ today: '2026-05-20' }).weeks;

  expect(firstWeek.map(cell => cell?.dayOfMonth ?? null)).toEqual([
    null,
    null,
    null,
    null,
    1,
    2,
    3,
  ]);
});

test('pages from 31 March to all of a leap February', () => {
  const { weeks } = getMonth({ today: '2028-03-31', pageIndex: 1 });

  expect(weeks.flat().filter(Boolean)).toHaveLength(29);
});

test('lists only the active days of the month', () => {
  const month = getMonth({
    today: '2026-05-20',
    activeDates: ['2026-04-30', '2026-05-01', '2026-05-19'],
  });

  expect(month.activeDaysOfMonth).toEqual([1, 19]);
});

test('has no earlier page in the month of the first action', () => {
  expect(getMonth({ today: '2026-05-20', activeDates: ['2026-05-01'] }).hasEarlierPage).toBe(false);
});
