import { Screen } from '../components/ui';

export function PaywallScreen() {
  return <Screen />;
}
