import { Screen } from '../components/ui';

export function LaunchScreen() {
  return <Screen />;
}
