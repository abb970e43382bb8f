import { Screen } from '../components/ui';

export function LicencesScreen() {
  return <Screen />;
}
