import { Screen } from '../components/ui';

export function HistoryScreen() {
  return <Screen />;
}
