import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { ALL_SONGS_SOURCE } from '../../../src/domain/library/songSources';
import { refreshLibrary } from '../../../src/store/library/refreshLibrary';
import { updateSettings } from '../../../src/store/settings/settingsThunks';
import { createSong } from '../../support/createSong';
import { MARCH_SOURCE } from '../../support/createTestApp';
import { pressElement, renderApp, swipeCard } from '../../support/renderApp';

const FEBRUARY_SONG = createSong('c', { dateAddedAt: new Date(2026, 1, 10).getTime() });

async function renderSwipe(fields) {
  const context = await renderApp({
    library: () => ({ songs: [createSong('a'), createSong('b'), FEBRUARY_SONG], playlists: [] }),
    routes: [{ name: 'Tabs' }, { name: 'Swipe', params: { source: MARCH_SOURCE } }],
    ...fields,
  });
  await screen.findByTestId('swipe-card');
  return context;
}

const expectCard = title =>
  waitFor(() => expect(screen.getByTestId('card-heading')).toHaveTextContent(new RegExp(title)));

const expectPreviewSongId = ({ previewPlayer }, songId) =>
  waitFor(() => expect(previewPlayer.getCurrentPreview()?.songId).toBe(songId));

test('plays the preview of the next card after a swipe', async () => {
  const { services } = await renderSwipe();

  await swipeCard('right');

  await expectPreviewSongId(services, 'b');
});

test('plays nothing when autoPreview is false', async () => {
  const { services } = await renderSwipe({
    afterStart: ({ store }) => store.dispatch(updateSettings({ autoPreview: false })),
  });

  await screen.findByLabelText('Play preview');

  expect(services.previewPlayer.getCurrentPreview()).toBeNull();
});

test('stops the preview on leaving', async () => {
  const { services } = await renderSwipe();
  await expectPreviewSongId(services, 'a');

  await pressElement('back-button');

  await expectPreviewSongId(services, undefined);
});

test('does not restart the preview on Bookmark', async () => {
  const { services } = await renderSwipe();
  await expectPreviewSongId(services, 'a');
  const pausePreview = jest.spyOn(services.previewPlayer, 'pausePreview');

  await pressElement('bookmark-button');

  expect(pausePreview).not.toHaveBeenCalled();
});

test('labels Skip as Next on a bookmarked card', async () => {
  await renderSwipe();

  await pressElement('bookmark-button');

  expect(screen.getByTestId('skip-button')).toHaveTextContent('Next');
});

test('returns the card on Undo', async () => {
  await renderSwipe();
  await pressElement('sort-out-button');
  await expectCard('Title b');

  await pressElement('undo-button');

  await expectCard('Title a');
});

test('announces an accessibility action’s decision and the next song', async () => {
  await renderSwipe();

  fireEvent(screen.getByTestId('card-heading'), 'accessibilityAction', {
    nativeEvent: { actionName: 'keep' },
  });

  await expectCard('Title b');
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
    'Kept. Title b by The Lanterns.',
  );
});

test('explains a failed Love', async () => {
  const { services } = await renderSwipe();
  services.musicLibrary.setReachable(false);

  await pressElement('love-button');

  expect(await screen.findByTestId('snackbar')).toHaveTextContent(/Couldn’t love this song/);
});

test('offers the next month after the last card of a month', async () => {
  await renderSwipe();
  await pressElement('keep-button');
  await pressElement('keep-button');

  await pressElement('next-month-button');

  await expectCard('Title c');
});

test('stays on its card when every song id changes', async () => {
  const { store, services } = await renderSwipe();
  await swipeCard('right');
  services.musicLibrary.replaceSongIds(songId => `new-${songId}`);

  await act(() => store.dispatch(refreshLibrary()));

  await expectCard('Title b');
});

describe('card', () => {
  function renderCard(fields) {
    return renderSwipe({
      currentTime: new Date(2026, 5, 15).getTime(),
      library: () => ({ songs: [createSong('a', fields)], playlists: [] }),
      routes: [{ name: 'Tabs' }, { name: 'Swipe', params: { source: ALL_SONGS_SOURCE } }],
    });
  }

  test('shows the title, artist, album, year, plays, last play and size', async () => {
    await renderCard({ fileSizeBytes: 8 * 1024 ** 2 });

    expect(screen.getByTestId('swipe-card')).toHaveTextContent(
      /Title aThe LanternsNight Road· 2020.*3Plays1 mo agoLast played8.0 MBSize/,
    );
  });

  test('shows neutral labels for missing values', async () => {
    await renderCard({
      artist: '',
      album: '',
      releaseYear: null,
      durationMs: null,
      dateAddedAt: null,
      playCount: null,
      lastPlayedAt: null,
      fileSizeBytes: null,
    });

    expect(screen.getByTestId('swipe-card')).toHaveTextContent(
      /Title aUnknown artistUnknown album0:00UnknownLengthUnknownAddedUnknownSize/,
    );
  });
});

test('does not call the service for a song that is already loved', async () => {
  const { services } = await renderSwipe();
  const love = jest.spyOn(services.musicLibrary, 'love');
  await pressElement('love-button');

  await pressElement('love-button');

  await screen.findByText(/^Already loved/);
  expect(love).toHaveBeenCalledTimes(1);
});

test('says that the preview is unavailable offline', async () => {
  await renderApp({ scenario: 'swipe-offline' });

  expect(await screen.findByText('Preview unavailable offline')).toBeOnTheScreen();
});

test('says that a source without songs has nothing to sort', async () => {
  await renderApp({ scenario: 'swipe-nothing-to-sort' });

  expect(await screen.findByText('Nothing to sort here')).toBeOnTheScreen();
});
