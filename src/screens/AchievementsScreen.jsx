import { Screen } from '../components/ui';

export function AchievementsScreen() {
  return <Screen />;
}
