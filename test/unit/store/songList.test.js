import { ALL_SONGS_SOURCE, NEVER_PLAYED_SOURCE } from '../../../src/domain/library/songSources';
import { commitDecisions } from '../../../src/store/commit/commitDecisions';
import { selectSongById } from '../../../src/store/library/librarySelectors';
import { selectSongListContext } from '../../../src/store/songList/songListSelectors';
import {
  decideListedSongs,
  removeListedBookmarks,
  restoreBookmarks,
} from '../../../src/store/songList/songListThunks';
import { createTestApp } from '../../support/createTestApp';

const getSongs = (app, songIds) => songIds.map(songId => app.select(selectSongById, songId));

test('withholds a smart filter list when isPro is false', async () => {
  const app = await createTestApp();

  expect(app.select(selectSongListContext, NEVER_PLAYED_SOURCE)).toBeNull();
});

test('rejects a batch from a smart filter when isPro is false', async () => {
  const app = await createTestApp();
  const songs = getSongs(app, ['a']);

  const result = await app.dispatch(
    decideListedSongs({ songSource: NEVER_PLAYED_SOURCE, songs, type: 'keep' }),
  );

  expect(result.status).toBe('proRequired');
  expect(app.getDecision('a')).toBeUndefined();
});

test('records several songs with the source batch', async () => {
  const app = await createTestApp();
  const songs = getSongs(app, ['a', 'b']);

  await app.dispatch(decideListedSongs({ songSource: ALL_SONGS_SOURCE, songs, type: 'keep' }));

  expect(app.getDecision('b')).toMatchObject({ type: 'keep', source: 'batch' });
});

test('restores a committed bookmark unchanged, also after a restart', async () => {
  const app = await createTestApp();
  app.decideSongs(['a'], 'bookmark');
  await app.dispatch(commitDecisions());
  const bookmark = app.getDecision('a');

  const removedBookmarks = await app.dispatch(removeListedBookmarks(getSongs(app, ['a'])));
  await app.dispatch(restoreBookmarks(removedBookmarks));

  expect((await app.restartApp()).getDecision('a')).toEqual(bookmark);
});

test('does not restore a bookmark over a later decision', async () => {
  const app = await createTestApp();
  app.decideSongs(['a'], 'bookmark');
  const removedBookmarks = await app.dispatch(removeListedBookmarks(getSongs(app, ['a'])));
  app.decideSongs(['a'], 'keep');

  await app.dispatch(restoreBookmarks(removedBookmarks));

  expect(app.getDecision('a').type).toBe('keep');
});
