import { act, screen, waitFor, within } from '@testing-library/react-native';
import { range, sum } from 'lodash-es';
import { spendActions, swipeLatestMonth } from '../../dev/scenarios/sortingSetUp';
import { selectDecision, selectOpenCount } from '../../src/store/decisions/decisionSelectors';
import { renameSortOutPlaylist } from '../../src/store/settings/settingsThunks';
import { selectCurrentSong } from '../../src/store/swipeSession/swipeSessionSelectors';
import { selectActionsUsedToday } from '../../src/store/usage/usageSelectors';
import { createSong } from '../support/createSong';
import { pressElement, renderApp, swipeCard } from '../support/renderApp';

const createLibrary = songs => () => ({ songs, playlists: [] });
const THREE_SONGS = createLibrary(['a', 'b', 'c'].map(id => createSong(id)));

function renderSwipeWithUsage(actionsUsed) {
  return renderApp({
    routes: [{ name: 'Tabs' }, { name: 'Swipe' }],
    async afterStart(context) {
      await spendActions(context, actionsUsed);
      await swipeLatestMonth(context, []);
    },
  });
}

/** Opens the only month, sorts out its three songs and waits for Review. */
async function sortOutThreeSongs() {
  await pressElement('month-tile');
  await swipeCard('left');
  await swipeCard('left');
  await swipeCard('left');
  await screen.findByText('Commit 3 decisions');
}

async function commitFromReview() {
  await pressElement('commit-button');
  await pressElement('confirm-button');
  await screen.findByTestId('commit-result');
}

test('acceptance check 1: a fresh install shows months that sum to 500 and 25 actions', async () => {
  const songs = range(500).map(index =>
    createSong(`s${index}`, { dateAddedAt: new Date(2025, index % 14, 10).getTime() }),
  );
  await renderApp({ library: createLibrary(songs) });

  const tiles = await screen.findAllByTestId('month-tile');

  const counts = tiles.map(tile => parseInt(within(tile).getByText(/left$/).props.children, 10));
  expect(sum(counts)).toBe(500);
  expect(screen.getByTestId('remaining-actions')).toHaveTextContent('25 left');
});

test('acceptance check 2: with 24 actions used, the second swipe opens the Paywall', async () => {
  const { store } = await renderSwipeWithUsage(24);

  await swipeCard('left');
  await screen.findByText('Review 1 decision');
  await swipeCard('left');

  expect(await screen.findByTestId('paywall')).toBeOnTheScreen();
  expect(selectOpenCount(store.getState())).toBe(1);
});

test('acceptance check 3: with 25 actions used, Bookmark is saved and the count stays 25', async () => {
  const { store } = await renderSwipeWithUsage(25);
  const song = selectCurrentSong(store.getState());

  await pressElement('bookmark-button');

  expect(selectDecision(store.getState(), song.id).type).toBe('bookmark');
  expect(selectActionsUsedToday(store.getState())).toBe(25);
});

test('acceptance check 5: undoing one of three sort-outs commits exactly two', async () => {
  const { services } = await renderApp({ library: THREE_SONGS });
  await sortOutThreeSongs();

  await pressElement('undo-decision');
  await commitFromReview();

  expect(services.musicLibrary.getPlaylistSongIdsByName('Sorted Out')).toEqual(['b', 'c']);
  expect(services.musicLibrary.getLibrarySongCount()).toBe(3);
});

test('acceptance check 6: commit creates the playlist named in Settings', async () => {
  const { services } = await renderApp({
    library: THREE_SONGS,
    afterStart: ({ store }) => store.dispatch(renameSortOutPlaylist('Attic')),
  });
  await sortOutThreeSongs();

  await commitFromReview();

  expect(services.musicLibrary.getPlaylists()).toMatchObject([
    { name: 'Attic', songIds: ['a', 'b', 'c'] },
  ]);
});

test('acceptance check 7: an offline commit shows the queued banner and finishes on reconnect', async () => {
  const { services } = await renderApp({ library: THREE_SONGS });
  await sortOutThreeSongs();
  await act(async () => services.networkMonitor.setConnected(false));
  await commitFromReview();
  expect(screen.getByTestId('queued-banner')).toHaveTextContent(/3 songs queued/);

  await act(async () => services.networkMonitor.setConnected(true));

  await screen.findByText('3 songs sorted out');
  expect(services.musicLibrary.getPlaylistSongIdsByName('Sorted Out')).toEqual(['a', 'b', 'c']);
});

test('acceptance check 12: committed songs of 3,221,225,472 bytes show 3.00 on Home', async () => {
  const songs = ['a', 'b', 'c'].map(id => createSong(id, { fileSizeBytes: 1073741824 }));
  await renderApp({ library: createLibrary(songs) });
  await sortOutThreeSongs();
  await commitFromReview();

  await pressElement('done-button');

  await waitFor(() => expect(screen.getByTestId('storage-counter')).toHaveTextContent('3.00 GB'));
});
