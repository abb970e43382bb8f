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

describe('pairing', () => {
  const DEVICE = { id: 'mac', name: 'Studio Mac', key: 'ab'.repeat(32) };

  test('does not store the key', async () => {
    const storage = createFakeKeyValueStorage();
    const { remoteChannel } = await startFakes(storage);

    await remoteChannel.pairDevice(DEVICE);

    expect(storage.getItem('callLog')).not.toContain(DEVICE.key);
  });

  test('restores the device after a restart', async () => {
    const storage = createFakeKeyValueStorage();
    await (await startFakes(storage)).remoteChannel.pairDevice(DEVICE);

    const { remoteChannel } = await startFakes(storage);

    expect((await remoteChannel.getStatus()).pairedDevices).toMatchObject([{ id: 'mac' }]);
  });
});
