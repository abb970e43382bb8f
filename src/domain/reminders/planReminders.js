import { millisecondsInHour } from 'date-fns/constants';
import { range } from 'lodash-es';
import { getLocalDate } from '../localDate';
import { getDayNumber, getLocalTime } from '../stats/dayNumbers';
import { getStreak } from '../streak';

export const STREAK_REMINDER_MINUTE_OF_DAY = 20 * 60 + 30;

// A repeating notification cannot skip a day, so each day gets its own. iOS holds at most 64.
const SCHEDULED_DAY_COUNT = 30;

const STREAK_REMINDER_ID = 'streak';
const DAILY_REMINDER_IDS = range(SCHEDULED_DAY_COUNT).map(index => `daily-${index}`);

export const REMINDER_IDS = [STREAK_REMINDER_ID, ...DAILY_REMINDER_IDS];

function planDailyReminders({ activeDates, today, minuteOfDay }) {
  const upcomingActiveDays = activeDates.filter(date => date >= today).map(getDayNumber);
  return range(getDayNumber(today), getDayNumber(today) + SCHEDULED_DAY_COUNT)
    .filter(dayNumber => !upcomingActiveDays.includes(dayNumber))
    .map(dayNumber => ({
      id: DAILY_REMINDER_IDS[dayNumber % SCHEDULED_DAY_COUNT],
      title: 'Time for a few songs?',
      body: 'A couple of minutes keeps your library in tune.',
      fireAt: getLocalTime(dayNumber, minuteOfDay),
    }));
}

/** The streak ends with the day after its last action, so that is the evening to mention it. */
function planStreakReminders({ activeDates, today }) {
  const { current, lastActiveDate } = getStreak(activeDates, today);
  if (current === 0) {
    return [];
  }
  return [
    {
      id: STREAK_REMINDER_ID,
      title: `Your ${current}-day streak ends at midnight`,
      body: 'Keep or sort out one song to carry it on.',
      fireAt: getLocalTime(getDayNumber(lastActiveDate) + 1, STREAK_REMINDER_MINUTE_OF_DAY),
    },
  ];
}

/** Returns the notifications that are due after `currentTime`, in the current time zone. */
export function planReminders({ settings, activeDates, currentTime }) {
  const today = getLocalDate(currentTime);
  const streakReminders = settings.isStreakReminderEnabled
    ? planStreakReminders({ activeDates, today })
    : [];
  const dailyReminders = settings.isDailyReminderEnabled
    ? planDailyReminders({ activeDates, today, minuteOfDay: settings.dailyReminderMinuteOfDay })
    : [];
  const isNearStreakReminder = ({ fireAt }) =>
    streakReminders.some(reminder => Math.abs(reminder.fireAt - fireAt) < millisecondsInHour);

  return [
    ...streakReminders,
    ...dailyReminders.filter(reminder => !isNearStreakReminder(reminder)),
  ].filter(reminder => reminder.fireAt > currentTime);
}
