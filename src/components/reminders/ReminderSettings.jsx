import { StyleSheet, View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { formatMinuteOfDay } from '../../domain/formatting/formatDays';
import { STREAK_REMINDER_MINUTE_OF_DAY } from '../../domain/reminders/planReminders';
import { useOpenSettings } from '../../hooks/useOpenSettings';
import { selectSettings } from '../../store/settings/settingsSlice';
import { updateSettings } from '../../store/settings/settingsThunks';
import { spacing } from '../../theme';
import { SwitchItem } from '../settings/SwitchItem';
import { Banner, ListGroup } from '../ui';
import { ReminderTimePicker } from './ReminderTimePicker';
import { useReminderPermission } from './useReminderPermission';

export function ReminderSettings() {
  const dispatch = useDispatch();
  const openSettings = useOpenSettings();
  const settings = useSelector(selectSettings);
  const { isBlocked, turnOnReminder } = useReminderPermission(
    settings.isDailyReminderEnabled || settings.isStreakReminderEnabled,
  );

  return (
    <View style={styles.section} testID="reminder-settings">
      <ListGroup
        title="Reminders"
        footer="Neither is sent on a day when you have already sorted a song."
      >
        <SwitchItem
          icon="bell"
          title="Daily reminder"
          settingName="isDailyReminderEnabled"
          onEnable={turnOnReminder}
          testID="daily-reminder-switch"
        />
        {settings.isDailyReminderEnabled && (
          <ReminderTimePicker
            minuteOfDay={settings.dailyReminderMinuteOfDay}
            onChange={dailyReminderMinuteOfDay =>
              dispatch(updateSettings({ dailyReminderMinuteOfDay }))
            }
          />
        )}
        <SwitchItem
          icon="flame"
          title="Streak notice"
          subtitle={`At ${formatMinuteOfDay(STREAK_REMINDER_MINUTE_OF_DAY)}, if it is about to end`}
          settingName="isStreakReminderEnabled"
          onEnable={turnOnReminder}
          testID="streak-reminder-switch"
        />
      </ListGroup>
      {isBlocked && (
        <Banner
          tone="warning"
          message="Notifications are turned off for Tunesift."
          actionLabel="Open Settings"
          onAction={openSettings}
          testID="notifications-blocked"
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.sm },
});
