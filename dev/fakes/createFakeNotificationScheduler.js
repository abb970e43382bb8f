import { createEmitter } from '../../src/domain/createEmitter';

export function createFakeNotificationScheduler() {
  const presses = createEmitter();
  const notificationById = new Map();
  let permissionResult = true;
  let hasRequestedPermission = false;

  return {
    async requestPermission() {
      hasRequestedPermission = true;
      return permissionResult;
    },
    hasPermission: async () => hasRequestedPermission && permissionResult,
    async scheduleNotification({ id, title, body, fireAt }) {
      notificationById.set(id, { id, title, body, fireAt });
    },
    async cancelNotification(id) {
      notificationById.delete(id);
    },
    subscribeToPresses: presses.subscribe,

    /** The user's answer to the request; after a request, their choice in system settings. */
    setPermissionResult(isGranted) {
      permissionResult = isGranted;
    },
    getScheduledNotifications: () => Array.from(notificationById.values()),
    emitPress: () => presses.emit(),
    dropSubscriptions: presses.removeAllListeners,
  };
}
