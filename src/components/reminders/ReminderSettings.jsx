import { StyleSheet, View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { formatMinuteOfDay } from '../../domain/formatting/formatDays';
import { STREAK_REMINDER_MINUTE_OF_DAY } from '../../domain/reminders/planReminders';
import { useServices } from '../../hooks/useServices';
import { selectSettings } from '../../store/settings/settingsSlice';
import { updateSettings } from '../../store/settings/settingsThunks';
import { spacing } from '../../theme';
import { Banner, ListGroup, ListItem, Switch } from '../ui';
import { ReminderTimePicker } from './ReminderTimePicker';
import { useReminderPermission } from './useReminderPermission';

export function ReminderSettings() {
  const dispatch = useDispatch();
  const { linking } = useServices();
  const settings = useSelector(selectSettings);
  const { isBlocked, turnOnReminder } = useReminderPermission(
    settings.isDailyReminderEnabled || settings.isStreakReminderEnabled,
  );

  function getSwitchProps(settingName) {
    const isEnabled = settings[settingName];
    return {
      role: 'switch',
      'aria-checked': isEnabled,
      trailing: <Switch value={isEnabled} />,
      onPress: () =>
        isEnabled
          ? dispatch(updateSettings({ [settingName]: false }))
          : turnOnReminder(settingName),
    };
  }

  return (
    <View style={styles.section} testID="reminder-settings">
      <ListGroup
        title="Reminders"
        footer="Neither is sent on a day when you have already sorted a song."
      >
        <ListItem
          icon="bell"
          title="Daily reminder"
          testID="daily-reminder-switch"
          {...getSwitchProps('isDailyReminderEnabled')}
        />
        {settings.isDailyReminderEnabled && (
          <ReminderTimePicker
            minuteOfDay={settings.dailyReminderMinuteOfDay}
            onChange={dailyReminderMinuteOfDay =>
              dispatch(updateSettings({ dailyReminderMinuteOfDay }))
            }
          />
        )}
        <ListItem
          icon="flame"
          title="Streak notice"
          subtitle={`At ${formatMinuteOfDay(STREAK_REMINDER_MINUTE_OF_DAY)}, if it is about to end`}
          testID="streak-reminder-switch"
          {...getSwitchProps('isStreakReminderEnabled')}
        />
      </ListGroup>
      {isBlocked && (
        <Banner
          tone="warning"
          message="Notifications are turned off for Tunesift."
          actionLabel="Open Settings"
          onAction={() => linking.openSettings()}
          testID="notifications-blocked"
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.sm },
});
