import { times } from 'lodash-es';
import { ACHIEVEMENTS } from '../../src/domain/achievements/achievementTable';
import { setAchievementsRecord } from '../../src/store/achievements/achievementsSlice';
import { refreshLibrary } from '../../src/store/library/refreshLibrary';
import { commitDecisions } from '../../src/store/commit/commitDecisions';
import { enableReminder } from '../../src/store/reminders/reminderThunks';
import { DEFAULT_SETTINGS } from '../../src/store/settings/settingsSlice';
import { generateLibrary } from '../demo/generateLibrary';
import { StatsPlaceholderPage } from './support/placeholderPages';
import {
  decideNextSongs,
  RECENT_ACTION_COUNTS,
  recordPastDecisions,
} from './support/recordPastDecisions';

const STATS_TAB = { name: 'Tabs', params: { screen: 'Stats' } };
const SETTINGS_ROUTES = [{ name: 'Tabs', params: { screen: 'Settings' } }];
const ACHIEVEMENTS_ROUTES = [STATS_TAB, { name: 'Achievements' }];

const THREE_YEAR_ACTION_COUNTS = times(3 * 365, daysAgo =>
  daysAgo > 120 && daysAgo % 3 > 0 ? 0 : 2 + ((daysAgo * daysAgo) % 13),
);

const recordRecentDecisions = context => recordPastDecisions(context, RECENT_ACTION_COUNTS);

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

function createCommitStep(songCount) {
  return {
    run({ store }) {
      decideNextSongs(store, { songCount, type: 'keep' });
      return store.dispatch(commitDecisions());
    },
  };
}

const free = { routes: [STATS_TAB], afterStart: recordRecentDecisions };
const pro = { ...free, isPro: true };

const threeYears = {
  ...pro,
  library: () => generateLibrary({ songCount: 5000, seed: 1, currentTime: Date.now() }),
  afterStart: context => recordPastDecisions(context, THREE_YEAR_ACTION_COUNTS),
};

const statsTabScenarios = [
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
  { name: 'stats-pro-three-years', ...threeYears, steps: [{ press: 'activity-period-week' }] },
];

function unlockAllAchievements({ store, services }) {
  const unlocks = ACHIEVEMENTS.map(({ key }) => [key, services.clock.getCurrentTime()]);
  store.dispatch(setAchievementsRecord({ unlockedAtByKey: Object.fromEntries(unlocks) }));
}

const achievementScenarios = [
  {
    name: 'achievements-complete',
    isPro: true,
    routes: ACHIEVEMENTS_ROUTES,
    afterStart: unlockAllAchievements,
    steps: [{ scrollTo: 'achievement-duplicates25' }],
  },
  { name: 'achievements', ...pro, routes: ACHIEVEMENTS_ROUTES },
  { name: 'achievements-empty', isPro: true, routes: ACHIEVEMENTS_ROUTES },
  { name: 'achievements-locked', routes: ACHIEVEMENTS_ROUTES },
  {
    name: 'achievements-three-years',
    ...threeYears,
    routes: ACHIEVEMENTS_ROUTES,
    steps: [{ scrollTo: 'achievement-freed5' }],
  },
  {
    name: 'achievements-notice',
    isPro: true,
    routes: [STATS_TAB],
    steps: [createCommitStep(120), { waitFor: 'achievement-notice' }],
  },
];

const reminderScenarios = [
  { name: 'reminders', routes: SETTINGS_ROUTES, steps: [{ scrollTo: 'reminder-settings' }] },
  {
    name: 'reminders-time',
    routes: SETTINGS_ROUTES,
    afterStart: ({ store }) => store.dispatch(enableReminder('isDailyReminderEnabled')),
    steps: [{ press: 'reminder-time' }, { scrollTo: 'reminder-settings' }],
  },
  {
    name: 'reminders-refused',
    routes: SETTINGS_ROUTES,
    beforeStart: ({ notificationScheduler }) => notificationScheduler.setPermissionResult(false),
    steps: [{ press: 'daily-reminder-switch' }, { scrollTo: 'notifications-blocked' }],
  },
];

export const statsScenarios = [...statsTabScenarios, ...achievementScenarios, ...reminderScenarios];
