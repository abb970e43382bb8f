import { listErrorCases } from './implementations';
import { MUSIC_LIBRARY_IMPLEMENTATIONS } from './musicLibraryImplementations';

const WRITE_ERROR_CODES = ['permission_denied', 'unreachable', 'sync_disabled'];

const ERROR_CASES = listErrorCases([
  ['hasSubscription', [], ['unreachable']],
  ['isSyncEnabled', [], ['unreachable']],
  ['listSongs', [], ['permission_denied', 'incomplete_listing']],
  ['listPlaylists', [], ['permission_denied', 'unreachable']],
  ['listPlaylistSongIds', ['p1'], ['permission_denied', 'unreachable', 'playlist_not_found']],
  ['createPlaylist', ['Sorted Out'], WRITE_ERROR_CODES],
  ['addToPlaylist', ['p1', ['a']], [...WRITE_ERROR_CODES, 'playlist_not_found']],
  [
    'love',
    ['a'],
    [
      'permission_denied',
      'unreachable',
      'refused',
      'cancelled',
      'not_in_library',
      'not_in_catalog',
    ],
  ],
  ['getSongDetails', [['a']], ['permission_denied', 'unreachable']],
  ['getCurrentSong', [], ['permission_denied', 'notification_access_denied', 'ambiguous_match']],
  ['togglePlayback', [], ['notification_access_denied']],
]);

describe.each(MUSIC_LIBRARY_IMPLEMENTATIONS)('musicLibrary access (%s)', (_name, setUp) => {
  test.each([
    ['ios', 'appleMusic', true],
    ['android', 'deviceFiles', false],
  ])('reports the capabilities of %s', async (platform, provider, isStreaming) => {
    const { service } = setUp({ platform });

    expect(await service.getCapabilities()).toEqual({
      provider,
      hasPlayData: isStreaming,
      requiresSubscription: isStreaming,
      hasCompanions: isStreaming,
    });
  });

  test.each(['granted', 'denied', 'blocked'])('keeps the request result %s', async status => {
    const { service, fake } = setUp();
    fake.setAuthorizationStatus('notDetermined');
    fake.setAccessRequestResult(status);

    expect(await service.requestAccess()).toBe(status);
    expect(await service.getAuthorizationStatus()).toBe(status);
  });

  test('does not grant a request while the status is blocked', async () => {
    const { service, fake } = setUp();
    fake.setAuthorizationStatus('blocked');

    expect(await service.requestAccess()).toBe('blocked');
  });

  test('rejects a listing without access instead of returning no songs', async () => {
    const { service, fake } = setUp({ songs: [{ id: 'a' }] });
    fake.setAuthorizationStatus('denied');

    await expect(service.listSongs()).rejects.toMatchObject({ code: 'permission_denied' });
  });

  test('reports a missing subscription', async () => {
    const { service, fake } = setUp();
    fake.setHasSubscription(false);

    expect(await service.hasSubscription()).toBe(false);
  });

  test('rejects the subscription check while unreachable instead of returning false', async () => {
    const { service, fake } = setUp();
    fake.setReachable(false);

    await expect(service.hasSubscription()).rejects.toMatchObject({ code: 'unreachable' });
  });

  test('lists songs while unreachable', async () => {
    const { service, fake } = setUp({ songs: [{ id: 'a' }] });
    fake.setReachable(false);

    expect(await service.listSongs()).toHaveLength(1);
  });

  test.each(['hasSubscription', 'isSyncEnabled'])('%s is true on Android offline', async name => {
    const { service, fake } = setUp({ platform: 'android' });
    fake.setReachable(false);

    expect(await service[name]()).toBe(true);
  });

  test.each(ERROR_CASES)('$methodName rejects with $code', ({ methodName, parameters, code }) => {
    const { service, fake } = setUp();
    fake.failNextCall(methodName, code);

    return expect(service[methodName](...parameters)).rejects.toMatchObject({ code });
  });
});
