import { isPlainObject, mapValues } from 'lodash-es';
import { DeviceEventEmitter, NativeModules } from 'react-native';

/** Omits `null`, `''` and `[]` fields at any depth, as the native modules may. */
function omitMissingFields(value) {
  if (Array.isArray(value)) {
    return value.map(omitMissingFields);
  }
  if (!isPlainObject(value)) {
    return value;
  }
  const entries = Object.entries(value).filter(
    ([, field]) => field !== null && field?.length !== 0,
  );
  return mapValues(Object.fromEntries(entries), omitMissingFields);
}

/** Installs `methods` as a native module: each is a mock that resolves as the bridge would. */
function installNativeModule(moduleName, methods) {
  NativeModules[moduleName] = {
    addListener: jest.fn(),
    removeListeners: jest.fn(),
    ...mapValues(methods, method =>
      jest.fn(async (...parameters) => omitMissingFields(await method(...parameters))),
    ),
  };
  return NativeModules[moduleName];
}

// Each module below answers from `fake`, so one set of switches drives the fake and the adapter.

export function installNativeMusicLibrary(fake) {
  const songsByListingId = new Map();
  fake.subscribeToChanges(() => DeviceEventEmitter.emit('musicLibraryDidChange'));
  return installNativeModule('TunesiftMusicLibrary', {
    async beginSongListing() {
      const songs = await fake.listSongs();
      const listingId = `listing-${songsByListingId.size + 1}`;
      songsByListingId.set(listingId, songs);
      return { listingId, totalCount: songs.length };
    },
    readSongPage: (listingId, offset, limit) =>
      songsByListingId.get(listingId).slice(offset, offset + limit),
    endSongListing: listingId => {
      songsByListingId.set(listingId, null);
    },
    getCapabilities: fake.getCapabilities,
    getAuthorizationStatus: fake.getAuthorizationStatus,
    requestAccess: fake.requestAccess,
    hasSubscription: fake.hasSubscription,
    isSyncEnabled: fake.isSyncEnabled,
    listPlaylists: fake.listPlaylists,
    listPlaylistSongIds: fake.listPlaylistSongIds,
    createPlaylist: fake.createPlaylist,
    addToPlaylist: fake.addToPlaylist,
    love: fake.love,
    getSongDetails: fake.getSongDetails,
    getArtworkUrl: fake.getArtworkUrl,
    getCurrentSong: fake.getCurrentSong,
    togglePlayback: fake.togglePlayback,
  });
}

export function installNativeBilling(fake) {
  fake.subscribeToChanges(() => DeviceEventEmitter.emit('entitlementDidChange'));
  return installNativeModule('TunesiftBilling', {
    getOffers: async productIds =>
      (await fake.getOffers()).filter(offer => productIds.includes(offer.id)),
    purchase: fake.purchase,
    restore: fake.restore,
    getEntitlement: fake.getEntitlement,
    openSubscriptionManagement: fake.openSubscriptionManagement,
  });
}

export function installNativeRemoteChannel(fake) {
  let lastDeliveryId;
  fake.subscribeToCommands(deliveries => {
    const deliveryId = deliveries.at(-1)?.deliveryId;
    if (deliveryId !== lastDeliveryId) {
      lastDeliveryId = deliveryId;
      DeviceEventEmitter.emit('remoteCommandDidArrive');
    }
  });
  return installNativeModule('TunesiftRemoteChannel', {
    listDeliveries: fake.getDeliveries,
    sendReply: fake.sendReply,
    acknowledgeCommand: fake.acknowledgeCommand,
    getStatus: fake.getStatus,
    pairDevice: fake.pairDevice,
    unpairDevice: fake.unpairDevice,
    openNotificationAccessSettings: fake.openNotificationAccessSettings,
  });
}
