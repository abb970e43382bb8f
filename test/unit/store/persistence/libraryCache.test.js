import { pick } from 'lodash-es';
import { createFakeError } from '../../../../dev/fakes/createFakeError';
import { selectLibrary } from '../../../../src/store/library/librarySelectors';
import { createSong, createSongs } from '../../../support/createSong';
import { createTestApp } from '../../../support/createTestApp';

const SONGS = createSongs(20);
const PLAYLISTS = [{ id: 'mix', name: 'Mix', songIds: ['s9', 'new', 's5'] }];

// Few enough differences to be appended to the cache, and each shifts the playlist's indexes.
const EDITED_SONGS = [createSong('new'), ...SONGS.slice(1)];

const selectListing = state => pick(selectLibrary(state), ['songs', 'playlists']);

function selectPlaylistSongIds(state) {
  const { songs, playlists } = selectLibrary(state);
  return playlists[0].songIndexes.map(songIndex => songs[songIndex].id);
}

function restartOffline(app) {
  app.networkMonitor.setConnected(false);
  return app.restartApp();
}

async function refreshWithoutManifest(app, songs) {
  const { setItem } = app.keyValueStorage;
  app.keyValueStorage.setItem = (key, text) => {
    if (key === 'library/manifest') {
      throw createFakeError('storage_full');
    }
    setItem(key, text);
  };
  await app.replaceSongsAndRefresh(songs);
  app.keyValueStorage.setItem = setItem;
}

test.each(['ios', 'android'])('returns every field of the songs of %s', async platform => {
  const songs = [
    createSong('full', { genres: ['Pop', 'Rock'], title: '夜の港 “Live”\n', loved: true }),
    createSong('zeros', { playCount: 0, title: '', genres: [] }),
    { id: 'empty' },
  ];
  const app = await createTestApp({ songs, platform });

  expect((await restartOffline(app)).select(selectListing)).toEqual(app.select(selectListing));
});

test('keeps the order of the songs after an addition and a removal', async () => {
  const app = await createTestApp({ songs: SONGS, playlists: PLAYLISTS });

  await app.replaceSongsAndRefresh(EDITED_SONGS);

  expect((await restartOffline(app)).select(selectListing)).toEqual(app.select(selectListing));
});

test('keeps the songs of a playlist when a removed song returns', async () => {
  const app = await createTestApp({ songs: SONGS, playlists: PLAYLISTS });
  await app.replaceSongsAndRefresh(EDITED_SONGS);

  await app.replaceSongsAndRefresh([SONGS[0], ...EDITED_SONGS]);

  expect((await restartOffline(app)).select(selectPlaylistSongIds)).toEqual(['s9', 'new', 's5']);
});

test('keeps the previous listing when a save fails', async () => {
  const app = await createTestApp({ songs: SONGS, playlists: PLAYLISTS });

  await refreshWithoutManifest(app, EDITED_SONGS);

  expect((await restartOffline(app)).select(selectPlaylistSongIds)).toEqual(['s9', 's5']);
});

test('catches up with the library in the refresh after a failed save', async () => {
  const app = await createTestApp({ songs: SONGS, playlists: PLAYLISTS });
  await refreshWithoutManifest(app, EDITED_SONGS);

  await app.replaceSongsAndRefresh(EDITED_SONGS);

  expect((await restartOffline(app)).select(selectListing)).toEqual(app.select(selectListing));
});

test('writes nothing for an unchanged listing', async () => {
  const app = await createTestApp({ songs: SONGS, playlists: PLAYLISTS });
  const setItem = jest.spyOn(app.keyValueStorage, 'setItem');

  await app.replaceSongsAndRefresh(SONGS);

  expect(setItem).not.toHaveBeenCalled();
});
