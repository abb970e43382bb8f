import { useNavigationContainerRef } from '@react-navigation/native';

export function useReminderNavigation() {
  return useNavigationContainerRef();
}
