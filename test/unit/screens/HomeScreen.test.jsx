import { act, screen } from '@testing-library/react-native';
import { RefreshControl } from 'react-native';
import { openStoredHome, startApp } from '../../../src/store/app/appThunks';
import { createSong } from '../../support/createSong';
import { pressElement, relaunchApp, renderApp } from '../../support/renderApp';

const PLAY_DATA_TEST_IDS = [
  'smart-filter-neverPlayed',
  'smart-filter-forgotten',
  'filter-shortcut-playCount',
  'filter-shortcut-lastPlayed',
];

const createSongWithoutPlayData = (id, fields) =>
  createSong(id, { playCount: null, lastPlayedAt: null, ...fields });

async function listPlayDataEntries({ songs, platform = 'ios' }) {
  await renderApp({ platform, library: () => ({ songs, playlists: [] }) });
  await screen.findByTestId('smart-filter-random');
  return PLAY_DATA_TEST_IDS.filter(testId => screen.queryByTestId(testId));
}

describe('play data entries', () => {
  test('are absent on a platform without play data', async () => {
    expect(await listPlayDataEntries({ songs: [createSong('a')], platform: 'android' })).toEqual(
      [],
    );
  });

  test('are absent when no song has play data', async () => {
    expect(await listPlayDataEntries({ songs: [createSongWithoutPlayData('a')] })).toEqual([]);
  });

  test.each([{ playCount: 0 }, { lastPlayedAt: new Date(2024, 0, 1).getTime() }])(
    'are shown when one song has %j',
    async fields => {
      const songs = [createSongWithoutPlayData('a'), createSongWithoutPlayData('b', fields)];

      expect(await listPlayDataEntries({ songs })).toEqual(PLAY_DATA_TEST_IDS);
    },
  );
});

describe('when isPro is false', () => {
  test('marks a Pro entry', async () => {
    await renderApp({ scenario: 'home' });

    expect(await screen.findByLabelText(/^Never played, .*needs Pro$/)).toBeOnTheScreen();
  });

  test.each([
    ['neverPlayed', 'The Never Played filter is part of Pro.'],
    ['forgotten', 'The Forgotten filter is part of Pro.'],
    ['random', 'The Random filter is part of Pro.'],
    ['duplicates', 'Finding duplicates is part of Pro.'],
  ])('%s opens a Paywall that names it', async (feature, expectedText) => {
    await renderApp({ scenario: 'home' });

    await pressElement(`smart-filter-${feature}`);

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  });
});

test('lists a new song on pull to refresh', async () => {
  const { services } = await renderApp({
    library: () => ({ songs: [createSong('a')], playlists: [] }),
  });
  services.musicLibrary.setSongs([createSong('a'), createSong('b')]);

  await act(() => screen.UNSAFE_getByType(RefreshControl).props.onRefresh());

  expect(screen.getByTestId('unreviewed-count')).toHaveTextContent(/2/);
});

describe('a tap before the songs have loaded', () => {
  async function tapDuringLaunch(testId) {
    const { services } = await renderApp();
    services.appLifecycle.setForeground(false);
    const { store } = await relaunchApp(services, {
      createStartThunk: openStoredHome,
      steps: [{ press: testId }, { waitFor: 'loading-screen' }],
    });
    await act(() => store.dispatch(startApp()));
  }

  test.each([
    ['month-tile', 'swipe-card'],
    ['tab-stats', 'stats-screen'],
  ])('on %s opens %s once they have', async (testId, expectedTestId) => {
    await tapDuringLaunch(testId);

    expect(await screen.findByTestId(expectedTestId)).toBeOnTheScreen();
  });
});
