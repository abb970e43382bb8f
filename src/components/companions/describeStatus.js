// Each function returns a CompanionSection's `status`. `companionStatus` is null until it has loaded.

const READY = { tone: 'ready', label: 'Ready' };
const PRO_REQUIRED = { tone: 'locked', label: 'Needs Pro' };

const createSetupStatus = label => ({ tone: 'setup', label });

export function describeVoiceStatus(companionStatus, needsNotificationAccess) {
  if (!needsNotificationAccess || companionStatus?.hasNotificationAccess) {
    return READY;
  }
  return companionStatus && createSetupStatus('Needs access');
}

export function describeWatchStatus(companionStatus, isPro) {
  if (!isPro) {
    return PRO_REQUIRED;
  }
  if (!companionStatus) {
    return null;
  }
  if (!companionStatus.isWatchPaired) {
    return createSetupStatus('No watch paired');
  }
  return companionStatus.isWatchAppInstalled ? READY : createSetupStatus('App not installed');
}

export function describeMacStatus(companionStatus, isPro) {
  if (!isPro) {
    return PRO_REQUIRED;
  }
  if (!companionStatus) {
    return null;
  }
  const { pairedDevices } = companionStatus;
  if (pairedDevices.length === 0) {
    return createSetupStatus('Not paired');
  }
  const isConnected = pairedDevices.some(device => device.isConnected);
  return { tone: 'ready', label: isConnected ? 'Connected' : 'Paired' };
}
