import { selectFreedBytes } from '../../../../src/store/decisions/decisionSelectors';
import { selectSongById } from '../../../../src/store/library/librarySelectors';
import { refreshLibrary } from '../../../../src/store/library/refreshLibrary';
import { playPreview } from '../../../../src/store/preview/previewThunks';
import { VOICE_INTERRUPTION_MS } from '../../../../src/store/remote/resolveSong';
import { WRITE_WAIT_TIMEOUT_MS } from '../../../../src/store/remote/writeSortOut';
import { createRemoteTestApp } from '../../../support/createRemoteTestApp';
import { createSong, createSongs } from '../../../support/createSong';
import { waitUntil } from '../../../support/waiting';

const createFreeApp = options => createRemoteTestApp({ isPro: false, ...options });

async function createAppAtLimit() {
  const songs = createSongs(26);
  const app = await createFreeApp({ songs });
  app.decideSongs(
    songs.slice(0, 25).map(song => song.id),
    'sortOut',
  );
  return app;
}

async function createAppWithPreview(songId) {
  const app = await createFreeApp();
  await app.dispatch(playPreview(app.select(selectSongById, songId)));
  return app;
}

async function createAppWithUnlistedSong() {
  const app = await createFreeApp();
  app.musicLibrary.setSongs([createSong('a'), createSong('new')]);
  app.musicLibrary.setCurrentSong('new');
  return app;
}

test('replies with the title of the song that it sorted out', async () => {
  const app = await createFreeApp();

  const sortOut = await app.sortOutByVoice('a');

  expect(sortOut.listReplies()).toMatchObject([
    { status: 'done', message: 'Sorted out “Title a”.', isPro: false },
  ]);
});

test('sorts out the playing song at once for one action', async () => {
  const app = await createFreeApp();

  await app.sortOutByVoice('a');

  expect(app.getDecision('a')).toMatchObject({ state: 'committed', source: 'voice' });
  expect(app.getPlaylistSongIds()).toEqual(['a']);
  expect(app.getActionsUsed()).toBe(1);
  expect(app.remoteChannel.getDeliveries()).toEqual([]);
});

test('leaves the phone’s pending decisions pending', async () => {
  const app = await createFreeApp({ sortOutSongIds: ['b'] });

  await app.sortOutByVoice('a');

  expect(app.getDecision('b')).toMatchObject({ state: 'pending', confirmedAt: null });
  expect(app.getPlaylistSongIds()).toEqual(['a']);
});

test('records a catalog-only song at no cost and with no freed bytes', async () => {
  const app = await createFreeApp();

  await app.sortOutByVoice('x');

  expect(app.getDecision('external:x')).toMatchObject({ error: 'not_in_library' });
  expect(app.getActionsUsed()).toBe(0);
  expect(app.select(selectFreedBytes)).toBe(0);
});

test('writes a song that was noted as catalog-only and has joined the library since', async () => {
  const app = await createFreeApp();
  await app.sortOutByVoice('x');
  app.musicLibrary.setSongs([createSong('x')]);
  await app.dispatch(refreshLibrary());

  const sortOut = await app.sortOutByVoice('x');

  expect(sortOut.getReply().status).toBe('done');
  expect(app.getPlaylistSongIds()).toEqual(['x']);
});

describe('the current song', () => {
  test('is the playing preview rather than the music app’s song', async () => {
    const app = await createAppWithPreview('b');

    await app.sortOutByVoice('a');

    expect(app.getPlaylistSongIds()).toEqual(['b']);
  });

  test('is the music app’s playing song when the preview is paused', async () => {
    const app = await createAppWithPreview('b');
    await app.previewPlayer.pausePreview();

    await app.sortOutByVoice('a');

    expect(app.getPlaylistSongIds()).toEqual(['a']);
  });

  test.each([
    ['the preview', VOICE_INTERRUPTION_MS, 'b'],
    ['the music app’s paused song', VOICE_INTERRUPTION_MS + 1, 'a'],
  ])('is %s when the preview paused %i ms ago', async (_, pausedForMs, expectedSongId) => {
    const app = await createAppWithPreview('b');
    app.musicLibrary.setCurrentSong('a', { isPlaying: false });
    await app.previewPlayer.pausePreview();
    await app.advanceTime(pausedForMs);

    await app.sendCommand('voice', 'sortOut');

    expect(app.getPlaylistSongIds()).toEqual([expectedSongId]);
  });
});

describe('refusals', () => {
  test('replies nothing_playing without a current song', async () => {
    const app = await createFreeApp();

    expect((await app.sortOutByVoice(null)).getReply().status).toBe('nothing_playing');
  });

  test('replies already_sorted_out at no cost for a committed sort-out', async () => {
    const app = await createFreeApp();
    await app.sortOutByVoice('a');

    const repeat = await app.sortOutByVoice('a');

    expect(repeat.getReply().status).toBe('already_sorted_out');
    expect(app.getActionsUsed()).toBe(1);
  });

  test('replies permission_denied after access was revoked in the background', async () => {
    const app = await createFreeApp();
    app.musicLibrary.setAuthorizationStatus('blocked');

    expect((await app.sortOutByVoice('a')).getReply().status).toBe('permission_denied');
  });

  test.each([
    ['notification_access_denied', 'permission_denied', /notification access/],
    ['ambiguous_match', 'ambiguous_match', /More than one song/],
    ['unknown', 'failed', /nothing changed/],
  ])('changes nothing when getCurrentSong fails with %s', async (code, status, message) => {
    const app = await createFreeApp({ platform: 'android' });
    app.musicLibrary.failNextCall('getCurrentSong', code);

    const sortOut = await app.sortOutByVoice('a');

    expect(sortOut.getReply()).toMatchObject({ status, message: expect.stringMatching(message) });
    expect(app.getDecision('a')).toBeUndefined();
  });

  test.each([
    [10000, 'done'],
    [10001, 'expired'],
  ])('replies to a command issued %i ms ago with %s', async (ageMs, expectedStatus) => {
    const app = await createFreeApp();
    app.musicLibrary.setCurrentSong('a');

    const sortOut = await app.sendLateCommand('voice', 'sortOut', null, ageMs);

    expect(sortOut.getReply().status).toBe(expectedStatus);
  });
});

describe('at the daily limit', () => {
  test('rejects the 26th action when isPro is false', async () => {
    const app = await createAppAtLimit();

    const sortOut = await app.sortOutByVoice('s25');

    expect(sortOut.getReply().status).toBe('limit_reached');
    expect(app.getDecision('s25')).toBeUndefined();
  });

  test('commits a pending sort-out at no further cost', async () => {
    const app = await createAppAtLimit();

    await app.sortOutByVoice('s3');

    expect(app.getPlaylistSongIds()).toEqual(['s3']);
    expect(app.getActionsUsed()).toBe(25);
  });

  test('asks Billing before refusing', async () => {
    const app = await createAppAtLimit();
    app.billing.dropSubscriptions();
    app.billing.setEntitlement({ isPro: true });

    expect((await app.sortOutByVoice('s25')).getReply().status).toBe('done');
  });
});

describe('the playlist write', () => {
  test('is queued offline and completes on reconnect', async () => {
    const app = await createFreeApp();
    app.networkMonitor.setConnected(false);

    const sortOut = await app.sortOutByVoice('a');
    app.networkMonitor.setConnected(true);
    await app.waitUntilIdle();

    expect(sortOut.getReply().message).toBe(
      '“Title a” will be sorted out when you’re back online.',
    );
    expect(app.getPlaylistSongIds()).toEqual(['a']);
  });

  test('is reported as failed when the service refuses the song', async () => {
    const app = await createFreeApp();
    app.musicLibrary.setRefusedSongIds(['a']);

    expect((await app.sortOutByVoice('a')).getReply().status).toBe('failed');
  });

  test('delays the acknowledgement but not the reply when it is slow', async () => {
    const app = await createFreeApp();
    app.musicLibrary.setCurrentSong('a');
    const resumeCalls = app.musicLibrary.suspendCalls('addToPlaylist');

    const sortOut = app.sender.sendCommand('voice', 'sortOut');
    await waitUntil(() => app.getDecision('a')?.writeStartedAt);
    app.clock.advanceTime(WRITE_WAIT_TIMEOUT_MS);
    await waitUntil(sortOut.getReply);

    expect(sortOut.getReply().status).toBe('queued');
    expect(app.remoteChannel.getDeliveries()).toHaveLength(1);
    resumeCalls();
    await app.waitUntilIdle();
    expect(app.remoteChannel.getDeliveries()).toEqual([]);
  });

  test('follows a listing, which the reply does not wait for, when the song is new', async () => {
    const app = await createAppWithUnlistedSong();
    const resumeCalls = app.musicLibrary.suspendCalls('listSongs');

    const sortOut = app.sender.sendCommand('voice', 'sortOut');
    await waitUntil(sortOut.getReply);
    resumeCalls();
    await app.waitUntilIdle();

    expect(sortOut.getReply().status).toBe('queued');
    expect(app.getPlaylistSongIds()).toEqual(['new']);
  });

  test('completes on reconnect for a new song that was sorted out offline', async () => {
    const app = await createAppWithUnlistedSong();
    app.networkMonitor.setConnected(false);
    await app.sendCommand('voice', 'sortOut');

    app.networkMonitor.setConnected(true);
    await app.waitUntilIdle();

    expect(app.getPlaylistSongIds()).toEqual(['new']);
  });
});
