import { commitDecisions } from '../../../src/store/commit/commitDecisions';
import { selectOpenCount } from '../../../src/store/decisions/decisionSelectors';
import { changeDecisionType } from '../../../src/store/decisions/editDecisions';
import { selectResolvedDuplicateCount } from '../../../src/store/duplicates/duplicateSelectors';
import { addKeptGroup } from '../../../src/store/duplicates/keptGroupThunks';
import {
  applyBulkResolution,
  prepareBulkResolution,
  resolveGroup,
  undoResolution,
} from '../../../src/store/duplicates/resolveDuplicates';
import { createSong } from '../../support/createSong';
import { createTestApp } from '../../support/createTestApp';
import {
  createCopy,
  createLiveCopy,
  createScannedApp,
  listOpenSongIds,
} from '../../support/duplicateFixtures';

const keepCopy = (app, keepSongId, songIds = ['a', 'b']) =>
  app.dispatch(resolveGroup({ songIds, keepSongId }));

const getTypes = (app, songIds) => songIds.map(songId => app.getDecision(songId)?.type ?? null);

async function keepBestCopies(app) {
  return app.dispatch(applyBulkResolution(await app.dispatch(prepareBulkResolution())));
}

describe('resolveGroup', () => {
  test('sorts out exactly the other copies by id, and never all of them', async () => {
    const songs = [createCopy('a'), createCopy('b'), createCopy('c'), createLiveCopy('live')];
    const app = await createScannedApp({ songs });

    await keepCopy(app, 'b', ['a', 'b', 'c']);

    expect(getTypes(app, ['a', 'b', 'c', 'live'])).toEqual(['sortOut', 'keep', 'sortOut', null]);
  });

  test('closes the group without a new scan', async () => {
    const app = await createScannedApp();
    const getSongDetails = jest.spyOn(app.musicLibrary, 'getSongDetails');

    await keepCopy(app, 'a');

    expect(await listOpenSongIds(app)).toEqual([]);
    expect(getSongDetails).not.toHaveBeenCalled();
  });

  test('records nothing when the chosen copy has been sorted out since', async () => {
    const app = await createScannedApp();
    app.decideSongs(['a'], 'sortOut');

    expect(await keepCopy(app, 'a')).toMatchObject({ status: 'outdated' });
    expect(getTypes(app, ['a', 'b'])).toEqual(['sortOut', null]);
  });

  test('records nothing when keepSongId is not among songIds', async () => {
    const app = await createScannedApp({ songs: ['a', 'b', 'c'].map(id => createCopy(id)) });

    await keepCopy(app, 'c', ['a', 'b']);

    expect(app.select(selectOpenCount)).toBe(0);
  });

  test('records nothing when isPro is false', async () => {
    const app = await createTestApp();

    expect(await keepCopy(app, 'a')).toMatchObject({ status: 'proRequired' });
    expect(app.select(selectOpenCount)).toBe(0);
  });

  test('leaves only the keep when storage fails between the two writes', async () => {
    const app = await createScannedApp();
    const unsubscribe = app.store.subscribe(() => {
      if (app.getDecision('a')) {
        app.keyValueStorage.setFailure('storage_full');
      }
    });

    await keepCopy(app, 'a');
    unsubscribe();
    app.keyValueStorage.setFailure(null);

    expect(getTypes(await app.restartApp(), ['a', 'b'])).toEqual(['keep', null]);
  });
});

describe('undoResolution', () => {
  test('opens the group again', async () => {
    const app = await createScannedApp();

    await app.dispatch(undoResolution(await keepCopy(app, 'a')));

    expect(await listOpenSongIds(app)).toEqual([['a', 'b']]);
  });

  test('restores the decisions from before the resolution', async () => {
    const app = await createScannedApp();
    app.decideSongs(['a'], 'keep');
    app.decideSongs(['b'], 'bookmark');

    await app.dispatch(undoResolution(await keepCopy(app, 'a')));

    expect(getTypes(app, ['a', 'b'])).toEqual(['keep', 'bookmark']);
  });
});

describe('bulk resolution', () => {
  test('keeps the best copy of each of 250 groups', async () => {
    const titles = Array.from({ length: 250 }, (_, index) => `Harbour ${index}`);
    const songs = titles.flatMap(title => [
      createSong(`low ${title}`, { title, bitrateKbps: 128 }),
      createSong(`high ${title}`, { title, bitrateKbps: 320 }),
    ]);
    const app = await createScannedApp({ songs });

    const { sortedOutSongIds } = await keepBestCopies(app);

    expect(sortedOutSongIds.sort()).toEqual(titles.map(title => `low ${title}`).sort());
  });

  test('leaves alternate versions undecided', async () => {
    const songs = [createCopy('a', { playCount: 9 }), createCopy('b'), createLiveCopy('live')];
    const app = await createScannedApp({ songs });

    await keepBestCopies(app);

    expect(getTypes(app, ['a', 'b', 'live'])).toEqual(['keep', 'sortOut', null]);
  });

  test('skips a group in which another copy was kept', async () => {
    const app = await createScannedApp();
    app.decideSongs(['b'], 'keep');
    await app.dispatch(commitDecisions());

    await keepBestCopies(app);

    expect(getTypes(app, ['a', 'b'])).toEqual([null, 'keep']);
  });

  test('does not override a keep made while the confirmation was open', async () => {
    const app = await createScannedApp();
    const plan = await app.dispatch(prepareBulkResolution());
    app.decideSongs(['b'], 'keep');

    await app.dispatch(applyBulkResolution(plan));

    expect(getTypes(app, ['a', 'b'])).toEqual([null, 'keep']);
  });

  test('does not override "Keep both" after a third copy has joined', async () => {
    const app = await createScannedApp({ songs: ['a', 'b', 'c'].map(id => createCopy(id)) });
    app.dispatch(addKeptGroup(['a', 'b']));
    await app.waitUntilIdle();

    await keepBestCopies(app);

    expect(app.select(selectOpenCount)).toBe(0);
  });

  test('counts the loved copies and those in playlists that it would sort out', async () => {
    const songs = [createCopy('a', { isLossless: true }), createCopy('b', { loved: true })];
    const playlists = [{ id: 'p1', name: 'Morning', songIds: ['a', 'b'] }];
    const app = await createScannedApp({ songs, playlists });

    const plan = await app.dispatch(prepareBulkResolution());

    expect(plan).toMatchObject({ lovedCount: 1, inPlaylistCount: 1, uncheckedCount: 0 });
  });

  test('counts the copies whose details could not be loaded', async () => {
    const beforeStart = ({ networkMonitor }) => networkMonitor.setConnected(false);
    const app = await createScannedApp({ beforeStart });

    expect(await app.dispatch(prepareBulkResolution())).toMatchObject({ uncheckedCount: 1 });
  });
});

describe('selectResolvedDuplicateCount', () => {
  test('counts a resolution after a commit and a restart', async () => {
    const app = await createScannedApp();
    await keepCopy(app, 'a');
    await app.dispatch(commitDecisions());

    expect((await app.restartApp()).select(selectResolvedDuplicateCount)).toBe(1);
  });

  test('does not count an undone resolution', async () => {
    const app = await createScannedApp();

    await app.dispatch(undoResolution(await keepCopy(app, 'a')));

    expect(app.select(selectResolvedDuplicateCount)).toBe(0);
  });

  test('does not count a copy that Review changed to keep', async () => {
    const app = await createScannedApp();
    await keepCopy(app, 'a');

    app.dispatch(changeDecisionType('b', 'keep'));

    expect(app.select(selectResolvedDuplicateCount)).toBe(0);
  });

  test('does not count a sort-out from another screen', async () => {
    const app = await createScannedApp({ sortOutSongIds: ['b'] });

    expect(app.select(selectResolvedDuplicateCount)).toBe(0);
  });
});
