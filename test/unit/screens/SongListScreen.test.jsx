import { act, screen, waitFor } from '@testing-library/react-native';
import { decideLibrarySongs } from '../../../dev/scenarios/decideLibrarySongs';
import { setProEntitlement } from '../../../dev/scenarios/runner/scenarioServices';
import { spendActions } from '../../../dev/scenarios/sortingSetUp';
import { NEVER_PLAYED_SOURCE } from '../../../src/domain/library/songSources';
import { commitDecisions } from '../../../src/store/commit/commitDecisions';
import { selectDecision, selectOpenCount } from '../../../src/store/decisions/decisionSelectors';
import { selectSwipeSession } from '../../../src/store/swipeSession/swipeSessionSelectors';
import { selectActionsUsedToday } from '../../../src/store/usage/usageSelectors';
import { createSong, createSongs } from '../../support/createSong';
import { pressElement } from '../../support/renderApp';
import {
  expectListedSongIds,
  renderSongList,
  searchFor,
  selectSongs,
} from '../../support/renderSongList';

const decideFirstSong = (store, type) => decideLibrarySongs(store, type, songs => [songs[0]]);

describe('list', () => {
  test('lists a reviewed song only with "Show reviewed"', async () => {
    await renderSongList({
      songs: createSongs(2),
      afterStart: ({ store }) => decideFirstSong(store, 'keep'),
    });
    await expectListedSongIds(['s1']);

    await pressElement('show-reviewed-button');

    await expectListedSongIds(['s0', 's1']);
  });

  test('says how many songs of a playlist are not in the library', async () => {
    await renderSongList({
      songs: [createSong('s0'), createSong('s1', { inLibrary: false })],
      playlists: [{ id: 'p1', name: 'Morning', songIds: ['s0', 's1', 's0'] }],
      params: { source: { type: 'playlist', key: 'p1' } },
    });

    expect(await screen.findByText('1 song · 1 not in your library')).toBeOnTheScreen();
  });

  test('swipes the searched songs in the order of the list', async () => {
    const titles = ['Blue Moon', 'Red Sky', 'Night Blues'];
    const { store } = await renderSongList({
      songs: titles.map((title, index) => createSong(`s${index}`, { title })),
    });
    await searchFor('blue');
    await pressElement('sort-button');
    await pressElement('sort-title-desc');
    await expectListedSongIds(['s2', 's0']);

    await pressElement('swipe-these-button');

    await screen.findAllByTestId('swipe-card');
    expect(selectSwipeSession(store.getState()).order).toEqual(['s2', 's0']);
  });

  test('replaces a smart filter list with a lock when Pro lapses', async () => {
    const { services } = await renderSongList({
      songs: [createSong('s0'), createSong('s1', { playCount: 0 })],
      params: { source: NEVER_PLAYED_SOURCE },
      isPro: true,
    });
    await expectListedSongIds(['s1']);

    await act(async () => setProEntitlement(services, false));

    expect(await screen.findByTestId('song-list-locked')).toBeOnTheScreen();
  });
});

describe('batch actions', () => {
  test('undoes the whole batch from the snackbar', async () => {
    await renderSongList({ songs: createSongs(3) });
    await selectSongs(['s0', 's2']);
    await pressElement('batch-keep-button');
    await expectListedSongIds(['s1']);

    await pressElement('snackbar-action');

    await expectListedSongIds(['s0', 's1', 's2']);
  });

  test('says so when Undo finds the batch committed', async () => {
    const { store } = await renderSongList();
    await selectSongs(['s0']);
    await pressElement('batch-sortOut-button');
    await act(() => store.dispatch(commitDecisions()));

    await pressElement('snackbar-action');

    expect(await screen.findByText(/^Nothing to undo/)).toBeOnTheScreen();
  });

  test('says when the search hides selected songs', async () => {
    await renderSongList();
    await selectSongs(['s0', 's1']);

    await searchFor('s1');

    expect(await screen.findByText('Includes 1 hidden by search or filters')).toBeOnTheScreen();
  });

  test('selects only the searched songs with "Select all"', async () => {
    const { store } = await renderSongList();
    await searchFor('s3');
    await expectListedSongIds(['s3']);

    await pressElement('select-all-button');
    await pressElement('batch-sortOut-button');

    expect(selectOpenCount(store.getState())).toBe(1);
  });

  test('does not charge for a song that already has the decision', async () => {
    const { store } = await renderSongList({
      afterStart: context => decideFirstSong(context.store, 'keep'),
    });
    await pressElement('show-reviewed-button');
    await selectSongs(['s0', 's1']);

    await pressElement('batch-keep-button');

    expect(await screen.findByText('Kept 1 song. 1 was already kept.')).toBeOnTheScreen();
    expect(selectActionsUsedToday(store.getState())).toBe(2);
  });

  test('refuses Keep for a song in the sort-out playlist, with an instruction', async () => {
    const { store } = await renderSongList({
      async afterStart(context) {
        decideFirstSong(context.store, 'sortOut');
        await context.store.dispatch(commitDecisions());
      },
    });
    await pressElement('show-reviewed-button');
    await selectSongs(['s0']);

    await pressElement('batch-keep-button');

    expect(await screen.findByText(/first take it out of that playlist/)).toBeOnTheScreen();
    expect(selectDecision(store.getState(), 's0').type).toBe('sortOut');
  });

  describe('at the daily limit', () => {
    async function selectAllAfterActions(actionCount) {
      const app = await renderSongList({
        songs: createSongs(30),
        afterStart: context => spendActions(context, actionCount),
      });
      await pressElement('select-all-button');
      return app;
    }

    test('opens the Paywall and records nothing when no action is left', async () => {
      const { store } = await selectAllAfterActions(25);

      await pressElement('batch-keep-button');

      expect(await screen.findByTestId('paywall')).toBeOnTheScreen();
      expect(selectOpenCount(store.getState())).toBe(0);
    });

    test('bookmarks the selection when no action is left', async () => {
      await selectAllAfterActions(25);

      await pressElement('batch-bookmark-button');

      expect(await screen.findByText('Bookmarked 5 songs')).toBeOnTheScreen();
    });

    test('selects the songs of a partial batch again on Undo', async () => {
      await selectAllAfterActions(20);
      await pressElement('batch-sortOut-button');
      await pressElement('confirm-button');

      await pressElement('snackbar-action');

      await waitFor(() => expect(screen.getByTestId('selected-count')).toHaveTextContent(/^10/));
    });

    test('keeps the selection through a purchase of Pro', async () => {
      await selectAllAfterActions(20);
      await pressElement('batch-sortOut-button');
      await pressElement('go-pro-button');
      await pressElement('purchase-button');
      await waitFor(() => expect(screen.queryByTestId('paywall')).toBeNull());

      await pressElement('batch-sortOut-button');

      expect(await screen.findByText('Sorted out 10 songs')).toBeOnTheScreen();
    });
  });
});
