import { Screen } from '../components/ui';

export function CommitResultScreen() {
  return <Screen />;
}
