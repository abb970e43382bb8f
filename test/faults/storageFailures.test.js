import { sumBy } from 'lodash-es';
import { createFakeError } from '../../dev/fakes/createFakeError';
import { createRemoteSender } from '../../dev/fakes/createRemoteSender';
import { SCHEMA_VERSION } from '../../src/storage/schemaVersion';
import {
  selectAppStage,
  selectHasSaveFailed,
  selectStartupStatus,
} from '../../src/store/app/appSelectors';
import { resumeApp } from '../../src/store/app/appThunks';
import { refreshLibrary } from '../../src/store/library/refreshLibrary';
import { clearLocalData } from '../../src/store/persistence/clearLocalData';
import { createSongs } from '../support/createSong';
import { createTestApp } from '../support/createTestApp';
import { getDurableState } from './support/observeState';
import { createUsedDevice, launchOnDevice, readItems } from './support/storedData';

let device;
let expectedState;

beforeAll(async () => {
  device = await createUsedDevice();
  expectedState = getDurableState((await launchOnDevice(device)).store.getState());
});

const launchWithFailure = (code, items = device.items) =>
  launchOnDevice({ ...device, items }, ({ keyValueStorage }) => keyValueStorage.setFailure(code));

/** Refuses each write that would take storage more than `freeLength` characters past its size now. */
function limitFreeSpace(app, freeLength) {
  const { keyValueStorage } = app;
  const { setItem } = keyValueStorage;
  const getLength = items => sumBy(Object.values(items), 'length');
  const maxLength = getLength(readItems(app)) + freeLength;
  keyValueStorage.setItem = (key, text) => {
    if (getLength({ ...readItems(app), [key]: text }) > maxLength) {
      throw createFakeError('storage_full');
    }
    setItem(key, text);
  };
}

async function sortOutByVoice(app, songId) {
  app.musicLibrary.setCurrentSong(songId);
  const delivery = createRemoteSender(app.services).sendCommand('voice', 'sortOut');
  await app.waitUntilIdle();
  return delivery;
}

describe('a full disk', () => {
  test('still opens the stored data', async () => {
    const app = await launchWithFailure('storage_full');

    expect(getDurableState(app.store.getState())).toEqual(expectedState);
  });

  test('refuses a decision, charges nothing and says so', async () => {
    const app = await launchWithFailure('storage_full');

    app.decideSongs(['s10'], 'keep');

    expect([getDurableState(app.store.getState()), app.select(selectHasSaveFailed)]).toEqual([
      expectedState,
      true,
    ]);
  });

  test('starts no playlist write that it could not record', async () => {
    const app = await launchWithFailure('storage_full');

    app.networkMonitor.setConnected(true);
    await app.waitUntilIdle();

    expect(app.musicLibrary.getPlaylists()).toEqual(device.playlists);
  });

  test('keeps a damaged record until it can be set aside', async () => {
    const items = { ...device.items, 'record/settings': '{"settings":{"themeName":"ro' };

    expect(readItems(await launchWithFailure('storage_full', items))).toEqual(items);
  });

  test('leaves the last free space to decisions when a listing does not fit', async () => {
    const app = await createTestApp({ songs: createSongs(1000) });
    limitFreeSpace(app, app.keyValueStorage.getItem('library/page/1').length + 100);
    app.musicLibrary.setSongs(createSongs(1000, { playCount: 4 }));
    await app.dispatch(refreshLibrary());

    expect(app.decideSongs(['s0'], 'keep').status).toBe('recorded');
  });

  test('does not prevent clearing local data', async () => {
    const app = await launchOnDevice(device);
    limitFreeSpace(app, 0);

    expect(await app.dispatch(clearLocalData())).toBe(true);
  });
});

describe('storage that is unreadable before the first unlock', () => {
  test('is not mistaken for a fresh install', async () => {
    const app = await launchWithFailure('storage_unavailable');

    expect(app.select(selectAppStage)).toBe('storageError');
  });

  test('opens with all its data on the next return to the foreground', async () => {
    const app = await launchWithFailure('storage_unavailable');

    app.keyValueStorage.setFailure(null);
    app.appLifecycle.setForeground(false);
    app.appLifecycle.setForeground(true);
    await app.waitUntilIdle();

    expect(getDurableState(app.store.getState())).toEqual(expectedState);
  });

  test('leaves a command unanswered in the queue', async () => {
    const app = await launchWithFailure('storage_unavailable');

    const delivery = await sortOutByVoice(app, 's10');

    expect([delivery.listReplies(), app.remoteChannel.getDeliveries().length]).toEqual([[], 1]);
  });
});

describe('data from a newer version', () => {
  const createNewerItems = () => ({
    ...device.items,
    schemaVersion: String(SCHEMA_VERSION + 1),
    'record/settings': 'a format that this version cannot read',
  });

  test('asks for an update', async () => {
    const app = await launchWithFailure(null, createNewerItems());

    expect(app.select(selectStartupStatus)).toBe('newerSchema');
  });

  test('is untouched by a reconnect, a command and a retry', async () => {
    const app = await launchWithFailure(null, createNewerItems());

    app.networkMonitor.setConnected(true);
    await sortOutByVoice(app, 's10');
    await app.dispatch(resumeApp());

    expect([readItems(app), app.musicLibrary.getPlaylists()]).toEqual([
      createNewerItems(),
      device.playlists,
    ]);
  });
});

test('sorts out the playlist’s songs again after an offline clear', async () => {
  const app = await launchOnDevice(device);

  await app.dispatch(clearLocalData());
  await app.waitUntilIdle();

  expect(app.decideSongs(['s0'], 'keep').lockedCount).toBe(1);
});
