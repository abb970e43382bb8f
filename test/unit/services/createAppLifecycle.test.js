import { AppState } from 'react-native';
import { createAppLifecycle } from '../../../src/services/createAppLifecycle';

test.each([
  ['active', true],
  ['inactive', true],
  ['background', false],
])('reports the state %s as isForeground %s', (appState, isForeground) => {
  AppState.currentState = appState;

  expect(createAppLifecycle().isForeground()).toBe(isForeground);
});

test('notifies a listener only on entering and leaving the background', () => {
  AppState.currentState = 'active';
  const listener = jest.fn();
  createAppLifecycle().subscribeToChanges(listener);
  const [, changeAppState] = AppState.addEventListener.mock.lastCall;

  ['inactive', 'active', 'inactive', 'background', 'active'].forEach(changeAppState);

  expect(listener.mock.calls).toEqual([[false], [true]]);
});
