import { getBytesStillInLibrary } from '../../../src/domain/stats/getBytesStillInLibrary';
import { commitDecisions } from '../../../src/store/commit/commitDecisions';
import { selectDecisionTotals, selectLedger } from '../../../src/store/decisions/decisionSelectors';
import { undoDecisions } from '../../../src/store/decisions/editDecisions';
import { selectLibrary } from '../../../src/store/library/librarySelectors';
import { refreshLibrary } from '../../../src/store/library/refreshLibrary';
import {
  selectCalendarDays,
  selectDetailedStatsLedger,
  selectReviewedShare,
} from '../../../src/store/stats/statsSelectors';
import { createTestApp } from '../../support/createTestApp';

const SONG_SIZE_BYTES = 8000000;

async function createAppWithCommit() {
  const app = await createTestApp({ sortOutSongIds: ['a', 'b'] });
  app.decideSongs(['c'], 'keep');
  await app.dispatch(commitDecisions());
  return app;
}

async function deleteSongs(app, songIds) {
  app.musicLibrary.removeSongs(songIds);
  await app.dispatch(refreshLibrary());
}

test('retains the totals after the sorted-out songs are deleted and the app restarts', async () => {
  const app = await createAppWithCommit();

  await deleteSongs(app, ['a', 'b']);
  const restartedApp = await app.restartApp();

  expect(restartedApp.select(selectDecisionTotals)).toMatchObject({
    committedCounts: { sortOut: 2, keep: 1 },
    freedBytes: 2 * SONG_SIZE_BYTES,
  });
});

test('retains the reviewed share after the sorted-out songs are deleted', async () => {
  const app = await createAppWithCommit();

  await deleteSongs(app, ['a', 'b']);

  expect(app.select(selectReviewedShare)).toBe(3 / 5);
});

test('counts only undeleted sort-outs as still in the library', async () => {
  const app = await createAppWithCommit();

  await deleteSongs(app, ['a']);

  expect(await getBytesStillInLibrary(app.select(selectLedger), app.select(selectLibrary))).toBe(
    SONG_SIZE_BYTES,
  );
});

test('does not count an undone decision as reviewed', async () => {
  const app = await createTestApp({ sortOutSongIds: ['a', 'b'] });

  await app.dispatch(undoDecisions({ songIds: ['a'] }));

  expect(app.select(selectReviewedShare)).toBe(1 / 5);
});

test('has a reviewed share of 0 for an empty library', async () => {
  const app = await createTestApp({ songs: [] });

  expect(app.select(selectReviewedShare)).toBe(0);
});

test.each([
  ['chart', selectDetailedStatsLedger],
  ['calendar', selectCalendarDays],
])('selects no %s data when isPro is false', async (description, selector) => {
  const app = await createAppWithCommit();

  expect(app.select(selector)).toBeNull();
});
