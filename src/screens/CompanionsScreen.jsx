import { Screen } from '../components/ui';

export function CompanionsScreen() {
  return <Screen />;
}
