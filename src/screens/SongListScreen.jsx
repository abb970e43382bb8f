import { Screen } from '../components/ui';

export function SongListScreen() {
  return <Screen />;
}
