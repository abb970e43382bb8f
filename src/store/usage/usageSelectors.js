import { createSelector } from '@reduxjs/toolkit';
import { getRemainingActionCount } from '../../domain/dailyLimit';
import { getActionsUsed, listActiveDates } from '../../domain/dailyUsage';
import { getStreak } from '../../domain/streak';
import { selectToday } from '../app/appSelectors';
import { selectIsPro } from '../entitlement/entitlementSlice';

export const selectActionsUsedToday = state => getActionsUsed(state.usage, selectToday(state));

/** Infinity with Pro. */
export const selectRemainingActionCount = state =>
  getRemainingActionCount({
    actionsUsed: selectActionsUsedToday(state),
    isPro: selectIsPro(state),
  });

export const selectActiveDates = createSelector(
  [state => state.usage.latestDate, state => state.usage.otherDates],
  (latestDate, otherDates) => listActiveDates({ latestDate, otherDates }),
);

export const selectStreak = createSelector([selectActiveDates, selectToday], getStreak);
