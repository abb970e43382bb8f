import { commitDecisions } from '../../../src/store/commit/commitDecisions';
import { selectOpenCount } from '../../../src/store/decisions/decisionSelectors';
import {
  changeDecisionType,
  removeBookmarks,
  undoDecisions,
} from '../../../src/store/decisions/editDecisions';
import { restoreDecision } from '../../../src/store/decisions/restoreDecision';
import { selectUnreviewedCount } from '../../../src/store/library/librarySelectors';
import { selectActionsUsedToday } from '../../../src/store/usage/usageSelectors';
import { createTestApp } from '../../support/createTestApp';

describe('recordDecisions', () => {
  test('gives distinct ids to the decisions of two calls with one batchId', async () => {
    const app = await createTestApp();

    app.decideSongs(['a'], 'keep', { batchId: 'batch' });
    app.decideSongs(['b'], 'sortOut', { batchId: 'batch' });

    expect(app.getDecision('a').id).not.toBe(app.getDecision('b').id);
  });

  test.each([
    ['sortOut', 1],
    ['keep', 1],
    ['bookmark', 0],
  ])('charges a %s %i actions', async (type, expectedActionCount) => {
    const app = await createTestApp();

    app.decideSongs(['a'], type);

    expect(app.select(selectActionsUsedToday)).toBe(expectedActionCount);
  });

  test('does not charge again for a song that already has the decision', async () => {
    const app = await createTestApp({ sortOutSongIds: ['a'] });

    app.decideSongs(['a', 'b'], 'sortOut');

    expect(app.select(selectActionsUsedToday)).toBe(2);
  });

  test('refuses to keep a song that is in the sort-out playlist', async () => {
    const app = await createTestApp({ sortOutSongIds: ['a'] });
    await app.dispatch(commitDecisions());

    expect(app.decideSongs(['a'], 'keep')).toMatchObject({ songIds: [], lockedCount: 1 });
  });

  test('stores the decision and its charge for the next launch', async () => {
    const app = await createTestApp({ sortOutSongIds: ['a'] });

    const restartedApp = await app.restartApp();

    expect(restartedApp.getDecision('a')).toEqual(app.getDecision('a'));
    expect(restartedApp.select(selectActionsUsedToday)).toBe(1);
  });

  test('records and charges nothing when the disk is full', async () => {
    const app = await createTestApp();
    app.keyValueStorage.setFailure('storage_full');

    app.decideSongs(['a'], 'sortOut');

    expect([app.select(selectOpenCount), app.select(selectActionsUsedToday)]).toEqual([0, 0]);
  });
});

describe('undoDecisions', () => {
  test('returns the song to the unreviewed count', async () => {
    const app = await createTestApp({ sortOutSongIds: ['a', 'b'] });

    await app.dispatch(undoDecisions({ songIds: ['a'] }));

    expect(app.select(selectUnreviewedCount)).toBe(4);
  });

  test('does not refund the action', async () => {
    const app = await createTestApp({ sortOutSongIds: ['a'] });

    await app.dispatch(undoDecisions({ songIds: ['a'] }));

    expect(app.select(selectActionsUsedToday)).toBe(1);
  });

  test('restores the bookmark that the decision replaced', async () => {
    const app = await createTestApp();
    app.decideSongs(['a'], 'bookmark');
    app.decideSongs(['a'], 'keep');

    await app.dispatch(undoDecisions({ songIds: ['a'] }));

    expect(app.getDecision('a').type).toBe('bookmark');
  });

  test('leaves a decision of a later batch when given a batchId', async () => {
    const app = await createTestApp();
    const { batchId, songIds } = app.decideSongs(['a', 'b'], 'sortOut');
    app.decideSongs(['b'], 'keep');

    await app.dispatch(undoDecisions({ songIds, batchId }));

    expect([app.getDecision('a'), app.getDecision('b').type]).toEqual([undefined, 'keep']);
  });

  test('leaves a committed sort-out', async () => {
    const app = await createTestApp({ sortOutSongIds: ['a'] });
    await app.dispatch(commitDecisions());

    await app.dispatch(undoDecisions({ songIds: ['a'] }));

    expect(app.getDecision('a').state).toBe('committed');
  });
});

describe('restoreDecision', () => {
  async function createUndoneSortOut() {
    const app = await createTestApp({ sortOutSongIds: ['a'] });
    const decision = app.getDecision('a');
    await app.dispatch(undoDecisions({ songIds: ['a'] }));
    return { app, decision };
  }

  test('restores an undone decision without a second charge', async () => {
    const { app, decision } = await createUndoneSortOut();

    app.dispatch(restoreDecision(decision));

    expect([app.getDecision('a'), app.select(selectActionsUsedToday)]).toEqual([decision, 1]);
  });

  test('leaves a decision that was made after the Undo', async () => {
    const { app, decision } = await createUndoneSortOut();
    app.decideSongs(['a'], 'keep');

    app.dispatch(restoreDecision(decision));

    expect(app.getDecision('a').type).toBe('keep');
  });
});

describe('changeDecisionType', () => {
  test('switches a sort-out to a keep without charge', async () => {
    const app = await createTestApp({ sortOutSongIds: ['a'] });

    app.dispatch(changeDecisionType('a', 'keep'));

    expect([app.getDecision('a').type, app.select(selectActionsUsedToday)]).toEqual(['keep', 1]);
  });

  test('charges one action to turn a bookmark into a sort-out', async () => {
    const app = await createTestApp();
    app.decideSongs(['a'], 'bookmark');

    app.dispatch(changeDecisionType('a', 'sortOut'));

    expect(app.select(selectActionsUsedToday)).toBe(1);
  });

  test('takes a queued sort-out off the queue', async () => {
    const app = await createTestApp({ sortOutSongIds: ['a'] });
    app.networkMonitor.setConnected(false);
    await app.dispatch(commitDecisions());

    app.dispatch(changeDecisionType('a', 'keep'));

    expect(app.getDecision('a').confirmedAt).toBeNull();
  });
});

test('removeBookmarks removes a committed bookmark', async () => {
  const app = await createTestApp();
  app.decideSongs(['a'], 'bookmark');
  await app.dispatch(commitDecisions());

  await app.dispatch(removeBookmarks(['a']));

  expect(app.getDecision('a')).toBeUndefined();
});
