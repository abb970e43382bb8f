import { createElement } from 'react';
import { AppRegistry, Platform } from 'react-native';
import { MMKV } from 'react-native-mmkv';
import { name as appName } from '../app.json';
import { App } from '../src/App';
import { createServices } from '../src/services/createServices';
import { registerBackgroundTasks } from '../src/services/registerBackgroundTasks';
import { startApp } from '../src/store/app/appThunks';
import { createAppStore } from '../src/store/createAppStore';
import { attachCallLog } from './callLog';
import { createDemoLibrary } from './demo/createDemoLibrary';
import { resolveArtworkUrl, resolvePreviewUrl } from './demo/demoMedia';
import { createFakeServices } from './fakes/createFakeServices';

const realServices = createServices();

// A simulator has no music library, store account or companion devices.
const { billing, musicLibrary, remoteChannel } = createFakeServices({
  ...createDemoLibrary(realServices.clock.getCurrentTime()),
  platform: Platform.OS,
  resolveArtworkUrl,
  resolvePreviewUrl,
  clock: realServices.clock,
  networkMonitor: realServices.networkMonitor,
});
musicLibrary.setAuthorizationStatus('notDetermined');

const fakes = { billing, musicLibrary, remoteChannel };
const services = { ...realServices, ...fakes };
const store = createAppStore(services);

const fakeStorage = new MMKV({ id: 'fakes' });
attachCallLog(fakes, {
  getItem: key => fakeStorage.getString(key),
  setItem: (key, text) => fakeStorage.set(key, text),
}).then(() => store.dispatch(startApp()));

registerBackgroundTasks();
AppRegistry.registerComponent(appName, () => () => createElement(App, { store, services }));
