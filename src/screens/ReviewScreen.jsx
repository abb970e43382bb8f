import { Screen } from '../components/ui';

export function ReviewScreen() {
  return <Screen />;
}
