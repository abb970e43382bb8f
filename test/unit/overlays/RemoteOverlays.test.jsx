import { act, screen, waitFor } from '@testing-library/react-native';
import { DEMO_MAC, DEMO_PAIRING_LINK } from '../../../dev/demo/demoPairing';
import { waitForBackgroundTasks } from '../../../src/store/app/appThunks';
import { selectDecisionTotals } from '../../../src/store/decisions/decisionSelectors';
import { pressElement, renderApp } from '../../support/renderApp';

const listPairedDevices = async ({ remoteChannel }) =>
  (await remoteChannel.getStatus()).pairedDevices;

describe('a pairing link that arrives before any screen', () => {
  test('pairs after confirmation', async () => {
    const { services } = await renderApp({ scenario: 'remote-pairing' });

    await pressElement('pair-button');

    expect(await screen.findByText(`Paired with ${DEMO_MAC.name}`)).toBeOnTheScreen();
    expect(await listPairedDevices(services)).toMatchObject([DEMO_MAC]);
  });

  test('pairs nothing after Cancel', async () => {
    const { services } = await renderApp({ scenario: 'remote-pairing' });

    await pressElement('cancel-pairing-button');

    expect(screen.queryByTestId('pairing-dialog')).toBeNull();
    expect(await listPairedDevices(services)).toEqual([]);
  });

  test('can be confirmed again after pairDevice fails', async () => {
    const { services } = await renderApp({ scenario: 'remote-pairing-failed' });

    await pressElement('pair-button');

    expect(await listPairedDevices(services)).toMatchObject([DEMO_MAC]);
  });

  test('leaves its key in neither the state nor storage', async () => {
    const { store, services } = await renderApp({ scenario: 'remote-pairing' });
    const key = DEMO_PAIRING_LINK.split('key=')[1];

    await pressElement('pair-button');

    const storedTexts = services.keyValueStorage.listKeys().map(services.keyValueStorage.getItem);
    expect(JSON.stringify([store.getState().remote, storedTexts])).not.toContain(key);
  });

  test('is ignored on Android', async () => {
    await renderApp({ scenario: 'remote-pairing', platform: 'android' });

    expect(screen.queryByTestId('pairing-dialog')).toBeNull();
  });
});

describe('the countdown notice', () => {
  async function endCountdown({ store, services }) {
    await act(async () => {
      // The running clock adds the time since its last tick to a timer, so 7 s can fall short.
      services.clock.advanceTime(60000);
      await store.dispatch(waitForBackgroundTasks());
    });
    return selectDecisionTotals(store.getState()).committedCounts.sortOut;
  }

  test('disappears when the decision is committed', async () => {
    const app = await renderApp({ scenario: 'remote-countdown' });

    expect(await endCountdown(app)).toBe(1);
    expect(screen.queryByTestId('remote-countdown')).toBeNull();
  });

  test('cancels the decision with Undo', async () => {
    const app = await renderApp({ scenario: 'remote-countdown' });

    await pressElement('remote-undo-button');
    await waitFor(() => expect(screen.queryByTestId('remote-countdown')).toBeNull());

    expect(await endCountdown(app)).toBe(0);
  });
});
