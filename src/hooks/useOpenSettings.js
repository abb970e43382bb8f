import { useSnackbar } from '../components/ui';
import { useServices } from './useServices';

/** Returns a function that opens the app's page in the system settings. */
export function useOpenSettings() {
  const { linking } = useServices();
  const { showSnackbar } = useSnackbar();
  return () =>
    linking.openSettings().catch(() => showSnackbar({ message: 'Couldn’t open Settings.' }));
}
