import { getSavingPercent, sortOffers } from '../../../src/domain/offers';

const MONTHLY_OFFER = { period: 'month', price: 2.99 };
const YEARLY_OFFER = { period: 'year', price: 14.99 };

test('sortOffers puts the yearly offer first', () => {
  expect(sortOffers([MONTHLY_OFFER, YEARLY_OFFER])).toEqual([YEARLY_OFFER, MONTHLY_OFFER]);
});

describe('getSavingPercent', () => {
  test.each([
    ['rounds the saving down', { period: 'year', price: 18 }, 49],
    ['is 0 when a year costs more than 12 months', { period: 'year', price: 40 }, 0],
    ['is 0 for the monthly offer', MONTHLY_OFFER, 0],
  ])('%s', (title, offer, expectedPercent) => {
    expect(getSavingPercent(offer, [offer, MONTHLY_OFFER])).toBe(expectedPercent);
  });

  test('is 0 without a monthly offer', () => {
    expect(getSavingPercent(YEARLY_OFFER, [YEARLY_OFFER])).toBe(0);
  });
});
