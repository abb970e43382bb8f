import { BYTES_PER_GB } from '../songSize';

/** Each metric's achievements as `[key, target, title]`, easiest first. Keys are stored. */
const ROWS_BY_METRIC = {
  reviewedCount: [
    ['reviewed10', 10, 'Needle drop'],
    ['reviewed100', 100, 'Side A'],
    ['reviewed1000', 1000, 'Crate digger'],
    ['reviewed10000', 10000, 'Archivist'],
  ],
  freedBytes: [
    ['freed1', BYTES_PER_GB, 'Room to grow'],
    ['freed5', 5 * BYTES_PER_GB, 'Travelling light'],
    ['freed25', 25 * BYTES_PER_GB, 'Open country'],
  ],
  longestStreak: [
    ['streak3', 3, 'Warm-up'],
    ['streak7', 7, 'On repeat'],
    ['streak30', 30, 'Heavy rotation'],
    ['streak100', 100, 'Headliner'],
  ],
  finishedMonthCount: [
    ['months1', 1, 'Turn the page'],
    ['months3', 3, 'Season finale'],
    ['months12', 12, 'Year in review'],
  ],
  resolvedDuplicateCount: [
    ['duplicates1', 1, 'One of a kind'],
    ['duplicates25', 25, 'Definitive edition'],
  ],
};

export const ACHIEVEMENTS = Object.entries(ROWS_BY_METRIC).flatMap(([metric, rows]) =>
  rows.map(([key, target, title]) => ({ key, metric, target, title })),
);

/** Adds `progress` and `unlockedAt` to each achievement. An unlock is never taken back. */
export function listAchievements(metrics, unlockedAtByKey) {
  return ACHIEVEMENTS.map(achievement => {
    const { key, metric, target } = achievement;
    const unlockedAt = unlockedAtByKey[key] ?? null;
    const progress = unlockedAt === null ? Math.min(metrics[metric], target) : target;
    return { ...achievement, progress, unlockedAt };
  });
}

export function listNewlyReachedKeys(metrics, unlockedAtByKey) {
  return listAchievements(metrics, unlockedAtByKey)
    .filter(({ progress, target, unlockedAt }) => unlockedAt === null && progress === target)
    .map(achievement => achievement.key);
}
