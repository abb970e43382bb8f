import { createCallSimulator } from './createCallSimulator';

export function createFakeEntitlementStorage() {
  const callSimulator = createCallSimulator();
  let storedEntitlement = null;

  return {
    ...callSimulator.wrapMethods({
      loadEntitlement: () => storedEntitlement,
      saveEntitlement({ isPro, expiresAt, lastCheckedAt }) {
        storedEntitlement = { isPro, expiresAt, lastCheckedAt };
      },
    }),

    ...callSimulator.switches,
    dropSubscriptions: callSimulator.dropWaitingCalls,
  };
}
