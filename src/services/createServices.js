import { createAppLifecycle } from './createAppLifecycle';
import { createBilling } from './createBilling';
import { createClock } from './createClock';
import { createEntitlementStorage } from './createEntitlementStorage';
import { createHaptics } from './createHaptics';
import { createKeyValueStorage } from './createKeyValueStorage';
import { createLinking } from './createLinking';
import { createMusicLibrary } from './createMusicLibrary';
import { createNetworkMonitor } from './createNetworkMonitor';
import { createNotificationScheduler } from './createNotificationScheduler';
import { createPreviewPlayer } from './createPreviewPlayer';
import { createRemoteChannel } from './createRemoteChannel';

export function createServices() {
  return {
    appLifecycle: createAppLifecycle(),
    billing: createBilling(),
    clock: createClock(),
    entitlementStorage: createEntitlementStorage(),
    haptics: createHaptics(),
    keyValueStorage: createKeyValueStorage(),
    linking: createLinking(),
    musicLibrary: createMusicLibrary(),
    networkMonitor: createNetworkMonitor(),
    notificationScheduler: createNotificationScheduler(),
    previewPlayer: createPreviewPlayer(),
    remoteChannel: createRemoteChannel(),
  };
}
