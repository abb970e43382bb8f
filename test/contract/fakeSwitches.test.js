import { createFakeServices, dropSubscriptions } from '../../dev/fakes/createFakeServices';
import { flushPromises } from '../support/waiting';

let services;
let musicLibrary;

beforeEach(() => {
  services = createFakeServices({
    songs: [{ id: 'a' }, { id: 'b', catalogId: '2', inLibrary: false }],
    playlists: [{ id: 'p1', name: 'Sorted Out', songIds: [], isAppCreated: true }],
    currentTime: 0,
  });
  musicLibrary = services.musicLibrary;
});

const getSortedOutSongIds = () => musicLibrary.getPlaylistSongIdsByName('Sorted Out');

test('a write is unreachable while the network monitor is offline', async () => {
  services.networkMonitor.setConnected(false);

  await expect(musicLibrary.addToPlaylist('p1', ['a'])).rejects.toMatchObject({
    code: 'unreachable',
  });
});

test('loseNextReply performs the write and then rejects', async () => {
  musicLibrary.loseNextReply('addToPlaylist');

  await expect(musicLibrary.addToPlaylist('p1', ['a'])).rejects.toMatchObject({
    code: 'unreachable',
  });
  expect(getSortedOutSongIds()).toEqual(['a']);
});

test('suspendCalls holds a write until it is resumed', async () => {
  const resumeCalls = musicLibrary.suspendCalls('addToPlaylist');
  const addition = musicLibrary.addToPlaylist('p1', ['a']);
  await flushPromises();
  expect(getSortedOutSongIds()).toEqual([]);

  resumeCalls();
  await addition;

  expect(getSortedOutSongIds()).toEqual(['a']);
});

test.each([
  ['addToPlaylist', ['p1', ['b']]],
  ['love', ['external:b']],
])('%s puts a catalog-only song into the library', async (methodName, parameters) => {
  await musicLibrary[methodName](...parameters);

  expect(musicLibrary.getLibrarySongCount()).toBe(2);
});

test('advanceTime runs due timers in order, each at its due time', () => {
  const { clock } = services;
  const firingTimes = [];
  [300, 100, 900].forEach(delayMs =>
    clock.startTimer(() => firingTimes.push(clock.getCurrentTime()), delayMs),
  );

  clock.advanceTime(500);

  expect(firingTimes).toEqual([100, 300]);
});

test('dropSubscriptions discards listeners and timers', () => {
  const callback = jest.fn();
  services.clock.startTimer(callback, 100);
  services.networkMonitor.subscribeToChanges(callback);

  dropSubscriptions(services);
  services.clock.advanceTime(100);
  services.networkMonitor.setConnected(false);

  expect(callback).not.toHaveBeenCalled();
});

test('dropSubscriptions discards a suspended write', async () => {
  const resumeCalls = musicLibrary.suspendCalls('addToPlaylist');
  musicLibrary.addToPlaylist('p1', ['a']);

  dropSubscriptions(services);
  resumeCalls();
  await flushPromises();

  expect(getSortedOutSongIds()).toEqual([]);
});

test('dropSubscriptions keeps stored data and queued commands', () => {
  services.keyValueStorage.setItem('key', 'text');
  services.remoteChannel.deliverCommands('voice', ['{}']);

  dropSubscriptions(services);

  expect(services.keyValueStorage.getItem('key')).toBe('text');
  expect(services.remoteChannel.getDeliveries()).toHaveLength(1);
});
