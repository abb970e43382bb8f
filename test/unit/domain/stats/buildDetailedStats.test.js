/** @jest-environment ./test/support/timeZoneEnvironment.js */
/* global setTimeZone */
import { NOT_IN_LIBRARY } from '../../../../src/domain/decisions/decision';
import { buildDetailedStats } from '../../../../src/domain/stats/buildDetailedStats';
import { getDayNumber } from '../../../../src/domain/stats/dayNumbers';
import { createCommittedDecision } from '../../../support/createCommittedDecision';
import { buildLedger } from '../../../support/ledger';

/** The default `today` is a Monday. */
async function buildStats(
  decisionFieldsList,
  { today = '2026-06-15', period = 'day', pageIndex = 0 } = {},
) {
  const decisions = decisionFieldsList.map((fields, index) =>
    createCommittedDecision(`s${index}`, fields),
  );
  return buildDetailedStats(buildLedger(decisions), {
    todayNumber: getDayNumber(today),
    period,
    pageIndex,
  });
}

const listTotals = stats => stats.activityPage.bars.map(bar => bar.total);
const createGenreFields = (...genres) => ({ songFields: { genres } });

describe('activity', () => {
  test('has seven empty days without decisions', async () => {
    expect(listTotals(await buildStats([]))).toEqual([0, 0, 0, 0, 0, 0, 0]);
  });

  test('splits days at local midnight', async () => {
    setTimeZone('Pacific/Auckland');

    const stats = await buildStats([{ time: '2026-06-14T23:59:59' }, { time: '2026-06-15T00:00' }]);

    expect(listTotals(stats)).toEqual([0, 0, 0, 0, 0, 1, 1]);
  });

  test('puts all of a 25-hour day in one bar', async () => {
    setTimeZone('Europe/London');

    const stats = await buildStats([{ time: '2026-10-25T00:10' }, { time: '2026-10-25T23:50' }], {
      today: '2026-10-26',
    });

    expect(listTotals(stats)).toEqual([0, 0, 0, 0, 0, 2, 0]);
  });

  test('starts weeks on Monday', async () => {
    const times = ['2026-06-08T09:00', '2026-06-14T09:00', '2026-06-15T09:00'];

    const stats = await buildStats(
      times.map(time => ({ time })),
      { period: 'week' },
    );

    expect(listTotals(stats)).toEqual([0, 0, 0, 0, 0, 0, 2, 1]);
  });

  test('counts an uncommitted decision as pending', async () => {
    const stats = await buildStats([
      { type: 'sortOut' },
      { type: 'sortOut', state: 'pending' },
      {},
    ]);

    expect(stats.activityPage.summary).toMatchObject({ sortOut: 1, keep: 1, pending: 1, total: 3 });
  });

  test.each([
    ['a committed bookmark', { type: 'bookmark' }],
    ['a pending bookmark', { type: 'bookmark', state: 'pending' }],
    ['a restored decision', { type: 'sortOut', isRestored: true }],
  ])('omits %s', async (description, fields) => {
    expect((await buildStats([fields])).activityPage.summary.total).toBe(0);
  });

  test('has an earlier page while an older decision exists', async () => {
    const stats = await buildStats([{ time: '2026-06-08T23:00' }]);

    expect(stats.activityPage.hasEarlierPage).toBe(true);
  });

  test('ends the second page the day before the first begins', async () => {
    const stats = await buildStats([{ time: '2026-06-08T23:00' }, {}], { pageIndex: 1 });

    expect(listTotals(stats)).toEqual([0, 0, 0, 0, 0, 0, 1]);
  });
});

describe('breakdowns', () => {
  test('merges spellings of a genre under the most frequent one', async () => {
    const { genres } = await buildStats(
      ['hip hop/rap', 'Hip-Hop/Rap', 'Hip-Hop/Rap'].map(name => createGenreFields(name)),
    );

    expect(genres).toMatchObject([{ name: 'Hip-Hop/Rap', total: 3 }]);
  });

  test('counts a song once under each of its genres', async () => {
    const { genres } = await buildStats([
      createGenreFields('Jazz', 'jazz', 'Soul'),
      createGenreFields('Soul'),
    ]);

    expect(genres).toMatchObject([
      { name: 'Soul', total: 2 },
      { name: 'Jazz', total: 1 },
    ]);
  });

  test('lists missing and blank genres last, as unknown', async () => {
    const { genres } = await buildStats([
      createGenreFields(),
      createGenreFields(' '),
      createGenreFields('Pop'),
    ]);

    expect(genres).toMatchObject([{ name: 'Pop' }, { name: null, total: 2 }]);
  });

  test('lists decades newest first and the unknown one last', async () => {
    const { decades } = await buildStats(
      [null, 1990, 1999, 2000].map(releaseYear => ({ songFields: { releaseYear } })),
    );

    expect(decades).toMatchObject([
      { key: 2000, total: 1 },
      { key: 1990, total: 2 },
      { key: null, total: 1 },
    ]);
  });

  test('includes a restored decision', async () => {
    const { genres } = await buildStats([{ type: 'sortOut', isRestored: true }]);

    expect(genres).toMatchObject([{ sortOut: 1, keep: 0 }]);
  });

  test('omits a pending decision', async () => {
    expect((await buildStats([{ state: 'pending' }])).genres).toEqual([]);
  });
});

test('leaves a catalog-only decision out of every chart', async () => {
  const stats = await buildStats([{ type: 'sortOut', error: NOT_IN_LIBRARY }]);

  expect(stats).toEqual(await buildStats([]));
});
