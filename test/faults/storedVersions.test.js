import { mapValues, pick, range } from 'lodash-es';
import { SCHEMA_VERSION } from '../../src/storage/schemaVersion';
import { selectAchievementsRecord } from '../../src/store/achievements/achievementsSlice';
import { selectHasUnreadableData } from '../../src/store/app/appSelectors';
import { selectFreedBytes } from '../../src/store/decisions/decisionSelectors';
import { selectKeptGroups } from '../../src/store/duplicates/duplicateSelectors';
import { selectLibrary } from '../../src/store/library/librarySelectors';
import { selectHandledCommands } from '../../src/store/remote/remoteSlice';
import { selectSettings } from '../../src/store/settings/settingsSlice';
import { selectCurrentSong } from '../../src/store/swipeSession/swipeSessionSelectors';
import { undoLastStep } from '../../src/store/swipeSession/swipeThunks';
import { undoDecisions } from '../../src/store/decisions/editDecisions';
import { observeState } from './support/observeState';
import { launchOnDevice, readItems } from './support/storedData';

// Each fixture is the result of `createUsedDevice` in that version. A fixture is never edited.
describe.each(range(1, SCHEMA_VERSION + 1))('data of schemaVersion %i', schemaVersion => {
  const device = require(`../fixtures/storage/version${schemaVersion}.json`);
  let app;

  beforeEach(async () => {
    app = await launchOnDevice(device);
  });

  test('has nothing unreadable', () => {
    expect(app.select(selectHasUnreadableData)).toBe(false);
  });

  test('has its decisions', () => {
    const { decisions } = app.select(observeState);

    expect(mapValues(decisions, ({ type, stage }) => `${type} ${stage}`)).toEqual({
      copy: 'sortOut committed',
      s0: 'sortOut committed',
      s1: 'sortOut failed',
      s2: 'keep committed',
      s3: 'keep unconfirmed',
      s4: 'sortOut queued',
      s6: 'sortOut unconfirmed',
      s13: 'keep committed',
    });
  });

  test('has the snapshot of a decided song', () => {
    expect(app.getDecision('s13').songSnapshot).toMatchObject({
      title: '夜の港 “Live”\n',
      genres: ['Pop'],
      fileSizeBytes: null,
    });
  });

  test('counts a deleted song in the GB counter', () => {
    expect(app.select(selectFreedBytes)).toBe(16000000);
  });

  test('has the usage of both days', () => {
    expect(app.select(observeState).usage).toEqual({ '2026-06-15': 5, '2026-06-16': 5 });
  });

  test('has its settings', () => {
    expect(app.select(selectSettings)).toMatchObject({
      themeName: 'rose',
      forgottenMonths: 6,
      sortOutPlaylistId: 'app-playlist-1',
    });
  });

  test('has its achievements', () => {
    expect(app.select(selectAchievementsRecord).finishedMonthKeys).toEqual(['2025-01']);
  });

  test('has its kept duplicates', () => {
    expect(app.select(selectKeptGroups)).toEqual([['s11', 's12']]);
  });

  test('opens the cached library without a listing', async () => {
    const { songs, playlists } = (await launchOnDevice({ ...device, songs: [] })).select(
      selectLibrary,
    );

    expect([songs.length, playlists.map(({ name }) => name)]).toEqual([14, ['Mix']]);
  });

  test('resumes the swipe session', () => {
    expect(app.select(selectCurrentSong).id).toBe('s7');
  });

  test('undoes the last swipe', () => {
    expect(app.dispatch(undoLastStep())).toEqual({ songId: 's6', type: 'sortOut' });
  });

  test('restores the bookmark that a decision replaced', async () => {
    await app.dispatch(undoDecisions({ songIds: ['s3'] }));

    expect(app.getDecision('s3').type).toBe('bookmark');
  });

  test('remembers a handled command', () => {
    expect(app.select(selectHandledCommands)).toMatchObject([{ outcome: 'notInLibrary' }]);
  });

  test('finishes the watch’s countdown', async () => {
    await app.advanceTime(7000);

    expect(app.getDecision('s8').type).toBe('keep');
  });

  test('writes the queued sort-out on reconnect', async () => {
    app.networkMonitor.setConnected(true);
    await app.waitUntilIdle();

    expect(app.musicLibrary.getPlaylistSongIdsByName('Sorted Out')).toEqual(['s0', 's4']);
  });
});

describe('the migration from schemaVersion 1', () => {
  const device = require('../fixtures/storage/version1.json');
  const selectListing = state => pick(selectLibrary(state), ['songs', 'playlists']);

  test('gives the library of a fresh listing', async () => {
    const migratedApp = await launchOnDevice({ ...device, songs: [] });
    const listedApp = await launchOnDevice({ ...device, items: {} });

    expect(migratedApp.select(selectListing)).toEqual(listedApp.select(selectListing));
  });

  test('keeps the migrated cache after a kill before the new version is stored', async () => {
    const migratedApp = await launchOnDevice({ ...device, songs: [] });
    const items = { ...readItems(migratedApp), schemaVersion: '1' };

    const app = await launchOnDevice({ ...device, songs: [], items });

    expect(app.select(selectListing)).toEqual(migratedApp.select(selectListing));
  });

  test('keeps the decisions when the cache is unreadable', async () => {
    const items = { ...device.items, 'library/manifest': '{"first' };

    const app = await launchOnDevice({ ...device, items });

    expect(app.getDecision('s2').type).toBe('keep');
  });
});
