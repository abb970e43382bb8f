import notifee, {
  AlarmType,
  AuthorizationStatus,
  EventType,
  TriggerType,
} from '@notifee/react-native';
import { createEmitter } from '../domain/createEmitter';
import { createPlatformCaller } from './serviceErrors';

const ANDROID_CHANNEL = { id: 'reminders', name: 'Reminders' };

const ANDROID_OPTIONS = {
  channelId: ANDROID_CHANNEL.id,
  smallIcon: 'ic_notification',
  // Without `pressAction`, a tap does not open the app.
  pressAction: { id: 'default' },
};

const callPlatform = createPlatformCaller();

function isPermissionGranted({ authorizationStatus }) {
  return [AuthorizationStatus.AUTHORIZED, AuthorizationStatus.PROVISIONAL].includes(
    authorizationStatus,
  );
}

export function createNotificationScheduler() {
  const presses = createEmitter();

  async function handleEvent({ type }) {
    if (type === EventType.PRESS) {
      presses.emit();
    }
  }

  notifee.onForegroundEvent(handleEvent);
  notifee.onBackgroundEvent(handleEvent);

  return {
    requestPermission: () =>
      callPlatform('requestPermission', {}, async () =>
        isPermissionGranted(await notifee.requestPermission()),
      ),

    hasPermission: () =>
      callPlatform('hasPermission', {}, async () =>
        isPermissionGranted(await notifee.getNotificationSettings()),
      ),

    scheduleNotification: ({ id, title, body, fireAt }) =>
      callPlatform('scheduleNotification', { id, fireAt }, async () => {
        await notifee.createChannel(ANDROID_CHANNEL);
        await notifee.createTriggerNotification(
          { id, title, body, android: ANDROID_OPTIONS },
          {
            type: TriggerType.TIMESTAMP,
            timestamp: fireAt,
            // An inexact alarm needs no permission and, unlike the default, also fires in Doze.
            alarmManager: { type: AlarmType.SET_AND_ALLOW_WHILE_IDLE },
          },
        );
      }),

    cancelNotification: id =>
      callPlatform('cancelNotification', { id }, () => notifee.cancelNotification(id)),

    subscribeToPresses: presses.subscribe,
  };
}
