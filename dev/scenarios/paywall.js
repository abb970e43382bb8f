import { disconnectNetwork } from './support/deviceSetUp';
import { createStackRoutes } from './support/routes';

const PURCHASE = { press: 'purchase-button' };
const RESTORE = { press: 'restore-button' };
const WAIT_FOR_NOTICE = { waitFor: 'purchase-notice' };

function createPaywallScenario(
  name,
  { feature, steps = [{ waitFor: 'offer-year' }], ...fields } = {},
) {
  return { name, routes: createStackRoutes('Paywall', { feature }), steps, ...fields };
}

function createPurchaseScenario(outcome) {
  return createPaywallScenario(`paywall-${outcome}`, {
    feature: 'dailyLimit',
    beforeStart: ({ billing }) => billing.setPurchaseOutcome(outcome),
    steps: [PURCHASE, WAIT_FOR_NOTICE],
  });
}

export const paywallScenarios = [
  createPaywallScenario('paywall'),
  createPaywallScenario('paywall-daily-limit', { feature: 'dailyLimit' }),
  createPaywallScenario('paywall-batch', { feature: 'batch' }),
  createPaywallScenario('paywall-watch', { feature: 'watch' }),
  createPaywallScenario('paywall-android', { feature: 'duplicates', platform: 'android' }),
  createPaywallScenario('paywall-loading', {
    beforeStart: ({ billing }) => billing.suspendCalls('getOffers'),
    steps: [],
  }),
  createPaywallScenario('paywall-unavailable', {
    beforeStart: disconnectNetwork,
    steps: [{ waitFor: 'offers-unavailable' }],
  }),
  createPaywallScenario('paywall-purchasing', {
    beforeStart: ({ billing }) => billing.suspendCalls('purchase'),
    steps: [PURCHASE],
  }),
  ...['cancelled', 'pending', 'refused'].map(createPurchaseScenario),
  createPaywallScenario('paywall-success', { steps: [PURCHASE, { waitFor: 'snackbar' }] }),
  createPaywallScenario('paywall-restoring', {
    beforeStart: ({ billing }) => billing.suspendCalls('restore'),
    steps: [{ waitFor: 'offer-year' }, RESTORE],
  }),
  createPaywallScenario('paywall-restored', {
    beforeStart: ({ billing }) => billing.setRestorableEntitlement({ isPro: true }),
    steps: [RESTORE, { waitFor: 'snackbar' }],
  }),
  createPaywallScenario('paywall-nothing-to-restore', { steps: [RESTORE, WAIT_FOR_NOTICE] }),
  createPaywallScenario('paywall-already-pro', { isPro: true, steps: [] }),
];
