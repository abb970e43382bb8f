import { createFakeMusicLibrary } from '../../../dev/fakes/createFakeMusicLibrary';
import { createMusicLibrary } from '../../../src/services/createMusicLibrary';
import { installNativeMusicLibrary } from '../../contract/nativeModules';

function setUpAdapter({ pages = [], totalCount = pages.flat().length } = {}) {
  const nativeModule = installNativeMusicLibrary(createFakeMusicLibrary());
  nativeModule.beginSongListing.mockResolvedValue({ listingId: 'listing', totalCount });
  nativeModule.readSongPage.mockResolvedValue([]);
  pages.forEach(page => nativeModule.readSongPage.mockResolvedValueOnce(page));
  return { musicLibrary: createMusicLibrary(), nativeModule };
}

describe('listSongs', () => {
  test('continues after a partial page from the first unread offset', async () => {
    const { musicLibrary, nativeModule } = setUpAdapter({ pages: [[{ id: 'a' }], [{ id: 'b' }]] });

    await musicLibrary.listSongs();

    expect(nativeModule.readSongPage.mock.calls).toEqual([
      ['listing', 0, 1000],
      ['listing', 1, 1000],
    ]);
  });

  test('rejects with incomplete_listing when a page is empty before totalCount', async () => {
    const { musicLibrary } = setUpAdapter({ pages: [[{ id: 'a' }]], totalCount: 2 });

    await expect(musicLibrary.listSongs()).rejects.toMatchObject({
      code: 'incomplete_listing',
      message: 'listSongs failed: loadedCount=1, totalCount=2, code=incomplete_listing',
    });
  });

  test('rejects with unknown when a page is malformed', async () => {
    const { musicLibrary } = setUpAdapter({ pages: [[null]] });

    await expect(musicLibrary.listSongs()).rejects.toMatchObject({ code: 'unknown' });
  });

  test('keeps the first of two songs with the same id', async () => {
    const { musicLibrary } = setUpAdapter({
      pages: [[{ id: 'a', title: 'First' }], [{ id: 'a', title: 'Second' }]],
    });

    expect(await musicLibrary.listSongs()).toMatchObject([{ id: 'a', title: 'First' }]);
  });

  test.each([
    ['catalogId', '0', null],
    ['catalogId', '', null],
    ['releaseYear', 0, null],
    ['durationMs', NaN, null],
    ['dateAddedAt', 0, null],
    ['lastPlayedAt', 0, null],
    ['fileSizeBytes', 0, null],
    ['isrc', '', null],
    ['title', null, ''],
    ['genres', [''], []],
    ['playCount', 0, 0],
  ])('normalizes %s %p to %p', async (fieldName, nativeValue, expectedValue) => {
    const { musicLibrary } = setUpAdapter({ pages: [[{ id: 'a', [fieldName]: nativeValue }]] });

    const [song] = await musicLibrary.listSongs();

    expect(song[fieldName]).toEqual(expectedValue);
  });

  test('ends the listing after the last page', async () => {
    const { musicLibrary, nativeModule } = setUpAdapter({ pages: [[{ id: 'a' }]] });

    await musicLibrary.listSongs();

    expect(nativeModule.endSongListing.mock.calls).toEqual([['listing']]);
  });

  test('ends the listing when a page fails', async () => {
    const { musicLibrary, nativeModule } = setUpAdapter({ totalCount: 1 });
    nativeModule.readSongPage.mockRejectedValue({ code: 'permission_denied' });

    await expect(musicLibrary.listSongs()).rejects.toMatchObject({ code: 'permission_denied' });
    expect(nativeModule.endSongListing).toHaveBeenCalledTimes(1);
  });

  test('ends the listing when onProgress throws', async () => {
    const { musicLibrary, nativeModule } = setUpAdapter({ totalCount: 1 });
    const onProgress = () => {
      throw new Error('aborted');
    };

    await expect(musicLibrary.listSongs({ onProgress })).rejects.toThrow('aborted');
    expect(nativeModule.endSongListing).toHaveBeenCalledTimes(1);
  });

  test('returns the songs when endSongListing fails', async () => {
    const { musicLibrary, nativeModule } = setUpAdapter({ pages: [[{ id: 'a' }]] });
    nativeModule.endSongListing.mockRejectedValue(new Error('unknown listingId'));

    expect(await musicLibrary.listSongs()).toHaveLength(1);
  });
});

describe('addToPlaylist', () => {
  test('names the parameters and the code in the error message', async () => {
    const { musicLibrary, nativeModule } = setUpAdapter();
    nativeModule.addToPlaylist.mockRejectedValue({ code: 'unreachable' });

    await expect(musicLibrary.addToPlaylist('p1', ['a', 'b'])).rejects.toThrow(
      new Error('addToPlaylist failed: playlistId=p1, songCount=2, code=unreachable'),
    );
  });

  test.each(['EUNSPECIFIED', undefined])('maps the error code %s to unknown', async code => {
    const { musicLibrary, nativeModule } = setUpAdapter();
    nativeModule.addToPlaylist.mockRejectedValue({ code });

    await expect(musicLibrary.addToPlaylist('p1', [])).rejects.toMatchObject({ code: 'unknown' });
  });

  test('names an unlisted code in the message and drops the native message', async () => {
    const { musicLibrary, nativeModule } = setUpAdapter();
    nativeModule.addToPlaylist.mockRejectedValue({ code: 'E5', message: 'Cannot add Low Tide' });

    await expect(musicLibrary.addToPlaylist('p1', ['a'])).rejects.toThrow(
      new Error('addToPlaylist failed: playlistId=p1, songCount=1, platformCode=E5, code=unknown'),
    );
  });

  test.each([
    ['has an unlisted failure code', [{ songId: 'a', code: 'MPErrorDomain' }]],
    ['is missing from the result', []],
  ])('reports a song as refused when it %s', async (_description, failures) => {
    const { musicLibrary, nativeModule } = setUpAdapter();
    nativeModule.addToPlaylist.mockResolvedValue({ addedSongIds: [], failures });

    const result = await musicLibrary.addToPlaylist('p1', ['a']);

    expect(result.failures).toEqual([{ songId: 'a', code: 'refused' }]);
  });
});
