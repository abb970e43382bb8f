import { changeDecisionType, undoDecisions } from '../../../../src/store/decisions/editDecisions';
import { selectResolvedDuplicateCount } from '../../../../src/store/duplicates/duplicateSelectors';
import { resolveGroup } from '../../../../src/store/duplicates/resolveDuplicates';
import { clearLocalData } from '../../../../src/store/persistence/clearLocalData';
import { undoPendingRemote } from '../../../../src/store/remote/decisionCommands';
import { createMacSong, createRemoteTestApp } from '../../../support/createRemoteTestApp';

/** Fails the writes of the remote record that follow the next journal write. */
function failRecordAfterDecision({ keyValueStorage }) {
  const { setItem } = keyValueStorage;
  keyValueStorage.setItem = (key, text) => {
    setItem(key, text);
    if (key.startsWith('journal/')) {
      keyValueStorage.setItem = setItem;
      keyValueStorage.setFailure('storage_full');
    }
  };
}

test('keeps a change in Review over a command that was tapped before it', async () => {
  const app = await createRemoteTestApp({ sortOutSongIds: ['a'] });
  await app.advanceTime(60000);
  app.dispatch(changeDecisionType('a', 'keep'));

  await app.sendLateCommand('desktop', 'sortOut', createMacSong('a'), 30000);

  expect(app.getDecision('a').type).toBe('keep');
});

test('counts the same resolved duplicates after a restart when a command confirmed one', async () => {
  const app = await createRemoteTestApp();
  await app.dispatch(resolveGroup({ songIds: ['a', 'b'], keepSongId: 'a' }));
  await app.sortOutByVoice('b');

  const restartedApp = await app.restartApp();

  expect(restartedApp.select(selectResolvedDuplicateCount)).toBe(
    app.select(selectResolvedDuplicateCount),
  );
});

test('saves the phone’s Undo of a countdown in the same task', async () => {
  const app = await createRemoteTestApp();
  const { command } = await app.tapWatch('sortOut', 'a');

  app.dispatch(undoPendingRemote(command.commandId));

  expect(JSON.parse(app.keyValueStorage.getItem('record/remote')).remote.pendingRemotes).toEqual(
    [],
  );
});

test('saves a command’s outcome before an Undo of its decision', async () => {
  const app = await createRemoteTestApp();
  app.networkMonitor.setConnected(false);
  failRecordAfterDecision(app);
  await app.sortOutByVoice('a');
  app.keyValueStorage.setFailure(null);
  await app.dispatch(undoDecisions({ songIds: ['a'] }));

  const restartedApp = await app.restartApp();

  expect(restartedApp.getDecision('a')).toBeUndefined();
});

test('drops an undone command that arrives after local data was cleared', async () => {
  const app = await createRemoteTestApp();
  const command = app.createLateCommand('sortOut', createMacSong('a'));
  await app.sendCommand('desktop', 'undo', { targetCommandId: command.commandId });
  await app.dispatch(clearLocalData());

  await app.deliverCommands('desktop', [command]);

  expect(app.getPlaylistSongIds()).toEqual([]);
});

test('stores no title of a command after local data was cleared', async () => {
  const app = await createRemoteTestApp();
  await app.sortOutByVoice('a');

  await app.dispatch(clearLocalData());

  expect(app.keyValueStorage.getItem('record/remote')).not.toContain('Title a');
});
