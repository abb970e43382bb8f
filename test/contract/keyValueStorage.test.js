import { createFakeKeyValueStorage } from '../../dev/fakes/createFakeKeyValueStorage';
import { createKeyValueStorage } from '../../src/services/createKeyValueStorage';
import { disk, resetDisk } from './mmkvMock';

jest.mock('react-native-mmkv', () => require('./mmkvMock'));

function setUpFake() {
  const storage = createFakeKeyValueStorage();
  return { launchApp: () => storage, setFailure: storage.setFailure };
}

function setUpAdapter() {
  resetDisk();
  return {
    launchApp: createKeyValueStorage,
    setFailure(code) {
      disk.isReadable = code !== 'storage_unavailable';
      disk.isFull = code === 'storage_full';
    },
  };
}

describe.each([
  ['fake', setUpFake],
  ['adapter', setUpAdapter],
])('keyValueStorage (%s)', (_name, setUp) => {
  function launchWithFailure(code) {
    const { launchApp, setFailure } = setUp();
    launchApp().setItem('key', 'stored');
    setFailure(code);
    return { storage: launchApp(), setFailure };
  }

  test('has no keys after a fresh install', () => {
    expect(setUp().launchApp().listKeys()).toEqual([]);
  });

  test('returns null for a missing key', () => {
    expect(setUp().launchApp().getItem('key')).toBeNull();
  });

  test.each(['{"title":"夜に駆ける"}', ''])('returns the text "%s" after a relaunch', text => {
    const { launchApp } = setUp();

    launchApp().setItem('key', text);

    expect(launchApp().getItem('key')).toBe(text);
  });

  test('does not list a removed key', () => {
    const storage = setUp().launchApp();
    storage.setItem('a', '1');
    storage.setItem('b', '2');

    storage.removeItem('a');

    expect(storage.listKeys()).toEqual(['b']);
  });

  test.each(['getItem', 'setItem', 'removeItem', 'listKeys'])(
    '%s throws storage_unavailable before the first unlock',
    methodName => {
      const { storage } = launchWithFailure('storage_unavailable');

      expect(() => storage[methodName]('key', 'text')).toThrow(
        expect.objectContaining({ code: 'storage_unavailable' }),
      );
    },
  );

  test('returns the stored text after the first unlock, without a relaunch', () => {
    const { storage, setFailure } = launchWithFailure('storage_unavailable');
    expect(() => storage.getItem('key')).toThrow();

    setFailure(null);

    expect(storage.getItem('key')).toBe('stored');
  });

  test('throws storage_full from setItem and keeps the previous text', () => {
    const { storage } = launchWithFailure('storage_full');

    expect(() => storage.setItem('key', 'next')).toThrow(
      expect.objectContaining({ code: 'storage_full' }),
    );
    expect(storage.getItem('key')).toBe('stored');
  });
});
