import { createRemoteSong } from '../../src/domain/remote/parseCommand';
import { selectLibrary } from '../../src/store/library/librarySelectors';
import { DEMO_MAC, DEMO_PAIRING_LINK } from '../demo/demoPairing';
import { createRemoteSender } from '../fakes/createRemoteSender';
import { createTabRoute } from './support/routes';

const routes = [createTabRoute('Settings'), { name: 'Companions' }];

const READY_STATUS = {
  isWatchPaired: true,
  isWatchAppInstalled: true,
  pairedDevices: [
    { ...DEMO_MAC, isConnected: true },
    { id: 'second-mac', name: 'The Old iMac in the Spare Room Upstairs', isConnected: false },
  ],
};

const setStatus =
  status =>
  ({ remoteChannel }) =>
    remoteChannel.setStatus(status);

const openLink =
  url =>
  ({ services }) =>
    services.linking.emitUrl(url);

function createCountdownScenario(name, titlePrefix) {
  function tapWatch({ store, services }) {
    const { songs } = selectLibrary(store.getState());
    const song = createRemoteSong(songs.find(({ title }) => title.startsWith(titlePrefix)));
    createRemoteSender(services).sendCommand('watch', 'sortOut', { song });
  }
  return { name, isPro: true, steps: [{ run: tapWatch }, { waitFor: 'remote-countdown' }] };
}

const readyScenario = { isPro: true, beforeStart: setStatus(READY_STATUS), routes };
const pairingScenario = { isPro: true, afterStart: openLink(DEMO_PAIRING_LINK) };

export const remoteScenarios = [
  { name: 'companions', routes },
  { name: 'companions-locked', routes, steps: [{ scrollTo: 'earbud-section' }] },
  { name: 'companions-setup', isPro: true, routes, steps: [{ scrollTo: 'mac-section' }] },
  { name: 'companions-ready', ...readyScenario, steps: [{ scrollTo: 'mac-section' }] },
  { name: 'companions-unpair', ...readyScenario, steps: [{ press: 'unpair-button' }] },
  {
    name: 'companions-earbuds',
    ...readyScenario,
    steps: [{ press: 'earbud-sorting-switch' }, { scrollTo: 'earbud-section' }],
  },
  {
    name: 'companions-error',
    isPro: true,
    beforeStart({ remoteChannel }) {
      remoteChannel.getStatus = () => Promise.reject(new Error('getStatus failed: code=unknown'));
    },
    routes,
    steps: [{ waitFor: 'companion-status-error' }],
  },
  { name: 'companions-android', platform: 'android', routes },
  {
    name: 'companions-android-ready',
    platform: 'android',
    beforeStart: setStatus({ hasNotificationAccess: true }),
    routes,
  },
  { name: 'remote-pairing', ...pairingScenario },
  {
    name: 'remote-pairing-failed',
    ...pairingScenario,
    beforeStart: ({ remoteChannel }) => remoteChannel.failNextCall('pairDevice', 'unknown'),
    steps: [{ press: 'pair-button' }, { waitFor: 'pairing-error' }],
  },
  { name: 'remote-pairing-invalid', afterStart: openLink('tunesift://pair?key=0') },
  createCountdownScenario('remote-countdown', 'Top Down Tonight'),
  createCountdownScenario('remote-countdown-long-title', 'We Apologise'),
];
