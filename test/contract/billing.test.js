import { createFakeBilling } from '../../dev/fakes/createFakeBilling';
import { createBilling } from '../../src/services/createBilling';
import { listErrorCases, listImplementations } from './implementations';
import { installNativeBilling } from './nativeModules';

const YEARLY_OFFER_ID = 'app.tunesift.pro.yearly';
const FREE_ENTITLEMENT = { isPro: false, expiresAt: null };

const IMPLEMENTATIONS = listImplementations({
  createFake: createFakeBilling,
  installNativeModule: installNativeBilling,
  createAdapter: createBilling,
});

const ERROR_CASES = listErrorCases([
  ['getOffers', [], ['unreachable']],
  ['purchase', [YEARLY_OFFER_ID], ['unreachable', 'refused']],
  ['restore', [], ['unreachable', 'cancelled']],
  ['getEntitlement', [], ['unreachable']],
]);

describe.each(IMPLEMENTATIONS)('billing (%s)', (_name, setUp) => {
  test('offers a yearly and a monthly subscription', async () => {
    const { service } = setUp();

    expect(await service.getOffers()).toEqual([
      { id: YEARLY_OFFER_ID, period: 'year', displayPrice: '$14.99', price: 14.99 },
      { id: 'app.tunesift.pro.monthly', period: 'month', displayPrice: '$2.99', price: 2.99 },
    ]);
  });

  test('reports expiresAt as null without a subscription', async () => {
    const { service } = setUp();

    expect(await service.getEntitlement()).toStrictEqual(FREE_ENTITLEMENT);
  });

  test('grants Pro after a purchase', async () => {
    const { service } = setUp();

    expect(await service.purchase(YEARLY_OFFER_ID)).toEqual({ status: 'purchased' });
    expect(await service.getEntitlement()).toEqual({ isPro: true, expiresAt: expect.any(Number) });
  });

  test.each(['cancelled', 'pending'])('grants nothing for a %s purchase', async status => {
    const { service, fake } = setUp();
    fake.setPurchaseOutcome(status);

    expect(await service.purchase(YEARLY_OFFER_ID)).toEqual({ status });
    expect(await service.getEntitlement()).toEqual(FREE_ENTITLEMENT);
  });

  test('notifies a listener when a pending purchase is approved', async () => {
    const { service, fake } = setUp();
    const listener = jest.fn();
    fake.setPurchaseOutcome('pending');
    await service.purchase(YEARLY_OFFER_ID);
    service.subscribeToChanges(listener);

    fake.approvePendingPurchase();

    expect(listener).toHaveBeenCalledTimes(1);
  });

  test('does not notify a listener that has unsubscribed', () => {
    const { service, fake } = setUp();
    const listener = jest.fn();
    service.subscribeToChanges(listener)();

    fake.setEntitlement({ isPro: true });

    expect(listener).not.toHaveBeenCalled();
  });

  test('restores an earlier purchase that has no expiry date', async () => {
    const { service, fake } = setUp();
    fake.setRestorableEntitlement({ isPro: true });

    expect(await service.restore()).toStrictEqual({ isPro: true, expiresAt: null });
  });

  test('stays free when there is nothing to restore', async () => {
    const { service } = setUp();

    expect(await service.restore()).toEqual(FREE_ENTITLEMENT);
  });

  test('opens subscription management', async () => {
    const { service } = setUp();

    await expect(service.openSubscriptionManagement()).resolves.toBeUndefined();
  });

  test.each(ERROR_CASES)('$methodName rejects with $code', ({ methodName, parameters, code }) => {
    const { service, fake } = setUp();
    fake.failNextCall(methodName, code);

    return expect(service[methodName](...parameters)).rejects.toMatchObject({ code });
  });
});
