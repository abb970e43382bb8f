import { SCHEMA_VERSION } from '../../src/storage/schemaVersion';
import { SCHEMA_VERSION_KEY } from '../../src/storage/storageKeys';
import { resumeApp } from '../../src/store/app/appThunks';
import { decideLibrarySongs } from './decideLibrarySongs';

const setAuthorization =
  status =>
  ({ musicLibrary }) =>
    musicLibrary.setAuthorizationStatus(status);

/** Reports `progress` in place of a listing, which never finishes. */
const reportListingProgress =
  progress =>
  ({ musicLibrary }) => {
    musicLibrary.listSongs = ({ onProgress }) => new Promise(() => onProgress(progress));
  };

const failListing =
  code =>
  ({ musicLibrary }) =>
    musicLibrary.failNextCall('listSongs', code);

const changeAuthorizationAfterSorting =
  status =>
  ({ store, services }) => {
    decideLibrarySongs(store, 'sortOut', songs => songs.slice(0, 12));
    services.musicLibrary.setAuthorizationStatus(status);
    return store.dispatch(resumeApp());
  };

const FRESH_INSTALL = { beforeStart: setAuthorization('notDetermined') };
const NO_SUBSCRIPTION = {
  beforeStart: ({ musicLibrary }) => musicLibrary.setHasSubscription(false),
};
const NEXT_PAGE = { press: 'onboarding-next' };

export const onboardingScenarios = [
  { name: 'onboarding', ...FRESH_INSTALL },
  { name: 'onboarding-review', ...FRESH_INSTALL, steps: [NEXT_PAGE] },
  { name: 'onboarding-privacy', ...FRESH_INSTALL, steps: [NEXT_PAGE, NEXT_PAGE] },
  { name: 'onboarding-android', ...FRESH_INSTALL, platform: 'android' },

  { name: 'permission-blocked', beforeStart: setAuthorization('blocked') },
  {
    name: 'permission-denied-android',
    platform: 'android',
    beforeStart: setAuthorization('denied'),
  },
  {
    name: 'permission-blocked-android',
    platform: 'android',
    beforeStart: setAuthorization('blocked'),
  },
  { name: 'permission-revoked', afterStart: changeAuthorizationAfterSorting('blocked') },
  { name: 'permission-reset', afterStart: changeAuthorizationAfterSorting('notDetermined') },
  { name: 'permission-no-subscription', ...NO_SUBSCRIPTION },
  {
    name: 'permission-retry-failed',
    ...NO_SUBSCRIPTION,
    steps: [{ press: 'retry-button' }, { waitFor: 'retry-notice' }],
  },
  {
    name: 'permission-sync-off',
    beforeStart: ({ musicLibrary }) => musicLibrary.setSyncEnabled(false),
  },

  {
    name: 'first-load',
    waitsForStart: false,
    beforeStart: reportListingProgress({ loadedCount: 5000, totalCount: 8412 }),
    steps: [{ waitFor: 'first-load' }],
  },
  { name: 'first-load-failed', beforeStart: failListing('incomplete_listing') },
  {
    name: 'first-load-offline',
    beforeStart: ({ musicLibrary }) => musicLibrary.failNextCall('listPlaylists', 'unreachable'),
  },
  {
    name: 'first-load-too-large',
    beforeStart: reportListingProgress({ loadedCount: 0, totalCount: 263_118 }),
  },

  {
    name: 'storage-unavailable',
    beforeStart: ({ keyValueStorage }) => keyValueStorage.setFailure('storage_unavailable'),
  },
  {
    name: 'storage-newer-version',
    beforeStart: ({ keyValueStorage }) =>
      keyValueStorage.setItem(SCHEMA_VERSION_KEY, String(SCHEMA_VERSION + 1)),
  },
];
