import { recordDecisions } from '../../src/store/decisions/recordDecisions';
import { selectCopyLookup, selectOpenGroups } from '../../src/store/duplicates/duplicateSelectors';
import { disconnectNetwork } from './support/deviceSetUp';
import { createStackRoutes } from './support/routes';

const ROUTES = createStackRoutes('Duplicates');
const WAIT_FOR_GROUPS = { waitFor: 'identical-group' };

const filterLibrary = isIncluded => library => ({
  ...library,
  songs: library.songs.filter(isIncluded),
});
const filterByTitle = title => filterLibrary(song => song.title?.startsWith(title));
const filterDistinctSongs = filterLibrary(song => ['Bin Day', 'Spare Key'].includes(song.title));

/** Adds a copy that matches by ISRC only. */
function addRetitledCopy(library) {
  const original = library.songs.find(song => song.title === 'Bin Day');
  const copy = { ...original, id: 'retitled-copy', title: 'Jour des poubelles' };
  return { ...library, songs: [...library.songs, copy] };
}

function keepExtraCopy({ store }) {
  const [songId] = selectOpenGroups(store.getState()).identical[0].members[1];
  const songs = [selectCopyLookup(store.getState()).getListedSong(songId)];
  store.dispatch(recordDecisions({ songs, type: 'keep', source: 'phone' }));
}

function createNewMatchesScenario() {
  let resumeCalls;
  return {
    name: 'duplicates-new-matches',
    library: addRetitledCopy,
    beforeStart({ musicLibrary }) {
      resumeCalls = musicLibrary.suspendCalls('getSongDetails');
    },
    steps: [WAIT_FOR_GROUPS, { run: () => resumeCalls() }, { waitFor: 'show-new-matches-button' }],
  };
}

const suspendDetails = ({ musicLibrary }) => {
  musicLibrary.suspendCalls('getSongDetails');
};

export const duplicatesScenarios = [
  { name: 'duplicates', steps: [WAIT_FOR_GROUPS] },
  {
    name: 'duplicates-alternates',
    steps: [{ press: 'alternate-section-tab' }, { waitFor: 'alternate-group' }],
  },
  {
    name: 'duplicates-three-copies',
    library: filterByTitle('Top Down Tonight'),
    steps: [WAIT_FOR_GROUPS],
  },
  {
    name: 'duplicates-preview',
    steps: [{ press: 'preview-copy-button' }, { waitFor: 'store-link-button' }],
  },
  {
    name: 'duplicates-resolved',
    steps: [{ press: 'keep-other-copy-button' }, { waitFor: 'snackbar' }],
  },
  {
    name: 'duplicates-bulk',
    steps: [
      WAIT_FOR_GROUPS,
      { run: keepExtraCopy },
      { press: 'bulk-resolve-button' },
      { waitFor: 'bulk-resolve-dialog' },
    ],
  },
  {
    name: 'duplicates-section-done',
    steps: [
      { press: 'bulk-resolve-button' },
      { press: 'confirm-bulk-button' },
      { waitFor: 'empty-section' },
    ],
  },
  {
    name: 'duplicates-scanning',
    library: filterDistinctSongs,
    beforeStart: suspendDetails,
    steps: [{ waitFor: 'duplicates-scanning' }],
  },
  { name: 'duplicates-title-matches', beforeStart: suspendDetails, steps: [WAIT_FOR_GROUPS] },
  createNewMatchesScenario(),
  {
    name: 'duplicates-offline',
    beforeStart: disconnectNetwork,
    steps: [{ waitFor: 'scan-offline' }],
  },
  {
    name: 'duplicates-offline-empty',
    library: filterDistinctSongs,
    beforeStart: disconnectNetwork,
    steps: [{ waitFor: 'duplicates-incomplete' }],
  },
  {
    name: 'duplicates-unreachable',
    beforeStart: ({ musicLibrary }) => musicLibrary.setReachable(false),
    steps: [{ waitFor: 'retry-scan-button' }],
  },
  {
    name: 'duplicates-clean',
    library: filterByTitle('Plot Twist'),
    steps: [{ press: 'keep-all-button' }, { waitFor: 'duplicates-clean' }],
  },
  { name: 'duplicates-locked', isPro: false },
  { name: 'duplicates-android', platform: 'android', steps: [WAIT_FOR_GROUPS] },
].map(scenario => ({ isPro: true, routes: ROUTES, ...scenario }));
