import { createEmitter } from '../../src/domain/createEmitter';
import { createCallSimulator } from './createCallSimulator';
import { createFakeError } from './createFakeError';

const PAIRING_KEY_PATTERN = /^[0-9a-f]{64}$/i;

export function createFakeRemoteChannel({ platform = 'ios' } = {}) {
  const callSimulator = createCallSimulator();
  const arrivals = createEmitter();
  const deliveryById = new Map();
  const replies = [];
  let deliveryCount = 0;
  let status = {
    isWatchPaired: false,
    isWatchAppInstalled: false,
    hasNotificationAccess: false,
    pairedDevices: [],
  };

  const getDeliveries = () => Array.from(deliveryById.values());

  function setStatus(changes) {
    status = { ...status, ...changes };
  }

  function requirePlatform(requiredPlatform) {
    if (platform !== requiredPlatform) {
      throw createFakeError('unsupported');
    }
  }

  function unpairDevice(id) {
    setStatus({ pairedDevices: status.pairedDevices.filter(device => device.id !== id) });
  }

  function enqueueDelivery(origin, command) {
    deliveryCount += 1;
    const deliveryId = `delivery-${deliveryCount}`;
    const payload = typeof command === 'string' ? command : JSON.stringify(command);
    deliveryById.set(deliveryId, { deliveryId, origin, payload });
    return deliveryId;
  }

  const methods = callSimulator.wrapMethods({
    sendReply(deliveryId, replyJson) {
      replies.push({ deliveryId, replyJson });
    },
    acknowledgeCommand(deliveryId) {
      deliveryById.delete(deliveryId);
    },
    getStatus: () => status,
    pairDevice({ id, name, key }) {
      requirePlatform('ios');
      if (!PAIRING_KEY_PATTERN.test(key)) {
        throw createFakeError('invalid_key');
      }
      unpairDevice(id);
      setStatus({ pairedDevices: [...status.pairedDevices, { id, name, isConnected: false }] });
    },
    unpairDevice,
    openNotificationAccessSettings: () => requirePlatform('android'),
  });

  return {
    ...methods,
    subscribeToCommands(listener) {
      // The phone reads its queue asynchronously, so the first call follows the subscription.
      Promise.resolve().then(() => arrivals.hasListener(listener) && listener(getDeliveries()));
      return arrivals.subscribe(listener);
    },

    ...callSimulator.switches,
    /** Queues `payloads` (JSON text, or objects to serialize) together; returns their ids. */
    deliverCommands(origin, payloads) {
      const deliveryIds = payloads.map(payload => enqueueDelivery(origin, payload));
      arrivals.emit(getDeliveries());
      return deliveryIds;
    },
    getDeliveries,
    /** `[{ deliveryId, replyJson }]`, oldest first. */
    getReplies: () => replies.slice(),
    setStatus,
    dropSubscriptions() {
      arrivals.removeAllListeners();
      callSimulator.dropWaitingCalls();
    },
  };
}
