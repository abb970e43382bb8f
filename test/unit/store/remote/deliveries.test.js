import { millisecondsInHour } from 'date-fns/constants';
import { dropSubscriptions } from '../../../../dev/fakes/createFakeServices';
import { undoDecisions } from '../../../../src/store/decisions/editDecisions';
import invalidCommands from '../../../fixtures/remote/invalidCommands.json';
import validCommands from '../../../fixtures/remote/validCommands.json';
import { createRemoteTestApp, createWatchSong } from '../../../support/createRemoteTestApp';
import { createSong } from '../../../support/createSong';

function readStorage({ keyValueStorage }) {
  return keyValueStorage.listKeys().map(key => [key, keyValueStorage.getItem(key)]);
}

/** Fails every write after the next `allowedCount`, as if the process had ended there. */
function limitWrites({ keyValueStorage }, allowedCount) {
  const { setItem } = keyValueStorage;
  let writeCount = 0;
  const spy = jest.spyOn(keyValueStorage, 'setItem').mockImplementation((key, text) => {
    writeCount += 1;
    keyValueStorage.setFailure(writeCount > allowedCount ? 'storage_full' : null);
    setItem(key, text);
  });
  return function restoreWrites() {
    spy.mockRestore();
    keyValueStorage.setFailure(null);
  };
}

describe('validation', () => {
  test.each(validCommands)('handles and acknowledges $name', async ({ origin, command }) => {
    const song = createSong('8214', { catalogId: '1440001', title: 'Slow Static' });
    const app = await createRemoteTestApp({ songs: [song], currentTime: command.issuedAt });
    app.musicLibrary.setCurrentSong('8214');

    const [delivery] = await app.deliverCommands(origin, [command]);
    await app.advanceTime(7000);

    expect(['done', 'undone', 'not_in_library']).toContain(delivery.getReply().status);
    expect(delivery.getReply().commandId).toBe(command.commandId);
    expect(app.remoteChannel.getDeliveries()).toEqual([]);
  });

  test.each(invalidCommands)('rejects $name and stores nothing', async ({ origin, payload }) => {
    const app = await createRemoteTestApp();
    const storedItems = readStorage(app);

    const [delivery] = await app.deliverCommands(origin, [payload]);

    expect(delivery.listReplies()).toMatchObject([{ status: 'invalid_command' }]);
    expect(readStorage(app)).toEqual(storedItems);
    expect(app.remoteChannel.getDeliveries()).toEqual([]);
  });
});

describe('a repeated commandId', () => {
  test('is a duplicate when both deliveries arrive together', async () => {
    const app = await createRemoteTestApp();
    const command = app.createLateCommand('sortOut', createWatchSong('a'));

    const deliveries = await app.deliverCommands('watch', [command, command]);

    expect(deliveries.map(({ getReply }) => getReply().status)).toEqual([
      'done',
      'duplicate_command',
    ]);
    expect(app.getActionsUsed()).toBe(1);
  });

  test('does not revive a decision that was undone on the phone', async () => {
    const app = await createRemoteTestApp();
    app.networkMonitor.setConnected(false);
    const { command } = await app.sendLateCommand('watch', 'sortOut', createWatchSong('a'));
    await app.dispatch(undoDecisions({ songIds: ['a'] }));

    const restartedApp = await app.restartApp();
    const [repeat] = await restartedApp.deliverCommands('watch', [command]);

    expect(repeat.getReply().status).toBe('duplicate_command');
    expect(restartedApp.getDecision('a')).toBeUndefined();
  });

  test('toggles playback once', async () => {
    const app = await createRemoteTestApp();
    app.musicLibrary.setCurrentSong('a');
    const { command } = await app.sendCommand('watch', 'togglePlayback');

    await app.deliverCommands('watch', [command]);

    expect(await app.musicLibrary.getCurrentSong()).toMatchObject({ isPlaying: false });
  });
});

describe('a kill', () => {
  test('during the countdown resumes it with the remaining time', async () => {
    const app = await createRemoteTestApp();
    await app.tapWatch('sortOut', 'a');
    await app.advanceTime(3000);

    const restartedApp = await app.restartApp();
    await restartedApp.advanceTime(3999);
    expect(restartedApp.getDecision('a')).toBeUndefined();
    await restartedApp.advanceTime(1);
    expect(app.getPlaylistSongIds()).toEqual(['a']);
  });

  test('that outlasts the countdown applies the decision at the next launch', async () => {
    const app = await createRemoteTestApp();
    const sortOut = await app.tapWatch('sortOut', 'a');
    dropSubscriptions(app.services);
    app.clock.advanceTime(millisecondsInHour);

    await app.restartApp();

    expect(sortOut.getReply().status).toBe('done');
    expect(app.getPlaylistSongIds()).toEqual(['a']);
  });

  test('does not lose an undo that was tapped in time', async () => {
    const app = await createRemoteTestApp();
    const { command } = await app.tapWatch('sortOut', 'a');
    dropSubscriptions(app.services);
    app.sender.sendCommand('watch', 'undo', { targetCommandId: command.commandId });
    app.clock.advanceTime(millisecondsInHour);

    expect((await app.restartApp()).getDecision('a')).toBeUndefined();
  });

  test('before the acknowledgement repeats the reply and not the decision', async () => {
    const app = await createRemoteTestApp();
    app.remoteChannel.failNextCall('acknowledgeCommand', 'unknown');
    const sortOut = await app.sortOutByVoice('a');
    app.musicLibrary.setCurrentSong('b');

    await app.restartApp();

    expect(sortOut.getReply().status).toBe('done');
    expect(app.getPlaylistSongIds()).toEqual(['a']);
  });

  test.each([0, 1, 2, 3, 4, 5, 6])('after %i writes applies and charges once', async writeCount => {
    const app = await createRemoteTestApp();
    const restoreWrites = limitWrites(app, writeCount);
    await app.sortOutByVoice('a');
    restoreWrites();

    const restartedApp = await app.restartApp();

    expect(app.getPlaylistSongIds()).toEqual(['a']);
    expect(restartedApp.getActionsUsed()).toBe(1);
    expect(app.remoteChannel.getDeliveries()).toEqual([]);
  });
});

describe('while storage is full', () => {
  test('neither replies nor acknowledges, and retries', async () => {
    const app = await createRemoteTestApp();
    app.keyValueStorage.setFailure('storage_full');

    const sortOut = await app.sendLateCommand('watch', 'sortOut', createWatchSong('a'));
    expect(sortOut.listReplies()).toEqual([]);
    expect(app.remoteChannel.getDeliveries()).toHaveLength(1);

    app.keyValueStorage.setFailure(null);
    await app.advanceTime(5000);
    expect(sortOut.getReply().status).toBe('done');
  });

  test('an undo still stops its target', async () => {
    const app = await createRemoteTestApp();
    const sortOut = await app.tapWatch('sortOut', 'a');
    app.keyValueStorage.setFailure('storage_full');
    const undo = await app.undoOnWatch(sortOut);

    app.keyValueStorage.setFailure(null);
    await app.advanceTime(7000);

    expect(undo.getReply().status).toBe('undone');
    expect(app.getDecision('a')).toBeUndefined();
  });
});

test('starts with a record whose fields are damaged', async () => {
  const record = { remote: { pendingRemotes: [null, {}], handledCommands: 7 } };
  const app = await createRemoteTestApp({
    beforeStart: ({ keyValueStorage }) =>
      keyValueStorage.setItem('record/remote', JSON.stringify(record)),
  });

  expect((await app.sortOutByVoice('a')).getReply().status).toBe('done');
});
