import { createKeyValueStorage } from '../../../src/services/createKeyValueStorage';
import { disk, MMKV, resetDisk } from '../../contract/mmkvMock';

jest.mock('react-native-mmkv', () => require('../../contract/mmkvMock'));

function createStorageOnFullDisk() {
  resetDisk();
  const storage = createKeyValueStorage();
  storage.setItem('decisions', '[]');
  disk.isFull = true;
  return storage;
}

test('throws storage_full when MMKV silently fails to delete', () => {
  const storage = createStorageOnFullDisk();

  expect(() => storage.removeItem('decisions')).toThrow(
    new Error('removeItem failed: key=decisions, code=storage_full'),
  );
});

test('leaves the text out of the setItem error message', () => {
  const storage = createStorageOnFullDisk();

  expect(() => storage.setItem('songs', 'Low Tide')).toThrow(
    new Error('setItem failed: key=songs, length=8, code=storage_full'),
  );
});

test.each([
  ['getItem', 'getString'],
  ['removeItem', 'delete'],
  ['listKeys', 'getAllKeys'],
])('throws storage_unavailable from %s when MMKV throws', (methodName, nativeMethodName) => {
  resetDisk();
  jest.spyOn(MMKV.prototype, nativeMethodName).mockImplementationOnce(() => {
    throw new Error('Native call failed');
  });

  expect(() => createKeyValueStorage()[methodName]('decisions')).toThrow(
    expect.objectContaining({ code: 'storage_unavailable' }),
  );
});
