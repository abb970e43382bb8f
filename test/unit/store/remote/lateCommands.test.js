import { millisecondsInDay } from 'date-fns/constants';
import { commitDecisions } from '../../../../src/store/commit/commitDecisions';
import { createMacSong, createRemoteTestApp } from '../../../support/createRemoteTestApp';
import { createSong } from '../../../support/createSong';
import { waitUntil } from '../../../support/waiting';

const sendFromMac = (app, type, songId, ageMs) =>
  app.sendLateCommand('desktop', type, createMacSong(songId), ageMs);

async function createAppWithDecision(type, { isCommitted = false } = {}) {
  const app = await createRemoteTestApp();
  app.decideSongs(['a'], type);
  if (isCommitted) {
    await app.dispatch(commitDecisions());
  }
  await app.advanceTime(60000);
  return app;
}

test('applies a command whose fireAt has passed on arrival, with the time of its tap', async () => {
  const app = await createRemoteTestApp();

  const { command, listReplies } = await sendFromMac(app, 'keep', 'a', millisecondsInDay);

  expect(listReplies()).toMatchObject([{ status: 'done', message: 'Kept “Title a”.' }]);
  expect(app.getDecision('a')).toMatchObject({
    state: 'committed',
    source: 'desktop',
    createdAt: command.issuedAt,
  });
});

describe('the later tap wins', () => {
  test('drops a command that is older than the song’s decision', async () => {
    const app = await createAppWithDecision('keep');

    const sortOut = await sendFromMac(app, 'sortOut', 'a', 60001);

    expect(sortOut.getReply().status).toBe('superseded');
    expect(app.getDecision('a')).toMatchObject({ type: 'keep', state: 'pending' });
  });

  test('replaces a pending decision', async () => {
    const app = await createAppWithDecision('sortOut');

    await sendFromMac(app, 'keep', 'a');

    expect(app.getDecision('a')).toMatchObject({ type: 'keep', state: 'committed' });
  });

  test('replaces a committed keep', async () => {
    const app = await createAppWithDecision('keep', { isCommitted: true });

    await sendFromMac(app, 'sortOut', 'a');

    expect(app.getPlaylistSongIds()).toEqual(['a']);
  });

  test('refuses Keep for a song in the playlist, and says what to do', async () => {
    const app = await createAppWithDecision('sortOut', { isCommitted: true });

    const keep = await sendFromMac(app, 'keep', 'a');

    expect(keep.getReply().message).toMatch(/Take it out of the playlist first/);
    expect(app.getDecision('a').type).toBe('sortOut');
  });

  test('counts a repeated choice as the latest tap', async () => {
    const app = await createAppWithDecision('keep', { isCommitted: true });
    await sendFromMac(app, 'keep', 'a', 10000);

    const sortOut = await sendFromMac(app, 'sortOut', 'a', 20000);

    expect(sortOut.getReply().status).toBe('superseded');
  });

  test('writes nothing for a sort-out that is delivered with a later keep', async () => {
    const app = await createRemoteTestApp();

    await app.deliverCommands('desktop', [
      app.createLateCommand('sortOut', createMacSong('a'), 60000),
      app.createLateCommand('keep', createMacSong('a'), 30000),
    ]);

    expect(app.getDecision('a').type).toBe('keep');
    expect(app.getPlaylistSongIds()).toEqual([]);
  });
});

test('holds a sort-out until the next command from the same outbox has been matched', async () => {
  const app = await createRemoteTestApp();
  const resumeCalls = app.musicLibrary.suspendCalls('listSongs');
  const sendCommand = (...parameters) =>
    app.sender.deliverCommands('desktop', [app.createLateCommand(...parameters)]);
  sendCommand('sortOut', createMacSong('a'), 60000);
  sendCommand('keep', createMacSong('x'), 50000);
  app.musicLibrary.setCurrentSong('b');

  await waitUntil(app.sender.sendCommand('voice', 'sortOut').getReply);
  sendCommand('keep', createMacSong('a'), 40000);
  resumeCalls();
  await app.waitUntilIdle();

  expect(app.getDecision('a').type).toBe('keep');
  expect(app.getPlaylistSongIds()).toEqual(['b']);
});

describe('after Pro has lapsed', () => {
  test('bookmarks the song instead, although the cached entitlement is Pro', async () => {
    const app = await createRemoteTestApp();
    app.billing.dropSubscriptions();
    app.billing.setEntitlement({ isPro: false });

    const sortOut = await sendFromMac(app, 'sortOut', 'a');

    expect(sortOut.getReply()).toMatchObject({ status: 'bookmarked_instead', isPro: false });
    expect(app.getDecision('a').type).toBe('bookmark');
    expect(app.getPlaylistSongIds()).toEqual([]);
  });

  test('leaves a decision of the same type as it is', async () => {
    const app = await createAppWithDecision('sortOut');
    app.billing.setEntitlement({ isPro: false });

    await sendFromMac(app, 'sortOut', 'a');

    expect(app.getDecision('a')).toMatchObject({ type: 'sortOut', confirmedAt: null });
  });
});

describe('matching a song from the Mac', () => {
  test('changes nothing when two copies match', async () => {
    const copy = createSong('copy', { title: 'Title a' });
    const app = await createRemoteTestApp({ songs: [createSong('a'), copy] });

    const song = createMacSong('a', { catalogId: null });
    const sortOut = await app.sendLateCommand('desktop', 'sortOut', song);

    expect(sortOut.getReply().status).toBe('ambiguous_match');
    expect([app.getDecision('a'), app.getDecision('copy')]).toEqual([undefined, undefined]);
  });

  test('finds a song that was added since the last refresh', async () => {
    const app = await createRemoteTestApp();
    app.musicLibrary.setSongs([createSong('new')]);

    await sendFromMac(app, 'sortOut', 'new');

    expect(app.getPlaylistSongIds()).toEqual(['new']);
  });

  test('notes a song that matches nothing as not in the library', async () => {
    const app = await createRemoteTestApp();

    const sortOut = await sendFromMac(app, 'sortOut', 'x');

    expect(sortOut.getReply().status).toBe('not_in_library');
    expect(app.getDecision('external:catalog-x').error).toBe('not_in_library');
    expect(app.musicLibrary.getLibrarySongCount()).toBe(3);
  });

  test('describes the named song in a nowPlaying reply', async () => {
    const app = await createRemoteTestApp({ songs: [createSong('a', { loved: true })] });

    const { getReply } = await app.sendCommand('desktop', 'nowPlaying', {
      song: createMacSong('a'),
    });

    expect(getReply().nowPlaying).toMatchObject({
      song: { id: 'a' },
      isPlaying: false,
      loved: true,
    });
  });
});
