import {
  findSortOutWarnings,
  LOVED_CHECK_TIMEOUT_MS,
} from '../../../src/store/commit/findSortOutWarnings';
import { createSong } from '../../support/createSong';
import { createTestApp } from '../../support/createTestApp';

async function findWarnings(songs, sortOutSongIds) {
  const app = await createTestApp({ songs, sortOutSongIds });
  const { warningsBySongId } = await app.dispatch(findSortOutWarnings(sortOutSongIds));
  return Object.fromEntries(warningsBySongId);
}

const COPIES = [createSong('a', { title: 'Twice' }), createSong('b', { title: 'Twice' })];

test('marks a loved song', async () => {
  expect(await findWarnings([createSong('a', { loved: true })], ['a'])).toEqual({ a: 'loved' });
});

test('marks a song from 25 plays', async () => {
  const songs = [createSong('a', { playCount: 24 }), createSong('b', { playCount: 25 })];

  expect(await findWarnings(songs, ['a', 'b'])).toEqual({ b: 'frequentlyPlayed' });
});

test('marks the copies of a duplicate when all are sorted out', async () => {
  expect(await findWarnings(COPIES, ['a', 'b'])).toEqual({ a: 'lastCopy', b: 'lastCopy' });
});

test('does not mark a copy while another remains', async () => {
  expect(await findWarnings(COPIES, ['a'])).toEqual({});
});

test('reports that loved songs could not be checked offline', async () => {
  const app = await createTestApp({ sortOutSongIds: ['a'] });
  app.networkMonitor.setConnected(false);

  expect((await app.dispatch(findSortOutWarnings(['a']))).isLovedChecked).toBe(false);
});

test('stops waiting for a service that does not answer', async () => {
  const app = await createTestApp({ sortOutSongIds: ['a'] });
  app.musicLibrary.suspendCalls('getSongDetails');
  const check = app.dispatch(findSortOutWarnings(['a']));

  await app.advanceTime(LOVED_CHECK_TIMEOUT_MS);

  expect((await check).isLovedChecked).toBe(false);
});
