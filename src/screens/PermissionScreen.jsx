import { Screen } from '../components/ui';

export function PermissionScreen() {
  return <Screen />;
}
