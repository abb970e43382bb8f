import { listValues } from '../../src/domain/shardedMap';
import { commitDecisions } from '../../src/store/commit/commitDecisions';
import { selectLedger } from '../../src/store/decisions/decisionSelectors';
import { recordDecisions } from '../../src/store/decisions/recordDecisions';
import { selectLibrary } from '../../src/store/library/librarySelectors';
import { refreshLibrary } from '../../src/store/library/refreshLibrary';
import { decideLibrarySongs } from './decideLibrarySongs';
import {
  getMonthSource,
  listSourceSongs,
  queueOfflineCommit,
  swipeLatestMonth,
} from './sortingSetUp';
import { disconnectNetwork } from './support/deviceSetUp';
import { createStackRoutes } from './support/routes';

const OPEN_DIALOG = [{ press: 'commit-button' }];
const COMMIT = [...OPEN_DIALOG, { press: 'confirm-button' }];

function listSortOutSongIds(store) {
  return listValues(selectLedger(store.getState()).open)
    .filter(decision => decision.type === 'sortOut')
    .map(decision => decision.songId);
}

function afterSwiping(configureServices) {
  return async context => {
    await swipeLatestMonth(context);
    await configureServices(context.services, context.store);
  };
}

async function sortOutFavourites(context) {
  const { store, services } = context;
  const { songs } = selectLibrary(store.getState());
  const lovedSong = songs.find(song => song.catalogId && song.playCount === 1);
  await services.musicLibrary.love(lovedSong.id);
  const favourites = [
    lovedSong,
    songs.find(song => song.playCount > 60),
    ...songs.filter(song => song.title === 'Top Down Tonight'),
  ];
  store.dispatch(recordDecisions({ songs: favourites, type: 'sortOut', source: 'batch' }));
}

const failTwoSongs = afterSwiping(async ({ musicLibrary }, store) => {
  const [refusedSongId, removedSongId] = listSortOutSongIds(store);
  musicLibrary.setRefusedSongIds([refusedSongId]);
  musicLibrary.removeSongs([removedSongId]);
  await store.dispatch(refreshLibrary());
});

const disconnectAfterSwiping = afterSwiping(disconnectNetwork);

export const reviewScenarios = [
  { name: 'review' },
  { name: 'review-empty', afterStart: undefined },
  { name: 'review-change', steps: [{ press: 'change-decision' }] },
  { name: 'review-warnings', afterStart: sortOutFavourites },
  {
    name: 'review-large',
    isPro: true,
    afterStart({ store }) {
      decideLibrarySongs(store, 'sortOut', songs => songs.slice(0, 5000));
    },
  },
  {
    name: 'review-only-warnings',
    async afterStart(context) {
      await swipeLatestMonth(context);
      await sortOutFavourites(context);
    },
    steps: [{ press: 'warning-filter' }],
  },
  { name: 'review-queued', afterStart: queueOfflineCommit },
  {
    name: 'review-failed',
    async afterStart(context) {
      await failTwoSongs(context);
      await context.store.dispatch(commitDecisions());
    },
  },
  {
    name: 'review-month-finished',
    isPro: true,
    routes: createStackRoutes('Swipe'),
    afterStart(context) {
      const songs = listSourceSongs(context.store, getMonthSource(context.store));
      const steps = songs.slice(1).map((song, index) => (index % 3 === 0 ? 'sortOut' : 'keep'));
      return swipeLatestMonth(context, steps);
    },
    steps: [{ press: 'keep-button' }, { waitFor: 'month-celebration' }],
  },
  { name: 'commit-confirm', steps: OPEN_DIALOG },
  { name: 'commit-confirm-warnings', afterStart: sortOutFavourites, steps: OPEN_DIALOG },
  { name: 'commit-confirm-offline', afterStart: disconnectAfterSwiping, steps: OPEN_DIALOG },
  {
    name: 'commit-progress',
    afterStart: afterSwiping(({ musicLibrary }) => musicLibrary.suspendCalls('addToPlaylist')),
    steps: COMMIT,
  },
  { name: 'commit-result', steps: COMMIT },
  { name: 'commit-result-android', platform: 'android', steps: COMMIT },
  { name: 'commit-result-failed', afterStart: failTwoSongs, steps: COMMIT },
  { name: 'commit-result-queued', afterStart: disconnectAfterSwiping, steps: COMMIT },
  {
    name: 'commit-result-keeps-only',
    afterStart: context => swipeLatestMonth(context, ['keep', 'keep', 'bookmark']),
    steps: COMMIT,
  },
].map(scenario => ({
  routes: createStackRoutes('Review'),
  afterStart: swipeLatestMonth,
  ...scenario,
}));
