export function loadAchievementsRecord() {
  return () => {};
}
