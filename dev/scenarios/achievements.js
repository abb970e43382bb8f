import { ACHIEVEMENTS } from '../../src/domain/achievements/achievementTable';
import { setAchievementsRecord } from '../../src/store/achievements/achievementsSlice';
import { commitDecisions } from '../../src/store/commit/commitDecisions';
import { decideNextSongs, recordRecentDecisions } from './support/recordPastDecisions';
import { createTabRoute } from './support/routes';
import { threeYears } from './support/threeYears';

const STATS_TAB = createTabRoute('Stats');
const ACHIEVEMENTS_ROUTES = [STATS_TAB, { name: 'Achievements' }];

function createCommitStep(songCount) {
  return {
    run({ store }) {
      decideNextSongs(store, { songCount, type: 'keep' });
      return store.dispatch(commitDecisions());
    },
  };
}

function unlockAllAchievements({ store, services }) {
  const unlocks = ACHIEVEMENTS.map(({ key }) => [key, services.clock.getCurrentTime()]);
  store.dispatch(setAchievementsRecord({ unlockedAtByKey: Object.fromEntries(unlocks) }));
}

export const achievementsScenarios = [
  {
    name: 'achievements-complete',
    isPro: true,
    routes: ACHIEVEMENTS_ROUTES,
    afterStart: unlockAllAchievements,
    steps: [{ scrollTo: 'achievement-duplicates25' }],
  },
  {
    name: 'achievements',
    isPro: true,
    routes: ACHIEVEMENTS_ROUTES,
    afterStart: recordRecentDecisions,
  },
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
