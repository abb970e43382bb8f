import { addDays, subDays } from 'date-fns';
import { commitDecisions } from '../../../src/store/commit/commitDecisions';
import { selectOpenCount } from '../../../src/store/decisions/decisionSelectors';
import { undoDecisions } from '../../../src/store/decisions/editDecisions';
import { loveSong } from '../../../src/store/songDetails/songDetailsThunks';
import { startSwipeSession } from '../../../src/store/swipeSession/startSwipeSession';
import { skipCard } from '../../../src/store/swipeSession/swipeThunks';
import {
  selectActionsUsedToday,
  selectRemainingActionCount,
} from '../../../src/store/usage/usageSelectors';
import { createSongs } from '../../support/createSong';
import { createTestApp, MARCH_SOURCE } from '../../support/createTestApp';

const SONGS = createSongs(60);
const SONG_IDS = SONGS.map(song => song.id);

async function createAppWithUsage(actionsUsed, options) {
  const app = await createTestApp({ songs: SONGS, ...options });
  app.decideSongs(SONG_IDS.slice(0, actionsUsed), 'keep');
  return app;
}

test('records the 25th action', async () => {
  const app = await createAppWithUsage(24);

  expect(app.decideSongs(['s50'], 'sortOut').status).toBe('recorded');
});

test('rejects the 26th action when isPro is false', async () => {
  const app = await createAppWithUsage(25);

  expect(app.decideSongs(['s50'], 'sortOut').status).toBe('limitReached');
});

test('records the 26th action when isPro is true', async () => {
  const app = await createAppWithUsage(25, { isPro: true });

  expect(app.decideSongs(['s50'], 'sortOut').status).toBe('recorded');
});

test('records a bookmark at the limit', async () => {
  const app = await createAppWithUsage(25);

  expect(app.decideSongs(['s50'], 'bookmark').status).toBe('recorded');
});

test('records nothing of a batch that exceeds the allowance', async () => {
  const app = await createAppWithUsage(23);

  app.decideSongs(['s50', 's51', 's52'], 'sortOut');

  expect(app.select(selectOpenCount)).toBe(23);
});

test('records the first allowed songs of a batch with allowsPartial', async () => {
  const app = await createAppWithUsage(23);

  const { songIds } = app.decideSongs(['s52', 's50', 's51'], 'sortOut', { allowsPartial: true });

  expect(songIds).toEqual(['s52', 's50']);
});

test('resets the allowance at midnight while the app is open', async () => {
  const currentTime = new Date(2026, 5, 15, 23, 59, 59).getTime();
  const app = await createAppWithUsage(25, { currentTime });

  await app.advanceTime(1000);

  expect(app.select(selectRemainingActionCount)).toBe(25);
});

test('finds the count of an earlier date after travelling back to it', async () => {
  const app = await createAppWithUsage(25);
  app.clock.setCurrentTime(addDays(app.clock.getCurrentTime(), 1).getTime());
  app.decideSongs(['s50'], 'keep');

  app.clock.setCurrentTime(subDays(app.clock.getCurrentTime(), 1).getTime());

  expect(app.decideSongs(['s51'], 'keep').status).toBe('limitReached');
});

describe('at the limit', () => {
  test('skips a card at no cost', async () => {
    const app = await createAppWithUsage(25);
    await app.dispatch(startSwipeSession({ source: MARCH_SOURCE }));

    const isSkipped = app.dispatch(skipCard());

    expect([isSkipped, app.select(selectActionsUsedToday)]).toEqual([true, 25]);
  });

  test('loves a song at no cost', async () => {
    const app = await createAppWithUsage(25);

    const errorCode = await app.dispatch(loveSong(SONGS[50]));

    expect([errorCode, app.select(selectActionsUsedToday)]).toEqual([null, 25]);
  });

  test('undoes a decision', async () => {
    const app = await createAppWithUsage(25);

    await app.dispatch(undoDecisions({ songIds: ['s0'] }));

    expect(app.getDecision('s0')).toBeUndefined();
  });

  test('commits a sort-out', async () => {
    const app = await createAppWithUsage(24, { sortOutSongIds: ['s50'] });

    await app.dispatch(commitDecisions());

    expect(app.getPlaylistSongIds()).toEqual(['s50']);
  });
});
