import { selectSongCount } from '../../src/store/library/librarySelectors';
import { createRemoteTestApp } from '../support/createRemoteTestApp';

test('acceptance check 8: Sort Out and Undo within 5 s on the watch leave no decision', async () => {
  const app = await createRemoteTestApp();
  const playlists = app.musicLibrary.getPlaylists();

  const sortOut = await app.tapWatch('sortOut', 'a');
  await app.advanceTime(5000);
  const undo = await app.undoOnWatch(sortOut);
  await app.advanceTime(60000);

  expect(undo.getReply().status).toBe('undone');
  expect(app.getDecision('a')).toBeUndefined();
  expect(app.musicLibrary.getPlaylists()).toEqual(playlists);
});

test('acceptance check 9: the voice shortcut adds a catalog-only song to neither library nor playlist', async () => {
  const app = await createRemoteTestApp({ isPro: false });

  const sortOut = await app.sortOutByVoice('x');
  const restartedApp = await app.restartApp();

  expect(sortOut.getReply().message).toBe('“Title x” is not in your library.');
  expect(app.musicLibrary.getLibrarySongCount()).toBe(3);
  expect(restartedApp.select(selectSongCount)).toBe(3);
  expect(app.getPlaylistSongIds()).toEqual([]);
});
