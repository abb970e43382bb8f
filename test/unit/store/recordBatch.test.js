import { addListener } from '@reduxjs/toolkit';
import { commitDecisions } from '../../../src/store/commit/commitDecisions';
import { selectOpenCount } from '../../../src/store/decisions/decisionSelectors';
import { undoDecisions } from '../../../src/store/decisions/editDecisions';
import { recordBatch } from '../../../src/store/decisions/recordBatch';
import { recordDecisions } from '../../../src/store/decisions/recordDecisions';
import { setEntitlement } from '../../../src/store/entitlement/entitlementSlice';
import { applyChange } from '../../../src/store/persistence/persistenceActions';
import { MAX_DECISIONS_PER_CHANGE } from '../../../src/store/persistence/persistenceThunks';
import { selectActionsUsedToday } from '../../../src/store/usage/usageSelectors';
import { createSongs } from '../../support/createSong';
import { createTestApp } from '../../support/createTestApp';

const SONGS = createSongs(2 * MAX_DECISIONS_PER_CHANGE + 10);
const KEEP_ALL = { songs: SONGS, type: 'keep', source: 'batch', batchId: 'batch' };

/** Song s1 is already kept, and s2 is locked. */
async function createAppWithDecisions({ isPro }) {
  const app = await createTestApp({ songs: SONGS, isPro });
  app.decideSongs(['s1'], 'keep');
  app.decideSongs(['s2'], 'sortOut');
  await app.dispatch(commitDecisions());
  return app;
}

function runAfterFirstPart(app, callback) {
  const effect = (action, { unsubscribe }) => {
    unsubscribe();
    callback();
  };
  app.dispatch(addListener({ actionCreator: applyChange, effect }));
}

afterEach(() => jest.restoreAllMocks());

test.each([
  ['a Pro batch', true, {}],
  ['a batch of one part', true, { songs: SONGS.slice(0, 10) }],
  ['free bookmarks', false, { type: 'bookmark' }],
  ['a batch over the daily limit', false, {}],
  ['a partial batch', false, { allowsPartial: true }],
])('resolves to the result of recordDecisions for %s', async (description, isPro, options) => {
  const parameters = { ...KEEP_ALL, ...options };
  const expectedResult = (await createAppWithDecisions({ isPro })).dispatch(
    recordDecisions(parameters),
  );
  const app = await createAppWithDecisions({ isPro });

  expect(await app.dispatch(recordBatch(parameters))).toEqual(expectedResult);
});

test('charges a partial batch only up to the daily limit', async () => {
  const app = await createAppWithDecisions({ isPro: false });

  await app.dispatch(recordBatch({ ...KEEP_ALL, allowsPartial: true }));

  expect(app.select(selectActionsUsedToday)).toBe(25);
});

test('yields to the event loop between parts once a slice has elapsed', async () => {
  const app = await createTestApp({ songs: SONGS, isPro: true });
  let currentTime = Date.now();
  jest.spyOn(Date, 'now').mockImplementation(() => (currentTime += 1000));
  let openCountAtYield;
  runAfterFirstPart(app, () => setTimeout(() => (openCountAtYield = app.select(selectOpenCount))));

  await app.dispatch(recordBatch(KEEP_ALL));

  expect(openCountAtYield).toBe(MAX_DECISIONS_PER_CHANGE);
});

test('is undone as one batch', async () => {
  const app = await createTestApp({ songs: SONGS, isPro: true });
  const result = await app.dispatch(recordBatch({ ...KEEP_ALL, batchId: undefined }));

  await app.dispatch(undoDecisions(result));

  expect(app.select(selectOpenCount)).toBe(0);
});

test('reports the songs saved before a failed save', async () => {
  const app = await createTestApp({ songs: SONGS, isPro: true });
  runAfterFirstPart(app, () => app.keyValueStorage.setFailure('storage_full'));

  const { status, songIds } = await app.dispatch(recordBatch(KEEP_ALL));

  expect([status, songIds.length]).toEqual(['saveFailed', MAX_DECISIONS_PER_CHANGE]);
});

test('ends as a partial batch when Pro lapses after the first part', async () => {
  const app = await createTestApp({ songs: SONGS, isPro: true });
  runAfterFirstPart(app, () => app.dispatch(setEntitlement({ isPro: false, expiresAt: null })));

  const { status, songIds } = await app.dispatch(recordBatch(KEEP_ALL));

  expect([status, songIds.length]).toEqual(['recorded', MAX_DECISIONS_PER_CHANGE]);
});
