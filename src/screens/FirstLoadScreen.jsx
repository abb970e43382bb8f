import { Screen } from '../components/ui';

export function FirstLoadScreen() {
  return <Screen />;
}
