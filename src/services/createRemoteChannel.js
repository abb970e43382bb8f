import { AppRegistry, NativeEventEmitter, NativeModules } from 'react-native';
import { createPlatformCaller } from './serviceErrors';

export const QUEUE_READ_RETRY_DELAY_MS = 5000;
export const QUEUE_POLL_INTERVAL_MS = 250;
export const HEADLESS_TASK_TIMEOUT_MS = 30000;

const callPlatform = createPlatformCaller({
  pairDevice: ['invalid_key', 'unsupported'],
  openNotificationAccessSettings: ['unsupported'],
});

export function createRemoteChannel() {
  const { TunesiftRemoteChannel } = NativeModules;
  const nativeEvents = new NativeEventEmitter(TunesiftRemoteChannel);

  function subscribeToCommands(listener) {
    let isSubscribed = true;
    let retryTimerId = null;

    async function readQueue() {
      clearTimeout(retryTimerId);
      const deliveries = await TunesiftRemoteChannel.listDeliveries().catch(() => null);
      if (!isSubscribed) {
        return;
      }
      if (deliveries) {
        listener(deliveries);
      } else {
        // The queue's file is unreadable between a reboot and the first unlock.
        clearTimeout(retryTimerId);
        retryTimerId = setTimeout(readQueue, QUEUE_READ_RETRY_DELAY_MS);
      }
    }

    const subscription = nativeEvents.addListener('remoteCommandDidArrive', readQueue);
    readQueue();
    return () => {
      isSubscribed = false;
      clearTimeout(retryTimerId);
      subscription.remove();
    };
  }

  return {
    subscribeToCommands,

    sendReply: (deliveryId, replyJson) =>
      callPlatform('sendReply', { deliveryId }, () =>
        TunesiftRemoteChannel.sendReply(deliveryId, replyJson),
      ),

    acknowledgeCommand: deliveryId =>
      callPlatform('acknowledgeCommand', { deliveryId }, () =>
        TunesiftRemoteChannel.acknowledgeCommand(deliveryId),
      ),

    getStatus: () =>
      callPlatform('getStatus', {}, async () => ({
        isWatchPaired: false,
        isWatchAppInstalled: false,
        hasNotificationAccess: false,
        pairedDevices: [],
        ...(await TunesiftRemoteChannel.getStatus()),
      })),

    pairDevice: ({ id, name, key }) =>
      callPlatform('pairDevice', { id }, () => TunesiftRemoteChannel.pairDevice({ id, name, key })),

    unpairDevice: id =>
      callPlatform('unpairDevice', { id }, () => TunesiftRemoteChannel.unpairDevice(id)),

    openNotificationAccessSettings: () =>
      callPlatform('openNotificationAccessSettings', {}, () =>
        TunesiftRemoteChannel.openNotificationAccessSettings(),
      ),
  };
}

async function waitUntilQueueIsEmpty() {
  const { TunesiftRemoteChannel } = NativeModules;
  const timeoutAt = Date.now() + HEADLESS_TASK_TIMEOUT_MS;
  while (Date.now() < timeoutAt && (await TunesiftRemoteChannel.listDeliveries()).length > 0) {
    await new Promise(resolve => setTimeout(resolve, QUEUE_POLL_INTERVAL_MS));
  }
}

/** The task only keeps JavaScript running on Android; `subscribeToCommands` delivers the commands. */
export function registerRemoteCommandTask() {
  AppRegistry.registerHeadlessTask('TunesiftRemoteCommand', () => waitUntilQueueIsEmpty);
}
