import { mapValues, omit, pick, pickBy } from 'lodash-es';
import { selectAppStage, selectHasUnreadableData } from '../../src/store/app/appSelectors';
import { resumeApp } from '../../src/store/app/appThunks';
import { selectLibrary } from '../../src/store/library/librarySelectors';
import { checkCounts } from './support/checkCounts';
import { CORRUPTIONS } from './support/corruptions';
import { getDurableState } from './support/observeState';
import { createUsedDevice, launchOnDevice, readItems } from './support/storedData';

const RECORD_STATE_NAMES = {
  'record/settings': 'settings',
  'record/swipeSession': 'swipeSession',
  'record/achievements': 'achievements',
  'record/duplicates': 'keptGroups',
  'record/remote': 'remote',
};

let device;
let expectedState;

beforeAll(async () => {
  device = await createUsedDevice();
  expectedState = (await launchOnDevice(device)).store.getState();
});

const selectListing = state => pick(selectLibrary(state), ['songs', 'months', 'playlists']);

/** A listing without a cache sets `hasRemainingCopy` on each decision whose song has left. */
function selectUserData(state) {
  const { decisions, ...otherData } = getDurableState(state);
  const omitCopyMark = decision => omit(decision, 'hasRemainingCopy');
  return { ...otherData, decisions: mapValues(decisions, omitCopyMark) };
}

async function reconnectNetwork(app) {
  app.networkMonitor.setConnected(true);
  await app.dispatch(resumeApp());
  await app.waitUntilIdle();
}

/** Launches once for each damaged version of each key that matches `keyPattern`. */
async function forEachDamagedLaunch(keyPattern, listDamagedTexts, checkApp) {
  const entries = Object.entries(device.items).filter(([key]) => keyPattern.test(key));
  expect(entries).not.toEqual([]);
  for (const [key, originalText] of entries) {
    for (const text of listDamagedTexts(originalText)) {
      const app = await launchOnDevice({ ...device, items: { ...device.items, [key]: text } });
      expect([key, text, app.select(selectAppStage)]).toEqual([key, text, 'main']);
      checkCounts(app.store.getState());
      await checkApp(app, key, text);
    }
  }
}

function expectSetAside(app, key, text) {
  const copies = pickBy(readItems(app), (copy, copyKey) => copyKey === `unreadable/1/${key}`);
  expect({
    isReported: app.select(selectHasUnreadableData),
    copies: Object.values(copies),
  }).toEqual({
    isReported: true,
    copies: [text],
  });
}

test('covers every kind of key', () => {
  expect(
    Object.keys(device.items)
      .filter(key => !/^(journal|library|unreadable)\//.test(key))
      .sort(),
  ).toEqual(['schemaVersion', ...Object.keys(RECORD_STATE_NAMES)].sort());
});

describe.each(Object.entries(CORRUPTIONS))('%s', (corruptionName, listDamagedTexts) => {
  test('in the song cache is rebuilt with no loss', () =>
    forEachDamagedLaunch(/^(library\/|schemaVersion)/, listDamagedTexts, async app => {
      expect(app.select(selectUserData)).toEqual(selectUserData(expectedState));
      await reconnectNetwork(app);
      expect(app.select(selectListing)).toEqual(selectListing(expectedState));
    }));

  test('in the song cache is not reported', () =>
    forEachDamagedLaunch(/^(library\/|schemaVersion)/, listDamagedTexts, async app => {
      await reconnectNetwork(app);
      expect(app.select(selectHasUnreadableData)).toBe(false);
    }));

  test('in a record leaves all other data as it was', () =>
    forEachDamagedLaunch(/^record\//, listDamagedTexts, (app, key) => {
      const omitRecord = state => omit(getDurableState(state), RECORD_STATE_NAMES[key]);
      expect(omitRecord(app.store.getState())).toEqual(omitRecord(expectedState));
    }));

  test('in the journal is set aside and reported', () =>
    forEachDamagedLaunch(/^journal\//, listDamagedTexts, expectSetAside));

  test('in the journal writes no song to the playlist', () =>
    forEachDamagedLaunch(/^journal\//, listDamagedTexts, async app => {
      await reconnectNetwork(app);
      expect(app.musicLibrary.getPlaylists()).toEqual(device.playlists);
    }));
});

test.each(Object.keys(RECORD_STATE_NAMES))(
  'sets a truncated %s aside and reports it',
  async key => {
    const app = await launchOnDevice({ ...device, items: { ...device.items, [key]: '{"' } });

    expectSetAside(app, key, '{"');
  },
);

describe('a damaged journal line', () => {
  const launchWithDamagedLine = () => {
    const key = Object.keys(device.items).findLast(name => name.startsWith('journal/'));
    const text = device.items[key].replace('"s6","sortOut"', '"s6",7');
    return launchOnDevice({ ...device, items: { ...device.items, [key]: text } });
  };

  test('loses only its own decision', async () => {
    const app = await launchWithDamagedLine();

    expect(Object.keys(getDurableState(app.store.getState()).decisions).sort()).toEqual(
      Object.keys(omit(getDurableState(expectedState).decisions, 's6')).sort(),
    );
  });

  test('is reported only once', async () => {
    const app = await (await launchWithDamagedLine()).restartApp();

    expect(app.select(selectHasUnreadableData)).toBe(false);
  });

  test('does not lose a decision that is made after the repair', async () => {
    const app = await launchWithDamagedLine();
    app.decideSongs(['s10'], 'keep');

    expect((await app.restartApp()).getDecision('s10').type).toBe('keep');
  });
});
