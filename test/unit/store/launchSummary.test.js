import { millisecondsInDay } from 'date-fns/constants';
import { dropSubscriptions } from '../../../dev/fakes/createFakeServices';
import { selectAppStage } from '../../../src/store/app/appSelectors';
import { startApp } from '../../../src/store/app/appThunks';
import { commitDecisions } from '../../../src/store/commit/commitDecisions';
import { createAppStore } from '../../../src/store/createAppStore';
import { selectFreedBytes } from '../../../src/store/decisions/decisionSelectors';
import { selectHomeContent } from '../../../src/store/home/homeSelectors';
import {
  BACKGROUND_SAVE_DELAY_MS,
  FOREGROUND_SAVE_DELAY_MS,
} from '../../../src/store/home/launchSummary';
import { synchronizeLibrary } from '../../../src/store/library/synchronizeLibrary';
import { clearLocalData } from '../../../src/store/persistence/clearLocalData';
import { selectRemainingActionCount } from '../../../src/store/usage/usageSelectors';
import { createTestApp } from '../../support/createTestApp';

/** Launches again, and resolves to the store as it is when the songs and decisions start to load. */
async function startNextLaunch({ services }) {
  dropSubscriptions(services);
  const store = createAppStore(services);
  store.dispatch(startApp());
  await new Promise(resolve => {
    store.subscribe(() => store.getState().access.authorizationStatus && resolve());
  });
  const state = store.getState();
  return { dispatch: store.dispatch, select: selector => selector(state) };
}

async function createClosedApp() {
  const app = await createTestApp({ sortOutSongIds: ['a'] });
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

  test('Home stays closed without access', async () => {
    const app = await createClosedApp();
    app.musicLibrary.setAuthorizationStatus('blocked');

    const { select } = await startNextLaunch(app);

    expect(select(selectAppStage)).toBe('starting');
  });

  test('a pull to refresh lists nothing', async () => {
    const app = await createClosedApp();
    const listSongs = jest.spyOn(app.musicLibrary, 'listSongs');
    const { dispatch } = await startNextLaunch(app);

    await dispatch(synchronizeLibrary());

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

  test('is absent for a library without songs', async () => {
    const app = await createTestApp({ songs: [] });

    app.appLifecycle.setForeground(false);

    expect(await readNextContent(app)).toBeNull();
  });

  test('is removed by clearLocalData', async () => {
    const app = await createClosedApp();

    await app.dispatch(clearLocalData());

    expect(app.keyValueStorage.getItem('library/summary')).toBeNull();
  });
});
