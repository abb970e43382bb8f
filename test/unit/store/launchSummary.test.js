import { SUMMARY_DEBOUNCE_MS } from '../../../src/store/library/launchSummary';
import { selectLaunchSummary } from '../../../src/store/library/librarySelectors';
import { clearLocalData } from '../../../src/store/persistence/clearLocalData';
import { createTestApp } from '../../support/createTestApp';

const readSummaryAtNextLaunch = async app => (await app.restartApp()).select(selectLaunchSummary);

test('holds the counts from shortly after the last decision', async () => {
  const app = await createTestApp({ sortOutSongIds: ['a'] });

  await app.advanceTime(SUMMARY_DEBOUNCE_MS);

  expect(await readSummaryAtNextLaunch(app)).toMatchObject({
    unreviewedCount: 4,
    months: [{ key: '2026-03', songCount: 5, unreviewedCount: 4 }],
  });
});

test('is saved when the app leaves the foreground', async () => {
  const app = await createTestApp({ sortOutSongIds: ['a', 'b'] });

  app.appLifecycle.setForeground(false);

  expect((await readSummaryAtNextLaunch(app)).unreviewedCount).toBe(3);
});

test('is absent when its stored text is unreadable', async () => {
  const app = await createTestApp();

  app.keyValueStorage.setItem('library/summary', '{"months":[null]}');

  expect(await readSummaryAtNextLaunch(app)).toBeNull();
});

test('is removed by clearLocalData', async () => {
  const app = await createTestApp({ sortOutSongIds: ['a'] });
  await app.advanceTime(SUMMARY_DEBOUNCE_MS);

  await app.dispatch(clearLocalData());

  expect(app.keyValueStorage.getItem('library/summary')).toBeNull();
});
