import { Screen } from '../components/ui';

export function DuplicatesScreen() {
  return <Screen />;
}
