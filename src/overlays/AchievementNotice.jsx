export function AchievementNotice() {
  return null;
}
