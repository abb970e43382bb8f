import { Screen } from '../components/ui';

export function PrivacyScreen() {
  return <Screen />;
}
