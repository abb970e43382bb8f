import { createSelector } from '@reduxjs/toolkit';
import { sum } from 'lodash-es';
import { getDayNumber } from '../../domain/stats/dayNumbers';
import { selectToday } from '../app/appSelectors';
import {
  selectDecisionTotals,
  selectLedger,
  selectOpenCount,
} from '../decisions/decisionSelectors';
import { selectIsPro } from '../entitlement/entitlementSlice';
import { selectUnreviewedCount } from '../library/librarySelectors';
import { selectActiveDates } from '../usage/usageSelectors';

export const selectTodayNumber = state => getDayNumber(selectToday(state));

const selectCommittedLibrarySongCount = state =>
  sum(Object.values(selectDecisionTotals(state).committedCounts));

/** Counts the decisions that History lists, so it includes those on catalog-only songs. */
export const selectCommittedCount = state =>
  selectCommittedLibrarySongCount(state) + selectDecisionTotals(state).catalogOnlyCount;

/** Counts from the decisions rather than the library, so deleting a sorted-out song changes nothing. */
export const selectReviewedCount = state =>
  selectCommittedLibrarySongCount(state) + selectOpenCount(state);

/** Returns the reviewed fraction, 0 to 1. */
export function selectReviewedShare(state) {
  const reviewedCount = selectReviewedCount(state);
  return reviewedCount === 0 ? 0 : reviewedCount / (reviewedCount + selectUnreviewedCount(state));
}

/** The input of `buildDetailedStats`, or null without Pro. */
export const selectDetailedStatsLedger = state => (selectIsPro(state) ? selectLedger(state) : null);

/** The streak calendar's Set of day numbers, or null without Pro. */
export const selectCalendarDays = createSelector(
  [selectIsPro, selectActiveDates],
  (isPro, activeDates) => (isPro ? new Set(activeDates.map(getDayNumber)) : null),
);
