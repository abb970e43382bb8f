import { createElement } from 'react';
import { AppRegistry } from 'react-native';
import { name as appName } from './app.json';
import { App } from './src/App';
import { createServices } from './src/services/createServices';
import { registerBackgroundTasks } from './src/services/registerBackgroundTasks';
import { startApp } from './src/store/app/appThunks';
import { createAppStore } from './src/store/createAppStore';

const services = createServices();
const store = createAppStore(services);

// The store starts outside React, because a voice or watch command can arrive with no screen.
store.dispatch(startApp());
registerBackgroundTasks();

AppRegistry.registerComponent(appName, () => () => createElement(App, { store, services }));
