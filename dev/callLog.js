import { partition } from 'lodash-es';
import { createEmitter } from '../src/domain/createEmitter';

const STORAGE_KEY = 'callLog';

const STATE_CHANGING_METHODS = {
  billing: ['purchase', 'setEntitlement', 'setLatencyMs', 'setPurchaseOutcome', 'setReachable'],
  clock: ['advanceTime'],
  entitlementStorage: ['saveEntitlement'],
  musicLibrary: [
    'addToPlaylist',
    'createPlaylist',
    'love',
    'requestAccess',
    'setAccessRequestResult',
    'setAuthorizationStatus',
    'setHasSubscription',
    'setLatencyMs',
    'setReachable',
    'setRefusedSongIds',
    'setSyncEnabled',
  ],
  networkMonitor: ['setConnected'],
  notificationScheduler: ['requestPermission'],
  remoteChannel: ['pairDevice', 'setStatus', 'unpairDevice'],
};

// The log is not encrypted, and the fake only checks the format of a key.
const REDACTED_PAIRING_KEY = '0'.repeat(64);

function redactParameters(methodName, parameters) {
  return methodName === 'pairDevice'
    ? [{ ...parameters[0], key: REDACTED_PAIRING_KEY }]
    : parameters;
}

async function replayCalls(services, calls) {
  // Latency is set last, or it would delay every replayed call.
  const orderedCalls = partition(calls, call => call.methodName !== 'setLatencyMs').flat();
  for (const { serviceName, methodName, parameters } of orderedCalls) {
    await services[serviceName][methodName](...parameters);
  }
}

/**
 * Logs the successful calls that change the state of `fakes`, and first replays the calls kept in
 * `storage`. The fakes thereby outlive a reload, as a phone's library and purchases do.
 */
export async function attachCallLog(fakes, storage) {
  const changes = createEmitter();
  let calls = JSON.parse(storage.getItem(STORAGE_KEY) ?? '[]');
  await replayCalls(fakes, calls);

  function appendCall(call) {
    calls = [...calls, call];
    storage.setItem(STORAGE_KEY, JSON.stringify(calls));
    changes.emit();
  }

  function wrapMethod(serviceName, methodName) {
    const method = fakes[serviceName][methodName];
    fakes[serviceName][methodName] = (...parameters) => {
      const returnValue = method(...parameters);
      const call = {
        serviceName,
        methodName,
        parameters: redactParameters(methodName, parameters),
      };
      Promise.resolve(returnValue).then(
        result => appendCall({ ...call, result }),
        // The caller handles the rejection, and a failed call has changed nothing.
        () => {},
      );
      return returnValue;
    };
  }

  Object.keys(fakes).forEach(serviceName =>
    STATE_CHANGING_METHODS[serviceName]?.forEach(methodName => wrapMethod(serviceName, methodName)),
  );
  return { getCalls: () => calls, subscribe: changes.subscribe };
}
