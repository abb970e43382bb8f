import { act, fireEvent, screen, userEvent, waitFor } from '@testing-library/react-native';
import { selectDecision } from '../../src/store/decisions/decisionSelectors';
import { selectIsPro } from '../../src/store/entitlement/entitlementSlice';
import { selectCurrentSong } from '../../src/store/swipeSession/swipeSessionSelectors';
import { pressElement, renderApp, swipeCard } from '../support/renderApp';

const ROUTES_WITH_NEXT_ROUTE = [
  { name: 'Tabs' },
  { name: 'Paywall', params: { feature: 'stats', nextRoute: { name: 'Terms' } } },
];

const queryPaywall = () => screen.queryByTestId('paywall', { includeHiddenElements: true });
const waitUntilClosed = () => waitFor(() => expect(queryPaywall()).toBeNull());
const approvePurchase = ({ billing }) => act(async () => billing.approvePendingPurchase());

describe('content', () => {
  test('names the feature that was tried', async () => {
    await renderApp({ scenario: 'paywall-watch' });

    expect(screen.getByText('The Apple Watch app is part of Pro.')).toBeOnTheScreen();
  });

  test('omits companions and play filters when the platform lacks them', async () => {
    await renderApp({ scenario: 'paywall-android' });

    expect(screen.queryByText(/watch|mac|never played|forgotten|apple/i)).toBeNull();
  });

  test('states the price and period of the selected offer', async () => {
    await renderApp({ scenario: 'paywall' });

    await pressElement('offer-month');

    expect(screen.getByText('$2.99 a month. Renews until you cancel.')).toBeOnTheScreen();
  });

  test('sells nothing to a Pro user', async () => {
    await renderApp({ scenario: 'paywall-already-pro' });

    expect(screen.getByRole('button', { name: 'Manage subscription' })).toBeOnTheScreen();
    expect(screen.queryByTestId('purchase-button')).toBeNull();
  });
});

describe('offers', () => {
  test('cannot be bought while they load', async () => {
    await renderApp({ scenario: 'paywall-loading' });

    expect(screen.getByTestId('purchase-button')).toBeDisabled();
  });

  test('load on retry', async () => {
    await renderApp({
      scenario: 'paywall-unavailable',
      beforeStart: ({ billing }) => billing.failNextCall('getOffers', 'unreachable'),
    });

    await pressElement('retry-button');

    expect(await screen.findByText('$14.99')).toBeOnTheScreen();
  });

  test('load on reconnect', async () => {
    const { services } = await renderApp({ scenario: 'paywall-unavailable' });

    await act(async () => services.networkMonitor.setConnected(true));

    expect(await screen.findByText('$14.99')).toBeOnTheScreen();
  });
});

describe('purchase', () => {
  afterEach(() => jest.useRealTimers());

  test('ignores a press that arrives as the Paywall appears', async () => {
    const { services } = await renderApp({ scenario: 'swipe-limit-reached' });
    const purchase = jest.spyOn(services.billing, 'purchase');
    jest.useFakeTimers();
    await swipeCard('left');

    fireEvent.press(await screen.findByRole('button', { name: 'Subscribe' }));

    expect(purchase).not.toHaveBeenCalled();
  });

  test('buys the selected offer once on a double tap', async () => {
    const { services } = await renderApp({ scenario: 'paywall' });
    const purchase = jest.spyOn(services.billing, 'purchase');
    await pressElement('offer-month');
    await waitFor(() => expect(screen.getByTestId('purchase-button')).toBeEnabled());

    await act(async () => {
      fireEvent.press(screen.getByTestId('purchase-button'));
      fireEvent.press(screen.getByTestId('purchase-button'));
    });

    expect(purchase.mock.calls).toEqual([['app.tunesift.pro.monthly']]);
  });

  test('returns to the previous screen with Pro', async () => {
    await renderApp({ scenario: 'paywall' });

    await pressElement('purchase-button');

    expect(await screen.findByTestId('remaining-actions')).toHaveTextContent('Pro');
  });

  test('returns to the card that reached the daily limit, which can then be decided', async () => {
    const { store } = await renderApp({ scenario: 'swipe-limit-reached' });
    const song = selectCurrentSong(store.getState());
    await swipeCard('left');
    await pressElement('purchase-button');
    await waitUntilClosed();

    await swipeCard('left');

    await waitFor(() => expect(selectDecision(store.getState(), song.id)?.type).toBe('sortOut'));
  });

  test('replaces the Paywall with nextRoute', async () => {
    await renderApp({ routes: ROUTES_WITH_NEXT_ROUTE });

    await pressElement('purchase-button');

    await waitUntilClosed();
    expect(screen.getByTestId('terms')).toBeOnTheScreen();
  });

  test.each([
    ['paywall-cancelled', /weren’t charged/],
    ['paywall-refused', /The App Store declined/],
    ['paywall-pending', /Waiting for approval/],
    ['paywall-nothing-to-restore', /no active Pro subscription/],
  ])('%s explains the outcome and stays free', async (scenario, expectedText) => {
    const { store } = await renderApp({ scenario });

    expect(screen.getByTestId('purchase-notice')).toHaveTextContent(expectedText);
    expect(selectIsPro(store.getState())).toBe(false);
  });

  test('confirms a restore and closes', async () => {
    await renderApp({ scenario: 'paywall-restored' });

    await waitUntilClosed();
    expect(screen.getByTestId('snackbar')).toHaveTextContent('Pro is restored.');
  });
});

describe('pending purchase', () => {
  test('offers no second purchase', async () => {
    await renderApp({ scenario: 'paywall-pending' });

    expect(screen.queryByTestId('purchase-button')).toBeNull();
  });

  test('opens nextRoute on approval', async () => {
    const { services } = await renderApp({
      scenario: 'paywall-pending',
      routes: ROUTES_WITH_NEXT_ROUTE,
    });

    await approvePurchase(services);

    expect(await screen.findByTestId('terms')).toBeOnTheScreen();
  });

  test('closes only after the user returns from Privacy', async () => {
    const { services } = await renderApp({ scenario: 'paywall-pending' });
    await userEvent.press(screen.getByRole('button', { name: 'Privacy' }));

    await approvePurchase(services);
    expect(screen.getByTestId('privacy')).toBeOnTheScreen();

    await pressElement('back-button');
    await waitUntilClosed();
  });
});
