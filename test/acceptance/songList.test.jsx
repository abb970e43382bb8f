import { screen, waitFor } from '@testing-library/react-native';
import { spendActions } from '../../dev/scenarios/sortingSetUp';
import { selectDecision, selectOpenCount } from '../../src/store/decisions/decisionSelectors';
import { selectActionsUsedToday } from '../../src/store/usage/usageSelectors';
import { createSongs } from '../support/createSong';
import { pressElement } from '../support/renderApp';
import { getListedSongIds, renderSongList } from '../support/renderSongList';

test('acceptance check 4: applies a batch of 10 to the first 5 songs when 20 actions are used', async () => {
  const { store } = await renderSongList({
    songs: createSongs(30),
    afterStart: context => spendActions(context, 20),
  });
  await screen.findByText('10 songs');

  await pressElement('select-all-button');
  await pressElement('batch-sortOut-button');
  expect(await screen.findByRole('button', { name: 'Sort out the first 5' })).toBeOnTheScreen();
  expect(selectOpenCount(store.getState())).toBe(0);
  await pressElement('confirm-button');

  const state = store.getState();
  ['s0', 's1', 's2', 's3', 's4'].forEach(songId => {
    expect(selectDecision(state, songId)).toMatchObject({ type: 'sortOut', state: 'pending' });
  });
  expect(selectOpenCount(state)).toBe(5);
  expect(selectActionsUsedToday(state)).toBe(25);
});

test('acceptance check 11: gives a 40-song list a different order on each tap of Random', async () => {
  await renderSongList({ songs: createSongs(40) });
  await screen.findAllByTestId('song-row');
  const orders = [getListedSongIds().join()];

  for (let tapCount = 1; tapCount <= 2; tapCount += 1) {
    const [previousFirstId] = getListedSongIds();
    await pressElement('random-button');
    await waitFor(() => expect(getListedSongIds()[0]).not.toBe(previousFirstId));
    orders.push(getListedSongIds().join());
  }

  expect(new Set(orders).size).toBe(3);
  expect(screen.getByText('40 songs')).toBeOnTheScreen();
});
