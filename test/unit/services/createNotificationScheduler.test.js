import notifee, { AlarmType, AuthorizationStatus, EventType } from '@notifee/react-native';
import { createNotificationScheduler } from '../../../src/services/createNotificationScheduler';

jest.mock('@notifee/react-native', () => ({
  __esModule: true,
  ...jest.requireActual('@notifee/react-native/dist/types/Notification'),
  ...jest.requireActual('@notifee/react-native/dist/types/Trigger'),
  default: require('@notifee/react-native/jest-mock').default,
}));

const REMINDER = { id: 'daily', title: 'Time to sort', body: '25 left today', fireAt: 2e12 };
const scheduler = createNotificationScheduler();

test.each([
  ['AUTHORIZED', true],
  ['PROVISIONAL', true],
  ['DENIED', false],
  ['NOT_DETERMINED', false],
])('reports the status %s as %s', async (statusName, isGranted) => {
  const settings = { authorizationStatus: AuthorizationStatus[statusName] };
  notifee.requestPermission.mockResolvedValueOnce(settings);
  notifee.getNotificationSettings.mockResolvedValueOnce(settings);

  expect(await scheduler.requestPermission()).toBe(isGranted);
  expect(await scheduler.hasPermission()).toBe(isGranted);
});

test('schedules with an inexact alarm', async () => {
  await scheduler.scheduleNotification(REMINDER);

  expect(notifee.createTriggerNotification.mock.lastCall[1]).toMatchObject({
    timestamp: REMINDER.fireAt,
    alarmManager: { type: AlarmType.SET_AND_ALLOW_WHILE_IDLE },
  });
});

test('schedules on the channel that it creates, with a press that opens the app', async () => {
  await scheduler.scheduleNotification(REMINDER);

  expect(notifee.createTriggerNotification.mock.lastCall[0]).toMatchObject({
    id: 'daily',
    android: {
      channelId: notifee.createChannel.mock.lastCall[0].id,
      pressAction: { id: 'default' },
    },
  });
});

test('cancels by id', async () => {
  await scheduler.cancelNotification('daily');

  expect(notifee.cancelNotification).toHaveBeenCalledWith('daily');
});

test.each(['onForegroundEvent', 'onBackgroundEvent'])('reports only presses from %s', name => {
  const [handleEvent] = notifee[name].mock.lastCall;
  const listener = jest.fn();
  scheduler.subscribeToPresses(listener);

  handleEvent({ type: EventType.DELIVERED });
  handleEvent({ type: EventType.PRESS });

  expect(listener).toHaveBeenCalledTimes(1);
});
