import { attachCallLog } from '../../../dev/callLog';
import { createFakeKeyValueStorage } from '../../../dev/fakes/createFakeKeyValueStorage';
import { createFakeServices } from '../../../dev/fakes/createFakeServices';

async function startFakes(storage) {
  const services = createFakeServices({ songs: [{ id: 'a' }, { id: 'b' }] });
  await attachCallLog(services, storage);
  return services;
}

test('restores a playlist exactly once after two restarts', async () => {
  const storage = createFakeKeyValueStorage();
  const { musicLibrary } = await startFakes(storage);
  const playlist = await musicLibrary.createPlaylist('Sorted Out');
  await musicLibrary.addToPlaylist(playlist.id, ['b']);

  await startFakes(storage);
  const restarted = await startFakes(storage);

  expect(restarted.musicLibrary.getPlaylists()).toEqual([{ ...playlist, songIds: ['b'] }]);
});

test('does not replay a call that failed', async () => {
  const storage = createFakeKeyValueStorage();
  const { musicLibrary } = await startFakes(storage);
  musicLibrary.failNextCall('createPlaylist', 'unreachable');
  await expect(musicLibrary.createPlaylist('Sorted Out')).rejects.toThrow('unreachable');

  const restarted = await startFakes(storage);

  expect(restarted.musicLibrary.getPlaylists()).toEqual([]);
});
