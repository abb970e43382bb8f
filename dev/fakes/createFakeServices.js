import { createFakeAppLifecycle } from './createFakeAppLifecycle';
import { createFakeBilling } from './createFakeBilling';
import { createFakeClock } from './createFakeClock';
import { createFakeEntitlementStorage } from './createFakeEntitlementStorage';
import { createFakeHaptics } from './createFakeHaptics';
import { createFakeKeyValueStorage } from './createFakeKeyValueStorage';
import { createFakeLinking } from './createFakeLinking';
import { createFakeMusicLibrary } from './createFakeMusicLibrary';
import { createFakeNetworkMonitor } from './createFakeNetworkMonitor';
import { createFakeNotificationScheduler } from './createFakeNotificationScheduler';
import { createFakePreviewPlayer } from './createFakePreviewPlayer';
import { createFakeRemoteChannel } from './createFakeRemoteChannel';

/** Returns a fake of every service. An option named after a service replaces that fake. */
export function createFakeServices({
  songs,
  playlists,
  platform = 'ios',
  currentTime,
  resolveArtworkUrl,
  resolvePreviewUrl,
  clock = createFakeClock({ currentTime }),
  networkMonitor = createFakeNetworkMonitor(),
  ...overrides
} = {}) {
  return {
    appLifecycle: createFakeAppLifecycle(),
    billing: createFakeBilling({ clock, networkMonitor }),
    clock,
    entitlementStorage: createFakeEntitlementStorage(),
    haptics: createFakeHaptics(),
    keyValueStorage: createFakeKeyValueStorage(),
    linking: createFakeLinking(),
    musicLibrary: createFakeMusicLibrary({
      songs,
      playlists,
      platform,
      networkMonitor,
      resolveArtworkUrl,
      resolvePreviewUrl,
    }),
    networkMonitor,
    notificationScheduler: createFakeNotificationScheduler(),
    previewPlayer: createFakePreviewPlayer(),
    remoteChannel: createFakeRemoteChannel({ platform }),
    ...overrides,
  };
}

/**
 * Simulates a process kill. Listeners and timers are dropped, and delayed or suspended calls never
 * settle; stored data, the library, purchases and queued commands stay for the next store.
 */
export function dropSubscriptions(services) {
  Object.values(services).forEach(service => service.dropSubscriptions?.());
}
