import { selectAppStage } from '../../../src/store/app/appSelectors';
import {
  selectCopyDetails,
  selectDuplicateGroupCount,
  selectOpenGroups,
  selectPendingResult,
  selectScan,
} from '../../../src/store/duplicates/duplicateSelectors';
import { showPendingResult } from '../../../src/store/duplicates/resultThunks';
import {
  scanForDuplicates,
  stopScan,
  TITLE_RESULT_DELAY_MS,
} from '../../../src/store/duplicates/scanForDuplicates';
import { refreshLibrary } from '../../../src/store/library/refreshLibrary';
import { clearLocalData } from '../../../src/store/persistence/clearLocalData';
import { createSongs } from '../../support/createSong';
import { createTestApp } from '../../support/createTestApp';
import {
  createCopy,
  createIsrcPair,
  createScannedApp,
  listOpenSongIds,
  scanLibrary,
} from '../../support/duplicateFixtures';

const createTitlePair = () => [createCopy('a'), createCopy('b')];
const createBothPairs = () => [...createTitlePair(), ...createIsrcPair()];

/** Resolves once the title matches are shown and the first request for details is waiting. */
async function createSuspendedScan(songs) {
  const app = await createTestApp({ songs, isPro: true });
  const resumeCalls = app.musicLibrary.suspendCalls('getSongDetails');
  const { getSongDetails } = app.musicLibrary;
  let scan;
  await new Promise(resolve => {
    jest.spyOn(app.musicLibrary, 'getSongDetails').mockImplementation(songIds => {
      resolve();
      return getSongDetails(songIds);
    });
    scan = app.dispatch(scanForDuplicates());
  });
  await app.advanceTime(TITLE_RESULT_DELAY_MS);
  return {
    ...app,
    finishScan() {
      resumeCalls();
      return scan;
    },
  };
}

describe('scanForDuplicates', () => {
  test('finds nothing when isPro is false', async () => {
    const app = await createTestApp({ songs: createTitlePair() });

    expect(await scanLibrary(app)).toEqual({ status: 'proRequired' });
    expect(app.select(selectDuplicateGroupCount)).toBeNull();
  });

  test('counts as extra the copy that is not the best once its quality has loaded', async () => {
    const app = await createSuspendedScan([
      createCopy('a', { playCount: 9, fileSizeBytes: 1000 }),
      createCopy('b', { isLossless: true, fileSizeBytes: 5000 }),
    ]);

    await app.finishScan();
    await app.waitUntilIdle();

    expect(app.select(selectOpenGroups).extraBytes).toBe(1000);
  });

  test('shows title and ISRC matches together when the ISRCs arrive quickly', async () => {
    const app = await createScannedApp({ songs: createBothPairs() });

    expect(await listOpenSongIds(app)).toEqual([
      ['a', 'b'],
      ['x', 'y'],
    ]);
  });

  test('requests matched songs 200 at a time and the others 300 at a time', async () => {
    const copies = createSongs(250, { title: 'Harbour' }).map(song => ({
      ...song,
      id: `c${song.id}`,
    }));
    const app = await createTestApp({ songs: [...createSongs(600), ...copies], isPro: true });
    const getSongDetails = jest.spyOn(app.musicLibrary, 'getSongDetails');

    await scanLibrary(app);

    expect(getSongDetails.mock.calls.map(([songIds]) => songIds.length)).toEqual([
      200, 50, 300, 300,
    ]);
  });

  test('retains details only for matched songs', async () => {
    const app = await createScannedApp({ songs: [...createSongs(5), ...createIsrcPair()] });

    expect([...app.select(selectCopyDetails).keys()].sort()).toEqual(['x', 'y']);
  });

  test('requests no details on Android', async () => {
    const app = await createTestApp({ songs: createTitlePair(), isPro: true, platform: 'android' });
    const getSongDetails = jest.spyOn(app.musicLibrary, 'getSongDetails');

    expect(await scanLibrary(app)).toEqual({ status: 'complete' });
    expect(getSongDetails).not.toHaveBeenCalled();
  });

  test('opens the Permission screen when access was revoked', async () => {
    const app = await createTestApp({ songs: createTitlePair(), isPro: true });
    app.musicLibrary.setAuthorizationStatus('blocked');

    await scanLibrary(app);

    expect(app.select(selectAppStage)).toBe('permission');
  });
});

describe('offline', () => {
  test('shows the title matches of an incomplete scan', async () => {
    const beforeStart = ({ networkMonitor }) => networkMonitor.setConnected(false);
    const app = await createScannedApp({ songs: createBothPairs(), beforeStart });

    expect(app.select(selectScan).status).toBe('incomplete');
    expect(await listOpenSongIds(app)).toEqual([['a', 'b']]);
  });

  test('is incomplete although the requests succeed from the cache', async () => {
    const app = await createTestApp({ songs: createTitlePair(), isPro: true });
    app.networkMonitor.setConnected(false);
    jest.spyOn(app.musicLibrary, 'getSongDetails').mockResolvedValue([]);

    expect(await scanLibrary(app)).toEqual({ status: 'incomplete' });
  });

  test('retains the ISRC matches of an earlier scan', async () => {
    const app = await createScannedApp({ songs: createIsrcPair() });
    app.networkMonitor.setConnected(false);

    await scanLibrary(app);
    await app.dispatch(stopScan());

    expect(await listOpenSongIds(app)).toEqual([['x', 'y']]);
  });
});

describe('slow ISRCs', () => {
  test('do not delay the title matches', async () => {
    const app = await createSuspendedScan(createBothPairs());

    expect(await listOpenSongIds(app)).toEqual([['a', 'b']]);
  });

  test('leave the listed groups unchanged when they arrive', async () => {
    const app = await createSuspendedScan(createBothPairs());

    await app.finishScan();

    expect(await listOpenSongIds(app)).toEqual([['a', 'b']]);
  });

  test('add their matches on showPendingResult', async () => {
    const app = await createSuspendedScan(createBothPairs());
    await app.finishScan();

    await app.dispatch(showPendingResult());

    expect(app.select(selectDuplicateGroupCount)).toBe(2);
  });

  test('show their matches at once when no group is listed', async () => {
    const app = await createSuspendedScan(createIsrcPair());

    await app.finishScan();

    expect(await listOpenSongIds(app)).toEqual([['x', 'y']]);
  });

  test('offer no pending result when they add no match', async () => {
    const app = await createSuspendedScan(createTitlePair());

    await app.finishScan();

    expect(app.select(selectPendingResult)).toBeNull();
  });

  test('are no longer requested after stopScan', async () => {
    const app = await createSuspendedScan(createSongs(900));

    app.dispatch(stopScan());

    expect(await app.finishScan()).toEqual({ status: 'stopped' });
    expect(app.musicLibrary.getSongDetails).toHaveBeenCalledTimes(1);
  });
});

describe('selectDuplicateGroupCount', () => {
  test('drops a group whose copy is sorted out on another screen', async () => {
    const app = await createScannedApp();

    app.decideSongs(['b'], 'sortOut');
    await app.waitUntilIdle();

    expect(app.select(selectDuplicateGroupCount)).toBe(0);
  });

  test('drops a group whose copy has left the library', async () => {
    const app = await createScannedApp();
    app.musicLibrary.removeSongs(['b']);

    await app.dispatch(refreshLibrary());
    await app.waitUntilIdle();

    expect(app.select(selectDuplicateGroupCount)).toBe(0);
  });

  test('is null after clearLocalData', async () => {
    const app = await createScannedApp();

    await app.dispatch(clearLocalData());
    await app.waitUntilIdle();

    expect(app.select(selectDuplicateGroupCount)).toBeNull();
  });
});
