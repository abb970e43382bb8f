import { Screen } from '../components/ui';

export function SwipeScreen() {
  return <Screen />;
}
