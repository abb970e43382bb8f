import { createFakeKeyValueStorage } from '../../../dev/fakes/createFakeKeyValueStorage';
import { commitDecisions } from '../../../src/store/commit/commitDecisions';
import {
  selectLibrary,
  selectRefreshState,
  selectSongById,
  selectSongCount,
} from '../../../src/store/library/librarySelectors';
import { refreshLibrary } from '../../../src/store/library/refreshLibrary';
import { createSong, createSongs } from '../../support/createSong';
import { createTestApp } from '../../support/createTestApp';
import { waitUntil } from '../../support/waiting';

function restartOffline(app) {
  app.networkMonitor.setConnected(false);
  return app.restartApp();
}

describe('cache', () => {
  test('holds only songs that are in the library', async () => {
    const songs = [createSong('a'), createSong('b', { inLibrary: false })];

    expect((await createTestApp({ songs })).select(selectSongCount)).toBe(1);
  });

  test('opens offline with the additions, changes and removals of the last refresh', async () => {
    const songs = createSongs(40);
    const app = await createTestApp({ songs });
    await app.replaceSongsAndRefresh([
      createSong('s1', { playCount: 9 }),
      ...songs.slice(2),
      createSong('new'),
    ]);

    const restartedApp = await restartOffline(app);

    expect(restartedApp.select(selectLibrary).songs).toEqual(app.select(selectLibrary).songs);
  });

  test('does not rewrite unchanged songs', async () => {
    const songs = createSongs(40);
    const app = await createTestApp({ songs });
    const setItem = jest.spyOn(app.keyValueStorage, 'setItem');

    await app.replaceSongsAndRefresh([createSong('s0', { playCount: 9 }), ...songs.slice(1)]);

    const writtenText = setItem.mock.calls.map(([, text]) => text).join();
    expect(writtenText.match(/Title s\d+/g)).toEqual(['Title s0']);
  });

  test.each([
    ['an incomplete listing', library => library.failNextCall('listSongs', 'incomplete_listing')],
    ['Sync Library off', library => library.setSyncEnabled(false)],
    ['an unknown sync status', library => library.setReachable(false)],
    ['revoked access', library => library.setAuthorizationStatus('blocked')],
  ])('is not replaced after %s', async (description, configureLibrary) => {
    const app = await createTestApp();
    configureLibrary(app.musicLibrary);

    await app.replaceSongsAndRefresh([createSong('a')]);

    expect(app.select(selectSongCount)).toBe(5);
  });

  test('refreshes after a change event', async () => {
    const app = await createTestApp();
    app.musicLibrary.removeSongs(['a']);

    app.musicLibrary.emitChange();
    await app.advanceTime(2000);

    expect(app.select(selectSongById, 'a')).toBeUndefined();
  });

  test('refreshes on a return to the foreground', async () => {
    const app = await createTestApp();
    app.appLifecycle.setForeground(false);
    app.musicLibrary.removeSongs(['a']);

    app.appLifecycle.setForeground(true);

    await waitUntil(() => app.select(selectSongCount) !== 5);
    expect(app.select(selectSongById, 'a')).toBeUndefined();
  });

  test('refuses a library of more than 250,000 songs', async () => {
    const app = await createTestApp();
    jest
      .spyOn(app.musicLibrary, 'listSongs')
      .mockImplementation(async ({ onProgress }) => onProgress({ totalCount: 250001 }));

    await app.dispatch(refreshLibrary());

    expect(app.select(selectRefreshState).error).toBe('library_too_large');
  });
});

describe('sort-out playlist', () => {
  test('is not offered as a source', async () => {
    const app = await createTestApp({ sortOutSongIds: ['a'] });
    await app.dispatch(commitDecisions());

    await app.dispatch(refreshLibrary());

    expect(app.select(selectLibrary).playlists).toEqual([]);
  });

  test('marks its songs as sorted out after a reinstall', async () => {
    const app = await createTestApp({ sortOutSongIds: ['a'] });
    await app.dispatch(commitDecisions());

    const reinstalledApp = await createTestApp({
      musicLibrary: app.musicLibrary,
      keyValueStorage: createFakeKeyValueStorage(),
    });

    expect(reinstalledApp.getDecision('a')).toMatchObject({ type: 'sortOut', state: 'committed' });
  });
});

describe('changed song ids', () => {
  const original = createSong('old');

  test('moves a decision by catalogId', async () => {
    const app = await createTestApp({ songs: [original], sortOutSongIds: ['old'] });

    await app.replaceSongsAndRefresh([{ ...original, id: 'new', title: 'Retitled' }]);

    expect(app.getDecision('new').type).toBe('sortOut');
  });

  test('moves a decision by title, artist, album and duration without a catalogId', async () => {
    const upload = { ...original, catalogId: null };
    const app = await createTestApp({ songs: [upload], sortOutSongIds: ['old'] });

    await app.replaceSongsAndRefresh([{ ...upload, id: 'new' }]);

    expect(app.getDecision('new').type).toBe('sortOut');
  });

  test('does not move a decision onto a copy that was already in the library', async () => {
    const copy = { ...original, id: 'copy' };
    const app = await createTestApp({ songs: [original, copy], sortOutSongIds: ['old'] });

    await app.replaceSongsAndRefresh([copy, createSong('unrelated')]);

    expect(app.getDecision('copy')).toBeUndefined();
  });

  test('does not move a decision onto that copy when its id changes later', async () => {
    const copy = { ...original, id: 'copy' };
    const app = await createTestApp({ songs: [original, copy], sortOutSongIds: ['old'] });
    await app.replaceSongsAndRefresh([copy]);

    await app.replaceSongsAndRefresh([{ ...copy, id: 'resynced-copy' }]);

    expect(app.getDecision('resynced-copy')).toBeUndefined();
  });

  test('does not move a decision onto a song that the user added again', async () => {
    const app = await createTestApp({ songs: [original], sortOutSongIds: ['old'] });
    await app.replaceSongsAndRefresh([]);

    await app.replaceSongsAndRefresh([
      { ...original, id: 'new', dateAddedAt: app.clock.getCurrentTime() + 1 },
    ]);

    expect(app.getDecision('new')).toBeUndefined();
  });

  test('keeps the decision of a song without a match', async () => {
    const app = await createTestApp({ songs: [original], sortOutSongIds: ['old'] });

    await app.replaceSongsAndRefresh([createSong('unrelated')]);

    expect(app.getDecision('old').type).toBe('sortOut');
  });
});
