import { useSelector } from 'react-redux';
import { selectCapabilities } from '../../store/app/appSelectors';
import { Button, EmptyState } from '../ui';

const MESSAGES_BY_PROVIDER = {
  appleMusic: 'Add songs to your library in Apple Music and they’ll appear here.',
  deviceFiles: 'Tunesift sorts the music files on this phone. Add some and they’ll appear here.',
};

export function EmptyLibrary({ isRefreshing, onRefresh }) {
  const { provider } = useSelector(selectCapabilities);
  return (
    <EmptyState
      illustration="emptyLibrary"
      title="No songs yet"
      message={MESSAGES_BY_PROVIDER[provider]}
      testID="empty-library"
    >
      <Button label="Check again" isLoading={isRefreshing} onPress={onRefresh} />
    </EmptyState>
  );
}
