export function startAchievementTracking() {
  return () => {};
}
