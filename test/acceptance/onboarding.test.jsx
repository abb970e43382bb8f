import { act, fireEvent, screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';
import { SETTINGS_URL } from '../../dev/fakes/createFakeLinking';
import { pressElement, renderApp } from '../support/renderApp';

const findHome = () => screen.findByTestId('remaining-actions');
const findHeading = name => screen.findByRole('heading', { name });

function scrollPagerTo(pageOffset) {
  const contentOffset = { x: pageOffset * Dimensions.get('window').width };
  fireEvent.scroll(screen.getByTestId('onboarding-pager'), { nativeEvent: { contentOffset } });
}

describe('onboarding', () => {
  test('leads through its pages and the access request to Home', async () => {
    await renderApp({ scenario: 'onboarding' });

    await pressElement('onboarding-next');
    await pressElement('onboarding-next');
    await pressElement('allow-access-button');

    expect(await findHome()).toBeOnTheScreen();
  });

  test('skips to the privacy page', async () => {
    await renderApp({ scenario: 'onboarding' });

    await pressElement('onboarding-skip');

    expect(await findHeading('Private by design')).toBeOnTheScreen();
  });

  test('follows a swipe of the pager', async () => {
    await renderApp({ scenario: 'onboarding' });

    scrollPagerTo(1);

    expect(screen.getByLabelText('Page 2 of 3')).toBeOnTheScreen();
  });

  test('ignores the pages that Skip scrolls past', async () => {
    await renderApp({ scenario: 'onboarding' });
    await pressElement('onboarding-skip');

    scrollPagerTo(1);

    expect(screen.getByLabelText('Page 3 of 3')).toBeOnTheScreen();
  });

  test('names the files on the phone when provider is deviceFiles', async () => {
    await renderApp({ scenario: 'onboarding-android' });

    expect(screen.getByText(/the music files on this phone/)).toBeOnTheScreen();
    expect(screen.queryByText(/Apple|iPhone/, { includeHiddenElements: true })).toBeNull();
  });

  test('offers the system settings after a refusal', async () => {
    const { services } = await renderApp({ scenario: 'onboarding-privacy' });
    services.musicLibrary.setAccessRequestResult('blocked');

    await pressElement('allow-access-button');
    await pressElement('open-settings-button');

    expect(services.linking.getOpenedUrls()).toEqual([SETTINGS_URL]);
  });
});

describe('Permission screen', () => {
  test('shows a message when openSettings rejects', async () => {
    const { services } = await renderApp({ scenario: 'permission-blocked' });
    jest.spyOn(services.linking, 'openSettings').mockRejectedValue(new Error('unavailable'));

    await pressElement('open-settings-button');

    expect(await screen.findByText('Couldn’t open Settings.')).toBeOnTheScreen();
  });

  test('requests access again when the status is denied', async () => {
    await renderApp({ scenario: 'permission-denied-android' });

    await pressElement('allow-access-button');

    expect(await findHome()).toBeOnTheScreen();
  });

  test('opens Home on return from the system settings with access', async () => {
    const { services } = await renderApp({ scenario: 'permission-blocked' });

    await act(async () => {
      services.appLifecycle.setForeground(false);
      services.musicLibrary.setAuthorizationStatus('granted');
      services.appLifecycle.setForeground(true);
    });

    expect(await findHome()).toBeOnTheScreen();
  });

  test('counts the pending decisions after a revocation', async () => {
    await renderApp({ scenario: 'permission-revoked' });

    expect(screen.getByText('Your 12 pending decisions are kept.')).toBeOnTheScreen();
  });

  test.each([
    ['permission-no-subscription', 'setHasSubscription'],
    ['permission-sync-off', 'setSyncEnabled'],
  ])('Retry leads from %s to Home once the cause is gone', async (scenario, switchName) => {
    const { services } = await renderApp({ scenario });
    services.musicLibrary[switchName](true);

    await pressElement('retry-button');

    expect(await findHome()).toBeOnTheScreen();
  });

  test('attributes a failed Retry to the connection when offline', async () => {
    const { services } = await renderApp({ scenario: 'permission-no-subscription' });
    await act(async () => services.networkMonitor.setConnected(false));

    await pressElement('retry-button');

    expect(await screen.findByTestId('retry-notice')).toHaveTextContent(/You’re offline/);
  });
});

describe('first load', () => {
  test('shows the loaded and total song counts', async () => {
    await renderApp({ scenario: 'first-load' });

    expect(await screen.findByText('5,000 of 8,412 songs')).toBeOnTheScreen();
  });

  test('retries a failed listing', async () => {
    await renderApp({ scenario: 'first-load-failed' });

    await pressElement('retry-button');

    expect(await findHome()).toBeOnTheScreen();
  });

  test('names the song count and the limit of an oversized library', async () => {
    await renderApp({ scenario: 'first-load-too-large' });

    expect(screen.getByText(/263,118 songs.*250,000/)).toBeOnTheScreen();
  });
});

describe('storage error', () => {
  test('retries once storage is readable', async () => {
    const { services } = await renderApp({ scenario: 'storage-unavailable' });
    services.keyValueStorage.setFailure(null);

    await pressElement('retry-button');

    expect(await findHome()).toBeOnTheScreen();
  });

  test('asks for an update when the data is from a newer version', async () => {
    await renderApp({ scenario: 'storage-newer-version' });

    expect(await findHeading('Time for an update')).toBeOnTheScreen();
  });
});
