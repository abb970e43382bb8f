import { millisecondsInHour } from 'date-fns/constants';
import { yieldToEventLoop } from '../../../../src/domain/timeSlicing';
import { selectSongById } from '../../../../src/store/library/librarySelectors';
import { playPreview } from '../../../../src/store/preview/previewThunks';
import { undoPendingRemote } from '../../../../src/store/remote/decisionCommands';
import {
  createMacSong,
  createRemoteTestApp,
  createWatchSong,
} from '../../../support/createRemoteTestApp';
import { waitUntil } from '../../../support/waiting';

const listStatuses = delivery => delivery.listReplies().map(reply => reply.status);

describe('the countdown', () => {
  test('holds the decision and the delivery until fireAt', async () => {
    const app = await createRemoteTestApp();

    const sortOut = await app.tapWatch('sortOut', 'a');
    await app.advanceTime(6999);

    expect(sortOut.listReplies()).toMatchObject([
      { status: 'scheduled', fireAt: sortOut.command.issuedAt + 7000 },
    ]);
    expect(app.getDecision('a')).toBeUndefined();
    expect(app.remoteChannel.getDeliveries()).toHaveLength(1);
  });

  test.each(['sortOut', 'bookmark'])('commits a %s after 7 s', async type => {
    const app = await createRemoteTestApp();

    const tap = await app.tapWatch(type, 'a');
    await app.advanceTime(7000);

    expect(listStatuses(tap)).toEqual(['scheduled', 'done']);
    expect(app.getDecision('a')).toMatchObject({ type, state: 'committed', source: 'watch' });
    expect(app.remoteChannel.getDeliveries()).toEqual([]);
  });

  test('holds the Mac’s Keep for 7 s too', async () => {
    const app = await createRemoteTestApp();
    await app.sendCommand('desktop', 'keep', { song: createMacSong('a') });

    await app.advanceTime(6999);
    const earlyDecision = app.getDecision('a');
    await app.advanceTime(1);

    expect([earlyDecision, app.getDecision('a').state]).toEqual([undefined, 'committed']);
  });

  test('keeps its song across a track change', async () => {
    const app = await createRemoteTestApp();
    app.musicLibrary.setCurrentSong('a');
    await app.tapWatch('sortOut', 'a');

    app.musicLibrary.setCurrentSong('b');
    await app.advanceTime(7000);

    expect(app.getPlaylistSongIds()).toEqual(['a']);
  });

  test('runs separately for each tap', async () => {
    const app = await createRemoteTestApp();
    await app.tapWatch('sortOut', 'a');
    await app.advanceTime(3000);
    await app.tapWatch('sortOut', 'b');

    await app.advanceTime(4000);
    expect(app.getPlaylistSongIds()).toEqual(['a']);
    await app.advanceTime(3000);
    expect(app.getPlaylistSongIds()).toEqual(['a', 'b']);
  });

  test('starts at the arrival when the watch’s clock is ahead', async () => {
    const app = await createRemoteTestApp();

    const sortOut = await app.sendLateCommand('watch', 'sortOut', createWatchSong('a'), -60000);

    expect(sortOut.getReply().fireAt).toBe(app.clock.getCurrentTime() + 7000);
  });

  test('still ends when the phone’s clock is set back', async () => {
    const app = await createRemoteTestApp();
    await app.tapWatch('sortOut', 'a');

    app.clock.setCurrentTime(app.clock.getCurrentTime() - millisecondsInHour);
    await app.advanceTime(7000);

    expect(app.getPlaylistSongIds()).toEqual(['a']);
  });
});

describe('undo', () => {
  test.each([
    [6900, 'undone', 'undone', []],
    [7100, 'undo_too_late', 'done', ['a']],
  ])('at %i ms replies %s', async (delayMs, undoStatus, targetStatus, expectedSongIds) => {
    const app = await createRemoteTestApp();
    const sortOut = await app.tapWatch('sortOut', 'a');

    await app.advanceTime(delayMs);
    const undo = await app.undoOnWatch(sortOut);
    await app.advanceTime(7000);

    expect(listStatuses(undo)).toEqual([undoStatus]);
    expect(listStatuses(sortOut)).toEqual(['scheduled', targetStatus]);
    expect(app.getPlaylistSongIds()).toEqual(expectedSongIds);
  });

  test('cancels a late command that is delivered with it', async () => {
    const app = await createRemoteTestApp();
    const sortOut = app.createLateCommand('sortOut', createWatchSong('a'), 60000);
    const undo = app.sender.createCommand('undo', { targetCommandId: sortOut.commandId });

    const deliveries = await app.deliverCommands('watch', [sortOut, undo]);

    const expectedReply = { status: 'undone', message: 'Undone. “Title a” is unchanged.' };
    expect(deliveries.map(({ getReply }) => getReply())).toMatchObject([
      expectedReply,
      expectedReply,
    ]);
    expect(app.getDecision('a')).toBeUndefined();
  });

  test('drops a target that arrives after it, also across a restart', async () => {
    const app = await createRemoteTestApp();
    const command = app.createLateCommand('sortOut', createWatchSong('a'));
    await app.undoOnWatch({ command });

    const restartedApp = await app.restartApp();
    const [sortOut] = await restartedApp.deliverCommands('watch', [command]);

    expect(sortOut.getReply().status).toBe('undone');
    expect(restartedApp.getDecision('a')).toBeUndefined();
  });

  test('cancels a target whose lookups are still running', async () => {
    const app = await createRemoteTestApp();
    const resumeCalls = app.musicLibrary.suspendCalls('getAuthorizationStatus');
    const { command } = app.sender.sendCommand('watch', 'sortOut', { song: createWatchSong('a') });
    await yieldToEventLoop();

    const undo = app.sender.sendCommand('watch', 'undo', { targetCommandId: command.commandId });
    await waitUntil(undo.getReply);
    resumeCalls();
    await app.waitUntilIdle();
    await app.advanceTime(7000);

    expect(app.getDecision('a')).toBeUndefined();
  });

  test('on the phone cancels the countdown and tells the watch', async () => {
    const app = await createRemoteTestApp();
    const sortOut = await app.tapWatch('sortOut', 'a');

    app.dispatch(undoPendingRemote(sortOut.command.commandId));
    await app.advanceTime(7000);

    expect(listStatuses(sortOut)).toEqual(['scheduled', 'undone']);
    expect(app.getDecision('a')).toBeUndefined();
  });
});

describe('Pro', () => {
  test.each(['nowPlaying', 'sortOut', 'bookmark', 'love', 'togglePlayback'])(
    'is required for %s',
    async type => {
      const app = await createRemoteTestApp({ isPro: false });

      const tap = await app.tapWatch(type, 'a');
      await app.advanceTime(7000);

      expect(tap.listReplies()).toMatchObject([{ status: 'pro_required', isPro: false }]);
      expect(app.getDecision('a')).toBeUndefined();
    },
  );

  test('is checked with Billing before a refusal', async () => {
    const app = await createRemoteTestApp({ isPro: false });
    app.billing.dropSubscriptions();
    app.billing.setEntitlement({ isPro: true });

    expect((await app.tapWatch('sortOut', 'a')).getReply().status).toBe('scheduled');
  });
});

describe('playback', () => {
  test('nowPlaying describes the current song and its decision', async () => {
    const app = await createRemoteTestApp();
    app.decideSongs(['a'], 'keep');
    app.musicLibrary.setCurrentSong('a');

    const { getReply } = await app.sendCommand('watch', 'nowPlaying');

    expect(getReply().nowPlaying).toEqual({
      song: createWatchSong('a'),
      isPlaying: true,
      inLibrary: true,
      loved: false,
      decision: 'keep',
    });
  });

  test('love applies at once and costs nothing', async () => {
    const app = await createRemoteTestApp();

    const love = await app.tapWatch('love', 'a');

    expect(love.getReply().message).toBe('Loved “Title a”.');
    expect(await app.musicLibrary.getSongDetails(['a'])).toMatchObject([{ loved: true }]);
    expect(app.getActionsUsed()).toBe(0);
  });

  test.each(['external:x', 'x'])('love is refused for the catalog-only id %s', async songId => {
    const app = await createRemoteTestApp();

    const love = await app.tapWatch('love', songId);

    expect(love.getReply().status).toBe('not_in_library');
    expect(app.musicLibrary.getLibrarySongCount()).toBe(3);
  });

  test.each([
    [0, 'done', false],
    [10001, 'expired', true],
  ])('togglePlayback issued %i ms ago replies %s', async (ageMs, status, isPlaying) => {
    const app = await createRemoteTestApp();
    app.musicLibrary.setCurrentSong('a');

    const toggle = await app.sendLateCommand('watch', 'togglePlayback', null, ageMs);

    expect(toggle.getReply().status).toBe(status);
    expect(await app.musicLibrary.getCurrentSong()).toMatchObject({ isPlaying });
  });

  test('togglePlayback pauses and resumes a preview', async () => {
    const app = await createRemoteTestApp();
    await app.dispatch(playPreview(app.select(selectSongById, 'b')));

    await app.sendCommand('watch', 'togglePlayback');
    expect(app.previewPlayer.getCurrentPreview().status).toBe('paused');
    await app.sendCommand('watch', 'togglePlayback');
    expect(app.previewPlayer.getCurrentPreview().status).toBe('playing');
  });
});
