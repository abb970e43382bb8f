import { act, waitFor } from '@testing-library/react-native';
import { updateSettings } from '../../src/store/settings/settingsThunks';
import { selectCards } from '../../src/store/swipeSession/swipeSessionSelectors';
import { createSongs } from '../support/createSong';
import { MARCH_SOURCE } from '../support/createTestApp';
import { renderApp } from '../support/renderApp';

test('plays the next card’s preview after an earbud decision in the background', async () => {
  const { store, services } = await renderApp({
    library: () => ({ songs: createSongs(3), playlists: [] }),
    afterStart: context => context.store.dispatch(updateSettings({ isEarbudSortingEnabled: true })),
    routes: [{ name: 'Tabs' }, { name: 'Swipe', params: { source: MARCH_SOURCE } }],
  });
  const { appLifecycle, previewPlayer } = services;
  await waitFor(() => expect(previewPlayer.getCurrentPreview()?.status).toBe('playing'));
  const songId = selectCards(store.getState())[1].song.id;

  await act(async () => {
    appLifecycle.setForeground(false);
    previewPlayer.emitRemoteControl('previous');
  });

  await waitFor(() =>
    expect(previewPlayer.getCurrentPreview()).toMatchObject({ songId, status: 'playing' }),
  );
});
