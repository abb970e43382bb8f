import { addListener } from '@reduxjs/toolkit';
import { applySteps } from '../../../dev/scenarios/sortingSetUp';
import { REMOTE_UNDO_WINDOW_MS } from '../../../src/domain/remote/commandTiming';
import { commitDecisions } from '../../../src/store/commit/commitDecisions';
import { selectCommitResult } from '../../../src/store/commit/commitSelectors';
import { selectKeptGroups } from '../../../src/store/duplicates/duplicateSelectors';
import { addKeptGroup } from '../../../src/store/duplicates/keptGroupThunks';
import { refreshLibrary } from '../../../src/store/library/refreshLibrary';
import { applyChange } from '../../../src/store/persistence/persistenceActions';
import { startSwipeSession } from '../../../src/store/swipeSession/startSwipeSession';
import {
  selectCurrentSong,
  selectSwipeableCount,
} from '../../../src/store/swipeSession/swipeSessionSelectors';
import { undoLastStep } from '../../../src/store/swipeSession/swipeThunks';
import { createRemoteTestApp } from '../../support/createRemoteTestApp';
import { createSong } from '../../support/createSong';
import { createTestApp, MARCH_SOURCE } from '../../support/createTestApp';
import { createCopy, listOpenSongIds, scanLibrary } from '../../support/duplicateFixtures';

const getNewId = songId => `new-${songId}`;

async function resyncLibrary(app) {
  app.musicLibrary.replaceSongIds(getNewId);
  await app.dispatch(refreshLibrary());
  await app.waitUntilIdle();
}

describe('kept duplicate groups', () => {
  const createExactCopies = songIds => songIds.map(id => createSong('a', { id }));

  async function createAppWithKeptGroup(songs) {
    const app = await createTestApp({ songs, isPro: true });
    app.dispatch(addKeptGroup(['a', 'b']));
    return app;
  }

  test.each([
    ['different catalog ids', [createCopy('a'), createCopy('b')]],
    ['the same metadata', createExactCopies(['a', 'b'])],
  ])('stay hidden for copies with %s', async (description, songs) => {
    const app = await createAppWithKeptGroup(songs);

    await resyncLibrary(app);

    const restartedApp = await app.restartApp();
    await scanLibrary(restartedApp);
    expect(await listOpenSongIds(restartedApp)).toEqual([]);
  });

  test('open when the resync brings another copy', async () => {
    const app = await createAppWithKeptGroup(createExactCopies(['a', 'b']));

    await app.replaceSongsAndRefresh(createExactCopies(['x', 'y', 'z']));

    await scanLibrary(app);
    expect(await listOpenSongIds(app)).toEqual([['x', 'y', 'z']]);
  });

  test('take the new ids while Pro has lapsed', async () => {
    const app = await createAppWithKeptGroup([createCopy('a'), createCopy('b')]);
    app.billing.setEntitlement({ isPro: false });
    await app.waitUntilIdle();

    await resyncLibrary(app);

    expect(app.select(selectKeptGroups)).toEqual([['new-a', 'new-b']]);
  });

  test('take the new ids at the next refresh when the disk was full', async () => {
    const app = await createAppWithKeptGroup([createCopy('a'), createCopy('b')]);
    app.keyValueStorage.setFailure('storage_full');
    await resyncLibrary(app);
    app.keyValueStorage.setFailure(null);

    await app.dispatch(refreshLibrary());

    expect(app.select(selectKeptGroups)).toEqual([['new-a', 'new-b']]);
  });
});

describe('remote commands', () => {
  test('sorts out the new id when the countdown spans the resync', async () => {
    const app = await createRemoteTestApp();
    await app.tapWatch('sortOut', 'a');

    await resyncLibrary(app);
    await app.advanceTime(REMOTE_UNDO_WINDOW_MS);

    expect(app.getPlaylistSongIds()).toEqual(['new-a']);
  });

  test('keeps the countdown’s new id through a restart', async () => {
    const app = await createRemoteTestApp();
    await app.tapWatch('keep', 'a');
    await resyncLibrary(app);

    const restartedApp = await app.restartApp();
    await restartedApp.advanceTime(REMOTE_UNDO_WINDOW_MS);

    expect(restartedApp.getDecision('new-a')?.type).toBe('keep');
  });

  test('queues a sort-out again that failed under its old id', async () => {
    const app = await createRemoteTestApp();
    await app.tapWatch('sortOut', 'a');
    app.musicLibrary.replaceSongIds(getNewId);
    await app.advanceTime(REMOTE_UNDO_WINDOW_MS);

    await app.dispatch(refreshLibrary());
    await app.waitUntilIdle();

    expect(app.getPlaylistSongIds()).toEqual(['new-a']);
  });

  test('accepts a command that names the old id', async () => {
    const app = await createRemoteTestApp();
    await resyncLibrary(app);

    await app.tapWatch('sortOut', 'a');
    await app.advanceTime(REMOTE_UNDO_WINDOW_MS);

    expect(app.getPlaylistSongIds()).toEqual(['new-a']);
  });

  test('sorts out the new id when the command arrives while the new ids are applied', async () => {
    const app = await createRemoteTestApp({ sortOutSongIds: ['b'] });
    const effect = (action, { unsubscribe }) => {
      unsubscribe();
      app.tapWatch('sortOut', 'a');
    };
    app.dispatch(addListener({ actionCreator: applyChange, effect }));

    await resyncLibrary(app);
    await app.advanceTime(REMOTE_UNDO_WINDOW_MS);

    expect(app.getPlaylistSongIds()).toEqual(['new-a']);
  });

  test('does not redirect a countdown to the copy of a deleted song', async () => {
    const copy = createSong('a', { id: 'copy' });
    const app = await createRemoteTestApp({ songs: [createSong('a'), copy] });
    await app.tapWatch('sortOut', 'a');
    app.musicLibrary.removeSongs(['a']);

    await resyncLibrary(app);
    await app.advanceTime(REMOTE_UNDO_WINDOW_MS);

    expect(app.getDecision('new-copy')).toBeUndefined();
  });
});

describe('swipe session', () => {
  async function createResyncedApp(steps) {
    const app = await createTestApp();
    await app.dispatch(startSwipeSession({ source: MARCH_SOURCE }));
    applySteps(app.store, steps);
    await resyncLibrary(app);
    return app;
  }

  test('stays on its card', async () => {
    const app = await createResyncedApp(['skip', 'keep']);

    expect(app.select(selectCurrentSong)?.id).toBe('new-c');
  });

  test('counts the songs that are left', async () => {
    const app = await createResyncedApp(['skip', 'keep']);

    expect(app.select(selectSwipeableCount)).toBe(4);
  });

  test('takes the new ids at the next refresh when the disk was full', async () => {
    const app = await createTestApp();
    await app.dispatch(startSwipeSession({ source: MARCH_SOURCE }));
    app.keyValueStorage.setFailure('storage_full');
    await resyncLibrary(app);
    app.keyValueStorage.setFailure(null);

    await app.dispatch(refreshLibrary());

    expect(app.select(selectCurrentSong)?.id).toBe('new-a');
  });

  test('undoes an earlier swipe after a restart', async () => {
    const app = await createResyncedApp(['skip', 'keep']);

    const restartedApp = await app.restartApp();

    expect(restartedApp.dispatch(undoLastStep())).toEqual({ songId: 'new-b', type: 'keep' });
  });
});

test('keeps the songs of the commit result', async () => {
  const app = await createTestApp({ sortOutSongIds: ['a', 'b'] });
  await app.dispatch(commitDecisions());

  await resyncLibrary(app);

  expect(app.select(selectCommitResult).movedDecisions).toHaveLength(2);
});
