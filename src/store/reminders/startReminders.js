import { addListener } from '@reduxjs/toolkit';
import { selectToday } from '../app/appSelectors';
import { selectSettings } from '../settings/settingsSlice';
import { selectActiveDates } from '../usage/usageSelectors';
import { scheduleReminders } from './reminderThunks';

// The active dates change with the first action of a day, not with every swipe.
const PLAN_INPUT_SELECTORS = [
  selectActiveDates,
  selectToday,
  state => selectSettings(state).isDailyReminderEnabled,
  state => selectSettings(state).dailyReminderMinuteOfDay,
  state => selectSettings(state).isStreakReminderEnabled,
];

export function startReminders() {
  return (dispatch, getState, { appLifecycle }) => {
    const rescheduleReminders = () => dispatch(scheduleReminders());
    dispatch(
      addListener({
        predicate: (action, state, previousState) =>
          PLAN_INPUT_SELECTORS.some(select => select(state) !== select(previousState)),
        effect: rescheduleReminders,
      }),
    );
    // The time zone may have changed since the app was last opened or closed.
    appLifecycle.subscribeToChanges(rescheduleReminders);
    rescheduleReminders();
  };
}
