import { enableReminder } from '../../src/store/reminders/reminderThunks';
import { createTabRoute } from './support/routes';

const SETTINGS_ROUTES = [createTabRoute('Settings')];

export const remindersScenarios = [
  { name: 'reminders', routes: SETTINGS_ROUTES, steps: [{ scrollTo: 'reminder-settings' }] },
  {
    name: 'reminders-time',
    routes: SETTINGS_ROUTES,
    afterStart: ({ store }) => store.dispatch(enableReminder('isDailyReminderEnabled')),
    steps: [{ press: 'reminder-time' }, { scrollTo: 'reminder-settings' }],
  },
  {
    name: 'reminders-refused',
    routes: SETTINGS_ROUTES,
    beforeStart: ({ notificationScheduler }) => notificationScheduler.setPermissionResult(false),
    steps: [{ press: 'daily-reminder-switch' }, { scrollTo: 'notifications-blocked' }],
  },
];
