import { millisecondsInDay } from 'date-fns/constants';
import { commitDecisions } from '../../../src/store/commit/commitDecisions';
import { selectOpenCount } from '../../../src/store/decisions/decisionSelectors';
import { selectIsPro } from '../../../src/store/entitlement/entitlementSlice';
import { selectRemainingActionCount } from '../../../src/store/usage/usageSelectors';
import { createSongs } from '../../support/createSong';
import { createTestApp } from '../../support/createTestApp';

const SEVEN_DAYS_MS = 7 * millisecondsInDay;

async function createUnreachableProApp() {
  const app = await createTestApp({ isPro: true });
  app.billing.setReachable(false);
  return app;
}

function restartAfter(app, elapsedMs) {
  app.clock.setCurrentTime(app.clock.getCurrentTime() + elapsedMs);
  return app.restartApp();
}

describe('refresh', () => {
  const reportLapse = ({ billing }) =>
    jest.spyOn(billing, 'getEntitlement').mockResolvedValue({ isPro: false, expiresAt: null });

  test('runs at launch and overrides the cache', async () => {
    const app = await createTestApp({ isPro: true });
    reportLapse(app);

    expect((await app.restartApp()).select(selectIsPro)).toBe(false);
  });

  test.each([
    ['foreground', app => app.appLifecycle.setForeground],
    ['reconnect', app => app.networkMonitor.setConnected],
  ])('runs on %s', async (eventName, getFlagSetter) => {
    const app = await createTestApp({ isPro: true });
    const setFlag = getFlagSetter(app);
    reportLapse(app);

    setFlag(false);
    setFlag(true);
    await app.waitUntilIdle();

    expect(app.select(selectIsPro)).toBe(false);
  });

  test('runs on a store event', async () => {
    const app = await createTestApp();

    app.billing.setEntitlement({ isPro: true });
    await app.waitUntilIdle();

    expect(app.select(selectIsPro)).toBe(true);
  });

  test.each(['loadEntitlement', 'saveEntitlement'])(
    'grants Pro when %s fails',
    async methodName => {
      const app = await createTestApp({
        isPro: true,
        beforeStart: ({ entitlementStorage }) =>
          entitlementStorage.failNextCall(methodName, 'unknown'),
      });

      expect(app.select(selectIsPro)).toBe(true);
    },
  );
});

describe('while Billing is unreachable', () => {
  test.each([
    [true, SEVEN_DAYS_MS - 1],
    [false, SEVEN_DAYS_MS],
    [false, -SEVEN_DAYS_MS],
  ])('isPro is %s at a launch %d ms after lastCheckedAt', async (expectedIsPro, elapsedMs) => {
    const app = await restartAfter(await createUnreachableProApp(), elapsedMs);

    expect(app.select(selectIsPro)).toBe(expectedIsPro);
  });

  test('Pro ends after 7 days with the app open', async () => {
    const app = await createUnreachableProApp();

    await app.advanceTime(SEVEN_DAYS_MS);

    expect(app.select(selectIsPro)).toBe(false);
  });

  test('a launch does not extend the 7 days', async () => {
    const firstApp = await restartAfter(await createUnreachableProApp(), 6 * millisecondsInDay);

    const secondApp = await restartAfter(firstApp, millisecondsInDay);

    expect(secondApp.select(selectIsPro)).toBe(false);
  });

  test('an expired cache gives way to the next answer', async () => {
    const app = await restartAfter(await createUnreachableProApp(), SEVEN_DAYS_MS);
    app.billing.setReachable(true);

    expect((await app.restartApp()).select(selectIsPro)).toBe(true);
  });
});

describe('losing Pro', () => {
  async function createLapsedApp() {
    const songs = createSongs(30);
    const app = await createTestApp({
      songs,
      isPro: true,
      sortOutSongIds: songs.map(song => song.id),
    });
    app.billing.setEntitlement({ isPro: false });
    await app.waitUntilIdle();
    return app;
  }

  test('deletes no decision', async () => {
    expect((await createLapsedApp()).select(selectOpenCount)).toBe(30);
  });

  test('leaves 0 actions on a day that exceeded the limit', async () => {
    expect((await createLapsedApp()).select(selectRemainingActionCount)).toBe(0);
  });

  test('still commits the pending decisions', async () => {
    const app = await createLapsedApp();

    await app.dispatch(commitDecisions());

    expect(app.getPlaylistSongIds()).toHaveLength(30);
  });
});
