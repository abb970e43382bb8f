import { MUSIC_LIBRARY_IMPLEMENTATIONS } from './musicLibraryImplementations';

const UNKNOWN_DETAILS = {
  previewUrl: null,
  isrc: null,
  bitrateKbps: null,
  isLossless: null,
  loved: null,
  storeUrl: null,
};

const DETAILS = {
  previewUrl: 'https://example.com/a.m4a',
  isrc: 'GBAAA2100001',
  bitrateKbps: 256,
  isLossless: false,
  loved: false,
  storeUrl: 'https://example.com/song/a',
};

const SONG = {
  id: 'a',
  catalogId: '1440000001',
  inLibrary: true,
  title: 'Low Tide',
  artist: 'Harbor Lights',
  album: 'Coastal',
  genres: ['Alternative'],
  releaseYear: 2021,
  durationMs: 201000,
  playCount: 0,
  lastPlayedAt: 1700000000000,
  dateAddedAt: 1600000000000,
  fileSizeBytes: 6400000,
  artworkUrl: 'file:///artwork/a.jpg',
  ...DETAILS,
};

const createNativeSongs = count =>
  Array.from({ length: count }, (_, index) => ({ id: `s${index}` }));

describe.each(MUSIC_LIBRARY_IMPLEMENTATIONS)('musicLibrary songs (%s)', (_name, setUp) => {
  test('lists a song without its artwork and details on iOS', async () => {
    const { service } = setUp({ songs: [SONG] });

    expect(await service.listSongs()).toEqual([{ ...SONG, ...UNKNOWN_DETAILS, artworkUrl: null }]);
  });

  test('lists quality but no play data or ISRC on Android', async () => {
    const { service } = setUp({ songs: [SONG], platform: 'android' });

    expect(await service.listSongs()).toMatchObject([
      { bitrateKbps: 256, isLossless: false, playCount: null, lastPlayedAt: null, isrc: null },
    ]);
  });

  test('fills in every missing field', async () => {
    const { service } = setUp({ songs: [{ id: 'a' }] });

    expect(await service.listSongs()).toStrictEqual([
      {
        id: 'a',
        catalogId: null,
        inLibrary: true,
        title: '',
        artist: '',
        album: '',
        genres: [],
        releaseYear: null,
        durationMs: null,
        playCount: null,
        lastPlayedAt: null,
        dateAddedAt: null,
        fileSizeBytes: null,
        artworkUrl: null,
        ...UNKNOWN_DETAILS,
      },
    ]);
  });

  test('keeps 64-bit ids apart that differ in the last digit', async () => {
    const ids = ['18446744073709551614', '18446744073709551615'];
    const { service } = setUp({ songs: ids.map(id => ({ id })) });

    expect((await service.listSongs()).map(song => song.id)).toEqual(ids);
  });

  test('lists a catalog-only song with inLibrary false', async () => {
    const { service } = setUp({ songs: [{ id: 'a', inLibrary: false }] });

    expect(await service.listSongs()).toMatchObject([{ id: 'a', inLibrary: false }]);
  });

  test('lists an empty library', async () => {
    const { service } = setUp();

    expect(await service.listSongs()).toEqual([]);
  });

  test('lists every song in order when the last page is partial', async () => {
    const songs = createNativeSongs(2001);
    const { service } = setUp({ songs });

    expect((await service.listSongs()).map(({ id }) => ({ id }))).toEqual(songs);
  });

  test('reports progress before the first page and after each', async () => {
    const { service } = setUp({ songs: createNativeSongs(1500) });
    const onProgress = jest.fn();

    await service.listSongs({ onProgress });

    expect(onProgress.mock.calls.flat()).toEqual(
      [0, 1000, 1500].map(loadedCount => ({ loadedCount, totalCount: 1500 })),
    );
  });

  test('rejects with the error that onProgress throws', async () => {
    const { service } = setUp({ songs: [SONG] });
    const abortError = new Error('aborted');
    const onProgress = () => {
      throw abortError;
    };

    await expect(service.listSongs({ onProgress })).rejects.toBe(abortError);
  });

  test('returns the details of known ids and omits unknown ids', async () => {
    const { service } = setUp({ songs: [SONG, { id: 'b' }] });

    expect(await service.getSongDetails(['a', 'missing', 'b'])).toStrictEqual([
      { id: 'a', ...DETAILS },
      { id: 'b', ...UNKNOWN_DETAILS },
    ]);
  });

  test.each([
    ['a', SONG.artworkUrl],
    ['b', null],
    ['missing', null],
  ])('getArtworkUrl(%s) resolves %s', async (songId, expectedUrl) => {
    const { service } = setUp({ songs: [SONG, { id: 'b' }] });

    expect(await service.getArtworkUrl(songId, 600)).toBe(expectedUrl);
  });

  test('reports a song as loved after love', async () => {
    const { service } = setUp({ songs: [SONG] });

    await service.love('a');

    expect(await service.getSongDetails(['a'])).toMatchObject([{ loved: true }]);
  });

  test('has no current song when nothing plays', async () => {
    const { service } = setUp({ songs: [SONG] });

    expect(await service.getCurrentSong()).toBeNull();
  });

  test('gives a current song outside the library an external id', async () => {
    const { service, fake } = setUp({ songs: [{ id: 'a', inLibrary: false }] });
    fake.setCurrentSong('a');

    expect(await service.getCurrentSong()).toMatchObject({
      song: { id: 'external:a', inLibrary: false, title: '' },
      isPlaying: true,
    });
  });

  test('pauses the current song on togglePlayback', async () => {
    const { service, fake } = setUp({ songs: [SONG] });
    fake.setCurrentSong('a');

    await service.togglePlayback();

    expect(await service.getCurrentSong()).toMatchObject({ song: { id: 'a' }, isPlaying: false });
  });

  test('notifies a listener of changes until it unsubscribes', () => {
    const { service, fake } = setUp();
    const listener = jest.fn();
    const unsubscribe = service.subscribeToChanges(listener);

    fake.emitChange();
    unsubscribe();
    fake.emitChange();

    expect(listener.mock.calls).toEqual([[]]);
  });
});
