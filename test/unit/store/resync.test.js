import { addListener } from '@reduxjs/toolkit';
import { commitDecisions } from '../../../src/store/commit/commitDecisions';
import {
  selectOpenCount,
  selectUnconfirmedCount,
} from '../../../src/store/decisions/decisionSelectors';
import { recordDecisions } from '../../../src/store/decisions/recordDecisions';
import { refreshLibrary } from '../../../src/store/library/refreshLibrary';
import { applyChange } from '../../../src/store/persistence/persistenceActions';
import { createSong } from '../../support/createSong';
import { createTestApp } from '../../support/createTestApp';

const getNewId = songId => `new-${songId}`;

/** Resyncs, and runs `decide` after the decisions have moved, while the old ids are still shown. */
async function decideDuringResync(app, decide) {
  app.musicLibrary.replaceSongIds(getNewId);
  const effect = (action, { unsubscribe }) => {
    unsubscribe();
    app.clock.advanceTime(1000);
    decide();
  };
  app.dispatch(addListener({ actionCreator: applyChange, effect }));
  await app.dispatch(refreshLibrary());
}

test('moves a decision that is made while the new ids are applied', async () => {
  const app = await createTestApp({ sortOutSongIds: ['a'] });

  await decideDuringResync(app, () => app.decideSongs(['b'], 'keep'));

  expect(app.getDecision('new-b')?.type).toBe('keep');
});

test('keeps only the later of a song’s decisions under its two ids', async () => {
  const app = await createTestApp({ sortOutSongIds: ['a'] });

  await decideDuringResync(app, () => app.decideSongs(['a'], 'keep'));

  expect([app.getDecision('new-a').type, app.select(selectOpenCount)]).toEqual(['keep', 1]);
});

test('keeps a committed sort-out over a later decision under the new id', async () => {
  const app = await createTestApp({ sortOutSongIds: ['a'] });
  await app.dispatch(commitDecisions());
  const { id } = app.getDecision('a');
  app.musicLibrary.replaceSongIds(getNewId);
  app.clock.advanceTime(1000);
  const songs = [createSong('a', { id: 'new-a' })];
  app.dispatch(recordDecisions({ songs, type: 'keep', source: 'watch' }));

  await app.dispatch(refreshLibrary());

  expect([app.getDecision('new-a').id, app.getDecision('a')]).toEqual([id, undefined]);
});

test('returns a sort-out that failed under its old id to Review', async () => {
  const app = await createTestApp({ sortOutSongIds: ['a'] });
  app.musicLibrary.replaceSongIds(getNewId);
  await app.dispatch(commitDecisions());

  await app.dispatch(refreshLibrary());

  expect(app.select(selectUnconfirmedCount)).toBe(1);
});

test('keeps a deleted song’s sort-out off its copy when the library empties and refills', async () => {
  const copy = createSong('a', { id: 'copy' });
  const app = await createTestApp({ songs: [createSong('a'), copy], sortOutSongIds: ['a'] });
  await app.replaceSongsAndRefresh([copy]);
  await app.replaceSongsAndRefresh([]);

  const restartedApp = await app.restartApp();
  await restartedApp.replaceSongsAndRefresh([copy]);

  expect((await app.restartApp()).getDecision('copy')).toBeUndefined();
});

test('moves a decision when the library empties and refills with new ids', async () => {
  const app = await createTestApp({ songs: [createSong('a')], sortOutSongIds: ['a'] });
  await app.replaceSongsAndRefresh([]);

  await app.replaceSongsAndRefresh([createSong('a', { id: 'new-a' })]);

  expect(app.getDecision('new-a')?.type).toBe('sortOut');
});
