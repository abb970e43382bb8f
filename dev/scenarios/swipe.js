import { ALL_SONGS_SOURCE } from '../../src/domain/library/songSources';
import { selectLibrary } from '../../src/store/library/librarySelectors';
import { startSwipeSession } from '../../src/store/swipeSession/startSwipeSession';
import { applySteps, spendActions, swipeLatestMonth } from './sortingSetUp';
import { disconnectNetwork, removeArtwork } from './support/deviceSetUp';
import { createStackRoutes } from './support/routes';

const SWIPE_ROUTES = createStackRoutes('Swipe');

/** Starts a session of `songCount` songs whose first passes `isFirstSong`. */
function swipeFrom({ store }, isFirstSong, songCount = 12) {
  const { songs } = selectLibrary(store.getState());
  const sessionSongs = [songs.find(isFirstSong), ...songs.filter(song => !isFirstSong(song))];
  return store.dispatch(
    startSwipeSession({ source: ALL_SONGS_SOURCE, songs: sessionSongs.slice(0, songCount) }),
  );
}

const startAtTitle = prefix => context => swipeFrom(context, song => song.title.startsWith(prefix));

export const swipeScenarios = [
  { name: 'swipe' },
  { name: 'swipe-first-card', afterStart: context => swipeLatestMonth(context, []) },
  { name: 'swipe-pro', isPro: true },
  { name: 'swipe-android', platform: 'android' },
  { name: 'swipe-no-artwork', library: removeArtwork },
  { name: 'swipe-bookmarked', steps: [{ press: 'bookmark-button' }] },
  { name: 'swipe-long-title', afterStart: startAtTitle('We Apologise') },
  { name: 'swipe-missing-tags', afterStart: startAtTitle('Track 07') },
  { name: 'swipe-no-preview', afterStart: startAtTitle('Spare Key') },
  {
    name: 'swipe-japanese-title',
    afterStart: context => swipeFrom(context, song => /[\u3040-\u30ff]/.test(song.title)),
  },
  {
    name: 'swipe-preview-loading',
    beforeStart: ({ musicLibrary }) => musicLibrary.suspendCalls('getSongDetails'),
  },
  {
    name: 'swipe-offline',
    async afterStart(context) {
      await swipeLatestMonth(context);
      disconnectNetwork(context.services);
    },
  },
  {
    name: 'swipe-skipped-songs',
    async afterStart(context) {
      await swipeFrom(context, () => true, 1);
      applySteps(context.store, ['skip']);
    },
  },
  {
    name: 'swipe-limit-reached',
    async afterStart(context) {
      await spendActions(context, 25);
      await swipeLatestMonth(context, []);
    },
  },
  {
    name: 'swipe-nothing-to-sort',
    library: ({ songs }) => ({ songs, playlists: [{ id: 'new', name: 'Road trip', songIds: [] }] }),
    routes: [{ name: 'Tabs' }],
    steps: [{ press: 'playlist-tile' }, { waitFor: 'nothing-to-sort' }],
  },
].map(scenario => ({ routes: SWIPE_ROUTES, afterStart: swipeLatestMonth, ...scenario }));
