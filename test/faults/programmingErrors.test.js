/** @jest-environment ./test/faults/support/environment.js */
import { REMOTE_UNDO_WINDOW_MS } from '../../src/domain/remote/commandTiming';
import { getRetryDelayMs } from '../../src/domain/retryDelay';
import { commitDecisions } from '../../src/store/commit/commitDecisions';
import { selectCommitResult } from '../../src/store/commit/commitSelectors';
import { reopenDecision } from '../../src/store/decisions/editDecisions';
import { scanForDuplicates } from '../../src/store/duplicates/scanForDuplicates';
import { selectRefreshState, selectSongCount } from '../../src/store/library/librarySelectors';
import { refreshLibrary } from '../../src/store/library/refreshLibrary';
import { playPreview } from '../../src/store/preview/previewThunks';
import { restorePurchases } from '../../src/store/purchase/purchaseThunks';
import { loadSongDetails, loveSong } from '../../src/store/songDetails/songDetailsThunks';
import { createRemoteTestApp } from '../support/createRemoteTestApp';
import { createSong } from '../support/createSong';
import { createTestApp } from '../support/createTestApp';
import { flushPromises } from '../support/waiting';

const PROGRAMMING_ERROR = new TypeError('undefined is not a function');
const RETRY_DELAY_MS = getRetryDelayMs(1);

function throwOnNextCall(service, methodName) {
  jest.spyOn(service, methodName).mockImplementationOnce(() => {
    throw PROGRAMMING_ERROR;
  });
}

/** Resolves to the errors that reached the runtime as unhandled rejections. */
async function takeSurfacedErrors() {
  await flushPromises();
  return global.hostProcess.takeUnhandledRejections();
}

describe('in a commit', () => {
  async function commitWithError() {
    const app = await createTestApp({ sortOutSongIds: ['a'] });
    throwOnNextCall(app.musicLibrary, 'addToPlaylist');
    const error = await app.dispatch(commitDecisions()).catch(rejection => rejection);
    return { app, error };
  }

  test('rejects the commit', async () => {
    expect((await commitWithError()).error).toBe(PROGRAMMING_ERROR);
  });

  test('ends the run with the song still queued', async () => {
    const { app } = await commitWithError();

    expect(app.select(selectCommitResult)).toMatchObject({ isSaved: true, queuedCount: 1 });
  });

  test('writes the song at the retry', async () => {
    const { app } = await commitWithError();

    await app.advanceTime(RETRY_DELAY_MS);

    expect(app.getPlaylistSongIds()).toEqual(['a']);
  });

  test('surfaces from a retry that nothing awaits', async () => {
    const { app } = await commitWithError();
    throwOnNextCall(app.musicLibrary, 'addToPlaylist');

    await app.advanceTime(RETRY_DELAY_MS);

    expect(await takeSurfacedErrors()).toEqual([PROGRAMMING_ERROR]);
  });
});

describe('in a refresh', () => {
  test.each(['hasSubscription', 'listSongs', 'listPlaylists'])(
    'rejects from %s, and keeps the library',
    async methodName => {
      const app = await createTestApp();
      throwOnNextCall(app.musicLibrary, methodName);

      await expect(app.dispatch(refreshLibrary())).rejects.toBe(PROGRAMMING_ERROR);

      expect([app.select(selectRefreshState).error, app.select(selectSongCount)]).toEqual([
        'unknown',
        5,
      ]);
    },
  );
});

describe('in a remote command', () => {
  async function sortOutWithError() {
    const app = await createRemoteTestApp();
    throwOnNextCall(app.musicLibrary, 'getCurrentSong');
    await app.sortOutByVoice('a');
    return { app, errors: await takeSurfacedErrors() };
  }

  test('surfaces from the delivery', async () => {
    expect((await sortOutWithError()).errors).toEqual([PROGRAMMING_ERROR]);
  });

  test('applies the command at the retry', async () => {
    const { app } = await sortOutWithError();

    await app.advanceTime(RETRY_DELAY_MS);

    expect(app.getPlaylistSongIds()).toEqual(['a']);
  });

  test('surfaces from the end of a countdown', async () => {
    const app = await createRemoteTestApp();
    await app.tapWatch('keep', 'a');
    await app.advanceTime(REMOTE_UNDO_WINDOW_MS - 1);
    throwOnNextCall(app.keyValueStorage, 'setItem');

    await app.advanceTime(1);

    expect(await takeSurfacedErrors()).toEqual([PROGRAMMING_ERROR]);
  });
});

test.each([
  ['loadSongDetails', 'musicLibrary', 'getSongDetails', () => loadSongDetails(['b'])],
  ['loveSong', 'musicLibrary', 'love', () => loveSong(createSong('b'))],
  ['scanForDuplicates', 'musicLibrary', 'getSongDetails', scanForDuplicates],
  ['reopenDecision', 'musicLibrary', 'listPlaylists', () => reopenDecision('a')],
  ['playPreview', 'previewPlayer', 'playPreview', () => playPreview(createSong('b'))],
  ['restorePurchases', 'billing', 'restore', restorePurchases],
])('rejects %s', async (thunkName, serviceName, methodName, createThunk) => {
  const app = await createTestApp({ sortOutSongIds: ['a'], isPro: true });
  await app.dispatch(commitDecisions());
  throwOnNextCall(app[serviceName], methodName);

  await expect(app.dispatch(createThunk())).rejects.toBe(PROGRAMMING_ERROR);
});

test('surfaces nothing when the disk fills during a countdown', async () => {
  const app = await createRemoteTestApp();
  await app.tapWatch('sortOut', 'a');
  app.keyValueStorage.setFailure('storage_full');

  await app.advanceTime(REMOTE_UNDO_WINDOW_MS);

  expect(await takeSurfacedErrors()).toEqual([]);
});
