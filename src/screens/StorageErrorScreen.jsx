import { Screen } from '../components/ui';

export function StorageErrorScreen() {
  return <Screen />;
}
