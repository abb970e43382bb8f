import { applyChangeToLedger } from '../../../../src/domain/decisions/decisionLedger';
import { listDecades, listGenres } from '../../../../src/domain/stats/breakdown';
import { createCommittedDecision } from '../../../support/createCommittedDecision';
import { buildLedger } from '../../../support/ledger';

const createLedger = () =>
  buildLedger([
    createCommittedDecision('a', { songFields: { genres: ['Jazz'], releaseYear: 1959 } }),
    createCommittedDecision('b', { songFields: { genres: ['Pop'], releaseYear: 2020 } }),
  ]);

const undoJazzDecision = ledger => applyChangeToLedger(ledger, { undoneSongIds: ['a'] });

test('drops a genre with its last decision', async () => {
  const { breakdown } = undoJazzDecision(createLedger());

  expect((await listGenres(breakdown)).map(genre => genre.name)).toEqual(['Pop']);
});

test('drops a decade with its last decision', () => {
  const { breakdown } = undoJazzDecision(createLedger());

  expect(listDecades(breakdown).map(decade => decade.key)).toEqual([2020]);
});

test('leaves the totals of the previous ledger unchanged', () => {
  const ledger = createLedger();

  undoJazzDecision(ledger);

  expect(listDecades(ledger.breakdown).map(decade => decade.key)).toEqual([2020, 1950]);
});
