import { Screen } from '../components/ui';

export function TermsScreen() {
  return <Screen />;
}
