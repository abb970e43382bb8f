import { mapValues } from 'lodash-es';
import { createFakeError } from '../../../dev/fakes/createFakeError';
import { SUMMARY_KEY } from '../../../src/storage/storageKeys';

const ASYNCHRONOUS_SERVICE_NAMES = [
  'musicLibrary',
  'billing',
  'entitlementStorage',
  'remoteChannel',
];

export const NO_FAULTS = { killCountdown: Infinity, failedWriteCountdown: Infinity };

const neverSettle = () => new Promise(() => {});

/**
 * One launch of the app on `device`, the fakes. A service call takes effect on the next turn and
 * replies on the turn after. Once the process is killed, nothing that it does reaches the device.
 *
 * `faults` counts down to the next kill and the next failed write.
 */
export function createProcess({ device, eventLoop, faults, onCall, onKill }) {
  const appProcess = { isAlive: true, failedWriteCount: 0, kill };

  function kill() {
    if (appProcess.isAlive) {
      appProcess.isAlive = false;
      onKill();
    }
  }

  /** Returns whether the process survives until after the current write or call. */
  function passKillPoint() {
    if (appProcess.isAlive && faults.killCountdown-- === 0) {
      kill();
    }
    return appProcess.isAlive;
  }

  function wrapWrite(write) {
    return (key, text) => {
      if (!passKillPoint()) {
        return;
      }
      try {
        if (faults.failedWriteCountdown-- === 0) {
          throw createFakeError('storage_full');
        }
        write(key, text);
      } catch (error) {
        // The launch summary holds nothing of the user's, so no action depends on writing it.
        appProcess.failedWriteCount += key === SUMMARY_KEY ? 0 : 1;
        throw error;
      }
    };
  }

  function wrapCall(method, methodName) {
    if (methodName.startsWith('subscribeTo')) {
      return method;
    }
    return async (...parameters) => {
      await eventLoop.waitForNextTurn();
      if (!passKillPoint()) {
        return neverSettle();
      }
      onCall(methodName, parameters);
      const [{ status, value, reason }] = await Promise.allSettled([method(...parameters)]);
      await eventLoop.waitForNextTurn();
      if (!passKillPoint()) {
        return neverSettle();
      }
      return status === 'fulfilled' ? value : Promise.reject(reason);
    };
  }

  const { keyValueStorage } = device;
  appProcess.services = {
    ...device,
    ...Object.fromEntries(
      ASYNCHRONOUS_SERVICE_NAMES.map(name => [name, mapValues(device[name], wrapCall)]),
    ),
    keyValueStorage: {
      ...keyValueStorage,
      setItem: wrapWrite(keyValueStorage.setItem),
      removeItem: wrapWrite(keyValueStorage.removeItem),
    },
  };
  return appProcess;
}
