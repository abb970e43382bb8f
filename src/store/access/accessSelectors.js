/** Returns notDetermined, denied, blocked, noSubscription, syncDisabled, or null with full access. */
export function selectAccessProblem({ access }) {
  if (access.authorizationStatus !== 'granted') {
    return access.authorizationStatus ?? 'notDetermined';
  }
  if (!access.hasSubscription) {
    return 'noSubscription';
  }
  return access.isSyncEnabled ? null : 'syncDisabled';
}
