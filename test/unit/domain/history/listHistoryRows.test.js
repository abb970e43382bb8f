import { NOT_IN_LIBRARY } from '../../../../src/domain/decisions/decision';
import { buildHistory } from '../../../../src/domain/history/buildHistory';
import { listHistoryRows } from '../../../../src/domain/history/listHistoryRows';
import { getDayNumber } from '../../../../src/domain/stats/dayNumbers';
import { createCommittedDecision } from '../../../support/createCommittedDecision';
import { buildLedger } from '../../../support/ledger';

const SUNDAY = getDayNumber('2026-06-14');
const MONDAY = getDayNumber('2026-06-15');

const DECISIONS = [
  createCommittedDecision('morning', { time: '2026-06-15T08:00', type: 'sortOut' }),
  createCommittedDecision('restored', {
    time: '2026-06-15T10:00',
    type: 'sortOut',
    isRestored: true,
  }),
  createCommittedDecision('sunday', {
    time: '2026-06-14T23:59',
    songFields: { title: 'Café Noir', artist: 'Éloise' },
  }),
  createCommittedDecision('evening', { time: '2026-06-15T20:00' }),
  createCommittedDecision('pending', { state: 'pending' }),
];

async function listRows(filter) {
  const history = await buildHistory(buildLedger(DECISIONS).committed);
  return listHistoryRows(history, { query: '', type: null, ...filter });
}

const getOutline = rows => rows.map(row => row.decision?.songId ?? row.dayNumber);

test('lists committed decisions by day, newest first, and restored ones last without a day', async () => {
  expect(getOutline(await listRows())).toEqual([
    MONDAY,
    'evening',
    'morning',
    SUNDAY,
    'sunday',
    null,
    'restored',
  ]);
});

test('counts the decisions of a day in its row', async () => {
  const [dayRow] = await listRows();

  expect(dayRow.counts).toEqual({ sortOut: 1, keep: 1, bookmark: 0 });
});

test('matches words across title and artist without case or accents', async () => {
  expect(getOutline(await listRows({ query: 'eloise CAFE' }))).toEqual([SUNDAY, 'sunday']);
});

test('omits the days that have no decision of the type', async () => {
  expect(getOutline(await listRows({ type: 'sortOut' }))).toEqual([
    MONDAY,
    'morning',
    null,
    'restored',
  ]);
});

test('lists a catalog-only decision without counting it in its day', async () => {
  const decision = createCommittedDecision('x', { type: 'sortOut', error: NOT_IN_LIBRARY });
  const history = await buildHistory(buildLedger([decision]).committed);

  const rows = await listHistoryRows(history, { query: '', type: null });

  expect(rows).toMatchObject([{ counts: { sortOut: 0 } }, { decision }]);
});
