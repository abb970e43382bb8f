import { renderHook, waitFor } from '@testing-library/react-native';
import { useArtworkUrl } from '../../../src/hooks/useArtworkUrl';
import { ServicesContext } from '../../../src/hooks/useServices';
import { createSong } from '../../support/createSong';

function renderArtworkUrl(song, getArtworkUrl) {
  const services = { musicLibrary: { getArtworkUrl } };
  const wrapper = ({ children }) => <ServicesContext value={services}>{children}</ServicesContext>;
  return renderHook(useArtworkUrl, { wrapper, initialProps: song });
}

test('loads the artwork again on the mount after a rejection', async () => {
  const song = createSong('s0', { artworkUrl: null });
  const { result: firstResult } = renderArtworkUrl(song, () =>
    Promise.reject(new Error('unreachable')),
  );
  await waitFor(() => expect(firstResult.current).toBeNull());

  const { result: secondResult } = renderArtworkUrl(song, async () => 'file:///s0.jpg');

  await waitFor(() => expect(secondResult.current).toBe('file:///s0.jpg'));
});

describe('while the artwork of another song object loads', () => {
  async function getUrlAfterChange(nextSongId) {
    const getArtworkUrl = jest
      .fn(() => new Promise(() => {}))
      .mockResolvedValueOnce('file:///s0.jpg');
    const { result, rerender } = renderArtworkUrl(createSong('s0'), getArtworkUrl);
    await waitFor(() => expect(result.current).toBe('file:///s0.jpg'));
    rerender(createSong(nextSongId));
    return result.current;
  }

  test('keeps the URL of the same song', async () => {
    expect(await getUrlAfterChange('s0')).toBe('file:///s0.jpg');
  });

  test('drops the URL of a different song', async () => {
    expect(await getUrlAfterChange('s1')).toBeUndefined();
  });
});
