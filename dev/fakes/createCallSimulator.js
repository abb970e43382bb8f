import { createFakeError } from './createFakeError';

/** Adds latency, suspension and injected failures to the asynchronous methods of a fake. */
export function createCallSimulator() {
  let latencyMs = 0;
  let processId = 0;
  const suspensionByMethodName = new Map();
  const nextErrorCodeByMethodName = new Map();
  const lostReplyMethodNames = new Set();

  async function runCall(methodName, performCall) {
    const callerProcessId = processId;
    if (latencyMs > 0) {
      await new Promise(resolve => setTimeout(resolve, latencyMs));
    }
    if (suspensionByMethodName.has(methodName)) {
      await suspensionByMethodName.get(methodName);
    }
    if (callerProcessId !== processId) {
      // The caller's process was killed, so the call neither runs nor settles.
      return new Promise(() => {});
    }
    const errorCode = nextErrorCodeByMethodName.get(methodName);
    if (nextErrorCodeByMethodName.delete(methodName)) {
      throw createFakeError(errorCode);
    }
    const result = await performCall();
    if (lostReplyMethodNames.delete(methodName)) {
      throw createFakeError('unreachable');
    }
    return result;
  }

  return {
    wrapMethods: methods =>
      Object.fromEntries(
        Object.entries(methods).map(([methodName, method]) => [
          methodName,
          (...parameters) => runCall(methodName, () => method(...parameters)),
        ]),
      ),
    dropWaitingCalls() {
      processId += 1;
    },
    switches: {
      setLatencyMs(nextLatencyMs) {
        latencyMs = nextLatencyMs;
      },
      failNextCall(methodName, code) {
        nextErrorCodeByMethodName.set(methodName, code);
      },
      /** The next call of `methodName` takes effect and then rejects with `unreachable`. */
      loseNextReply(methodName) {
        lostReplyMethodNames.add(methodName);
      },
      /** Calls of `methodName` wait, without taking effect, until the returned function runs. */
      suspendCalls(methodName) {
        let resolveSuspension;
        const suspension = new Promise(resolve => {
          resolveSuspension = resolve;
        });
        suspensionByMethodName.set(methodName, suspension);
        return function resumeCalls() {
          suspensionByMethodName.delete(methodName);
          resolveSuspension();
        };
      },
    },
  };
}
