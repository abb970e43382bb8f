import { partition, rangeRight } from 'lodash-es';
import { takeUnannouncedAchievements } from '../../../src/store/achievements/achievementThunks';
import { selectDecision } from '../../../src/store/decisions/decisionSelectors';
import { recordDecisions } from '../../../src/store/decisions/recordDecisions';
import { selectLibrary } from '../../../src/store/library/librarySelectors';
import { createSeededRandom } from '../../demo/seededRandom';
import { commitOnPastDays } from './commitOnPastDays';

const SORT_OUT_SHARE = 0.42;

/** Actions per day, today first: a streak of six days, and a longer one before a gap. */
export const RECENT_ACTION_COUNTS = [
  14, 23, 25, 11, 25, 16, 0, 0, 9, 12, 6, 18, 7, 10, 5, 13, 0, 8,
];

/** Returns the songs without a decision, month by month from the latest. */
export function listUndecidedSongs(store) {
  const state = store.getState();
  const { songs, months } = selectLibrary(state);
  return months
    .flatMap(month => month.songIndexes.map(songIndex => songs[songIndex]))
    .filter(song => !selectDecision(state, song.id));
}

export function decideNextSongs(store, { songCount, ...decisionFields }) {
  const songs = listUndecidedSongs(store).slice(0, songCount);
  return store.dispatch(recordDecisions({ songs, source: 'phone', ...decisionFields }));
}

/** Commits `actionCounts[n]` decisions as if made `n` days ago, and dismisses their notices. */
export async function recordPastDecisions(context, actionCounts) {
  const { store } = context;
  const random = createSeededRandom(1);
  const remainingSongs = listUndecidedSongs(store);
  const daysAgoList = rangeRight(actionCounts.length).filter(index => actionCounts[index] > 0);

  await commitOnPastDays(context, daysAgoList, daysAgo => {
    const [sortOutSongs, keptSongs] = partition(
      remainingSongs.splice(0, actionCounts[daysAgo]),
      () => random.getBoolean(SORT_OUT_SHARE),
    );
    store.dispatch(recordDecisions({ songs: sortOutSongs, type: 'sortOut', source: 'phone' }));
    store.dispatch(recordDecisions({ songs: keptSongs, type: 'keep', source: 'phone' }));
  });
  store.dispatch(takeUnannouncedAchievements());
}

export function recordRecentDecisions(context) {
  return recordPastDecisions(context, RECENT_ACTION_COUNTS);
}
