import { commitDecisions } from '../../../src/store/commit/commitDecisions';
import { reopenDecision } from '../../../src/store/decisions/editDecisions';
import { createTestApp } from '../../support/createTestApp';

test('leaves a decision that was committed while a repeated reopen read the playlist', async () => {
  const app = await createTestApp({ sortOutSongIds: ['a'] });
  await app.dispatch(commitDecisions());
  app.musicLibrary.deletePlaylist('app-playlist-1');
  const firstReopening = app.dispatch(reopenDecision('a'));
  const resumeCalls = app.musicLibrary.suspendCalls('listPlaylists');
  const secondReopening = app.dispatch(reopenDecision('a'));
  await firstReopening;
  app.decideSongs(['a'], 'keep');
  await app.dispatch(commitDecisions());

  resumeCalls();
  await secondReopening;

  expect(app.getDecision('a')?.type).toBe('keep');
});
