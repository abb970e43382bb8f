import { keyBy, noop } from 'lodash-es';
import { planReminders, REMINDER_IDS } from '../../domain/reminders/planReminders';
import { selectSettings } from '../settings/settingsSlice';
import { updateSettings } from '../settings/settingsThunks';
import { selectActiveDates } from '../usage/usageSelectors';

/** Replaces the scheduled notifications. A call that fails is repeated by the next run. */
export function scheduleReminders() {
  return (dispatch, getState, { clock, notificationScheduler, tasks }) =>
    tasks.runCoalesced('scheduleReminders', () => {
      const reminders = planReminders({
        settings: selectSettings(getState()),
        activeDates: selectActiveDates(getState()),
        currentTime: clock.getCurrentTime(),
      });
      const reminderById = keyBy(reminders, 'id');
      const calls = REMINDER_IDS.map(id =>
        reminderById[id]
          ? notificationScheduler.scheduleNotification(reminderById[id])
          : notificationScheduler.cancelNotification(id),
      );
      return Promise.all(calls.map(call => call.catch(noop)));
    });
}

/**
 * Asks for permission and turns on `settingName`, which is `isDailyReminderEnabled` or
 * `isStreakReminderEnabled`. Resolves to whether permission was granted.
 */
export function enableReminder(settingName) {
  return async (dispatch, getState, { notificationScheduler }) => {
    const isGranted = await notificationScheduler.requestPermission().catch(() => false);
    if (isGranted) {
      dispatch(updateSettings({ [settingName]: true }));
    }
    return isGranted;
  };
}
