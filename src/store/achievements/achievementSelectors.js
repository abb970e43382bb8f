import { lruMemoize } from '@reduxjs/toolkit';
import { isEqual } from 'lodash-es';
import { listAchievements } from '../../domain/achievements/achievementTable';
import { selectDecisionTotals, selectFreedBytes } from '../decisions/decisionSelectors';
import { selectIsPro } from '../entitlement/entitlementSlice';
import { selectStreak } from '../usage/usageSelectors';
import { selectAchievementsRecord } from './achievementsSlice';

/** Only committed decisions count, so Undo cannot leave an unlock behind. */
export function selectAchievementMetrics(state) {
  const { keep, sortOut } = selectDecisionTotals(state).committedCounts;
  const { finishedMonthKeys, committedDuplicateCount } = selectAchievementsRecord(state);
  return {
    reviewedCount: keep + sortOut,
    freedBytes: selectFreedBytes(state),
    longestStreak: selectStreak(state).longest,
    finishedMonthCount: finishedMonthKeys.length,
    resolvedDuplicateCount: committedDuplicateCount,
  };
}

const listAchievementsMemoized = lruMemoize(listAchievements, isEqual);

/** Every achievement with its progress, or null without Pro. */
export const selectAchievements = state =>
  selectIsPro(state)
    ? listAchievementsMemoized(
        selectAchievementMetrics(state),
        selectAchievementsRecord(state).unlockedAtByKey,
      )
    : null;

export const selectHasAchievementNotice = state =>
  selectIsPro(state) && selectAchievementsRecord(state).unannouncedKeys.length > 0;
