import { millisecondsInDay } from 'date-fns/constants';
import { RESOLUTION_BATCH_PREFIX } from '../../../src/domain/duplicates/resolvedCopies';
import { BYTES_PER_GB } from '../../../src/domain/songSize';
import { selectAchievements } from '../../../src/store/achievements/achievementSelectors';
import { takeUnannouncedAchievements } from '../../../src/store/achievements/achievementThunks';
import { commitDecisions } from '../../../src/store/commit/commitDecisions';
import { reopenDecision } from '../../../src/store/decisions/editDecisions';
import { storeEntitlement } from '../../../src/store/entitlement/entitlementThunks';
import { refreshLibrary } from '../../../src/store/library/refreshLibrary';
import { clearLocalData } from '../../../src/store/persistence/clearLocalData';
import { createSong, createSongs } from '../../support/createSong';
import { createTestApp } from '../../support/createTestApp';

const TEN_SONG_IDS = createSongs(10).map(song => song.id);
const APRIL_SONG = createSong('april', { dateAddedAt: new Date(2026, 3, 10).getTime() });

function createApp(options) {
  return createTestApp({ songs: [...createSongs(12), APRIL_SONG], isPro: true, ...options });
}

async function commitSongs(app, songIds, type = 'keep', options = {}) {
  app.decideSongs(songIds, type, options);
  await app.dispatch(commitDecisions());
  await app.waitUntilIdle();
}

const getAchievement = (app, key) => app.select(selectAchievements).find(item => item.key === key);
const takeNoticeKeys = app => app.dispatch(takeUnannouncedAchievements()).map(({ key }) => key);

describe('unlocking', () => {
  test('reports progress below the target', async () => {
    const app = await createApp();

    await commitSongs(app, TEN_SONG_IDS.slice(0, 9));

    expect(getAchievement(app, 'reviewed10')).toMatchObject({ progress: 9, unlockedAt: null });
  });

  test('records the time at which the target is reached', async () => {
    const app = await createApp();

    await commitSongs(app, TEN_SONG_IDS);

    expect(getAchievement(app, 'reviewed10').unlockedAt).toBe(app.clock.getCurrentTime());
  });

  test('ignores pending decisions, which can still be undone', async () => {
    const app = await createApp();

    app.decideSongs(TEN_SONG_IDS, 'keep');
    await app.waitUntilIdle();

    expect(getAchievement(app, 'reviewed10')).toMatchObject({ progress: 0, unlockedAt: null });
  });

  test('does not count a bookmark as a reviewed song', async () => {
    const app = await createApp();

    await commitSongs(app, TEN_SONG_IDS, 'bookmark');

    expect(getAchievement(app, 'reviewed10').progress).toBe(0);
  });

  test('unlocks at exactly 1 GB', async () => {
    const app = await createApp({ songs: createSongs(3, { fileSizeBytes: BYTES_PER_GB / 2 }) });

    await commitSongs(app, ['s0', 's1'], 'sortOut');

    expect(takeNoticeKeys(app)).toEqual(['freed1']);
  });

  test('unlocks a streak with the first action of its third day', async () => {
    const app = await createApp();

    for (const songId of ['s0', 's1', 's2']) {
      await app.advanceTime(millisecondsInDay);
      app.decideSongs([songId], 'keep');
    }
    await app.waitUntilIdle();

    expect(takeNoticeKeys(app)).toEqual(['streak3']);
  });

  test('retains an unlock when a decision is reopened', async () => {
    const app = await createApp();
    await commitSongs(app, TEN_SONG_IDS);

    await app.dispatch(reopenDecision('s0'));

    expect(getAchievement(app, 'reviewed10')).toMatchObject({
      progress: 10,
      unlockedAt: expect.any(Number),
    });
  });

  test('removes unlocks when local data is cleared', async () => {
    const app = await createApp();
    await commitSongs(app, [...TEN_SONG_IDS, 'april']);

    await app.dispatch(clearLocalData());
    await app.waitUntilIdle();

    expect(app.select(selectAchievements).filter(item => item.unlockedAt !== null)).toEqual([]);
  });
});

describe('finished months', () => {
  test('counts a month whose songs are all committed', async () => {
    const app = await createApp();

    await commitSongs(app, ['april']);

    expect(takeNoticeKeys(app)).toEqual(['months1']);
  });

  test('does not count a month that has a pending decision', async () => {
    const app = await createApp();
    app.decideSongs(['april'], 'keep');

    app.decideSongs(['s0'], 'keep', { isConfirmed: true });
    await app.waitUntilIdle();

    expect(getAchievement(app, 'months1').progress).toBe(0);
  });

  test('does not count the songs without a date as a month', async () => {
    const app = await createApp({ songs: createSongs(1, { dateAddedAt: null }) });

    await commitSongs(app, ['s0']);

    expect(getAchievement(app, 'months1').progress).toBe(0);
  });

  test('counts a month once when it is reopened and finished again', async () => {
    const app = await createApp();
    await commitSongs(app, ['april']);
    await app.dispatch(reopenDecision('april'));

    await commitSongs(app, ['april']);

    expect(getAchievement(app, 'months3').progress).toBe(1);
  });

  test('retains a month after its songs are deleted', async () => {
    const app = await createApp();
    await commitSongs(app, ['april'], 'sortOut');

    app.musicLibrary.removeSongs(['april']);
    await app.dispatch(refreshLibrary());
    await app.waitUntilIdle();

    expect(getAchievement(app, 'months3').progress).toBe(1);
  });
});

describe('resolved duplicates', () => {
  const batchId = `${RESOLUTION_BATCH_PREFIX}1`;

  test('counts a committed resolution', async () => {
    const app = await createApp();

    await commitSongs(app, ['s0', 's1'], 'sortOut', { batchId });

    expect(getAchievement(app, 'duplicates25').progress).toBe(2);
  });

  test('ignores a pending resolution when another decision commits', async () => {
    const app = await createApp();
    app.decideSongs(['s0'], 'sortOut', { batchId });

    app.decideSongs(['s1'], 'keep', { isConfirmed: true });
    await app.waitUntilIdle();

    expect(getAchievement(app, 'duplicates1').progress).toBe(0);
  });
});

describe('notices', () => {
  test('announces an unlock once, also after a restart', async () => {
    const app = await createApp();
    await commitSongs(app, TEN_SONG_IDS);
    takeNoticeKeys(app);

    expect(takeNoticeKeys(await app.restartApp())).toEqual([]);
  });

  test('retains an unannounced unlock across a restart', async () => {
    const app = await createApp();
    await commitSongs(app, TEN_SONG_IDS);

    expect(takeNoticeKeys(await app.restartApp())).toEqual(['reviewed10']);
  });
});

describe('free tier', () => {
  test('selects no achievements', async () => {
    const app = await createApp({ isPro: false });

    expect(app.select(selectAchievements)).toBeNull();
  });

  test('announces nothing', async () => {
    const app = await createApp({ isPro: false });

    await commitSongs(app, TEN_SONG_IDS);

    expect(takeNoticeKeys(app)).toEqual([]);
  });

  test('shows the original unlock time after an upgrade', async () => {
    const app = await createApp({ isPro: false });
    await commitSongs(app, TEN_SONG_IDS);
    const unlockedAt = app.clock.getCurrentTime();
    await app.advanceTime(millisecondsInDay);

    await app.dispatch(storeEntitlement({ isPro: true, expiresAt: null }));

    expect(getAchievement(app, 'reviewed10').unlockedAt).toBe(unlockedAt);
  });
});
