/** @jest-environment ./test/support/timeZoneEnvironment.js */
/* global setTimeZone */
import { format } from 'date-fns';
import { millisecondsInDay } from 'date-fns/constants';
import { createFakeClock } from '../../../dev/fakes/createFakeClock';
import { clearLocalData } from '../../../src/store/persistence/clearLocalData';
import { enableReminder } from '../../../src/store/reminders/reminderThunks';
import { selectSettings } from '../../../src/store/settings/settingsSlice';
import { updateSettings } from '../../../src/store/settings/settingsThunks';
import { createTestApp } from '../../support/createTestApp';

const DAILY = 'isDailyReminderEnabled';
const STREAK = 'isStreakReminderEnabled';

async function createAppWithReminders(settingNames, localTime = '2026-06-15T12:00') {
  const app = await createTestApp({
    clock: createFakeClock({ currentTime: Date.parse(localTime) }),
  });
  for (const settingName of settingNames) {
    await app.dispatch(enableReminder(settingName));
  }
  await app.waitUntilIdle();
  return app;
}

/** Resolves to the scheduled local times, earliest first. */
async function listFireTimes(app) {
  await app.waitUntilIdle();
  return app.notificationScheduler
    .getScheduledNotifications()
    .map(({ fireAt }) => format(fireAt, 'MM-dd HH:mm'))
    .sort();
}

describe('permission', () => {
  test('is not requested at launch', async () => {
    const app = await createTestApp();

    expect(await app.notificationScheduler.hasPermission()).toBe(false);
  });

  test('leaves the reminder off when it is refused', async () => {
    const app = await createTestApp();
    app.notificationScheduler.setPermissionResult(false);

    await app.dispatch(enableReminder(DAILY));

    expect(app.select(selectSettings)[DAILY]).toBe(false);
  });
});

describe('daily reminder', () => {
  test('schedules nothing by default', async () => {
    const app = await createTestApp({ sortOutSongIds: ['a'] });

    expect(await listFireTimes(app)).toEqual([]);
  });

  test('schedules one notification a day at the chosen time', async () => {
    const app = await createAppWithReminders([DAILY]);

    app.dispatch(updateSettings({ dailyReminderMinuteOfDay: 13 * 60 + 5 }));

    expect((await listFireTimes(app)).slice(0, 2)).toEqual(['06-15 13:05', '06-16 13:05']);
  });

  test('starts tomorrow when the time has passed today', async () => {
    const app = await createAppWithReminders([DAILY], '2026-06-15T19:00');

    expect((await listFireTimes(app))[0]).toBe('06-16 18:00');
  });

  test('cancels only today after an action', async () => {
    const app = await createAppWithReminders([DAILY]);

    app.decideSongs(['a'], 'keep');

    expect((await listFireTimes(app))[0]).toBe('06-16 18:00');
  });

  test('retains today after a bookmark', async () => {
    const app = await createAppWithReminders([DAILY]);

    app.decideSongs(['a'], 'bookmark');

    expect((await listFireTimes(app))[0]).toBe('06-15 18:00');
  });

  test('does not reschedule for the second action of a day', async () => {
    const app = await createAppWithReminders([DAILY]);
    app.decideSongs(['a'], 'keep');
    await app.waitUntilIdle();
    const scheduleNotification = jest.spyOn(app.notificationScheduler, 'scheduleNotification');

    app.decideSongs(['b'], 'keep');
    await app.waitUntilIdle();

    expect(scheduleNotification).not.toHaveBeenCalled();
  });

  test('extends the schedule by a day at midnight', async () => {
    const app = await createAppWithReminders([DAILY]);

    await app.advanceTime(millisecondsInDay);

    expect((await listFireTimes(app)).at(-1)).toBe('07-15 18:00');
  });

  test('holds the local time across a daylight saving change', async () => {
    setTimeZone('Europe/London');

    const app = await createAppWithReminders([DAILY], '2026-03-28T12:00');

    expect((await listFireTimes(app)).slice(0, 2)).toEqual(['03-28 18:00', '03-29 18:00']);
  });

  test('moves to the new time zone on return to the foreground', async () => {
    setTimeZone('Europe/London');
    const app = await createAppWithReminders([DAILY]);
    app.appLifecycle.setForeground(false);
    await app.waitUntilIdle();

    setTimeZone('America/New_York');
    app.appLifecycle.setForeground(true);

    expect((await listFireTimes(app))[0]).toBe('06-15 18:00');
  });

  test('cancels every notification when it is turned off', async () => {
    const app = await createAppWithReminders([DAILY]);

    app.dispatch(updateSettings({ [DAILY]: false }));

    expect(await listFireTimes(app)).toEqual([]);
  });

  test('cancels every notification when local data is cleared', async () => {
    const app = await createAppWithReminders([DAILY]);

    await app.dispatch(clearLocalData());

    expect(await listFireTimes(app)).toEqual([]);
  });

  test('repeats a failed call at the next lifecycle change', async () => {
    const app = await createTestApp();
    jest
      .spyOn(app.notificationScheduler, 'scheduleNotification')
      .mockRejectedValueOnce(new Error('failed'));
    await app.dispatch(enableReminder(DAILY));
    await app.waitUntilIdle();

    app.appLifecycle.setForeground(false);

    expect(await listFireTimes(app)).toHaveLength(30);
  });
});

describe('streak reminder', () => {
  test('schedules nothing without a streak', async () => {
    const app = await createAppWithReminders([STREAK]);

    expect(await listFireTimes(app)).toEqual([]);
  });

  test('is due on the evening after the last action', async () => {
    const app = await createAppWithReminders([STREAK]);

    app.decideSongs(['a'], 'keep');

    expect(await listFireTimes(app)).toEqual(['06-16 20:30']);
  });

  test('moves on a day and names the new length after the next action', async () => {
    const app = await createAppWithReminders([STREAK]);
    app.decideSongs(['a'], 'keep');
    await app.advanceTime(millisecondsInDay);

    app.decideSongs(['b'], 'keep');
    await app.waitUntilIdle();

    expect(app.notificationScheduler.getScheduledNotifications()).toMatchObject([
      { title: 'Your 2-day streak ends at midnight', fireAt: Date.parse('2026-06-17T20:30') },
    ]);
  });

  test('replaces a daily reminder that is due within the hour', async () => {
    const app = await createAppWithReminders([DAILY, STREAK]);
    app.dispatch(updateSettings({ dailyReminderMinuteOfDay: 20 * 60 }));

    app.decideSongs(['a'], 'keep');

    expect((await listFireTimes(app)).slice(0, 2)).toEqual(['06-16 20:30', '06-17 20:00']);
  });
});
