import { getBytesStillInLibrary } from '../../../src/domain/stats/getBytesStillInLibrary';
import { selectAchievementMetrics } from '../../../src/store/achievements/achievementSelectors';
import { commitDecisions } from '../../../src/store/commit/commitDecisions';
import { selectDecisionTotals, selectLedger } from '../../../src/store/decisions/decisionSelectors';
import { undoDecisions } from '../../../src/store/decisions/editDecisions';
import { recordDecisions } from '../../../src/store/decisions/recordDecisions';
import { selectLibrary } from '../../../src/store/library/librarySelectors';
import { refreshLibrary } from '../../../src/store/library/refreshLibrary';
import {
  selectCalendarDays,
  selectCommittedCount,
  selectDetailedStatsLedger,
  selectReviewedShare,
} from '../../../src/store/stats/statsSelectors';
import { createSong } from '../../support/createSong';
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

describe('a catalog-only sort-out', () => {
  async function createAppWithCatalogOnlySortOut() {
    const app = await createAppWithCommit();
    const songs = [createSong('x', { inLibrary: false })];
    app.dispatch(recordDecisions({ songs, type: 'sortOut', source: 'voice' }));
    return app;
  }

  test('counts in catalogOnlyCount and not in committedCounts', async () => {
    const app = await createAppWithCatalogOnlySortOut();

    expect(app.select(selectDecisionTotals)).toMatchObject({
      committedCounts: { sortOut: 2 },
      catalogOnlyCount: 1,
    });
  });

  test('does not change the reviewed share', async () => {
    const app = await createAppWithCatalogOnlySortOut();

    expect(app.select(selectReviewedShare)).toBe(3 / 5);
  });

  test('does not count toward achievements', async () => {
    const app = await createAppWithCatalogOnlySortOut();

    expect(app.select(selectAchievementMetrics).reviewedCount).toBe(3);
  });

  test('counts among the decisions that History lists', async () => {
    const app = await createAppWithCatalogOnlySortOut();

    expect(app.select(selectCommittedCount)).toBe(4);
  });
});
