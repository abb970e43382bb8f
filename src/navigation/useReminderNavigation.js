import { useNavigationContainerRef } from '@react-navigation/native';
import { useEffect } from 'react';
import { useServices } from '../hooks/useServices';

/** Returns the navigator's ref, and opens Home when the user taps a reminder. */
export function useReminderNavigation() {
  const navigationRef = useNavigationContainerRef();
  const { notificationScheduler } = useServices();

  useEffect(
    () =>
      notificationScheduler.subscribeToPresses(() => {
        // A navigator that is still starting opens on Home anyway.
        if (navigationRef.isReady()) {
          navigationRef.navigate('Tabs', { screen: 'Home' }, { pop: true });
        }
      }),
    [navigationRef, notificationScheduler],
  );

  return navigationRef;
}
