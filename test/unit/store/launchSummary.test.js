import { millisecondsInDay } from 'date-fns/constants';
import { dropSubscriptions } from '../../../dev/fakes/createFakeServices';
import { yieldToEventLoop } from '../../../src/domain/timeSlicing';
import { selectAppStage, selectIsLibraryOffline } from '../../../src/store/app/appSelectors';
import { openStoredHome, startApp } from '../../../src/store/app/appThunks';
import { commitDecisions } from '../../../src/store/commit/commitDecisions';
import { createAppStore } from '../../../src/store/createAppStore';
import { selectFreedBytes } from '../../../src/store/decisions/decisionSelectors';
import { selectIsPro } from '../../../src/store/entitlement/entitlementSlice';
import { selectHomeContent } from '../../../src/store/home/homeSelectors';
import {
  BACKGROUND_SAVE_DELAY_MS,
  FOREGROUND_SAVE_DELAY_MS,
} from '../../../src/store/home/launchSummary';
import { synchronizeLibrary } from '../../../src/store/library/synchronizeLibrary';
import { clearLocalData } from '../../../src/store/persistence/clearLocalData';
import { selectRemainingActionCount } from '../../../src/store/usage/usageSelectors';
import { createTestApp } from '../../support/createTestApp';

/** Resolves to the next launch's store, before it loads the songs and decisions. */
async function startNextLaunch({ services }) {
  dropSubscriptions(services);
  const store = createAppStore(services);
  await store.dispatch(openStoredHome());
  return { store, select: selector => selector(store.getState()) };
}

async function createClosedApp(options) {
  const app = await createTestApp({ sortOutSongIds: ['a'], ...options });
  await app.dispatch(commitDecisions());
  app.appLifecycle.setForeground(false);
  return app;
}

describe('before the songs and decisions have loaded', () => {
  test('Home is open', async () => {
    const { select } = await startNextLaunch(await createClosedApp());

    expect(select(selectAppStage)).toBe('storedHome');
  });

  test('Home has the content of the previous run', async () => {
    const app = await createClosedApp();

    const { select } = await startNextLaunch(app);

    expect(app.select(selectHomeContent)).toMatchObject(select(selectHomeContent));
  });

  test('the GB counter has its value', async () => {
    const { select } = await startNextLaunch(await createClosedApp());

    expect(select(selectFreedBytes)).toBe(8000000);
  });

  test.each([
    ['the same day', 0, 24],
    ['the next day', millisecondsInDay, 25],
  ])('the remaining actions are those of %s', async (name, durationMs, expectedCount) => {
    const app = await createClosedApp();
    app.clock.setCurrentTime(app.clock.getCurrentTime() + durationMs);

    const { select } = await startNextLaunch(app);

    expect(select(selectRemainingActionCount)).toBe(expectedCount);
  });

  test('Home is never open to a Pro user without Pro', async () => {
    const { services } = await createClosedApp({ isPro: true });
    const { loadEntitlement } = services.entitlementStorage;
    services.entitlementStorage.loadEntitlement = () => yieldToEventLoop().then(loadEntitlement);
    const store = createAppStore(services);
    const isProValues = new Set();
    store.subscribe(() => {
      if (selectAppStage(store.getState()) === 'storedHome') {
        isProValues.add(selectIsPro(store.getState()));
      }
    });

    await store.dispatch(openStoredHome());

    expect(isProValues).toEqual(new Set([true]));
  });

  test('Home knows that the device is offline', async () => {
    const app = await createClosedApp();
    app.networkMonitor.setConnected(false);

    const { select } = await startNextLaunch(app);

    expect(select(selectIsLibraryOffline)).toBe(true);
  });

  test('a bug in the load leads to the screen with a retry', async () => {
    const app = await createClosedApp();
    const { store, select } = await startNextLaunch(app);
    jest.spyOn(app.networkMonitor, 'subscribeToChanges').mockImplementation(() => {
      throw new TypeError('bug');
    });

    await expect(store.dispatch(startApp())).rejects.toThrow(TypeError);

    expect(select(selectAppStage)).toBe('storageError');
  });

  test('Home stays closed without access', async () => {
    const app = await createClosedApp();
    app.musicLibrary.setAuthorizationStatus('blocked');

    const { select } = await startNextLaunch(app);

    expect(select(selectAppStage)).toBe('starting');
  });

  test('a pull to refresh lists nothing', async () => {
    const app = await createClosedApp();
    const listSongs = jest.spyOn(app.musicLibrary, 'listSongs');
    const { store } = await startNextLaunch(app);

    await store.dispatch(synchronizeLibrary());

    expect(listSongs).not.toHaveBeenCalled();
  });
});

describe('the summary', () => {
  const readNextContent = async app => (await startNextLaunch(app)).select(selectHomeContent);

  test('is saved once the app has been idle', async () => {
    const app = await createTestApp({ sortOutSongIds: ['a'] });

    await app.advanceTime(FOREGROUND_SAVE_DELAY_MS);

    expect((await readNextContent(app)).unreviewedCount).toBe(4);
  });

  test('is saved soon after a decision in the background', async () => {
    const app = await createClosedApp();
    app.decideSongs(['b'], 'keep');

    await app.advanceTime(BACKGROUND_SAVE_DELAY_MS);

    expect((await readNextContent(app)).unreviewedCount).toBe(3);
  });

  test('is absent after a kill that follows a decision', async () => {
    const app = await createClosedApp();

    app.decideSongs(['b'], 'keep');

    expect(await readNextContent(app)).toBeNull();
  });

  test('is absent when its stored text is unreadable', async () => {
    const app = await createClosedApp();

    app.keyValueStorage.setItem('library/summary', '{"home":{"months":[null]}}');

    expect(await readNextContent(app)).toBeNull();
  });

  test('is absent while the songs are not cached', async () => {
    const app = await createTestApp();
    app.networkMonitor.setConnected(false);
    await app.dispatch(clearLocalData());

    app.appLifecycle.setForeground(false);

    expect(await readNextContent(app)).toBeNull();
  });

  test('is removed when a damaged journal is repaired', async () => {
    const app = await createClosedApp();
    app.keyValueStorage.setItem('journal/0', '{"savedDec');

    expect(await readNextContent(await app.restartApp())).toBeNull();
  });

  test('is removed by clearLocalData', async () => {
    const app = await createClosedApp();

    await app.dispatch(clearLocalData());

    expect(app.keyValueStorage.getItem('library/summary')).toBeNull();
  });
});
