import { selectOpenGroups } from '../../src/store/duplicates/duplicateSelectors';
import { scanForDuplicates } from '../../src/store/duplicates/scanForDuplicates';
import { createSong } from './createSong';
import { createTestApp } from './createTestApp';

export const createCopy = (id, fields) => createSong(id, { title: 'Harbour', ...fields });
export const createLiveCopy = (id, fields) =>
  createSong(id, { title: 'Harbour (Live)', ...fields });

/** Two songs that match by ISRC alone. */
export const createIsrcPair = () => [
  createSong('x', { title: 'Snow', isrc: 'GBAAA2000001' }),
  createSong('y', { title: 'Neige', isrc: 'GBAAA2000001' }),
];

export async function scanLibrary(app) {
  const outcome = await app.dispatch(scanForDuplicates());
  await app.waitUntilIdle();
  return outcome;
}

/** Starts a Pro app and scans `songs`. By default `a` is the best of the identical `a` and `b`. */
export async function createScannedApp({
  songs = [createCopy('a', { isLossless: true }), createCopy('b')],
  ...options
} = {}) {
  const app = await createTestApp({ songs, isPro: true, ...options });
  await scanLibrary(app);
  return app;
}

/** Resolves to the sorted song ids of each open group of `matchKind`. */
export async function listOpenSongIds(app, matchKind = 'identical') {
  await app.waitUntilIdle();
  return app.select(selectOpenGroups)[matchKind].map(group => group.members.flat().sort());
}
