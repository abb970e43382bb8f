import { addListener } from '@reduxjs/toolkit';
import { commitDecisions } from '../../../src/store/commit/commitDecisions';
import {
  selectFreedBytes,
  selectOpenCount,
  selectUnconfirmedCount,
} from '../../../src/store/decisions/decisionSelectors';
import { undoDecisions } from '../../../src/store/decisions/editDecisions';
import { recordDecisions } from '../../../src/store/decisions/recordDecisions';
import { refreshLibrary } from '../../../src/store/library/refreshLibrary';
import { applyChange } from '../../../src/store/persistence/persistenceActions';
import { createSong } from '../../support/createSong';
import { createTestApp } from '../../support/createTestApp';

const getNewId = songId => `new-${songId}`;

const COPY = createSong('a', { id: 'copy' });

const createAppWithCopy = () =>
  createTestApp({ songs: [createSong('a'), COPY], sortOutSongIds: ['a'] });

const clearSongCache = app => app.keyValueStorage.removeItem('library/manifest');

/** Leaves the cache as a kill before its last write does. */
async function resyncWithoutCaching(app) {
  const { keyValueStorage } = app;
  const cacheKeys = keyValueStorage.listKeys().filter(key => key.startsWith('library/'));
  const cacheEntries = cacheKeys.map(key => [key, keyValueStorage.getItem(key)]);
  app.musicLibrary.replaceSongIds(getNewId);
  await app.dispatch(refreshLibrary());
  cacheEntries.forEach(([key, text]) => keyValueStorage.setItem(key, text));
}

/** Runs `decide` after the refresh's first journal change, while the old songs are still shown. */
async function refreshAndDecide(app, decide) {
  const effect = (action, { unsubscribe }) => {
    unsubscribe();
    app.clock.advanceTime(1000);
    decide();
  };
  app.dispatch(addListener({ actionCreator: applyChange, effect }));
  await app.dispatch(refreshLibrary());
}

function decideDuringResync(app, decide) {
  app.musicLibrary.replaceSongIds(getNewId);
  return refreshAndDecide(app, decide);
}

test('moves a decision that is made while the new ids are applied', async () => {
  const app = await createTestApp({ sortOutSongIds: ['a'] });

  await decideDuringResync(app, () => app.decideSongs(['b'], 'keep'));

  expect(app.getDecision('new-b')?.type).toBe('keep');
});

test('keeps only the later of a song’s decisions under its two ids', async () => {
  const app = await createTestApp({ sortOutSongIds: ['a'] });

  await decideDuringResync(app, () => app.decideSongs(['a'], 'keep'));

  expect([app.getDecision('new-a').type, app.select(selectOpenCount)]).toEqual(['keep', 1]);
});

test('keeps a committed sort-out over a later decision under the new id', async () => {
  const app = await createTestApp({ sortOutSongIds: ['a'] });
  await app.dispatch(commitDecisions());
  const { id } = app.getDecision('a');
  app.musicLibrary.replaceSongIds(getNewId);
  app.clock.advanceTime(1000);
  const songs = [createSong('a', { id: 'new-a' })];
  app.dispatch(recordDecisions({ songs, type: 'keep', source: 'watch' }));

  await app.dispatch(refreshLibrary());

  expect([app.getDecision('new-a').id, app.getDecision('a')]).toEqual([id, undefined]);
});

test('returns a sort-out that failed under its old id to Review', async () => {
  const app = await createTestApp({ sortOutSongIds: ['a'] });
  app.musicLibrary.replaceSongIds(getNewId);
  await app.dispatch(commitDecisions());

  await app.dispatch(refreshLibrary());

  expect(app.select(selectUnconfirmedCount)).toBe(1);
});

test('keeps a deleted song’s sort-out off its copy when the library empties and refills', async () => {
  const app = await createAppWithCopy();
  await app.replaceSongsAndRefresh([COPY]);
  await app.replaceSongsAndRefresh([]);

  const restartedApp = await app.restartApp();
  await restartedApp.replaceSongsAndRefresh([COPY]);

  expect((await app.restartApp()).getDecision('copy')).toBeUndefined();
});

test('moves a decision when the library empties and refills with new ids', async () => {
  const app = await createTestApp({ songs: [createSong('a')], sortOutSongIds: ['a'] });
  await app.replaceSongsAndRefresh([]);

  await app.replaceSongsAndRefresh([createSong('a', { id: 'new-a' })]);

  expect(app.getDecision('new-a')?.type).toBe('sortOut');
});

describe.each([
  ['without the song cache', clearSongCache],
  ['after an earlier change that was not cached', resyncWithoutCaching],
])('%s', (description, outdateSongCache) => {
  async function restartWithNewIds(app) {
    await outdateSongCache(app);
    app.musicLibrary.replaceSongIds(songId => `latest-${songId.replace('new-', '')}`);
    return app.restartApp();
  }

  test('moves a committed sort-out to its song in the playlist', async () => {
    const app = await createTestApp({ sortOutSongIds: ['a'] });
    await app.dispatch(commitDecisions());
    const { id } = app.getDecision('a');

    const restartedApp = await restartWithNewIds(app);

    expect(restartedApp.getDecision('latest-a').id).toBe(id);
  });

  test('counts a committed sort-out’s size once', async () => {
    const app = await createTestApp({ sortOutSongIds: ['a'] });
    await app.dispatch(commitDecisions());

    const restartedApp = await restartWithNewIds(app);

    expect(restartedApp.select(selectFreedBytes)).toBe(createSong('a').fileSizeBytes);
  });
});

test('moves a committed sort-out to the one of two exact copies that is in the playlist', async () => {
  const app = await createAppWithCopy();
  await app.dispatch(commitDecisions());
  const { id } = app.getDecision('a');
  app.musicLibrary.replaceSongIds(getNewId);

  await app.dispatch(refreshLibrary());

  expect([app.getDecision('new-a').id, app.getDecision('new-copy')]).toEqual([id, undefined]);
});

test('moves a decision whose song was retitled before its id changed', async () => {
  const upload = createSong('a', { catalogId: null });
  const app = await createTestApp({ songs: [upload], sortOutSongIds: ['a'] });
  await app.replaceSongsAndRefresh([{ ...upload, title: 'Retitled' }]);

  await app.replaceSongsAndRefresh([{ ...upload, title: 'Retitled', id: 'new-a' }]);

  expect(app.getDecision('new-a')?.type).toBe('sortOut');
});

describe('a deleted song’s sort-out stays off its copy', () => {
  test('without the song cache', async () => {
    const app = await createAppWithCopy();
    await app.dispatch(commitDecisions());
    app.musicLibrary.removeSongs(['a']);
    clearSongCache(app);

    const restartedApp = await app.restartApp();

    expect(restartedApp.getDecision('copy')).toBeUndefined();
  });

  test.each([
    ['the copy', [COPY]],
    ['nothing', []],
  ])('when a listing of %s replaces a lost cache, and the library refills', async (_, songs) => {
    const app = await createAppWithCopy();
    app.musicLibrary.setSongs(songs);
    clearSongCache(app);
    const restartedApp = await app.restartApp();
    await restartedApp.replaceSongsAndRefresh([]);

    await restartedApp.replaceSongsAndRefresh([COPY]);

    expect(restartedApp.getDecision('copy')).toBeUndefined();
  });

  test('when both leave the library and only the copy returns', async () => {
    const app = await createAppWithCopy();
    await app.replaceSongsAndRefresh([]);

    await app.replaceSongsAndRefresh([COPY]);

    expect(app.getDecision('copy')).toBeUndefined();
  });

  test('when Undo restores it after both have left the library', async () => {
    const app = await createAppWithCopy();
    app.decideSongs(['a'], 'keep');
    await app.replaceSongsAndRefresh([]);
    await app.dispatch(undoDecisions({ songIds: ['a'] }));

    await app.replaceSongsAndRefresh([COPY]);

    expect([app.getDecision('a')?.type, app.getDecision('copy')]).toEqual(['sortOut', undefined]);
  });

  test('when the cache holds only the copy, whose id then changes', async () => {
    const app = await createTestApp({ songs: [COPY] });
    app.dispatch(recordDecisions({ songs: [createSong('a')], type: 'sortOut', source: 'voice' }));

    await app.replaceSongsAndRefresh([{ ...COPY, id: 'new-copy' }]);

    expect(app.getDecision('new-copy')).toBeUndefined();
  });

  test('when it is made while both leave the library', async () => {
    const songs = [createSong('a'), COPY, createSong('b'), createSong('b', { id: 'b-copy' })];
    const app = await createTestApp({ songs, sortOutSongIds: ['b'] });
    app.musicLibrary.setSongs([]);
    await refreshAndDecide(app, () => app.decideSongs(['a'], 'sortOut'));

    await app.replaceSongsAndRefresh([COPY]);

    expect([app.getDecision('a').type, app.getDecision('copy')]).toEqual(['sortOut', undefined]);
  });
});
