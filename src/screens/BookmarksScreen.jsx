import { Screen } from '../components/ui';

export function BookmarksScreen() {
  return <Screen />;
}
