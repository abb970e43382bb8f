import { screen, within } from '@testing-library/react-native';
import { DEMO_MAC } from '../../../dev/demo/demoPairing';
import { selectSettings } from '../../../src/store/settings/settingsSlice';
import { pressElement, renderApp } from '../../support/renderApp';

const routes = [{ name: 'Companions' }];

test.each([
  ['Needs Pro', false, { isWatchPaired: true, isWatchAppInstalled: true }],
  ['No watch paired', true, {}],
  ['App not installed', true, { isWatchPaired: true }],
  ['Ready', true, { isWatchPaired: true, isWatchAppInstalled: true }],
])('shows the watch status %s', async (expectedLabel, isPro, status) => {
  await renderApp({
    routes,
    isPro,
    beforeStart: ({ remoteChannel }) => remoteChannel.setStatus(status),
  });

  const section = within(screen.getByTestId('watch-section'));
  expect(await section.findByText(expectedLabel)).toBeOnTheScreen();
});

test('unpairs a Mac after confirmation, also when isPro is false', async () => {
  const { services } = await renderApp({
    routes,
    beforeStart: ({ remoteChannel }) => remoteChannel.setStatus({ pairedDevices: [DEMO_MAC] }),
  });

  await pressElement('unpair-button');
  await pressElement('confirm-unpair-button');

  expect(await screen.findByText(`Unpaired ${DEMO_MAC.name}`)).toBeOnTheScreen();
  expect((await services.remoteChannel.getStatus()).pairedDevices).toEqual([]);
});

test('turns on isEarbudSortingEnabled', async () => {
  const { store } = await renderApp({ routes });

  await pressElement('earbud-sorting-switch');

  expect(selectSettings(store.getState()).isEarbudSortingEnabled).toBe(true);
});

test('opens the notification access settings on Android', async () => {
  const { services } = await renderApp({ routes, platform: 'android' });
  const openSettings = jest.spyOn(services.remoteChannel, 'openNotificationAccessSettings');

  await pressElement('notification-access-button');

  expect(openSettings).toHaveBeenCalledTimes(1);
});

test('mentions no Apple product on Android', async () => {
  await renderApp({ routes, platform: 'android' });

  expect(await screen.findByText(/Open sort out in Tunesift/)).toBeOnTheScreen();
  expect(screen.queryAllByText(/Siri|Apple|watch|Mac|iPhone|CarPlay/)).toEqual([]);
});
