import { Screen } from '../components/ui';

export function StatsScreen() {
  return <Screen />;
}
