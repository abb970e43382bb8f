import { millisecondsInDay } from 'date-fns/constants';
import { commitDecisions } from '../../../src/store/commit/commitDecisions';
import { selectOpenCount } from '../../../src/store/decisions/decisionSelectors';
import { selectIsPro } from '../../../src/store/entitlement/entitlementSlice';
import { selectUnreviewedCount } from '../../../src/store/library/librarySelectors';
import { clearLocalData } from '../../../src/store/persistence/clearLocalData';
import { DEFAULT_SETTINGS, selectSettings } from '../../../src/store/settings/settingsSlice';
import { updateSettings } from '../../../src/store/settings/settingsThunks';
import { startSwipeSession } from '../../../src/store/swipeSession/startSwipeSession';
import { selectSwipeSession } from '../../../src/store/swipeSession/swipeSessionSelectors';
import { selectActionsUsedToday, selectStreak } from '../../../src/store/usage/usageSelectors';
import { createTestApp, MARCH_SOURCE } from '../../support/createTestApp';

async function clearData(app) {
  await app.dispatch(clearLocalData());
  await app.waitUntilIdle();
  return app;
}

/** Commits the sort-out a, and on the next day leaves the keep b and the bookmark c pending. */
async function createUsedApp() {
  const app = await createTestApp({ isPro: true, sortOutSongIds: ['a'] });
  await app.dispatch(commitDecisions());
  await app.advanceTime(millisecondsInDay);
  app.decideSongs(['b'], 'keep');
  app.decideSongs(['c'], 'bookmark');
  app.dispatch(updateSettings({ themeName: 'rose' }));
  await app.dispatch(startSwipeSession({ source: MARCH_SOURCE }));
  return app;
}

describe.each([
  ['at once', clearData],
  ['after a restart', async app => (await clearData(app)).restartApp()],
])('%s', (timing, runClear) => {
  let app;

  beforeEach(async () => {
    app = await createUsedApp();
    // Leaves the cache as the only source of Pro.
    app.billing.setReachable(false);
    app = await runClear(app);
  });

  test('has no pending decision', () => {
    expect(app.select(selectOpenCount)).toBe(0);
  });

  test('counts the kept and bookmarked songs as unreviewed', () => {
    expect(app.select(selectUnreviewedCount)).toBe(4);
  });

  test('has no swipe session', () => {
    expect(app.select(selectSwipeSession)).toBeNull();
  });

  test('has the default settings', () => {
    expect(app.select(selectSettings)).toEqual(DEFAULT_SETTINGS);
  });

  test('counts only today in the streak', () => {
    expect(app.select(selectStreak)).toMatchObject({ current: 1, longest: 1 });
  });

  test("keeps today's usage", () => {
    expect(app.select(selectActionsUsedToday)).toBe(1);
  });

  test('keeps the entitlement', () => {
    expect(app.select(selectIsPro)).toBe(true);
  });

  test('leaves the playlist unchanged', () => {
    expect(app.getPlaylistSongIds()).toEqual(['a']);
  });

  test('finds the committed sort-out again in the playlist', () => {
    expect(app.getDecision('a')).toMatchObject({ type: 'sortOut', state: 'committed' });
  });
});

test('writes no queued sort-out on a later reconnect', async () => {
  const app = await createTestApp({ sortOutSongIds: ['a'] });
  const addToPlaylist = jest.spyOn(app.musicLibrary, 'addToPlaylist');
  app.networkMonitor.setConnected(false);
  await app.dispatch(commitDecisions());
  await clearData(app);

  app.networkMonitor.setConnected(true);
  await app.waitUntilIdle();

  expect(addToPlaylist).not.toHaveBeenCalled();
});

test('keeps the decisions when storage is unavailable', async () => {
  const app = await createTestApp({ sortOutSongIds: ['a'] });
  app.keyValueStorage.setFailure('storage_unavailable');

  expect(await app.dispatch(clearLocalData())).toBe(false);
  expect(app.select(selectOpenCount)).toBe(1);
});

test("keeps today's usage when storage is full", async () => {
  const app = await createTestApp({ sortOutSongIds: ['a'] });
  app.keyValueStorage.setFailure('storage_full');
  await clearData(app);
  app.keyValueStorage.setFailure(null);

  expect((await app.restartApp()).select(selectActionsUsedToday)).toBe(1);
});

test('resets the counts in the same action as the decisions', async () => {
  const app = await createTestApp({ sortOutSongIds: ['a'] });
  const countsWithoutDecision = new Set();
  app.store.subscribe(() => {
    if (!app.getDecision('a')) {
      countsWithoutDecision.add(app.select(selectUnreviewedCount));
    }
  });

  await app.dispatch(clearLocalData());

  expect(countsWithoutDecision).toEqual(new Set([5]));
});
