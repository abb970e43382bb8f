import { Screen } from '../components/ui';

export function HomeScreen() {
  return <Screen />;
}
