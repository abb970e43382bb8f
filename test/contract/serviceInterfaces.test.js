import './nativeTrackPlayer';
import { createFakeServices } from '../../dev/fakes/createFakeServices';
import { createServices } from '../../src/services/createServices';
import {
  installNativeBilling,
  installNativeMusicLibrary,
  installNativeRemoteChannel,
} from './nativeModules';

jest.mock('@notifee/react-native', () => require('@notifee/react-native/jest-mock'));
jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('react-native-haptic-feedback', () => ({ HapticFeedbackTypes: {} }));
jest.mock('react-native-keychain', () => require('./keychainMock'));

const fakes = createFakeServices();
installNativeBilling(fakes.billing);
installNativeMusicLibrary(fakes.musicLibrary);
installNativeRemoteChannel(fakes.remoteChannel);
const adapters = createServices();

test('there is one fake for each adapter', () => {
  expect(Object.keys(fakes)).toEqual(Object.keys(adapters));
});

test.each(Object.keys(adapters))('the fake %s has every method of the adapter', serviceName => {
  expect(Object.keys(fakes[serviceName])).toEqual(
    expect.arrayContaining(Object.keys(adapters[serviceName])),
  );
});
