import { refreshLibrary } from '../../src/store/library/refreshLibrary';
import { DEFAULT_SETTINGS } from '../../src/store/settings/settingsSlice';
import { StatsPlaceholderPage } from './support/placeholderPages';
import {
  decideNextSongs,
  recordPastDecisions,
  recordRecentDecisions,
} from './support/recordPastDecisions';
import { createTabRoute } from './support/routes';
import { threeYears } from './support/threeYears';

const STATS_TAB = createTabRoute('Stats');

async function recordWithPendingDecisions(context) {
  await recordRecentDecisions(context);
  decideNextSongs(context.store, { songCount: 3, type: 'sortOut' });
  decideNextSongs(context.store, { songCount: 4, type: 'keep' });
  decideNextSongs(context.store, { songCount: 1, type: 'bookmark' });
}

async function recordAndDeleteSongs(context) {
  const { musicLibrary } = context.services;
  await recordRecentDecisions(context);
  musicLibrary.removeSongs(
    musicLibrary.getPlaylistSongIdsByName(DEFAULT_SETTINGS.sortOutPlaylistName).slice(0, 50),
  );
  await context.store.dispatch(refreshLibrary());
}

const free = { routes: [STATS_TAB], afterStart: recordRecentDecisions };
const pro = { ...free, isPro: true };

export const statsScenarios = [
  { name: 'stats', ...free },
  { name: 'stats-loading', Root: StatsPlaceholderPage },
  { name: 'stats-empty', routes: [STATS_TAB] },
  { name: 'stats-pending', ...free, afterStart: recordWithPendingDecisions },
  { name: 'stats-locked', ...free, steps: [{ scrollTo: 'stats-locked' }] },
  {
    name: 'stats-streak-at-risk',
    ...free,
    afterStart: context => recordPastDecisions(context, [0, 12, 25, 8]),
  },
  {
    name: 'stats-songs-deleted',
    ...free,
    afterStart: recordAndDeleteSongs,
    steps: [{ scrollTo: 'stats-storage' }],
  },
  { name: 'stats-pro', ...pro },
  {
    name: 'stats-pro-selected-day',
    ...pro,
    afterStart: recordWithPendingDecisions,
    steps: [{ press: 'activity-bar-6' }, { scrollTo: 'stats-activity' }],
  },
  { name: 'stats-pro-calendar', ...pro, steps: [{ scrollTo: 'streak-calendar' }] },
  {
    name: 'stats-pro-breakdowns',
    ...pro,
    steps: [{ waitFor: 'activity-bar-0' }, { scrollTo: 'stats-decades' }],
  },
  { name: 'stats-pro-empty', isPro: true, routes: [STATS_TAB] },
  {
    name: 'stats-pro-empty-breakdowns',
    isPro: true,
    routes: [STATS_TAB],
    steps: [{ scrollTo: 'stats-decades' }],
  },
  { name: 'stats-pro-one-day', ...pro, afterStart: context => recordPastDecisions(context, [6]) },
  {
    name: 'stats-pro-three-years',
    ...threeYears,
    routes: [STATS_TAB],
    steps: [{ press: 'activity-period-week' }],
  },
];
