export function startReminders() {
  return () => {};
}
