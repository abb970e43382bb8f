import { monthsInYear } from 'date-fns/constants';
import { sortBy } from 'lodash-es';

const PERIOD_ORDER = ['year', 'month'];

/** Stores return products in no fixed order. */
export function sortOffers(offers) {
  return sortBy(offers, offer => PERIOD_ORDER.indexOf(offer.period));
}

/** Returns the percentage that `offer` saves over paying monthly, rounded down; 0 for no saving. */
export function getSavingPercent(offer, offers) {
  const monthlyOffer = offers.find(({ period }) => period === 'month');
  if (offer.period !== 'year' || !monthlyOffer?.price) {
    return 0;
  }
  const annualPrice = monthlyOffer.price * monthsInYear;
  return Math.max(0, Math.floor((100 * (annualPrice - offer.price)) / annualPrice));
}
