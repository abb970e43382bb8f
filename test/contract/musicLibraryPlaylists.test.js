import { MUSIC_LIBRARY_IMPLEMENTATIONS } from './musicLibraryImplementations';

const LIBRARY = {
  songs: [{ id: 'a' }, { id: 'b' }, { id: 'c', inLibrary: false }],
  playlists: [
    { id: 'p1', name: 'Road Trip', songIds: ['b', 'c', 'a', 'b'] },
    { id: 'p2', name: 'Sorted Out', songIds: [], isAppCreated: true },
  ],
};

describe.each(MUSIC_LIBRARY_IMPLEMENTATIONS)('musicLibrary playlists (%s)', (_name, setUp) => {
  test('lists playlists and marks those that the app created', async () => {
    const { service } = setUp(LIBRARY);

    expect(await service.listPlaylists()).toEqual([
      { id: 'p1', name: 'Road Trip', isAppCreated: false },
      { id: 'p2', name: 'Sorted Out', isAppCreated: true },
    ]);
  });

  test('lists an unnamed playlist with an empty name', async () => {
    const { service } = setUp({ playlists: [{ id: 'p1', name: '' }] });

    expect(await service.listPlaylists()).toMatchObject([{ name: '' }]);
  });

  test('lists song ids in playlist order, with repeats and catalog-only songs', async () => {
    const { service } = setUp(LIBRARY);

    expect(await service.listPlaylistSongIds('p1')).toEqual(['b', 'c', 'a', 'b']);
  });

  test('lists a created playlist as created by the app', async () => {
    const { service } = setUp();

    const { id } = await service.createPlaylist('Later');

    expect(await service.listPlaylists()).toEqual([{ id, name: 'Later', isAppCreated: true }]);
  });

  test('reports every added song and no failure', async () => {
    const { service } = setUp(LIBRARY);

    expect(await service.addToPlaylist('p2', ['a', 'b'])).toEqual({
      addedSongIds: ['a', 'b'],
      failures: [],
    });
  });

  test('appends a song twice when asked twice', async () => {
    const { service } = setUp(LIBRARY);

    await service.addToPlaylist('p2', ['a']);
    await service.addToPlaylist('p2', ['a']);

    expect(await service.listPlaylistSongIds('p2')).toEqual(['a', 'a']);
  });

  test('adds the remaining songs when one is refused', async () => {
    const { service, fake } = setUp(LIBRARY);
    fake.setRefusedSongIds(['a']);

    expect(await service.addToPlaylist('p2', ['a', 'b'])).toEqual({
      addedSongIds: ['b'],
      failures: [{ songId: 'a', code: 'refused' }],
    });
  });

  test('fails a deleted song with not_in_library', async () => {
    const { service, fake } = setUp(LIBRARY);
    fake.removeSongs(['a']);

    expect(await service.addToPlaylist('p2', ['a'])).toEqual({
      addedSongIds: [],
      failures: [{ songId: 'a', code: 'not_in_library' }],
    });
  });

  test('rejects an addition to a deleted playlist with playlist_not_found', async () => {
    const { service, fake } = setUp(LIBRARY);
    fake.deletePlaylist('p2');

    await expect(service.addToPlaylist('p2', ['a'])).rejects.toMatchObject({
      code: 'playlist_not_found',
    });
  });

  test('rejects an addition with sync_disabled when Sync Library is off', async () => {
    const { service, fake } = setUp(LIBRARY);
    fake.setSyncEnabled(false);

    await expect(service.addToPlaylist('p2', ['a'])).rejects.toMatchObject({
      code: 'sync_disabled',
    });
  });
});
