import { noop } from 'lodash-es';
import { useEffect, useState } from 'react';
import { useDispatch } from 'react-redux';
import { useServices } from '../../hooks/useServices';
import { enableReminder } from '../../store/reminders/reminderThunks';

/**
 * Returns `{ isBlocked, turnOnReminder }`. `isBlocked` is true after a refusal, and while a reminder
 * is on but the user has since turned notifications off in the system's settings.
 */
export function useReminderPermission(isAnyReminderEnabled) {
  const dispatch = useDispatch();
  const { appLifecycle, notificationScheduler } = useServices();
  const [hasPermission, setHasPermission] = useState(true);
  const [hasAsked, setHasAsked] = useState(false);

  useEffect(() => {
    const checkPermission = () =>
      notificationScheduler.hasPermission().then(setHasPermission, noop);
    checkPermission();
    return appLifecycle.subscribeToChanges(checkPermission);
  }, [appLifecycle, notificationScheduler]);

  async function turnOnReminder(settingName) {
    setHasPermission(await dispatch(enableReminder(settingName)));
    setHasAsked(true);
  }

  return { isBlocked: !hasPermission && (hasAsked || isAnyReminderEnabled), turnOnReminder };
}
