import { BYTES_PER_GB } from '../songSize';
import { formatCount, formatGigabytes, formatInteger } from './formatNumbers';

const formatWholeGigabytes = byteCount => `${formatInteger(byteCount / BYTES_PER_GB)} GB`;

export const METRIC_TITLES = {
  reviewedCount: 'Songs reviewed',
  freedBytes: 'Space freed',
  longestStreak: 'Streaks',
  finishedMonthCount: 'Months finished',
  resolvedDuplicateCount: 'Duplicates resolved',
};

const GOAL_FORMATTERS = {
  reviewedCount: target => `Keep or sort out ${formatCount(target, 'song')}`,
  freedBytes: target => `Sort out ${formatWholeGigabytes(target)} of music`,
  longestStreak: target => `Sort on ${formatCount(target, 'day')} in a row`,
  finishedMonthCount: target => `Finish ${formatCount(target, 'month')}`,
  resolvedDuplicateCount: target => `Sort out ${formatCount(target, 'extra copy', 'extra copies')}`,
};

export function formatAchievementGoal({ metric, target }) {
  return GOAL_FORMATTERS[metric](target);
}

export function formatAchievementProgress({ metric, progress, target }) {
  return metric === 'freedBytes'
    ? `${formatGigabytes(progress)} of ${formatWholeGigabytes(target)}`
    : `${formatInteger(progress)} of ${formatInteger(target)}`;
}

export function formatUnlockedCount(achievements) {
  const unlockedCount = achievements.filter(({ unlockedAt }) => unlockedAt !== null).length;
  return `${unlockedCount} of ${achievements.length} unlocked`;
}
