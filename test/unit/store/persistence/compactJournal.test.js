import { millisecondsInDay } from 'date-fns/constants';
import { sortBy, times } from 'lodash-es';
import { createFakeError } from '../../../../dev/fakes/createFakeError';
import { getActionsUsedByDate } from '../../../../src/domain/dailyUsage';
import { JOURNAL_PREFIX, listKeysWithPrefix } from '../../../../src/storage/storageKeys';
import { selectHasSaveFailed } from '../../../../src/store/app/appSelectors';
import { commitDecisions } from '../../../../src/store/commit/commitDecisions';
import { selectLedger } from '../../../../src/store/decisions/decisionSelectors';
import { undoDecisions } from '../../../../src/store/decisions/editDecisions';
import {
  compactJournal,
  MIN_COMPACTED_LINE_COUNT,
} from '../../../../src/store/persistence/compactJournal';
import { startSwipeSession } from '../../../../src/store/swipeSession/startSwipeSession';
import {
  selectCurrentSong,
  selectUndoableStep,
} from '../../../../src/store/swipeSession/swipeSessionSelectors';
import { decideCard, undoLastStep } from '../../../../src/store/swipeSession/swipeThunks';
import { createTestApp, MARCH_SOURCE } from '../../../support/createTestApp';
import { listDecisions } from '../../../support/ledger';

const swipeCard = (app, type) => app.dispatch(decideCard(app.select(selectCurrentSong).id, type));
const listPageKeys = app => listKeysWithPrefix(app.keyValueStorage, JOURNAL_PREFIX);

/** Song a is committed, b and c are pending, and d has been swiped and undone many times. */
async function createAppWithLongJournal() {
  const app = await createTestApp({ isPro: true });
  await app.dispatch(startSwipeSession({ source: MARCH_SOURCE }));
  swipeCard(app, 'sortOut');
  await app.dispatch(commitDecisions());
  await app.advanceTime(millisecondsInDay);
  swipeCard(app, 'keep');
  swipeCard(app, 'sortOut');
  times(MIN_COMPACTED_LINE_COUNT / 2, () => {
    swipeCard(app, 'keep');
    app.dispatch(undoLastStep());
  });
  await app.waitUntilIdle();
  return app;
}

function selectUserData(state) {
  return {
    decisions: sortBy(listDecisions(selectLedger(state)), 'songId'),
    usage: getActionsUsedByDate(state.usage),
    currentSongId: selectCurrentSong(state)?.id,
    undoableSongId: selectUndoableStep(state)?.step.songId,
  };
}

/** Calls `beforeWrite(writeIndex, methodName)` before each write. Returns a function that stops it. */
function interceptWrites({ keyValueStorage }, beforeWrite) {
  const { setItem, removeItem } = keyValueStorage;
  let writeIndex = 0;
  Object.entries({ setItem, removeItem }).forEach(([methodName, write]) => {
    keyValueStorage[methodName] = (...parameters) => {
      beforeWrite(writeIndex++, methodName);
      write(...parameters);
    };
  });
  return () => Object.assign(keyValueStorage, { setItem, removeItem });
}

test('leaves a short journal as it is', async () => {
  const app = await createTestApp({ sortOutSongIds: ['a'] });
  const pageKeys = listPageKeys(app);

  await app.dispatch(compactJournal());

  expect(listPageKeys(app)).toEqual(pageKeys);
});

test('replaces every page of a long journal at launch', async () => {
  const app = await createAppWithLongJournal();
  const oldPageKeys = listPageKeys(app);

  const restartedApp = await app.restartApp();

  expect(listPageKeys(restartedApp).filter(key => oldPageKeys.includes(key))).toEqual([]);
});

test('restores the same data after a kill at any write of a compaction', async () => {
  let isInterrupted = true;
  for (let killIndex = 0; isInterrupted; killIndex += 1) {
    const app = await createAppWithLongJournal();
    const expectedData = app.select(selectUserData);
    const restoreWrites = interceptWrites(app, writeIndex => {
      if (writeIndex >= killIndex) {
        throw new Error(`Killed: writeIndex=${writeIndex}`);
      }
    });

    isInterrupted = await app.dispatch(compactJournal()).then(
      () => false,
      () => true,
    );
    restoreWrites();

    expect((await app.restartApp()).select(selectUserData)).toEqual(expectedData);
  }
}, 60000);

test('retains a change that is saved while a compaction runs', async () => {
  const app = await createAppWithLongJournal();
  const compaction = app.dispatch(compactJournal());
  const restoreWrites = interceptWrites(app, () => {
    restoreWrites();
    Promise.resolve().then(() => app.dispatch(undoDecisions({ songIds: ['b'] })));
  });
  await compaction;

  const restartedApp = await app.restartApp();

  expect(restartedApp.select(selectUserData).decisions.map(d => d.songId)).toEqual(['a', 'c']);
});

test('undoes swipes from before a compaction in order, across a restart', async () => {
  const app = await createAppWithLongJournal();
  await app.dispatch(compactJournal());
  app.dispatch(undoLastStep());

  const restartedApp = await app.restartApp();

  expect(restartedApp.dispatch(undoLastStep())).toEqual({ songId: 'b', type: 'keep' });
});

test('removes a partial snapshot without a dialog when the disk fills', async () => {
  const app = await createAppWithLongJournal();
  const pageKeys = listPageKeys(app);
  interceptWrites(app, (writeIndex, methodName) => {
    if (writeIndex > 0 && methodName === 'setItem') {
      throw createFakeError('storage_full');
    }
  });

  await app.dispatch(compactJournal());

  expect(listPageKeys(app)).toEqual(pageKeys);
  expect(app.select(selectHasSaveFailed)).toBe(false);
});
