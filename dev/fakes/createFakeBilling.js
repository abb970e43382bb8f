import { millisecondsInDay } from 'date-fns/constants';
import { createEmitter } from '../../src/domain/createEmitter';
import { createCallSimulator } from './createCallSimulator';
import { createFakeError } from './createFakeError';

const DURATION_MS_BY_PERIOD = { month: 30 * millisecondsInDay, year: 365 * millisecondsInDay };

const OFFERS = [
  { id: 'app.tunesift.pro.yearly', period: 'year', displayPrice: '$14.99', price: 14.99 },
  { id: 'app.tunesift.pro.monthly', period: 'month', displayPrice: '$2.99', price: 2.99 },
];

export function createFakeBilling({
  clock = { getCurrentTime: Date.now },
  networkMonitor = { isConnected: () => true },
} = {}) {
  const callSimulator = createCallSimulator();
  const changes = createEmitter();
  let entitlement = { isPro: false, expiresAt: null };
  let restorableEntitlement = null;
  let purchaseOutcome = 'purchased';
  let pendingOffer = null;
  let isReachable = true;

  function requireStore({ needsNetwork }) {
    if (!isReachable || (needsNetwork && !networkMonitor.isConnected())) {
      throw createFakeError('unreachable');
    }
  }

  function setEntitlement({ isPro, expiresAt = null }) {
    entitlement = { isPro, expiresAt };
    changes.emit();
  }

  function grantOffer({ period }) {
    const expiresAt = clock.getCurrentTime() + DURATION_MS_BY_PERIOD[period];
    setEntitlement({ isPro: true, expiresAt });
  }

  const methods = callSimulator.wrapMethods({
    getOffers() {
      requireStore({ needsNetwork: true });
      return OFFERS;
    },
    purchase(offerId) {
      requireStore({ needsNetwork: true });
      const offer = OFFERS.find(({ id }) => id === offerId);
      if (!offer || purchaseOutcome === 'refused') {
        throw createFakeError('refused');
      }
      if (purchaseOutcome === 'purchased') {
        grantOffer(offer);
      } else if (purchaseOutcome === 'pending') {
        pendingOffer = offer;
      }
      return { status: purchaseOutcome };
    },
    restore() {
      requireStore({ needsNetwork: true });
      if (restorableEntitlement) {
        setEntitlement(restorableEntitlement);
      }
      return entitlement;
    },
    getEntitlement() {
      // Both stores answer this call from a cache on the device.
      requireStore({ needsNetwork: false });
      return entitlement;
    },
    openSubscriptionManagement() {},
  });

  return {
    ...methods,
    subscribeToChanges: changes.subscribe,

    ...callSimulator.switches,
    setEntitlement,
    setPurchaseOutcome(outcome) {
      purchaseOutcome = outcome;
    },
    approvePendingPurchase() {
      if (!pendingOffer) {
        throw new Error('approvePendingPurchase failed: no purchase has status=pending');
      }
      grantOffer(pendingOffer);
      pendingOffer = null;
    },
    setRestorableEntitlement(nextEntitlement) {
      restorableEntitlement = nextEntitlement;
    },
    setReachable(nextIsReachable) {
      isReachable = nextIsReachable;
    },
    dropSubscriptions() {
      changes.removeAllListeners();
      callSimulator.dropWaitingCalls();
    },
  };
}
