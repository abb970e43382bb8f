import { selectAccessProblem } from '../../../src/store/access/accessSelectors';
import { requestAccess } from '../../../src/store/access/requestAccess';
import { selectAppStage } from '../../../src/store/app/appSelectors';
import { resumeApp } from '../../../src/store/app/appThunks';
import { selectSongCount } from '../../../src/store/library/librarySelectors';
import { createTestApp } from '../../support/createTestApp';

const ACCESS_LOSSES = [
  ['blocked', musicLibrary => musicLibrary.setAuthorizationStatus('blocked')],
  ['notDetermined', musicLibrary => musicLibrary.setAuthorizationStatus('notDetermined')],
  ['noSubscription', musicLibrary => musicLibrary.setHasSubscription(false)],
  ['syncDisabled', musicLibrary => musicLibrary.setSyncEnabled(false)],
];

describe('first launch', () => {
  const createFreshInstall = () =>
    createTestApp({
      beforeStart: ({ musicLibrary }) => musicLibrary.setAuthorizationStatus('notDetermined'),
    });

  test('shows onboarding without requesting access', async () => {
    const app = await createFreshInstall();

    expect(app.select(selectAppStage)).toBe('onboarding');
    expect(await app.musicLibrary.getAuthorizationStatus()).toBe('notDetermined');
  });

  test('loads the library once access is granted', async () => {
    const app = await createFreshInstall();

    await app.dispatch(requestAccess());

    expect(app.select(selectSongCount)).toBe(5);
  });

  test.each(['denied', 'blocked'])('reports a request that ends as %s', async status => {
    const app = await createFreshInstall();
    app.musicLibrary.setAccessRequestResult(status);

    await app.dispatch(requestAccess());

    expect(app.select(selectAccessProblem)).toBe(status);
  });
});

describe.each(ACCESS_LOSSES)('when access becomes %s', (expectedProblem, removeAccess) => {
  async function createAppWithoutAccess() {
    const app = await createTestApp({ sortOutSongIds: ['a'] });
    removeAccess(app.musicLibrary);
    await app.dispatch(resumeApp());
    return app;
  }

  test('the stage is permission', async () => {
    const app = await createAppWithoutAccess();

    expect(app.select(selectAppStage)).toBe('permission');
    expect(app.select(selectAccessProblem)).toBe(expectedProblem);
  });

  test('pending decisions survive a restart', async () => {
    const app = await (await createAppWithoutAccess()).restartApp();

    expect(app.getDecision('a')).toMatchObject({ type: 'sortOut', state: 'pending' });
  });
});

test('an offline subscription check does not lock out a returning user', async () => {
  const app = await createTestApp();
  app.networkMonitor.setConnected(false);

  expect((await app.restartApp()).select(selectAppStage)).toBe('main');
});

test('an offline check does not lift a known missing subscription', async () => {
  const app = await createTestApp({
    beforeStart: ({ musicLibrary }) => musicLibrary.setHasSubscription(false),
  });
  app.networkMonitor.setConnected(false);

  await app.dispatch(resumeApp());

  expect(app.select(selectAccessProblem)).toBe('noSubscription');
});
