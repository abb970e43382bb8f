import { renderHook, waitFor } from '@testing-library/react-native';
import { useArtworkUrl } from '../../../src/hooks/useArtworkUrl';
import { ServicesContext } from '../../../src/hooks/useServices';
import { createSong } from '../../support/createSong';

function renderArtworkUrl(song, getArtworkUrl) {
  const services = { musicLibrary: { getArtworkUrl } };
  const wrapper = ({ children }) => <ServicesContext value={services}>{children}</ServicesContext>;
  return renderHook(() => useArtworkUrl(song), { wrapper }).result;
}

test('loads the artwork again on the mount after a rejection', async () => {
  const song = createSong('s0', { artworkUrl: null });
  const firstResult = renderArtworkUrl(song, () => Promise.reject(new Error('unreachable')));
  await waitFor(() => expect(firstResult.current).toBeNull());

  const secondResult = renderArtworkUrl(song, async () => 'file:///s0.jpg');

  await waitFor(() => expect(secondResult.current).toBe('file:///s0.jpg'));
});
