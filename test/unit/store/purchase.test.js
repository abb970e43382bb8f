import { selectEntitlement, selectIsPro } from '../../../src/store/entitlement/entitlementSlice';
import {
  loadOffers,
  manageSubscription,
  purchaseOffer,
  restorePurchases,
} from '../../../src/store/purchase/purchaseThunks';
import { createTestApp } from '../../support/createTestApp';

const YEARLY_OFFER_ID = 'app.tunesift.pro.yearly';

/** A store need not send an event for the app's own calls, so no test here may rely on one. */
function createAppWithoutStoreEvents(options) {
  return createTestApp({
    beforeStart: ({ billing }) => jest.spyOn(billing, 'subscribeToChanges').mockReturnValue(),
    ...options,
  });
}

test('loadOffers resolves to no offers when Billing is unreachable', async () => {
  const app = await createTestApp();
  app.billing.setReachable(false);

  expect(await app.dispatch(loadOffers())).toEqual([]);
});

describe('purchaseOffer', () => {
  test('stores the entitlement that Billing reports after the purchase', async () => {
    const app = await createAppWithoutStoreEvents();

    expect(await app.dispatch(purchaseOffer(YEARLY_OFFER_ID))).toBe('purchased');

    const { expiresAt } = await app.billing.getEntitlement();
    expect(await app.entitlementStorage.loadEntitlement()).toMatchObject({
      isPro: true,
      expiresAt,
    });
  });

  test('grants Pro when the entitlement check after the purchase fails', async () => {
    const app = await createAppWithoutStoreEvents();
    app.billing.failNextCall('getEntitlement', 'unreachable');

    await app.dispatch(purchaseOffer(YEARLY_OFFER_ID));

    expect(app.select(selectIsPro)).toBe(true);
  });

  test('resolves to unconfirmed when Billing still reports isPro false', async () => {
    const app = await createAppWithoutStoreEvents();
    jest.spyOn(app.billing, 'getEntitlement').mockResolvedValue({ isPro: false, expiresAt: null });

    expect(await app.dispatch(purchaseOffer(YEARLY_OFFER_ID))).toBe('unconfirmed');
  });

  test.each(['cancelled', 'pending', 'refused'])('grants nothing when %s', async outcome => {
    const app = await createTestApp();
    app.billing.setPurchaseOutcome(outcome);

    expect(await app.dispatch(purchaseOffer(YEARLY_OFFER_ID))).toBe(outcome);
    expect(app.select(selectIsPro)).toBe(false);
  });
});

describe('restorePurchases', () => {
  test('stores the restored entitlement', async () => {
    const app = await createAppWithoutStoreEvents();
    app.billing.setRestorableEntitlement({ isPro: true, expiresAt: 5000 });

    expect(await app.dispatch(restorePurchases())).toBe('restored');
    expect(app.select(selectEntitlement)).toMatchObject({ isPro: true, expiresAt: 5000 });
  });

  test('resolves to nothingToRestore without a subscription', async () => {
    const app = await createTestApp();

    expect(await app.dispatch(restorePurchases())).toBe('nothingToRestore');
  });

  test.each([
    ['cancelled', 'restoreCancelled'],
    ['unreachable', 'unreachable'],
  ])('keeps Pro when restore rejects with %s', async (code, expectedOutcome) => {
    const app = await createTestApp({ isPro: true });
    app.billing.failNextCall('restore', code);

    expect(await app.dispatch(restorePurchases())).toBe(expectedOutcome);
    expect(app.select(selectIsPro)).toBe(true);
  });
});

test('manageSubscription refreshes the entitlement afterwards', async () => {
  const app = await createAppWithoutStoreEvents({ isPro: true });
  app.billing.setEntitlement({ isPro: true, expiresAt: 5000 });

  await app.dispatch(manageSubscription());

  expect(app.select(selectEntitlement).expiresAt).toBe(5000);
});
