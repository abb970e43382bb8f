import { NativeEventEmitter, NativeModules } from 'react-native';
import { createPlatformCaller } from './serviceErrors';

export const PRODUCT_IDS = ['app.tunesift.pro.monthly', 'app.tunesift.pro.yearly'];

const callPlatform = createPlatformCaller({
  getOffers: ['unreachable'],
  purchase: ['unreachable', 'refused'],
  restore: ['unreachable', 'cancelled'],
  getEntitlement: ['unreachable'],
});

function normalizeEntitlement({ isPro, expiresAt }) {
  return { isPro, expiresAt: expiresAt ?? null };
}

export function createBilling() {
  const { TunesiftBilling } = NativeModules;
  const nativeEvents = new NativeEventEmitter(TunesiftBilling);

  return {
    getOffers: () => callPlatform('getOffers', {}, () => TunesiftBilling.getOffers(PRODUCT_IDS)),

    purchase: offerId =>
      callPlatform('purchase', { offerId }, () => TunesiftBilling.purchase(offerId)),

    restore: () =>
      callPlatform('restore', {}, async () =>
        normalizeEntitlement(await TunesiftBilling.restore(PRODUCT_IDS)),
      ),

    getEntitlement: () =>
      callPlatform('getEntitlement', {}, async () =>
        normalizeEntitlement(await TunesiftBilling.getEntitlement(PRODUCT_IDS)),
      ),

    openSubscriptionManagement: () =>
      callPlatform('openSubscriptionManagement', {}, () =>
        TunesiftBilling.openSubscriptionManagement(),
      ),

    subscribeToChanges(listener) {
      const subscription = nativeEvents.addListener('entitlementDidChange', () => listener());
      return () => subscription.remove();
    },
  };
}
