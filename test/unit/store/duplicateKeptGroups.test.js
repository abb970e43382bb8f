import { DUPLICATES_RECORD } from '../../../src/store/duplicates/duplicatesSlice';
import { addKeptGroup, removeKeptGroup } from '../../../src/store/duplicates/keptGroupThunks';
import { saveRecord } from '../../../src/store/persistence/persistenceThunks';
import { createTestApp } from '../../support/createTestApp';
import {
  createCopy,
  createLiveCopy,
  createScannedApp,
  listOpenSongIds,
  scanLibrary,
} from '../../support/duplicateFixtures';

const createCopies = songIds => songIds.map(id => createCopy(id));

/** Keeps `keptSongIds` together, then relaunches on a library of `songs` and scans it. */
async function relaunchWithKeptGroup(keptSongIds, songs) {
  const app = await createTestApp({ songs, isPro: true });
  app.dispatch(addKeptGroup(keptSongIds));
  const relaunchedApp = await app.restartApp();
  await scanLibrary(relaunchedApp);
  return relaunchedApp;
}

test('hides a kept group after a restart', async () => {
  const app = await relaunchWithKeptGroup(['a', 'b'], createCopies(['a', 'b']));

  expect(await listOpenSongIds(app)).toEqual([]);
});

test('hides a kept group that has lost a copy', async () => {
  const app = await relaunchWithKeptGroup(['a', 'b', 'c'], createCopies(['b', 'c']));

  expect(await listOpenSongIds(app)).toEqual([]);
});

test('opens a kept group that has gained a copy', async () => {
  const app = await relaunchWithKeptGroup(['a', 'b'], createCopies(['a', 'b', 'c']));

  expect(await listOpenSongIds(app)).toEqual([['a', 'b', 'c']]);
});

describe('kept versions whose recording has gained a better copy', () => {
  const songs = [createCopy('a', { playCount: 50 }), createCopy('b'), createLiveCopy('live')];

  test('stay hidden', async () => {
    const app = await relaunchWithKeptGroup(['b', 'live'], songs);

    expect(await listOpenSongIds(app, 'alternate')).toEqual([]);
  });

  test('do not hide the identical copies', async () => {
    const app = await relaunchWithKeptGroup(['b', 'live'], songs);

    expect(await listOpenSongIds(app)).toEqual([['a', 'b']]);
  });
});

test('opens the group again on removeKeptGroup', async () => {
  const app = await createScannedApp();
  const songIds = ['a', 'b'];
  app.dispatch(addKeptGroup(songIds));

  app.dispatch(removeKeptGroup(songIds));

  expect(await listOpenSongIds(app)).toEqual([['a', 'b']]);
});

test('leaves the group open when the record cannot be saved', async () => {
  const app = await createScannedApp();
  app.keyValueStorage.setFailure('storage_full');

  app.dispatch(addKeptGroup(['a', 'b']));

  expect(await listOpenSongIds(app)).toEqual([['a', 'b']]);
});

test('ignores malformed entries in the stored record', async () => {
  const app = await createScannedApp();
  app.dispatch(saveRecord(DUPLICATES_RECORD, { keptGroups: [null, 7, ['a', 'b']] }));

  const relaunchedApp = await app.restartApp();
  await scanLibrary(relaunchedApp);

  expect(await listOpenSongIds(relaunchedApp)).toEqual([]);
});
